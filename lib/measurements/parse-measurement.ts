import { MAX_MEASUREMENT, MEASUREMENT_UNITS, type MeasurementUnit } from "../schema"
import { normalizeNumericText } from "../text"

const UNIT_SUFFIXES: Record<MeasurementUnit, RegExp> = {
  in: / ?(["“”]|['‘’′]{2}|in\.?|inch|inches|انچ)$/i,
  cm: / ?(cms?\.?|سم|سینٹی ?میٹر)$/i,
}

const FRACTION_CHARACTER_OR_SUPERSCRIPT = /[¼-¾⅐-⅞]|[¹²³⁴-⁹]+/g
const DECIMAL_PATTERN = /^(?=\.?\d)\d*(\.\d{0,4})?$/
// Some keypads have only a comma. Three digits after one are a thousands group, unless an eighth.
const DECIMAL_COMMA = /,(?=(\d{0,2}|125|375|625|875)$)/
// The denominators are the divisions of a tape measure.
const FRACTION_PATTERN = /^(?:(\d+)(?: | ?[-.] ?))?(\d+) ?\/ ?(2|4|8|16)$/

function normalizeMeasurementText(text: string): string {
  // Without the space, NFKC turns 40½ into 401/2.
  const spacedText = text.replace(FRACTION_CHARACTER_OR_SUPERSCRIPT, " $&")
  return normalizeNumericText(spacedText.normalize("NFKC"))
}

function parseDecimal(text: string): number | null {
  const decimalText = text.replace(DECIMAL_COMMA, ".")
  return DECIMAL_PATTERN.test(decimalText) ? Number(decimalText) : null
}

/** Returns null for an improper fraction, because 151/2 is a mistyped 15 1/2. */
function parseMixedNumber(text: string): number | null {
  const match = FRACTION_PATTERN.exec(text)
  if (!match) return null
  const [, integerPart = "0", numerator, denominator] = match
  const fraction = Number(numerator) / Number(denominator)
  return fraction < 1 ? Number(integerPart) + fraction : null
}

/** Returns the unit that `text` ends with, if any. */
export function parseUnitSuffix(text: string): MeasurementUnit | undefined {
  const normalizedText = normalizeMeasurementText(text)
  return MEASUREMENT_UNITS.find((unit) => UNIT_SUFFIXES[unit].test(normalizedText))
}

/** Returns the number from 0 to `MAX_MEASUREMENT` parsed from `text`, or null. */
export function parseMeasurement(text: string): number | null {
  const unit = parseUnitSuffix(text)
  const normalizedText = normalizeMeasurementText(text)
  const numberText = unit ? normalizedText.replace(UNIT_SUFFIXES[unit], "") : normalizedText
  const value = parseDecimal(numberText) ?? parseMixedNumber(numberText)
  return value !== null && value <= MAX_MEASUREMENT ? value : null
}
