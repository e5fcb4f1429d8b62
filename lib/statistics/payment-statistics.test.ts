import { buildPayment } from "@/test/factories"
import { calculatePaymentStatistics } from "./payment-statistics"

const RANGE = { startDate: "2027-01-03", endDate: "2027-01-09" }
const INTERVALS = [
  { startDate: "2027-01-03", endDate: "2027-01-05" },
  { startDate: "2027-01-06", endDate: "2027-01-09" },
]

function calculateForPayments(...payments) {
  return calculatePaymentStatistics(payments.map(buildPayment), RANGE, INTERVALS)
}

describe("calculatePaymentStatistics", () => {
  it.each([
    ["2026-12-26", { total: 0, previousTotal: 0 }],
    ["2026-12-27", { total: 0, previousTotal: 500 }],
    ["2027-01-02", { total: 0, previousTotal: 500 }],
    ["2027-01-03", { total: 500, previousTotal: 0 }],
    ["2027-01-09", { total: 500, previousTotal: 0 }],
    ["2027-01-10", { total: 0, previousTotal: 0 }],
  ])("counts a payment of 500 dated %s as %j", (paidAt, expected) => {
    expect(calculateForPayments({ amount: 500, paidAt })).toMatchObject(expected)
  })

  it("sums fractional amounts exactly", () => {
    expect(calculateForPayments({ amount: 0.1 }, { amount: 0.2 }).total).toBe(0.3)
  })

  it("sums each interval", () => {
    const { byInterval } = calculateForPayments(
      { amount: 100, paidAt: "2027-01-05" },
      { amount: 20, paidAt: "2027-01-06" },
      { amount: 3, paidAt: "2027-01-09" },
    )

    expect(byInterval.map(({ amount }) => amount)).toEqual([100, 23])
  })

  it("lists the methods that were used, largest amount first", () => {
    const { byMethod } = calculateForPayments(
      { amount: 100, method: "cash" },
      { amount: 150, method: "cash" },
      { amount: 900, method: "bank" },
      { amount: 5000, method: "card", paidAt: "2027-01-02" },
    )

    expect(byMethod).toEqual([
      { method: "bank", amount: 900 },
      { method: "cash", amount: 250 },
    ])
  })

  it.each([
    [1180, 18],
    [1000, 0],
    [999, 0],
    [250, -75],
  ])("reports %i after 1,000 as a change of %i percent", (amount, expected) => {
    const statistics = calculateForPayments({ amount: 1000, paidAt: "2027-01-01" }, { amount })

    expect(statistics.changePercent).toBe(expected)
  })

  it("has no change percentage if the previous range has no payment", () => {
    expect(calculateForPayments({ amount: 500 }).changePercent).toBeNull()
  })
})
