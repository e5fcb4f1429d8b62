import { addDays, differenceInCalendarDays, formatISO, isExists, parseISO } from "date-fns"

/** A local date as `yyyy-MM-dd`. String order equals chronological order. */
export type CalendarDate = string

export const WEEK_LENGTH = 7
const CALENDAR_DATE_PATTERN = /^(\d{4})-(\d{2})-(\d{2})$/
const ISO_TIME_PATTERN = /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,9})?(Z|[+-][01]\d:[0-5]\d)$/

/** Returns the date of `instant`, a Date or an ISO 8601 datetime, in the device's time zone. */
export function toCalendarDate(instant: Date | string): CalendarDate {
  return formatISO(instant, { representation: "date" })
}

/** Returns local midnight at the start of `date`. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date)
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount))
}

/** Returns the number of days from `startDate` to `endDate`, negative if `endDate` is earlier. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate))
}

/** Returns `today` and the six dates after it. */
export function listWeekDates(today: CalendarDate): CalendarDate[] {
  return Array.from({ length: WEEK_LENGTH }, (_, dayOffset) => addCalendarDays(today, dayOffset))
}

export function isCalendarDate(text: string): boolean {
  const match = CALENDAR_DATE_PATTERN.exec(text)
  return match !== null && isExists(Number(match[1]), Number(match[2]) - 1, Number(match[3]))
}

export function isIsoDateTime(text: string): boolean {
  return isCalendarDate(text.slice(0, 10)) && ISO_TIME_PATTERN.test(text.slice(10))
}
