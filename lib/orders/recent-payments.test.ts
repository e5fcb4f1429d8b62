import { buildPayment } from "@/test/factories"
import { listRecentPayments } from "./recent-payments"

function listRecentIndexes(dates, limit) {
  return listRecentPayments(
    dates.map((paidAt, index) => buildPayment({ id: index, paidAt })),
    limit,
  ).map((payment) => payment.id)
}

it("ranks a backdated payment by its date", () => {
  expect(listRecentIndexes(["2027-01-08", "2027-01-09", "2026-12-01"], 2)).toEqual([1, 0])
})

it("puts the last recorded payment first on one date", () => {
  expect(listRecentIndexes(["2027-01-09", "2027-01-09"], 5)).toEqual([1, 0])
})
