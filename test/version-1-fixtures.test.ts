import { parseBackup } from "@/lib/backup/parse-backup"
import { selectBalances } from "@/lib/balances"
import { selectNextOrderNumber } from "@/lib/selectors"
import { createDocumentStorage } from "@/services/storage/document-storage"
import backup from "./fixtures/backup-v1.json"
import storageDump from "./fixtures/storage-v1.json"
import { createFakeStorage } from "./storage.fake"

// The fixtures are what version 1 wrote. Every later release must open them unedited.

function loadStorageFixture() {
  const storage = createFakeStorage(new Map(Object.entries(storageDump)))
  return createDocumentStorage(storage).loadDocument()
}

describe.each([
  ["backup", async () => parseBackup(JSON.stringify(backup))],
  ["storage dump", loadStorageFixture],
])("the version 1 %s", (_name, loadFixture) => {
  let document

  beforeAll(async () => {
    document = await loadFixture()
  })

  it("has its customers", () => {
    expect(document.customers.map((customer) => customer.name)).toEqual(["Ali Raza", "فاطمہ نور"])
  })

  it("has its orders", () => {
    expect(document.orders).toMatchObject([
      { number: 1, status: "pending", measurementSnapshot: { templateName: "Shirt" } },
      { number: 2, status: "in_progress" },
      { number: 4, status: "completed", collectedAt: "2027-01-06T09:00:00.000Z" },
    ])
  })

  it("has its outstanding balance", () => {
    expect(selectBalances(document).total).toBe(4800.25)
  })

  it("has its next order number", () => {
    expect(selectNextOrderNumber(document)).toBe(15422)
  })

  it("has its custom template", () => {
    expect(document.templates.filter((template) => !template.builtIn)).toMatchObject([
      { name: "Abaya" },
    ])
  })

  it("has its measurements", () => {
    expect(document.measurementSets[1].values).toMatchObject([{ unit: "cm", value: 137.5 }])
  })

  it("has its logo", () => {
    expect(document.profile.logoUri).toMatch(/^data:image\/png;base64,iVBOR/)
  })
})

it("loads the entitlement and printer of the version 1 storage dump", async () => {
  expect(await loadStorageFixture()).toMatchObject({
    entitlement: { active: true, plan: "monthly" },
    printer: { name: "MTP-II", paperWidthMm: 58 },
  })
})
