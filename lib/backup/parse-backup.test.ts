import { createDemoShop } from "@/dev/demo-shop"
import {
  buildActiveEntitlement,
  buildCustomer,
  buildDocument,
  buildMeasurementSet,
  buildOrder,
  buildOrderItem,
  buildOrders,
  buildPayment,
  NOW,
} from "@/test/factories"
import { serializeBackup } from "./backup-file"
import { parseBackup, parseFileWithProgress } from "./parse-backup"

const backupText = serializeBackup(
  buildDocument({ orders: [buildOrder()], payments: [buildPayment()] }),
  NOW,
)
const backup = JSON.parse(backupText)
const [template, ...otherTemplates] = backup.templates
const [measurementValue] = buildMeasurementSet().values

function editBackup(changes) {
  return JSON.stringify({ ...backup, ...changes })
}

describe("parseBackup", () => {
  it.each([
    ["no changes", backupText],
    ["a byte order mark", `\uFEFF${backupText}`],
    ["CRLF line endings", `${JSON.stringify(backup, null, 2)}\n`.replaceAll("\n", "\r\n")],
    ["tab indentation", JSON.stringify(backup, null, "\t")],
    ["reversed keys", JSON.stringify(Object.fromEntries(Object.entries(backup).reverse()))],
    ["escaped characters", backupText.replace("Ali Raza", "\\u0041li Raza")],
    ["datetimes in another time zone", backupText.replaceAll("T06:00:00.000Z", "T11:00:00+05:00")],
  ])("reads a backup with %s", (_description, text) => {
    expect(parseBackup(text)).toMatchObject(backup)
  })

  it.each([
    ["an empty file", ""],
    ["truncated JSON", backupText.slice(0, -20)],
    ["text that is not JSON", "Name,Phone\nAli,03001234567"],
    ["another app's JSON", '{"version":1,"contacts":[]}'],
    ["null", "null"],
    ["an array", `[${backupText}]`],
  ])("refuses %s", (_description, text) => {
    expect(parseBackup(text)).toBeNull()
  })

  it.each([
    ["an unknown version", { version: 2 }],
    ["a missing collection", { payments: undefined }],
    ["a null record", { payments: [null] }],
    ["an amount as text", { payments: [buildPayment({ amount: "500" })] }],
    ["a remote logo", { profile: { ...backup.profile, logoUri: "https://example.com/logo.png" } }],
    ["an impossible date", { orders: [buildOrder({ dueDate: "2027-02-30" })] }],
    ["an impossible datetime", { orders: [buildOrder({ createdAt: "2027-13-01T06:00:00Z" })] }],
    ["a duplicate customer ID", { customers: [buildCustomer(), buildCustomer()] }],
    ["a duplicate order ID", { orders: buildOrders(2, { id: "order-1" }) }],
    ["a duplicate order number", { orders: [buildOrder(), buildOrder({ id: "order-2" })] }],
    ["a duplicate payment ID", { payments: [buildPayment(), buildPayment()] }],
    ["a duplicate set ID", { measurementSets: [buildMeasurementSet(), buildMeasurementSet()] }],
    [
      "a duplicate template ID",
      { templates: [...backup.templates, { ...template, builtIn: false }] },
    ],
    ["a duplicate item ID", { orders: [buildOrder({ items: Array(2).fill(buildOrderItem()) })] }],
    [
      "a duplicate template field ID",
      {
        templates: [{ ...template, fields: Array(2).fill(template.fields[0]) }, ...otherTemplates],
      },
    ],
    [
      "a field measured twice",
      { measurementSets: [buildMeasurementSet({ values: [measurementValue, measurementValue] })] },
    ],
    ["an order with no customer", { customers: [] }],
    ["a payment with no order", { orders: [] }],
    ["a set with no customer", { measurementSets: [buildMeasurementSet({ customerId: "x" })] }],
    ["an overpaid order", { payments: [buildPayment({ amount: 1500.01 })] }],
    ["a collected pending order", { orders: [buildOrder({ collectedAt: NOW.toISOString() })] }],
    ["a missing built-in template", { templates: otherTemplates }],
    [
      "an unknown built-in template",
      { templates: [...backup.templates, { ...template, id: "x" }] },
    ],
    ["a counter at the integer limit", { orderCounter: Number.MAX_SAFE_INTEGER }],
  ])("refuses a backup with %s", (_description, changes) => {
    expect(parseBackup(editBackup(changes))).toBeNull()
  })

  it("accepts a fully paid order", () => {
    expect(parseBackup(editBackup({ payments: [buildPayment({ amount: 1500 })] }))).not.toBeNull()
  })

  it("accepts a set whose template was deleted", () => {
    const measurementSets = [buildMeasurementSet({ templateId: "deleted" })]

    expect(parseBackup(editBackup({ measurementSets }))).not.toBeNull()
  })

  it("accepts the demo shop", () => {
    const text = serializeBackup(createDemoShop({ orderCount: 175, now: NOW }), NOW)

    expect(parseBackup(text).orders).toHaveLength(175)
  })

  it("raises the counter to the highest order number", () => {
    expect(parseBackup(editBackup({ orders: buildOrders(3), orderCounter: 1 })).orderCounter).toBe(
      3,
    )
  })

  it("ignores an entitlement", () => {
    const text = editBackup({ entitlement: buildActiveEntitlement() })

    expect(parseBackup(text).entitlement.active).toBe(false)
  })

  it("ignores an onboarding step", () => {
    expect(parseBackup(editBackup({ onboardingStep: "shop" })).onboardingStep).toBeUndefined()
  })
})

describe("parseFileWithProgress", () => {
  it("reports the fraction of records after each batch", async () => {
    // 800 records, with the customer, the payment and the 7 templates.
    const text = editBackup({ orders: buildOrders(791) })
    const fractions = []

    await parseFileWithProgress("backup", text, (fraction) => fractions.push(fraction))

    expect(fractions).toEqual([0.25, 0.5, 0.75, 1])
  })

  it.each([
    [{ cause: "malformed_json" }, backupText.slice(0, -20)],
    [{ cause: "foreign_format" }, '{"version":7,"contacts":[]}'],
    [{ cause: "newer_version" }, editBackup({ version: 2 })],
    [{ cause: "broken_invariant" }, editBackup({ customers: [] })],
    [{ cause: "invalid_field", fieldPath: "orderCounter" }, editBackup({ orderCounter: -1 })],
    [
      { cause: "invalid_field", fieldPath: "orders.500.dueDate" },
      editBackup({ orders: [...buildOrders(500), buildOrder({ dueDate: "09/01/2027" })] }),
    ],
  ])("reports the defect %j", async (defect, text) => {
    expect(await parseFileWithProgress("backup", text, jest.fn())).toEqual({ ok: false, defect })
  })
})
