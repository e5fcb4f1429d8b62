import { buildOrder, TODAY } from "@/test/factories"
import { countOrdersByStatus, getDisplayStatus } from "./order-status"

it.each([
  ["pending", "2027-01-08", "overdue"],
  ["in_progress", "2027-01-08", "overdue"],
  ["completed", "2027-01-08", "completed"],
  ["pending", "2027-01-09", "pending"],
  ["in_progress", "2027-01-10", "in_progress"],
])("displays a %s order due on %s as %s on 9 January", (status, dueDate, expectedStatus) => {
  expect(getDisplayStatus(buildOrder({ status, dueDate }), TODAY)).toBe(expectedStatus)
})

it("counts a late pending order as overdue only", () => {
  const orders = [buildOrder({ dueDate: "2027-01-08" }), buildOrder({ status: "completed" })]

  expect(countOrdersByStatus(orders, TODAY)).toEqual({
    pending: 0,
    in_progress: 0,
    completed: 1,
    overdue: 1,
  })
})
