import { buildOrder } from "@/test/factories"
import { sortOrders } from "./order-sort"

const orders = [
  buildOrder({ number: 1, status: "completed", dueDate: "2027-01-01" }),
  buildOrder({ number: 2, status: "pending", dueDate: "2027-01-20" }),
  buildOrder({ number: 3, status: "completed", dueDate: "2027-01-05" }),
  buildOrder({ number: 4, status: "in_progress", dueDate: "2027-01-08" }),
]

it("sorts open orders earliest first, then completed orders latest first", () => {
  expect(sortOrders(orders, "due_date").map((order) => order.number)).toEqual([4, 2, 3, 1])
})

it("sorts by creation with the newest first", () => {
  expect(sortOrders(orders, "newest").map((order) => order.number)).toEqual([4, 3, 2, 1])
})
