import { useTranslation } from "react-i18next"
import { countDaysBetween, type CalendarDate } from "@/lib/dates"
import { useToday } from "@/providers/today-provider"

/** Returns a function that says how many days ago `dueDate` was, or how many remain. */
export function useBalanceAgeFormatter(): (dueDate: CalendarDate) => string {
  const { t } = useTranslation()
  const today = useToday()
  return (dueDate) => {
    const dayCount = countDaysBetween(dueDate, today)
    if (dayCount === 0) return t("orders.dueToday")
    return dayCount > 0
      ? t("balances.dueDaysAgo", { count: dayCount })
      : t("balances.dueInDays", { count: -dayCount })
  }
}
