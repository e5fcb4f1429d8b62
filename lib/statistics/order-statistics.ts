import type { CalendarDate } from "../dates"
import { calculateTotal } from "../money"
import type { Order, OrderItem } from "../schema"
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
 * Returns the local midnight that starts the day `dayOffset` after `date`, as a UTC ISO string.
 * Stored datetimes are compared with it as strings, which avoids parsing one for each order.
 */
function getMidnight(date: CalendarDate, dayOffset: number): string {
  const year = Number(date.slice(0, 4))
  const monthIndex = Number(date.slice(5, 7)) - 1
  const day = Number(date.slice(8))
  return new Date(year, monthIndex, day + dayOffset).toISOString()
}

/** Returns the `orders` whose `field` falls on a local date within `range`. */
export function listOrdersInRange(
  orders: readonly Order[],
  field: "createdAt" | "completedAt",
  range: DateRange,
): Order[] {
  const start = getMidnight(range.startDate, 0)
  const end = getMidnight(range.endDate, 1)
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
      deadline = getMidnight(dueDate, 1)
      deadlinesByDueDate.set(dueDate, deadline)
    }
    if (completedAt !== undefined && completedAt < deadline) onTimeCount += 1
  }
  return onTimeCount
}

function listTopGarments(items: readonly OrderItem[]): GarmentQuantity[] {
  const quantitiesByGarment = new Map<string, number>()
  for (const { garment, quantity } of items) {
    quantitiesByGarment.set(garment, (quantitiesByGarment.get(garment) ?? 0) + quantity)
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
  const bookedItems = bookedOrders.flatMap((order) => order.items)
  const completedOrders = listOrdersInRange(orders, "completedAt", range)
  const completedCount = completedOrders.length
  const onTimeCount = countCompletedOnTime(completedOrders)

  return {
    bookedCount: bookedOrders.length,
    bookedValue: calculateTotal(bookedItems),
    completedCount,
    onTimeCount,
    onTimePercent: completedCount > 0 ? Math.floor((100 * onTimeCount) / completedCount) : null,
    topGarments: listTopGarments(bookedItems),
  }
}
