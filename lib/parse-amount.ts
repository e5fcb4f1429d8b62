import { normalizeNumericText } from "./text"

const CURRENCY = String.raw`(?:rs\.?|pkr|rupees?|روپے|روپیہ|روپئے|\p{Sc})`
const CURRENCY_PREFIX = new RegExp(`^${CURRENCY} ?`, "iu")
const CURRENCY_SUFFIX = new RegExp(`( ?/[-=])?( ?${CURRENCY})?( ?/[-=])?$`, "iu")

// An integer that is ungrouped, grouped in thousands (125,000) or grouped in lakhs (1,25,000),
// then at most two decimals. Some keypads have only a comma as the decimal separator.
const AMOUNT_PATTERN =
  /^(?=[.,]?\d)(\d*|[1-9]\d{0,2}(?:[, ]\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d{0,2}))?$/
const DECIMAL_COMMA_PATTERN = /^(\d*),(\d{0,2})$/

/** Returns the non-negative amount parsed from `text`, or null if it is invalid or ambiguous. */
export function parseAmount(text: string): number | null {
  const numberText = normalizeNumericText(text)
    .replace(CURRENCY_PREFIX, "")
    .replace(CURRENCY_SUFFIX, "")
    .replace(DECIMAL_COMMA_PATTERN, "$1.$2")
  return AMOUNT_PATTERN.test(numberText) ? Number(numberText.replace(/[, ]/g, "")) : null
}
