import { selectBalances } from "../balances"
import { listWeekDates, type CalendarDate } from "../dates"
import { countOrdersByStatus, type StatusCounts } from "../orders/order-status"
import { listOpenOrdersDueOn } from "../orders/workload"
import type { Order, ShopDocument } from "../schema"
import { listBalanceEntries, type BalanceEntry } from "./balance-list"
import { calculateOrderStatistics, type OrderStatistics } from "./order-statistics"
import { calculatePaymentStatistics, type PaymentStatistics } from "./payment-statistics"
import { getPeriodRange, listPeriodIntervals, type DateRange, type Period } from "./periods"

const LARGEST_BALANCE_COUNT = 5

export type DayWorkload = { date: CalendarDate; garmentCount: number }

export type Statistics = {
  range: DateRange
  payments: PaymentStatistics
  orders: OrderStatistics
  // The remaining figures are as of today, whatever the period.
  statusCounts: StatusCounts
  workload: DayWorkload[]
  outstandingTotal: number
  largestBalances: BalanceEntry[]
}

function countGarments(orders: readonly Order[]): number {
  return orders.flatMap((order) => order.items).reduce((sum, item) => sum + item.quantity, 0)
}

/** Returns every figure of the Statistics screen. docs/statistics.md defines each. */
export function calculateStatistics(
  document: ShopDocument,
  period: Period,
  today: CalendarDate,
): Statistics {
  const { orders, payments } = document
  const range = getPeriodRange(period, today)
  return {
    range,
    payments: calculatePaymentStatistics(payments, range, listPeriodIntervals(period, today)),
    orders: calculateOrderStatistics(orders, range),
    statusCounts: countOrdersByStatus(orders, today),
    workload: listWeekDates(today).map((date) => ({
      date,
      garmentCount: countGarments(listOpenOrdersDueOn(orders, date)),
    })),
    outstandingTotal: selectBalances(document).total,
    largestBalances: listBalanceEntries(document, "largest").slice(0, LARGEST_BALANCE_COUNT),
  }
}
