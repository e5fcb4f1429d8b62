import type { Customer, Order } from "../schema"
import { normalizeSearchText, searchCustomers } from "../search"
import { padOrderNumber } from "./order-number"

const NUMBER_QUERY_PATTERN = /^#?\d*#?$/

type OrderSearch = {
  query: string
  customers: readonly Customer[]
  callingCode: string
}

/**
 * Returns the `orders` whose number, customer name or customer phone matches `query`. An exact
 * order number comes first, and the rest keep their order.
 */
export function searchOrders(
  orders: readonly Order[],
  { query, customers, callingCode }: OrderSearch,
): readonly Order[] {
  const searchText = normalizeSearchText(query)
  if (searchText === "") return orders

  const customerIds = new Set(searchCustomers(customers, query, callingCode).map(({ id }) => id))
  if (!NUMBER_QUERY_PATTERN.test(searchText)) {
    return orders.filter((order) => customerIds.has(order.customerId))
  }

  const digits = searchText.replace("#", "")
  const queryNumber = Number(digits)
  const matches: Order[] = []
  for (const order of orders) {
    if (order.number === queryNumber) matches.unshift(order)
    else if (customerIds.has(order.customerId) || padOrderNumber(order.number).includes(digits))
      matches.push(order)
  }
  return matches
}
