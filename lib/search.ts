import { memoizeByReference } from "./collections"
import { removePhonePunctuation, toNationalDigits } from "./phone"
import type { Customer } from "./schema"
import { normalizeNumericText } from "./text"

// Combining marks (accents, vowel marks, hamza, madda), tatweel, whitespace and name punctuation.
const IGNORED_CHARACTERS = /[\p{M}\u0640\s.'’-]/gu
const PHONE_QUERY_PATTERN = /^\+?\d*$/
const MAX_SHORT_QUERY_LENGTH = 4

/** Folds the differences that search ignores, including Arabic and Urdu keyboard letter forms. */
export function normalizeSearchText(text: string): string {
  return normalizeNumericText(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, "")
    .replace(/[\u064A\u0649\u06D2]/g, "\u06CC") // yeh
    .replace(/\u0643/g, "\u06A9") // kaf
    .replace(/[\u0647\u0629\u06C3\u06BE\u06D5]/g, "\u06C1") // heh
    .replace(/\u0671/g, "\u0627") // alef
}

const getSearchName = memoizeByReference((customer: Customer) => normalizeSearchText(customer.name))

/**
 * Returns a predicate for stored phone numbers. A query that starts with a trunk or country
 * prefix also matches the start of a number stored with another prefix.
 */
function createPhoneMatcher(query: string, callingCode: string): (phone: string) => boolean {
  const phoneQuery = removePhonePunctuation(query)
  if (phoneQuery === "" || !PHONE_QUERY_PATTERN.test(phoneQuery)) return () => false

  // A few digits that equal the calling code are more likely to be part of a number.
  const hasBareCallingCode =
    phoneQuery.length > MAX_SHORT_QUERY_LENGTH && phoneQuery.startsWith(callingCode)
  const prefixedQuery = hasBareCallingCode ? `+${phoneQuery}` : phoneQuery
  const nationalDigits = toNationalDigits(prefixedQuery, callingCode).replace("+", "")
  const prefixPattern = new RegExp(`^(\\+|00)?(${callingCode})?0?${nationalDigits}`)
  return (phone) => phone.includes(phoneQuery) || prefixPattern.test(phone)
}

/** Returns the `customers` whose name or phone matches `query`, in their original order. */
export function searchCustomers(
  customers: readonly Customer[],
  query: string,
  callingCode: string,
): readonly Customer[] {
  const nameQuery = normalizeSearchText(query)
  if (nameQuery === "") return customers
  const matchesPhone = createPhoneMatcher(query, callingCode)
  return customers.filter(
    (customer) => getSearchName(customer).includes(nameQuery) || matchesPhone(customer.phone),
  )
}
