import type { CalendarDate } from "../dates"
import { calculateTotal, sumAmounts } from "../money"
import type { Order } from "../schema"
import type { DateRange } from "./periods"

const TOP_GARMENT_COUNT = 5

export type GarmentQuantity = { garment: string; quantity: number }

export type OrderStatistics = {
  bookedCount: number
  bookedValue: number
  completedCount: number
  onTimeCount: number
  /** Rounded down, so 100 means that no order was late. Null if `completedCount` is 0. */
  onTimePercent: number | null
  topGarments: GarmentQuantity[]
}

/**
 * Returns the local midnights that start `date` and the next date, as UTC ISO strings. Stored
 * datetimes are compared with these as strings, which avoids parsing one for each order.
 */
function getDayBounds(date: CalendarDate): { start: string; end: string } {
  const year = Number(date.slice(0, 4))
  const monthIndex = Number(date.slice(5, 7)) - 1
  const day = Number(date.slice(8))
  return {
    start: new Date(year, monthIndex, day).toISOString(),
    end: new Date(year, monthIndex, day + 1).toISOString(),
  }
}

/** Returns the `orders` whose `field` falls on a local date within `range`. */
export function listOrdersInRange(
  orders: readonly Order[],
  field: "createdAt" | "completedAt",
  range: DateRange,
): Order[] {
  const { start } = getDayBounds(range.startDate)
  const { end } = getDayBounds(range.endDate)
  return orders.filter((order) => {
    const dateTime = order[field]
    return dateTime !== undefined && dateTime >= start && dateTime < end
  })
}

function countCompletedOnTime(orders: readonly Order[]): number {
  const deadlinesByDueDate = new Map<CalendarDate, string>()
  let onTimeCount = 0
  for (const { dueDate, completedAt } of orders) {
    let deadline = deadlinesByDueDate.get(dueDate)
    if (deadline === undefined) {
      deadline = getDayBounds(dueDate).end
      deadlinesByDueDate.set(dueDate, deadline)
    }
    if (completedAt !== undefined && completedAt < deadline) onTimeCount += 1
  }
  return onTimeCount
}

function listTopGarments(orders: readonly Order[]): GarmentQuantity[] {
  const quantitiesByGarment = new Map<string, number>()
  for (const order of orders) {
    for (const { garment, quantity } of order.items) {
      quantitiesByGarment.set(garment, (quantitiesByGarment.get(garment) ?? 0) + quantity)
    }
  }
  return Array.from(quantitiesByGarment, ([garment, quantity]) => ({ garment, quantity }))
    .sort((first, second) => second.quantity - first.quantity)
    .slice(0, TOP_GARMENT_COUNT)
}

export function calculateOrderStatistics(
  orders: readonly Order[],
  range: DateRange,
): OrderStatistics {
  const bookedOrders = listOrdersInRange(orders, "createdAt", range)
  const completedOrders = listOrdersInRange(orders, "completedAt", range)
  const completedCount = completedOrders.length
  const onTimeCount = countCompletedOnTime(completedOrders)

  return {
    bookedCount: bookedOrders.length,
    bookedValue: sumAmounts(bookedOrders, (order) => calculateTotal(order.items)),
    completedCount,
    onTimeCount,
    onTimePercent: completedCount > 0 ? Math.floor((100 * onTimeCount) / completedCount) : null,
    topGarments: listTopGarments(bookedOrders),
  }
}
