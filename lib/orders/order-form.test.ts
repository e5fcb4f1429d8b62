import { buildDocument, buildMeasurementSet, buildOrder, TODAY } from "@/test/factories"
import { createOrderFormValues, listDueDateOptions } from "./order-form"

const oldShirtSet = buildMeasurementSet({ id: "old-shirt", takenAt: "2026-01-01T06:00:00.000Z" })
const document = buildDocument({
  orders: [
    buildOrder({ dueDate: "2026-01-08", measurementSnapshot: oldShirtSet }),
    buildOrder({ number: 2 }),
  ],
  measurementSets: [
    oldShirtSet,
    buildMeasurementSet({ id: "new-shirt", takenAt: "2026-06-01T06:00:00.000Z" }),
    buildMeasurementSet({
      id: "trousers",
      templateId: "trousers",
      takenAt: "2026-12-01T06:00:00.000Z",
    }),
  ],
})

it.each([
  [{ customerId: "customer-1" }, "trousers"],
  [{ repeatedOrderId: "order-1" }, "new-shirt"],
  [{ orderId: "order-1" }, "old-shirt"],
  [{ orderId: "order-2" }, undefined],
])("attaches for the source %j the set %s", (source, expectedSetId) => {
  expect(createOrderFormValues(document, source, TODAY).measurementSnapshot?.id).toBe(expectedSetId)
})

it.each([
  [{}, "2027-01-16"],
  [{ repeatedOrderId: "order-1" }, "2027-01-16"],
  [{ orderId: "order-1" }, "2026-01-08"],
])("starts for the source %j at the due date %s", (source, expectedDate) => {
  expect(createOrderFormValues(document, source, TODAY).dueDate).toBe(expectedDate)
})

it("lists a date from the calendar among the due date options, in order", () => {
  expect(listDueDateOptions(TODAY, "2027-01-14")).toEqual([
    "2027-01-12",
    "2027-01-14",
    "2027-01-16",
    "2027-01-19",
  ])
})
