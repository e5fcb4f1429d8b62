import type { CalendarDate } from "../dates"
import { listOpenOrdersDueOn } from "../orders/workload"
import type { Order } from "../schema"
import { listOrdersInRange } from "./order-statistics"
import type { DateRange } from "./periods"

/** Identifies the orders that one figure of the Statistics screen counts. */
export type StatisticsOrderQuery =
  | { kind: "due"; date: CalendarDate }
  | { kind: "booked"; range: DateRange }
  | { kind: "completed"; range: DateRange }
  | { kind: "garment"; range: DateRange; garment: string }

export function queryOrders(orders: readonly Order[], query: StatisticsOrderQuery): Order[] {
  switch (query.kind) {
    case "due":
      return listOpenOrdersDueOn(orders, query.date)
    case "booked":
      return listOrdersInRange(orders, "createdAt", query.range)
    case "completed":
      return listOrdersInRange(orders, "completedAt", query.range)
    case "garment":
      return listOrdersInRange(orders, "createdAt", query.range).filter((order) =>
        order.items.some((item) => item.garment === query.garment),
      )
  }
}
