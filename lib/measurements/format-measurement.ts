import type { MeasurementUnit } from "../schema"

// Indexed by numerator. Inter, Vazirmatn and Roboto Mono have all seven; Noto Nastaliq has none.
const EIGHTHS = ["", "⅛", "¼", "⅜", "½", "⅝", "¾", "⅞"]

/** Returns `value` without its unit. Inches that are a whole number of eighths use a fraction. */
export function formatMeasurementValue(value: number, unit: MeasurementUnit): string {
  const integerPart = Math.floor(value)
  const fraction = unit === "in" ? EIGHTHS[(value - integerPart) * 8] : undefined
  if (!fraction) return String(value)
  return integerPart === 0 ? fraction : `${integerPart}${fraction}`
}
