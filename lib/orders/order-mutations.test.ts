import {
  buildCustomer,
  buildDocument,
  buildMeasurementSet,
  buildMutationContext,
  buildOrder,
  buildOrderItem,
  buildPayment,
  NOW,
} from "@/test/factories"
import {
  insertOrder,
  deleteOrder,
  setOrderCollected,
  setOrderStatus,
  updateOrder,
} from "./order-mutations"

const context = buildMutationContext()
const input = {
  id: "new-order",
  customerId: "customer-1",
  items: [buildOrderItem()],
  dueDate: "2027-01-16",
}

describe("insertOrder", () => {
  const document = buildDocument({ customers: [buildCustomer()], orderCounter: 4 })

  it("creates a pending order with the number after the counter", () => {
    expect(insertOrder(document, input, context).document).toMatchObject({
      orderCounter: 5,
      orders: [{ number: 5, status: "pending" }],
    })
  })

  it("records the advance as a payment dated today", () => {
    const result = insertOrder(
      document,
      { ...input, advance: { amount: 500, method: "bank" } },
      context,
    )

    expect(result.document.payments).toEqual([
      { id: "new-id", orderId: "new-order", amount: 500, method: "bank", paidAt: "2027-01-09" },
    ])
  })

  it("refuses an advance above the total", () => {
    const result = insertOrder(
      document,
      { ...input, advance: { amount: 1501, method: "cash" } },
      context,
    )

    expect(result).toEqual({ ok: false, refusal: { reason: "exceeds_balance" } })
  })

  it("refuses a total above 99,999,999", () => {
    const items = [buildOrderItem({ quantity: 2, unitPrice: 50_000_000 })]

    expect(insertOrder(document, { ...input, items }, context).refusal.reason).toBe(
      "total_too_large",
    )
  })

  it("refuses an unknown customer", () => {
    expect(insertOrder(document, { ...input, customerId: "unknown" }, context).refusal).toEqual({
      reason: "not_found",
    })
  })

  it("changes nothing when the ID is repeated", () => {
    const { document: firstDocument } = insertOrder(document, input, context)

    expect(insertOrder(firstDocument, input, context).document).toBe(firstDocument)
  })
})

describe("updateOrder", () => {
  const order = buildOrder({ notes: "Ban collar", measurementSnapshot: buildMeasurementSet() })
  const document = buildDocument({ orders: [order], payments: [buildPayment({ amount: 1000 })] })

  it("refuses a total below the paid amount, and names that amount", () => {
    const result = updateOrder(
      document,
      { ...order, items: [buildOrderItem({ unitPrice: 999 })] },
      context,
    )

    expect(result.refusal).toEqual({ reason: "total_below_paid", paidAmount: 1000 })
  })

  it("accepts a total equal to the paid amount", () => {
    expect(
      updateOrder(document, { ...order, items: [buildOrderItem({ unitPrice: 1000 })] }, context).ok,
    ).toBe(true)
  })

  it("clears the optional fields that the input omits", () => {
    const result = updateOrder(document, { ...input, id: order.id }, context)

    expect(result.document.orders[0]).toMatchObject({
      notes: undefined,
      measurementSnapshot: undefined,
    })
  })
})

describe("setOrderStatus", () => {
  const completedOrder = buildOrder({
    status: "completed",
    completedAt: "2027-01-05T06:00:00.000Z",
    collectedAt: NOW.toISOString(),
  })

  function applyStatus(order, status) {
    return setOrderStatus(
      buildDocument({ orders: [order] }),
      { orderId: order.id, status },
      context,
    ).document.orders[0]
  }

  it("records the completion time", () => {
    expect(applyStatus(buildOrder(), "completed").completedAt).toBe("2027-01-09T06:00:00.000Z")
  })

  it("keeps the completion time of an order that is already completed", () => {
    expect(applyStatus(completedOrder, "completed").completedAt).toBe("2027-01-05T06:00:00.000Z")
  })

  it("clears both timestamps when moving back from completed", () => {
    expect(applyStatus(completedOrder, "in_progress")).toMatchObject({
      completedAt: undefined,
      collectedAt: undefined,
    })
  })
})

it("refuses to mark an unfinished order as collected", () => {
  const result = setOrderCollected(
    buildDocument({ orders: [buildOrder()] }),
    { orderId: "order-1", isCollected: true },
    context,
  )

  expect(result.refusal).toEqual({ reason: "not_completed" })
})

it("deletes the payments of a deleted order and no others", () => {
  const otherPayment = buildPayment({ id: "payment-2", orderId: "order-2" })
  const document = buildDocument({
    orders: [buildOrder(), buildOrder({ number: 2 })],
    payments: [buildPayment(), otherPayment],
  })

  expect(deleteOrder(document, "order-1").document.payments).toEqual([otherPayment])
})
