import { buildOrder, NOW, TODAY } from "@/test/factories"
import { addDueFilter, addStatusFilter, filterOrders } from "./order-filter"

const orders = [
  buildOrder({ number: 1, status: "pending", dueDate: "2027-01-08" }),
  buildOrder({ number: 2, status: "pending", dueDate: "2027-01-09" }),
  buildOrder({ number: 3, status: "in_progress", dueDate: "2027-01-15" }),
  buildOrder({ number: 4, status: "pending", dueDate: "2027-01-16" }),
  buildOrder({ number: 5, status: "completed", dueDate: "2027-01-09" }),
  buildOrder({
    number: 6,
    status: "completed",
    dueDate: "2027-01-01",
    collectedAt: NOW.toISOString(),
  }),
]

it.each([
  [{}, [1, 2, 3, 4, 5, 6]],
  [{ status: "pending" }, [2, 4]],
  [{ status: "completed" }, [5, 6]],
  [{ due: "today" }, [2]],
  [{ due: "week" }, [2, 3]],
  [{ due: "overdue" }, [1]],
  [{ due: "to_collect" }, [5]],
  [{ status: "in_progress", due: "week" }, [3]],
  [{ status: "completed", due: "today" }, [5]],
])("lists for the filter %j the orders %j", (filter, expectedNumbers) => {
  expect(filterOrders(orders, filter, TODAY).map((order) => order.number)).toEqual(expectedNumbers)
})

it("combines a status with a due range", () => {
  expect(addDueFilter({ status: "pending" }, "week")).toEqual({ status: "pending", due: "week" })
})

it("clears the status when overdue is added", () => {
  expect(addDueFilter({ status: "pending" }, "overdue")).toEqual({ due: "overdue" })
})

it("clears overdue when a status is added", () => {
  expect(addStatusFilter({ due: "overdue" }, "pending")).toEqual({ status: "pending" })
})
