import { useTranslation } from "react-i18next"
import type { DateRange } from "@/lib/statistics/periods"
import { useFormatters } from "@/providers/formatters-provider"

/** Returns a function that formats a range as "3 Jan – 9 Jan", or one day as "Sat 9 Jan". */
export function useDateRangeFormatter(): (range: DateRange) => string {
  const { t } = useTranslation()
  const { formatDisplayDate } = useFormatters()
  return ({ startDate, endDate }) =>
    startDate === endDate
      ? formatDisplayDate(startDate, "weekdayShort")
      : t("statistics.dateRange", {
          startDate: formatDisplayDate(startDate),
          endDate: formatDisplayDate(endDate),
        })
}
