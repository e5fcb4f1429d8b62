import {
  buildCustomer,
  buildDocument,
  buildMeasurementSet,
  buildOrder,
  buildPayment,
} from "@/test/factories"
import { isBackupDue } from "./record-changes"

// The factories date their records 2 January 2027.
const lastExportedAt = "2027-01-05T06:00:00.000Z"
const changedAt = "2027-02-01T06:00:00.000Z"

describe.each([
  ["an edited order", { orders: [buildOrder({ updatedAt: changedAt })] }],
  ["an edited customer", { customers: [buildCustomer({ updatedAt: changedAt })] }],
  ["new measurements", { measurementSets: [buildMeasurementSet({ takenAt: changedAt })] }],
  ["a new template", { templates: [{ builtIn: false, createdAt: changedAt }] }],
  ["a payment", { payments: [buildPayment({ paidAt: "2027-02-01" })] }],
  [
    "a new order that was edited later",
    { orders: [buildOrder({ createdAt: changedAt, updatedAt: "2027-02-13T06:00:00.000Z" })] },
  ],
])("isBackupDue after %s", (_description, changes) => {
  const document = buildDocument({ orders: [buildOrder()], lastExportedAt, ...changes })

  it("is false 13 days later", () => {
    expect(isBackupDue(document, "2027-02-14")).toBe(false)
  })

  it("is true 14 days later", () => {
    expect(isBackupDue(document, "2027-02-15")).toBe(true)
  })
})

describe("isBackupDue", () => {
  it("is false if nothing changed after an old export", () => {
    expect(
      isBackupDue(buildDocument({ orders: [buildOrder()], lastExportedAt }), "2027-06-01"),
    ).toBe(false)
  })

  it("is true for 14-day-old records that were never exported", () => {
    expect(isBackupDue(buildDocument({ orders: [buildOrder()] }), "2027-01-16")).toBe(true)
  })

  it("is false for a shop with no records", () => {
    expect(isBackupDue(buildDocument(), "2027-06-01")).toBe(false)
  })
})
