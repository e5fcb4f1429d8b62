import { format } from "date-fns"
import { useTranslation } from "react-i18next"
import type { RecordCounts } from "@/lib/backup/record-counts"
import { toCalendarDate } from "@/lib/dates"
import { formatAmount } from "@/lib/money"
import { useFormatters } from "@/providers/formatters-provider"

type BackupFormatters = {
  /** Returns text such as "Today, 6:40 PM". */
  formatDateTime: (instant: Date) => string
  /** Returns text such as "59 customers · 175 orders". */
  formatRecordCounts: (counts: RecordCounts) => string
}

export function useBackupFormatters(): BackupFormatters {
  const { t } = useTranslation()
  const { formatRelativeDate, joinList, joinParts } = useFormatters()

  function formatRecordCounts({ customers, orders }: RecordCounts): string {
    return joinParts([
      t("backup.counts.customers", { count: customers, total: formatAmount(customers) }),
      t("backup.counts.orders", { count: orders, total: formatAmount(orders) }),
    ])
  }

  return {
    formatDateTime: (instant) =>
      joinList([
        formatRelativeDate(toCalendarDate(instant), "weekdayShort"),
        t(instant.getHours() < 12 ? "common.timeAm" : "common.timePm", {
          time: format(instant, "h:mm"),
        }),
      ]),
    formatRecordCounts,
  }
}
