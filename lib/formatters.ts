import type { TFunction } from "i18next"
import { URDU_TERMS } from "@/locales/ur/terms"
import { isolateText, joinIsolatedParts } from "./bidi"
import { toLocalDate, type CalendarDate } from "./dates"
import { formatAmount } from "./money"
import { padOrderNumber } from "./orders/order-number"
import { groupPhoneDigits } from "./phone"
import type { BusinessProfile, OrderItem } from "./schema"
import { NO_BREAK_SPACE } from "./text"

export type DateStyle =
  | "short" // 9 Jan, or 9 Jan 2026 outside the current year
  | "dayMonth" // 9 Jan
  | "full" // 9 Jan 2027
  | "weekdayShort" // Sat 9 Jan, with the year as in `short`
  | "weekdayLong" // Saturday, 9 January
  | "weekday" // Sat
  | "month" // Jan

export type Formatters = {
  formatMoney: (amount: number) => string
  formatOrderNumber: (orderNumber: number) => string
  formatPhone: (phone: string) => string
  formatDisplayDate: (date: CalendarDate, style?: DateStyle) => string
  /** Returns "Today" for the current date, otherwise the date in `style`. */
  formatRelativeDate: (date: CalendarDate, style?: DateStyle) => string
  /** Returns a summary such as "2 Shalwar kameez, 1 Waistcoat". */
  formatItemSummary: (items: readonly OrderItem[]) => string
  /** Translates a built-in template name, field label or garment. Other text is unchanged. */
  translateTerm: (term: string) => string
  /** Joins `parts` with a middle dot. */
  joinParts: (parts: readonly string[]) => string
  /** Joins `items` with the comma of the language. */
  joinList: (items: readonly string[]) => string
}

type FormatterOptions = Pick<BusinessProfile, "language" | "currency" | "callingCode"> & {
  t: TFunction
  today: CalendarDate
}

export function createFormatters({
  language,
  currency,
  callingCode,
  t,
  today,
}: FormatterOptions): Formatters {
  const names = t("calendar", { returnObjects: true })
  const comma = t("common.listSeparator")
  const currentYear = toLocalDate(today).getFullYear()

  function formatDisplayDate(date: CalendarDate, style: DateStyle = "short"): string {
    const localDate = toLocalDate(date)
    const day = localDate.getDate()
    const year = localDate.getFullYear()
    const month = `${names.shortMonths[localDate.getMonth()]}`
    const weekday = `${names.shortWeekdays[localDate.getDay()]}`
    const dayMonth = `${day} ${month}`
    const full = `${dayMonth} ${year}`
    const short = year === currentYear ? dayMonth : full
    const textByStyle: Record<DateStyle, string> = {
      short,
      dayMonth,
      full,
      weekdayShort: `${weekday} ${short}`,
      weekdayLong: `${names.weekdays[localDate.getDay()]}${comma}${day} ${names.months[localDate.getMonth()]}`,
      weekday,
      month,
    }
    return textByStyle[style]
  }

  function translateTerm(term: string): string {
    return language === "ur" ? (URDU_TERMS.get(term) ?? term) : term
  }

  function joinList(items: readonly string[]): string {
    return joinIsolatedParts(items, comma, language)
  }

  return {
    formatMoney: (amount) =>
      isolateText(currency + NO_BREAK_SPACE + formatAmount(amount), language),
    formatOrderNumber: (orderNumber) => isolateText(`#${padOrderNumber(orderNumber)}`, language),
    formatPhone: (phone) => isolateText(groupPhoneDigits(phone, callingCode), language),
    formatDisplayDate,
    formatRelativeDate: (date, style) =>
      date === today ? t("common.today") : formatDisplayDate(date, style),
    formatItemSummary: (items) =>
      joinList(items.map((item) => `${item.quantity} ${translateTerm(item.garment)}`)),
    translateTerm,
    joinParts: (parts) => joinIsolatedParts(parts, " · ", language),
    joinList,
  }
}
