import fc from "fast-check"
import { selectBalances } from "@/lib/balances"
import { addCalendarDays } from "@/lib/dates"
import { calculatePaid, calculateTotal, subtractAmounts } from "@/lib/money"
import { countOrdersByStatus, DISPLAY_STATUSES, getDisplayStatus } from "@/lib/orders/order-status"
import { ORDER_STATUSES } from "@/lib/schema"
import { selectOrderBalance } from "@/lib/selectors"
import {
  buildActiveEntitlement,
  buildDocument,
  buildOrder,
  buildOrderItem,
  buildOrders,
  buildPayment,
  TODAY,
} from "@/test/factories"
import { createLoadedShopStore, readStoredDocument } from "@/test/fake-services"

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 100 }

// Existing orders on both sides of a chunk boundary, and orders that do not exist yet.
const orderId = fc.constantFrom("order-1", "order-100", "order-101", "new-1", "new-2")
const paymentId = fc.constantFrom("payment-1", "payment-2", "payment-3", "payment-4")
const amount = fc.integer({ min: 1, max: 200_000 }).map((minorUnits) => minorUnits / 100)
const date = fc.integer({ min: -3, max: 3 }).map((dayOffset) => addCalendarDays(TODAY, dayOffset))
const items = fc.array(
  fc.record({ quantity: fc.integer({ min: 1, max: 3 }), unitPrice: amount }).map(buildOrderItem),
  { minLength: 1, maxLength: 2 },
)
const orderFields = { id: orderId, items, dueDate: date }
const advance = fc.option(fc.record({ amount, method: fc.constant("cash") }), { nil: undefined })

const INPUTS_BY_ACTION = {
  insertOrder: fc.record({ ...orderFields, advance }).map(buildOrder),
  updateOrder: fc.record({ ...orderFields, customerId: fc.constant("customer-1") }),
  setOrderStatus: fc.record({ orderId, status: fc.constantFrom(...ORDER_STATUSES) }),
  setOrderCollected: fc.record({ orderId, isCollected: fc.boolean() }),
  deleteOrder: orderId,
  savePayment: fc.record({ id: paymentId, orderId, amount, paidAt: date }).map(buildPayment),
  deletePayment: paymentId,
  deleteCustomer: fc.constant("customer-1"),
  flushDocument: fc.constant(undefined),
}

const actionSequence = fc.array(
  fc.oneof(
    ...Object.entries(INPUTS_BY_ACTION).map(([name, input]) => fc.tuple(fc.constant(name), input)),
  ),
  { maxLength: 60, size: "max" },
)

function assertAfterAnyActions(checkResult) {
  const initialDocument = buildDocument({
    orders: buildOrders(101),
    entitlement: buildActiveEntitlement(),
  })
  const property = fc.asyncProperty(actionSequence, async (actions) => {
    const { services, shopStore } = await createLoadedShopStore({ document: initialDocument })
    // As on the Dashboard, so that the incremental indexes see every intermediate document.
    shopStore.subscribe((state) => selectBalances(state.document))
    for (const [name, input] of actions) await shopStore.getState()[name](input)
    await jest.runAllTimersAsync()
    await checkResult(shopStore.getState().document, services.storage)
  })
  return fc.assert(property, PROPERTY_OPTIONS)
}

it("has no negative balance after any sequence of actions", () =>
  assertAfterAnyActions((document) => {
    expect(document.orders.filter((order) => selectOrderBalance(document, order) < 0)).toEqual([])
  }))

it("counts each order once, under its display status, after any sequence of actions", () =>
  assertAfterAnyActions(({ orders }) => {
    const counts = countOrdersByStatus(orders, TODAY)
    const countedStatuses = DISPLAY_STATUSES.flatMap((status) => Array(counts[status]).fill(status))
    expect(countedStatuses.sort()).toEqual(
      orders.map((order) => getDisplayStatus(order, TODAY)).sort(),
    )
  }))

it("has an outstanding total of all items less all payments after any sequence of actions", () =>
  assertAfterAnyActions((document) => {
    const total = calculateTotal(document.orders.flatMap((order) => order.items))
    expect(selectBalances(document).total).toBe(
      subtractAmounts(total, calculatePaid(document.payments)),
    )
  }))

it("has unique order numbers after any sequence of actions", () =>
  assertAfterAnyActions(({ orders }) => {
    expect(new Set(orders.map((order) => order.number)).size).toBe(orders.length)
  }))

it("loads back what was saved after any sequence of actions", () =>
  assertAfterAnyActions(async (document, storage) => {
    expect(await readStoredDocument(storage)).toEqual(document)
  }))
