import { compareStrings, findById, memoizeByReference } from "./collections"
import { createIncrementalIndex } from "./incremental-index"
import { calculateBalance } from "./money"
import type { Customer, MeasurementSet, Order, Payment, ShopDocument } from "./schema"

// Each selector returns the same reference until its records change, as zustand requires.

const listCustomersById = createIncrementalIndex((customer: Customer) => customer.id)
const listOrdersByCustomerId = createIncrementalIndex((order: Order) => order.customerId)
const listPaymentsByOrderId = createIncrementalIndex((payment: Payment) => payment.orderId)
const listSetsByCustomerId = createIncrementalIndex((set: MeasurementSet) => set.customerId)

// Reversed before the stable sort, so the later record is first when `takenAt` is equal.
const sortSetsNewestFirst = memoizeByReference((sets: readonly MeasurementSet[]) =>
  [...sets].reverse().sort((first, second) => compareStrings(second.takenAt, first.takenAt)),
)

export function selectOrder(document: ShopDocument, orderId: string): Order | undefined {
  return findById(document.orders, orderId)
}

export function selectCustomer(document: ShopDocument, customerId: string): Customer | undefined {
  return listCustomersById(document.customers, customerId)[0]
}

/** Returns the payments of `orderId` in the order they were recorded. */
export function selectOrderPayments(document: ShopDocument, orderId: string): readonly Payment[] {
  return listPaymentsByOrderId(document.payments, orderId)
}

export function selectOrderBalance(document: ShopDocument, order: Order): number {
  return calculateBalance(order, listPaymentsByOrderId(document.payments, order.id))
}

/** Returns the orders of `customerId`, oldest first. */
export function selectCustomerOrders(document: ShopDocument, customerId: string): readonly Order[] {
  return listOrdersByCustomerId(document.orders, customerId)
}

/** Returns the measurement sets of `customerId`, newest first. */
export function selectCustomerMeasurementSets(
  document: ShopDocument,
  customerId: string,
): readonly MeasurementSet[] {
  return sortSetsNewestFirst(listSetsByCustomerId(document.measurementSets, customerId))
}

export function selectNextOrderNumber(document: ShopDocument): number {
  return Math.max(document.orderCounter + 1, document.profile.minimumOrderNumber ?? 1)
}
