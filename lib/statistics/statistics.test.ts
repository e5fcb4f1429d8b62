import { createDemoShop } from "@/dev/demo-shop"
import {
  buildCustomer,
  buildDocument,
  buildOrder,
  buildOrderItem,
  NOW,
  TODAY,
} from "@/test/factories"
import { sumAmounts } from "../money"
import { PERIODS } from "./periods"
import { calculateStatistics } from "./statistics"

describe("calculateStatistics", () => {
  it("counts the garments of open orders due on each of the next seven days", () => {
    const items = [buildOrderItem({ quantity: 2 }), buildOrderItem({ id: "item-2" })]
    const orders = [
      buildOrder({ number: 1, dueDate: "2027-01-08" }),
      buildOrder({ number: 2, dueDate: "2027-01-09", items }),
      buildOrder({ number: 3, dueDate: "2027-01-10", status: "completed" }),
      buildOrder({ number: 4, dueDate: "2027-01-15" }),
      buildOrder({ number: 5, dueDate: "2027-01-16" }),
    ]

    const { workload } = calculateStatistics(buildDocument({ orders }), "year", TODAY)

    expect(workload.map((day) => day.garmentCount)).toEqual([3, 0, 0, 0, 0, 0, 1])
  })

  describe("with six customers who owe on orders older than the period", () => {
    const numbers = [1, 2, 3, 4, 5, 6]
    const document = buildDocument({
      customers: numbers.map((number) => buildCustomer({ id: `customer-${number}` })),
      orders: numbers.map((number) =>
        buildOrder({
          number,
          customerId: `customer-${number}`,
          items: [buildOrderItem({ unitPrice: number * 100 })],
        }),
      ),
    })

    it("lists the five largest balances", () => {
      const { largestBalances } = calculateStatistics(document, "7_days", TODAY)

      expect(largestBalances.map(({ amount }) => amount)).toEqual([600, 500, 400, 300, 200])
    })

    it("totals all six balances", () => {
      expect(calculateStatistics(document, "7_days", TODAY).outstandingTotal).toBe(2100)
    })
  })

  it.each(PERIODS)("has chart intervals that sum to the payments of %s", (period) => {
    const document = createDemoShop({ orderCount: 500, now: NOW })

    const { total, byInterval } = calculateStatistics(document, period, TODAY).payments

    expect(sumAmounts(byInterval, ({ amount }) => amount)).toBe(total)
  })
})
