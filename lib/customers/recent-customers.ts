import { compareStrings } from "../collections"
import type { Customer, Order } from "../schema"

/** Sorts `customers` by their newest order, or by their creation if they have none, latest first. */
export function sortCustomersByRecency(
  customers: readonly Customer[],
  orders: readonly Order[],
): Customer[] {
  const lastOrderedAt = new Map<string, string>()
  for (const order of orders) lastOrderedAt.set(order.customerId, order.createdAt)

  return customers
    .map((customer) => ({
      customer,
      activeAt: lastOrderedAt.get(customer.id) ?? customer.createdAt,
    }))
    .sort((first, second) => compareStrings(second.activeAt, first.activeAt))
    .map(({ customer }) => customer)
}
