import { buildOrder, buildOrderItem, buildOrders } from "@/test/factories"
import { calculateOrderStatistics } from "./order-statistics"

const RANGE = { startDate: "2027-01-03", endDate: "2027-01-09" }
const DATETIME_IN_RANGE = "2027-01-05T06:00:00.000Z"

function buildBookedOrder(...items) {
  return buildOrder({ createdAt: DATETIME_IN_RANGE, items: items.map(buildOrderItem) })
}

describe("orders booked", () => {
  it.each([
    ["Asia/Karachi", "2027-01-02T18:59:59.999Z", 0],
    ["Asia/Karachi", "2027-01-02T19:00:00.000Z", 1],
    ["Asia/Karachi", "2027-01-09T18:59:59.999Z", 1],
    ["Asia/Karachi", "2027-01-09T19:00:00.000Z", 0],
    ["America/Los_Angeles", "2027-01-03T07:59:59.999Z", 0],
    ["America/Los_Angeles", "2027-01-10T07:59:59.999Z", 1],
  ])("in %s counts an order created at %s as %i", (timeZone, createdAt, expected) => {
    setTimeZone(timeZone)

    expect(calculateOrderStatistics([buildOrder({ createdAt })], RANGE).bookedCount).toBe(expected)
  })

  it("sums the totals of the orders created in the range", () => {
    const orders = [
      buildBookedOrder({ quantity: 2, unitPrice: 1500.1 }, { unitPrice: 800 }),
      buildBookedOrder({ unitPrice: 0.1 }),
      buildOrder({ createdAt: "2026-12-01T06:00:00.000Z" }),
    ]

    expect(calculateOrderStatistics(orders, RANGE).bookedValue).toBe(3800.3)
  })
})

describe("share completed on time", () => {
  it.each([
    ["Asia/Karachi", "2027-01-05", "2027-01-05T18:59:59.999Z", 100],
    ["Asia/Karachi", "2027-01-05", "2027-01-05T19:00:00.000Z", 0],
    ["America/Los_Angeles", "2026-12-31", "2027-01-01T07:59:59.999Z", 100],
    // 25 October 2026 has 25 hours in London.
    ["Europe/London", "2026-10-25", "2026-10-25T23:30:00.000Z", 100],
  ])("in %s, due %s and completed %s, is %i", (timeZone, dueDate, completedAt, expected) => {
    setTimeZone(timeZone)
    const order = buildOrder({ status: "completed", dueDate, completedAt })
    const range = { startDate: "2026-08-01", endDate: "2027-01-09" }

    expect(calculateOrderStatistics([order], range).onTimePercent).toBe(expected)
  })

  it("stays below 100 if one order in 300 was late", () => {
    const completion = { status: "completed", completedAt: DATETIME_IN_RANGE }
    const orders = [
      ...buildOrders(299, completion),
      buildOrder({ ...completion, dueDate: "2027-01-04" }),
    ]

    expect(calculateOrderStatistics(orders, RANGE).onTimePercent).toBe(99)
  })

  it("is null if no order was completed in the range", () => {
    const order = buildOrder({ status: "completed", completedAt: "2027-01-02T06:00:00.000Z" })

    expect(calculateOrderStatistics([order], RANGE).onTimePercent).toBeNull()
  })
})

describe("most ordered garments", () => {
  it("ranks garments by their summed quantity", () => {
    const orders = [
      buildBookedOrder({ garment: "Kurta" }, { garment: "Shirt", quantity: 3 }),
      buildBookedOrder({ garment: "Kurta" }),
    ]

    expect(calculateOrderStatistics(orders, RANGE).topGarments).toEqual([
      { garment: "Shirt", quantity: 3 },
      { garment: "Kurta", quantity: 2 },
    ])
  })

  it("lists at most five", () => {
    const garments = ["Kurta", "Shirt", "Coat", "Frock", "Maxi", "Abaya"]
    const orders = garments.map((garment) => buildBookedOrder({ garment }))

    expect(calculateOrderStatistics(orders, RANGE).topGarments).toHaveLength(5)
  })
})
