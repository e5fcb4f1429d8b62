import { buildCustomer, buildOrder } from "@/test/factories"
import { sortCustomersByRecency } from "./recent-customers"

it("sorts by the newest order, or by creation for a customer with none", () => {
  const customers = [
    buildCustomer({ id: "inactive", createdAt: "2027-01-02T06:00:00.000Z" }),
    buildCustomer({ id: "returning", createdAt: "2026-01-01T06:00:00.000Z" }),
    buildCustomer({ id: "new", createdAt: "2027-01-08T06:00:00.000Z" }),
  ]
  const orders = [buildOrder({ customerId: "returning", createdAt: "2027-01-05T06:00:00.000Z" })]

  const sortedIds = sortCustomersByRecency(customers, orders).map(({ id }) => id)

  expect(sortedIds).toEqual(["new", "returning", "inactive"])
})
