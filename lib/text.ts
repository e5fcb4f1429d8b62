export const NO_BREAK_SPACE = "\u00A0"

export const FORMAT_CHARACTERS = /\p{Cf}/gu
// Joiners (U+200C, U+200D) are excluded, because Urdu spelling and emoji use them.
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u061C\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g
const ARABIC_SCRIPT = /[\u0600-\u06FF\u0750-\u077F\uFB50-\uFDFF\uFE70-\uFEFC]/
// Arabic-Indic, Urdu and full-width digits. Each block starts at a multiple of 16.
const NON_WESTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g

export function hasArabicScript(text: string): boolean {
  return ARABIC_SCRIPT.test(text)
}

/** Removes pasted direction marks and outer whitespace, and normalizes line endings. */
export function normalizeMultilineText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, "").replace(/\r\n?/g, "\n").trim()
}

/** Applies `normalizeMultilineText` and collapses each run of whitespace to one space. */
export function normalizeSingleLineText(text: string): string {
  return normalizeMultilineText(text).replace(/\s+/g, " ")
}

/** Removes format characters and maps digits, separators, dashes and spaces to ASCII. */
export function normalizeNumericText(text: string): string {
  return text
    .replace(FORMAT_CHARACTERS, "")
    .replace(NON_WESTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u066B\u06D4]/g, ".")
    .replace(/[\u066C\u060C]/g, ",")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/[\u2044\u2215]/g, "/")
    .replace(/\s+/g, " ")
    .trim()
}

/** Returns up to two initials of `name`. Arabic-script letters would join, so it gets one. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u)?.[0] ?? [])
  return initials
    .slice(0, hasArabicScript(name) ? 1 : 2)
    .join("")
    .toUpperCase()
}
