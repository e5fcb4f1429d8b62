import { groupByKey, memoizeByReference } from "./collections"
import { listChangedItems } from "./incremental-index"
import { sumAmounts } from "./money"
import type { Order, Payment, ShopDocument } from "./schema"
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

type UnpaidScan = { orders: Order[]; payments: Payment[]; unpaidOrders: Order[] }

let lastScan: UnpaidScan = { orders: [], payments: [], unpaidOrders: [] }

/** Checks only the orders that were unpaid at the last scan or that have changed since. */
function listUnpaidOrders(document: ShopDocument): Order[] {
  const { orders, payments } = document
  const candidateIds = new Set([
    ...lastScan.unpaidOrders.map((order) => order.id),
    ...listChangedItems(lastScan.orders, orders).map((order) => order.id),
    ...listChangedItems(lastScan.payments, payments).map((payment) => payment.orderId),
  ])
  const unpaidOrders = orders.filter(
    (order) => candidateIds.has(order.id) && selectOrderBalance(document, order) > 0,
  )
  lastScan = { orders, payments, unpaidOrders }
  return unpaidOrders
}

/** Returns what is owed. Every screen reads outstanding amounts from here, so they agree. */
export const selectBalances = memoizeByReference((document: ShopDocument): Balances => {
  const getBalance = (order: Order) => selectOrderBalance(document, order)
  const allUnpaidOrders = listUnpaidOrders(document)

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
