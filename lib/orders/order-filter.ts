import { addCalendarDays, WEEK_LENGTH, type CalendarDate } from "../dates"
import type { Order, OrderStatus } from "../schema"
import { getDisplayStatus } from "./order-status"

export const DUE_FILTERS = ["today", "week", "overdue", "to_collect"] as const

export type DueFilter = (typeof DUE_FILTERS)[number]

export type OrderFilter = {
  /** Compared with the display status, so `pending` excludes overdue orders. */
  status?: OrderStatus
  due?: DueFilter
}

/** `overdue` and `to_collect` each imply a status, so they do not combine with one. */
function impliesStatus(due: DueFilter | undefined): boolean {
  return due === "overdue" || due === "to_collect"
}

export function addStatusFilter(filter: OrderFilter, status: OrderStatus): OrderFilter {
  return impliesStatus(filter.due) ? { status } : { ...filter, status }
}

export function addDueFilter(filter: OrderFilter, due: DueFilter): OrderFilter {
  return impliesStatus(due) ? { due } : { ...filter, due }
}

export function filterOrders(
  orders: readonly Order[],
  { status, due }: OrderFilter,
  today: CalendarDate,
): readonly Order[] {
  if (due === "overdue")
    return orders.filter((order) => getDisplayStatus(order, today) === "overdue")
  if (due === "to_collect")
    return orders.filter((order) => order.status === "completed" && !order.collectedAt)
  if (!due)
    return status ? orders.filter((order) => getDisplayStatus(order, today) === status) : orders

  const lastDate = due === "today" ? today : addCalendarDays(today, WEEK_LENGTH - 1)
  return orders
    .filter((order) => order.dueDate >= today && order.dueDate <= lastDate)
    .filter((order) => (status ? order.status === status : order.status !== "completed"))
}
