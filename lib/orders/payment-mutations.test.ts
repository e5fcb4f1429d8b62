import { buildDocument, buildMutationContext, buildOrder, buildPayment } from "@/test/factories"
import { savePayment } from "./payment-mutations"

// The order's total is 1,500, so its balance is 500.
const document = buildDocument({
  orders: [buildOrder()],
  payments: [buildPayment({ amount: 1000 })],
})

function applyPayment(overrides) {
  return savePayment(
    document,
    buildPayment({ id: "payment-2", ...overrides }),
    buildMutationContext(),
  )
}

it("accepts a payment equal to the balance", () => {
  expect(applyPayment({ amount: 500 }).document.payments).toHaveLength(2)
})

it("excludes the edited payment from the balance that limits it", () => {
  expect(applyPayment({ id: "payment-1", amount: 1500 }).document.payments).toMatchObject([
    { amount: 1500 },
  ])
})

it.each([
  [{ amount: 500.01 }, "exceeds_balance"],
  [{ paidAt: "2027-01-10" }, "future_date"],
  [{ orderId: "unknown" }, "not_found"],
])("refuses a payment with %j as %s", (overrides, expectedReason) => {
  expect(applyPayment(overrides).refusal).toEqual({ reason: expectedReason })
})
