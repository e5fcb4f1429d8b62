import type { CalendarDate } from "../dates"
import { fromMinorUnits, toMinorUnits } from "../money"
import { PAYMENT_METHODS, type Payment, type PaymentMethod } from "../schema"
import { getPreviousRange, type DateRange } from "./periods"

export type PaymentStatistics = {
  total: number
  previousTotal: number
  /** The rounded change from `previousTotal` to `total`, or null if `previousTotal` is 0. */
  changePercent: number | null
  byInterval: (DateRange & { amount: number })[]
  /** The methods that were used, largest amount first. */
  byMethod: { method: PaymentMethod; amount: number }[]
}

/** Sums the `payments` dated within `range`, each of its `intervals`, and the previous range. */
export function calculatePaymentStatistics(
  payments: readonly Payment[],
  range: DateRange,
  intervals: readonly DateRange[],
): PaymentStatistics {
  const previousRange = getPreviousRange(range)
  const minorUnitsByDate = new Map<CalendarDate, number>()
  const minorUnitsByMethod: Record<PaymentMethod, number> = { cash: 0, bank: 0, card: 0, other: 0 }
  let previousMinorUnits = 0

  for (const { paidAt, amount, method } of payments) {
    if (paidAt < previousRange.startDate || paidAt > range.endDate) continue
    const minorUnits = toMinorUnits(amount)
    if (paidAt < range.startDate) {
      previousMinorUnits += minorUnits
    } else {
      minorUnitsByDate.set(paidAt, (minorUnitsByDate.get(paidAt) ?? 0) + minorUnits)
      minorUnitsByMethod[method] += minorUnits
    }
  }

  function sumRange({ startDate, endDate }: DateRange): number {
    let rangeMinorUnits = 0
    minorUnitsByDate.forEach((minorUnits, date) => {
      if (date >= startDate && date <= endDate) rangeMinorUnits += minorUnits
    })
    return fromMinorUnits(rangeMinorUnits)
  }

  const total = sumRange(range)
  const previousTotal = fromMinorUnits(previousMinorUnits)
  return {
    total,
    previousTotal,
    changePercent: previousTotal > 0 ? Math.round((100 * total) / previousTotal) - 100 : null,
    byInterval: intervals.map((interval) => ({ ...interval, amount: sumRange(interval) })),
    byMethod: PAYMENT_METHODS.filter((method) => minorUnitsByMethod[method] > 0)
      .map((method) => ({ method, amount: fromMinorUnits(minorUnitsByMethod[method]) }))
      .sort((first, second) => second.amount - first.amount),
  }
}
