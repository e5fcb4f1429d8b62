import {
  getCountries,
  getCountryCallingCode,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from "libphonenumber-js/min"
import { normalizeNumericText } from "./text"

export const PHONE_PATTERN = /^\+?\d{7,15}$/
// A longer number that starts with the calling code was typed without its plus sign.
const MAX_NATIONAL_LENGTH = 10

export function isCallingCode(text: string): boolean {
  return getCountries().some((country) => getCountryCallingCode(country) === text)
}

/** Removes the spaces and punctuation that people type between the digits of a phone number. */
export function removePhonePunctuation(text: string): string {
  return normalizeNumericText(text).replace(/[ ().-]/g, "")
}

/** Returns `text` as 7 to 15 digits with an optional leading `+`, or null. */
export function parsePhone(text: string): string | null {
  const phone = removePhonePunctuation(text)
  return PHONE_PATTERN.test(phone) ? phone : null
}

/**
 * Removes the country or trunk prefix from `phone`, so every spelling of one number compares
 * equal. `phone` may be partial.
 */
export function toNationalDigits(phone: string, callingCode: string): string {
  const countryPrefixes = [`+${callingCode}`, `00${callingCode}`]
  if (phone.length > MAX_NATIONAL_LENGTH) countryPrefixes.push(callingCode)
  const countryPrefix = countryPrefixes.find((prefix) => phone.startsWith(prefix)) ?? ""
  return phone.slice(countryPrefix.length).replace(/^0/, "")
}

function toPhoneNumber(phone: string, callingCode: string): PhoneNumber | undefined {
  return parsePhoneNumberFromString(phone.replace(/^00/, "+"), { defaultCallingCode: callingCode })
}

/** Groups the digits of a stored `phone` for display. An unrecognized number is unchanged. */
export function groupPhoneDigits(phone: string, callingCode: string): string {
  const phoneNumber = toPhoneNumber(phone, callingCode)
  if (!phoneNumber?.isValid()) return phone
  return /^(\+|00)/.test(phone) ? phoneNumber.formatInternational() : phoneNumber.formatNational()
}

/** Returns the number that `groupPhoneDigits` displays, which adds a missing trunk prefix. */
export function toDialString(phone: string, callingCode: string): string {
  return removePhonePunctuation(groupPhoneDigits(phone, callingCode))
}

/** Returns a stored `phone` with its calling code and without `+`, as WhatsApp links require. */
export function toInternationalDigits(phone: string, callingCode: string): string {
  return (toPhoneNumber(phone, callingCode)?.number ?? phone).replace("+", "")
}
