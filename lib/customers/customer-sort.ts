import { compareStrings, memoizeByReference } from "../collections"
import type { Customer } from "../schema"

// Each entry is one letter, followed by the forms of it that other keyboards type.
const URDU_ALPHABET =
  "اٱ ب پ ت ٹ ث ج چ ح خ د ڈ ذ ر ڑ ز ژ س ش ص ض ط ظ ع غ ف ق کك گ ل م نں و ہهةۃ ھ ء یيى ے".split(" ")
const PRIVATE_USE_AREA_START = 0xe000

// Unicode does not have the Urdu letters in alphabetical order, so each maps to a code unit that is.
const SORT_CHARACTERS = new Map(
  URDU_ALPHABET.flatMap((forms, index) =>
    [...forms].map((form) => [form, String.fromCharCode(PRIVATE_USE_AREA_START + index)] as const),
  ),
)

// Cached per customer. Intl.Collator would make a native call for each comparison of each sort.
const getSortEntry = memoizeByReference((customer: Customer) => ({
  customer,
  sortKey: customer.name
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}\u0640]/gu, "")
    .replace(/[\u0600-\u06FF]/g, (letter) => SORT_CHARACTERS.get(letter) ?? letter),
}))

/** Sorts by name, Latin script before Urdu, ignoring case, accents and vowel marks. */
export const sortCustomersByName = memoizeByReference((customers: readonly Customer[]) =>
  customers
    .map(getSortEntry)
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ customer }) => customer),
)
