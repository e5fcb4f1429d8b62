import { groupByKey, memoizeByReference } from "../collections"
import type { CalendarDate } from "../dates"
import type { Order } from "../schema"
import { listOpenOrders } from "./order-status"

const getOpenOrdersByDueDate = memoizeByReference((orders: readonly Order[]) =>
  groupByKey(listOpenOrders(orders), (order) => order.dueDate),
)

/** Returns the `orders` that are due on `date` and not completed. */
export function listOpenOrdersDueOn(orders: readonly Order[], date: CalendarDate): Order[] {
  return getOpenOrdersByDueDate(orders).get(date) ?? []
}
