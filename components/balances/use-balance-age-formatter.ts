import { useTranslation } from "react-i18next"
import { countDaysBetween } from "@/lib/dates"
import type { BalanceEntry } from "@/lib/statistics/balance-list"
import { useToday } from "@/providers/today-provider"

/** Returns a function that says how many days ago `entry` was due, or how many remain. */
export function useBalanceAgeFormatter(): (entry: BalanceEntry) => string {
  const { t } = useTranslation()
  const today = useToday()
  return ({ dueDate, unpaidOrders }) => {
    const dayCount = countDaysBetween(dueDate, today)
    if (dayCount === 0) return t("orders.dueToday")
    if (dayCount < 0) return t("balances.dueInDays", { count: -dayCount })
    const key = unpaidOrders.length > 1 ? "balances.oldestDueDaysAgo" : "balances.dueDaysAgo"
    return t(key, { count: dayCount })
  }
}
