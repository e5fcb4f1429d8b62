import { memoizeByReference } from "../collections"
import type { CalendarDate } from "../dates"
import type { Order, OrderStatus } from "../schema"

export const DISPLAY_STATUSES = ["pending", "in_progress", "completed", "overdue"] as const

export type DisplayStatus = (typeof DISPLAY_STATUSES)[number]
export type StatusCounts = Record<DisplayStatus, number>

export const NEXT_STATUS = {
  pending: "in_progress",
  in_progress: "completed",
  completed: null,
} as const satisfies Record<OrderStatus, OrderStatus | null>

/** Returns `overdue` for an order that is not completed and was due before `today`. */
export function getDisplayStatus(order: Order, today: CalendarDate): DisplayStatus {
  return order.status !== "completed" && order.dueDate < today ? "overdue" : order.status
}

/** Returns the `orders` that are not completed. In an established shop these are a small share. */
export const listOpenOrders = memoizeByReference((orders: readonly Order[]): readonly Order[] =>
  orders.filter((order) => order.status !== "completed"),
)

/** Counts `orders` by display status. The four counts sum to `orders.length`. */
export function countOrdersByStatus(orders: readonly Order[], today: CalendarDate): StatusCounts {
  const openOrders = listOpenOrders(orders)
  const completed = orders.length - openOrders.length
  const counts: StatusCounts = { pending: 0, in_progress: 0, completed, overdue: 0 }
  for (const order of openOrders) counts[getDisplayStatus(order, today)] += 1
  return counts
}
