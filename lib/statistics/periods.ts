import { endOfMonth, startOfMonth, subMonths } from "date-fns"
import {
  addCalendarDays,
  countDaysBetween,
  toCalendarDate,
  toLocalDate,
  type CalendarDate,
} from "../dates"

export const PERIODS = ["7_days", "30_days", "6_months", "year"] as const

export type Period = (typeof PERIODS)[number]

/** Both dates are included. */
export type DateRange = { startDate: CalendarDate; endDate: CalendarDate }

/** A period ends today and is divided into intervals, one for each bar of its chart. */
const PERIOD_INTERVALS = {
  "7_days": { count: 7, unit: "day", dayCount: 1 },
  "30_days": { count: 6, unit: "day", dayCount: 5 },
  "6_months": { count: 6, unit: "month" },
  year: { count: 12, unit: "month" },
} as const satisfies Record<Period, unknown>

/** Returns the interval of `period` that is `offset` intervals before the one containing `today`. */
function getInterval(period: Period, today: CalendarDate, offset: number): DateRange {
  const intervals = PERIOD_INTERVALS[period]
  if (intervals.unit === "day") {
    const endDate = addCalendarDays(today, -offset * intervals.dayCount)
    return { startDate: addCalendarDays(endDate, 1 - intervals.dayCount), endDate }
  }
  const month = subMonths(toLocalDate(today), offset)
  return {
    startDate: toCalendarDate(startOfMonth(month)),
    endDate: offset === 0 ? today : toCalendarDate(endOfMonth(month)),
  }
}

/** Returns the intervals of `period`, oldest first. */
export function listPeriodIntervals(period: Period, today: CalendarDate): DateRange[] {
  const { count } = PERIOD_INTERVALS[period]
  return Array.from({ length: count }, (_, index) => getInterval(period, today, count - 1 - index))
}

export function getPeriodRange(period: Period, today: CalendarDate): DateRange {
  const { startDate } = getInterval(period, today, PERIOD_INTERVALS[period].count - 1)
  return { startDate, endDate: today }
}

export function countRangeDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1
}

/** Returns the range that has as many days as `range` and ends the day before it starts. */
export function getPreviousRange(range: DateRange): DateRange {
  return {
    startDate: addCalendarDays(range.startDate, -countRangeDays(range)),
    endDate: addCalendarDays(range.startDate, -1),
  }
}
