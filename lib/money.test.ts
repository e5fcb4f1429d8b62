import { buildOrder, buildOrderItem, buildPayment } from "@/test/factories"
import { calculateBalance, calculateTotal, formatAmount } from "./money"

it("totals quantity times unit price", () => {
  expect(
    calculateTotal([
      { quantity: 2, unitPrice: 1500 },
      { quantity: 1, unitPrice: 800 },
    ]),
  ).toBe(3800)
})

it("multiplies decimals exactly", () => {
  expect(calculateTotal([{ quantity: 3, unitPrice: 1.1 }])).toBe(3.3)
})

it("returns a balance of exactly 0 after payments of 0.1 and 0.2 on 0.3", () => {
  const order = buildOrder({ items: [buildOrderItem({ unitPrice: 0.3 })] })

  expect(
    calculateBalance(order, [buildPayment({ amount: 0.1 }), buildPayment({ amount: 0.2 })]),
  ).toBe(0)
})

it.each([
  [0, "0"],
  [999, "999"],
  [125000, "125,000"],
  [1500.5, "1,500.50"],
  [99999999, "99,999,999"],
])("formats %d as %s", (amount, expectedText) => {
  expect(formatAmount(amount)).toBe(expectedText)
})
