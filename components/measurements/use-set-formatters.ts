import { useTranslation } from "react-i18next"
import { isolateText } from "@/lib/bidi"
import { toCalendarDate } from "@/lib/dates"
import { formatMeasurementValue } from "@/lib/measurements/format-measurement"
import type { MeasurementSet, MeasurementValue } from "@/lib/schema"
import { useFormatters } from "@/providers/formatters-provider"
import { useLanguage } from "@/providers/language-provider"

type SetFormatters = {
  /** Returns a value with its unit, such as 40½″ or 102 cm. */
  formatMeasurement: (measurement: MeasurementValue) => string
  formatSetDate: (set: MeasurementSet) => string
  /** Returns a description such as "Shalwar kameez · 28 Dec". */
  describeSet: (set: MeasurementSet) => string
  /** Returns a summary such as "Shoulder 18″, Chest 40″". */
  summarizeValues: (set: MeasurementSet) => string
}

export function useSetFormatters(): SetFormatters {
  const { t } = useTranslation()
  const language = useLanguage()
  const { formatDisplayDate, joinList, joinParts, translateTerm } = useFormatters()

  function formatMeasurement({ value, unit }: MeasurementValue): string {
    const suffix = unit === "in" ? "″" : ` ${t("measurements.units.cm")}`
    return isolateText(formatMeasurementValue(value, unit) + suffix, language)
  }

  function formatSetDate(set: MeasurementSet): string {
    return formatDisplayDate(toCalendarDate(set.takenAt))
  }

  return {
    formatMeasurement,
    formatSetDate,
    describeSet: (set) => joinParts([translateTerm(set.templateName), formatSetDate(set)]),
    summarizeValues: ({ values }) =>
      joinList(values.map((value) => `${translateTerm(value.label)} ${formatMeasurement(value)}`)),
  }
}
