import { buildCustomer, buildDocument, buildOrder, buildPayment } from "@/test/factories"
import { listBalanceEntries } from "./balance-list"

// Each order totals 1,500.
const document = buildDocument({
  customers: ["ali", "sara", "hina"].map((id) => buildCustomer({ id })),
  orders: [
    buildOrder({ number: 1, customerId: "hina", dueDate: "2026-10-01" }),
    buildOrder({ number: 2, customerId: "sara", dueDate: "2026-11-01" }),
    buildOrder({ number: 3, customerId: "sara", dueDate: "2027-01-20" }),
    buildOrder({ number: 4, customerId: "sara", dueDate: "2027-01-05" }),
    buildOrder({ number: 5, customerId: "ali", dueDate: "2026-12-01", status: "completed" }),
  ],
  payments: [
    buildPayment({ id: "payment-1", orderId: "order-1", amount: 1500 }),
    buildPayment({ id: "payment-2", orderId: "order-2", amount: 1500 }),
    buildPayment({ id: "payment-3", orderId: "order-5", amount: 499.75 }),
  ],
})

describe("listBalanceEntries", () => {
  it("lists the customers who owe, largest amount first", () => {
    expect(listBalanceEntries(document, "largest")).toMatchObject([
      { customerId: "sara", amount: 3000 },
      { customerId: "ali", amount: 1000.25 },
    ])
  })

  it("sorts by the earliest due date among each customer's unpaid orders", () => {
    expect(listBalanceEntries(document, "oldest")).toMatchObject([
      { customerId: "ali", dueDate: "2026-12-01" },
      { customerId: "sara", dueDate: "2027-01-05" },
    ])
  })
})
