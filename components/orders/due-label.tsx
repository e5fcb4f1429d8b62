import { useTranslation } from "react-i18next"
import { AppText } from "@/components/ui/app-text"
import { countDaysBetween } from "@/lib/dates"
import { getDisplayStatus } from "@/lib/orders/order-status"
import type { Order } from "@/lib/schema"
import { useFormatters } from "@/providers/formatters-provider"
import { useToday } from "@/providers/today-provider"

type DueLabelProps = {
  order: Order
  /** The longer, emphasized form for Order detail. */
  isProminent?: boolean
}

/** The due date, with how late the order is or whether it has been collected. */
export function DueLabel({ order, isProminent = false }: DueLabelProps) {
  const { t } = useTranslation()
  const { formatDisplayDate, joinParts } = useFormatters()
  const today = useToday()
  const status = getDisplayStatus(order, today)

  function getParts(): string[] {
    const shortDate = formatDisplayDate(order.dueDate)
    if (status === "completed") {
      const collection = order.collectedAt
        ? t("orders.collected")
        : t("orders.dueFilter.to_collect")
      return [t("orders.dueOn", { date: shortDate }), collection]
    }
    const dueOn = t("orders.dueOn", { date: formatDisplayDate(order.dueDate, "weekdayShort") })
    if (status === "overdue") {
      const daysLate = t("orders.daysLate", { count: countDaysBetween(order.dueDate, today) })
      return [isProminent ? dueOn : shortDate, daysLate]
    }
    return [order.dueDate === today ? t("orders.dueToday") : dueOn]
  }

  return (
    <AppText
      variant="label"
      weight={isProminent ? "semibold" : "regular"}
      align={isProminent ? "end" : "start"}
      color={status === "overdue" ? "danger" : "foreground-muted"}
      className="shrink grow"
    >
      {joinParts(getParts())}
    </AppText>
  )
}
