import { compareStrings } from "../collections"
import type { Order } from "../schema"

export type OrderSort = "due_date" | "newest"

function compareDueDates(first: Order, second: Order): number {
  return compareStrings(first.dueDate, second.dueDate)
}

/** By due date, open orders come first, earliest first, then completed orders, latest first. */
export function sortOrders(orders: readonly Order[], sort: OrderSort): Order[] {
  // Order numbers increase with creation time, and do not depend on the device clock.
  if (sort === "newest") return [...orders].sort((first, second) => second.number - first.number)

  const openOrders = orders.filter((order) => order.status !== "completed").sort(compareDueDates)
  const completedOrders = orders
    .filter((order) => order.status === "completed")
    .sort(compareDueDates)
  return openOrders.concat(completedOrders.reverse())
}
