import { compareStrings, findById, groupByKey, indexById, memoizeByReference } from "./collections"
import { calculateBalance } from "./money"
import type { Customer, MeasurementSet, Order, Payment, ShopDocument } from "./schema"

// Each selector returns the same reference until its collection changes, as zustand requires.

const NO_RECORDS: readonly never[] = []

export const getCustomersById = memoizeByReference((customers: Customer[]) => indexById(customers))

export const getPaymentsByOrderId = memoizeByReference((payments: Payment[]) =>
  groupByKey(payments, (payment) => payment.orderId),
)

const getOrdersByCustomerId = memoizeByReference((orders: Order[]) =>
  groupByKey(orders, (order) => order.customerId),
)

const getMeasurementSetsByCustomerId = memoizeByReference((sets: MeasurementSet[]) =>
  groupByKey(sets, (set) => set.customerId),
)

// Reversed before the stable sort, so the later record is first when `takenAt` is equal.
const sortSetsNewestFirst = memoizeByReference((sets: readonly MeasurementSet[]) =>
  [...sets].reverse().sort((first, second) => compareStrings(second.takenAt, first.takenAt)),
)

export function selectOrder(document: ShopDocument, orderId: string): Order | undefined {
  return findById(document.orders, orderId)
}

export function selectCustomer(document: ShopDocument, customerId: string): Customer | undefined {
  return getCustomersById(document.customers).get(customerId)
}

/** Returns the payments of `orderId` in the order they were recorded. */
export function selectOrderPayments(document: ShopDocument, orderId: string): readonly Payment[] {
  return getPaymentsByOrderId(document.payments).get(orderId) ?? NO_RECORDS
}

export function selectOrderBalance(document: ShopDocument, order: Order): number {
  return calculateBalance(order, selectOrderPayments(document, order.id))
}

/** Returns the orders of `customerId`, oldest first. */
export function selectCustomerOrders(document: ShopDocument, customerId: string): readonly Order[] {
  return getOrdersByCustomerId(document.orders).get(customerId) ?? NO_RECORDS
}

/** Returns the measurement sets of `customerId`, newest first. */
export function selectCustomerMeasurementSets(
  document: ShopDocument,
  customerId: string,
): readonly MeasurementSet[] {
  const sets = getMeasurementSetsByCustomerId(document.measurementSets).get(customerId)
  return sortSetsNewestFirst(sets ?? NO_RECORDS)
}

export function selectNextOrderNumber(document: ShopDocument): number {
  return Math.max(document.orderCounter + 1, document.profile.minimumOrderNumber ?? 1)
}
