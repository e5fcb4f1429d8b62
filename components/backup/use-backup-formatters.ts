import { format } from "date-fns"
import { useTranslation } from "react-i18next"
import type { RecordCounts } from "@/lib/backup/record-counts"
import { toCalendarDate } from "@/lib/dates"
import { formatAmount } from "@/lib/money"
import { useFormatters } from "@/providers/formatters-provider"

const SUMMARIZED_COLLECTIONS = ["customers", "orders", "payments"] as const
const NO_BREAK_SPACE = "\u00A0"

type BackupFormatters = {
  /** Returns text such as "Today, 6:40 PM". */
  formatDateTime: (instant: Date) => string
  /** Returns text such as "59 customers, 175 orders, 240 payments". */
  formatRecordCounts: (counts: RecordCounts) => string
}

export function useBackupFormatters(): BackupFormatters {
  const { t } = useTranslation()
  const { formatRelativeDate, joinList } = useFormatters()

  function formatRecordCount(name: (typeof SUMMARIZED_COLLECTIONS)[number], count: number): string {
    const text = t(`backup.counts.${name}`, { count, total: formatAmount(count) })
    return text.replace(" ", NO_BREAK_SPACE)
  }

  return {
    formatDateTime: (instant) =>
      joinList([
        formatRelativeDate(toCalendarDate(instant), "weekdayShort"),
        format(instant, "h:mm a"),
      ]),
    formatRecordCounts: (counts) =>
      joinList(SUMMARIZED_COLLECTIONS.map((name) => formatRecordCount(name, counts[name]))),
  }
}
