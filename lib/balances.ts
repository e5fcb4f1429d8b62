import { groupByKey, memoizeByReference } from "./collections"
import { sumAmounts } from "./money"
import type { Order, ShopDocument } from "./schema"
import { selectOrderBalance } from "./selectors"

export type CustomerBalance = {
  customerId: string
  amount: number
  /** The customer's orders with a balance, in any status, oldest first. */
  unpaidOrders: Order[]
}

export type Balances = {
  total: number
  /** Has an entry only for a customer who owes money. */
  byCustomerId: Map<string, CustomerBalance>
}

/** Returns what is owed. Every screen reads outstanding amounts from here, so they agree. */
export const selectBalances = memoizeByReference((document: ShopDocument): Balances => {
  const getBalance = (order: Order) => selectOrderBalance(document, order)
  const allUnpaidOrders = document.orders.filter((order) => getBalance(order) > 0)

  const byCustomerId = new Map<string, CustomerBalance>()
  for (const [customerId, unpaidOrders] of groupByKey(
    allUnpaidOrders,
    (order) => order.customerId,
  )) {
    byCustomerId.set(customerId, {
      customerId,
      amount: sumAmounts(unpaidOrders, getBalance),
      unpaidOrders,
    })
  }
  return { total: sumAmounts(allUnpaidOrders, getBalance), byCustomerId }
})
