import { memoizeByReference } from "../collections"
import { addCalendarDays, WEEK_LENGTH, type CalendarDate } from "../dates"
import type { Order, OrderStatus } from "../schema"
import { getDisplayStatus, listOpenOrders, type DisplayStatus } from "./order-status"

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

const listCompletedOrders = memoizeByReference((orders: readonly Order[]) =>
  orders.filter((order) => order.status === "completed"),
)

function filterByStatus(
  orders: readonly Order[],
  status: DisplayStatus,
  today: CalendarDate,
): readonly Order[] {
  if (status === "completed") return listCompletedOrders(orders)
  return listOpenOrders(orders).filter((order) => getDisplayStatus(order, today) === status)
}

export function filterOrders(
  orders: readonly Order[],
  { status, due }: OrderFilter,
  today: CalendarDate,
): readonly Order[] {
  if (due === "overdue") return filterByStatus(orders, due, today)
  if (due === "to_collect") return listCompletedOrders(orders).filter((order) => !order.collectedAt)
  if (!due) return status ? filterByStatus(orders, status, today) : orders

  const candidates = status ? filterByStatus(orders, status, today) : listOpenOrders(orders)
  const lastDate = due === "today" ? today : addCalendarDays(today, WEEK_LENGTH - 1)
  return candidates.filter((order) => order.dueDate >= today && order.dueDate <= lastDate)
}
