import { buildActiveEntitlement, buildDocument, buildMutationContext } from "@/test/factories"
import { createEmptyDocument } from "../empty-document"
import { selectNextOrderNumber } from "../selectors"
import { mergeBackup, mergeSnapshot } from "./merge-device-state"

function buildPrinter(name) {
  return { deviceId: name, name, paperWidthMm: 58 }
}

describe("mergeBackup", () => {
  it.each([
    [{ orderCounter: 40 }, { orderCounter: 12 }, 41],
    [{ orderCounter: 12 }, { orderCounter: 40 }, 41],
    [{ profile: { minimumOrderNumber: 15422 } }, { orderCounter: 40 }, 15422],
    [{ profile: { minimumOrderNumber: 15422 } }, { profile: { minimumOrderNumber: 900 } }, 15422],
    [{ profile: { minimumOrderNumber: 900 } }, { profile: { minimumOrderNumber: 15422 } }, 15422],
    [{ profile: { minimumOrderNumber: 20 } }, { orderCounter: 40 }, 41],
  ])("continues device %j and backup %j at order number %i", (current, backup, expected) => {
    const document = mergeBackup(buildDocument(current), buildDocument(backup))

    expect(selectNextOrderNumber(document)).toBe(expected)
  })

  it("keeps the entitlement of the device", () => {
    const current = buildDocument({ entitlement: buildActiveEntitlement() })

    expect(mergeBackup(current, buildDocument()).entitlement.active).toBe(true)
  })
})

it.each([mergeBackup, mergeSnapshot])("%p keeps the printer of the device", (mergeDocuments) => {
  const current = buildDocument({ printer: buildPrinter("New") })
  const copy = buildDocument({ printer: buildPrinter("Old") })

  expect(mergeDocuments(current, copy).printer.name).toBe("New")
})

describe("mergeSnapshot", () => {
  const snapshot = buildDocument({
    entitlement: buildActiveEntitlement({ checkedAt: "2027-01-05T06:00:00.000Z" }),
    printer: buildPrinter("Old"),
  })
  const emptyDocument = createEmptyDocument("en", buildMutationContext())

  it("restores the entitlement on a device that has never checked one", () => {
    expect(mergeSnapshot(emptyDocument, snapshot).entitlement.active).toBe(true)
  })

  it("keeps an entitlement that was checked after the snapshot's", () => {
    const entitlement = { active: false, plan: null, checkedAt: "2027-01-08T06:00:00.000Z" }

    expect(mergeSnapshot(buildDocument({ entitlement }), snapshot).entitlement.active).toBe(false)
  })

  it("restores the printer on a device that has none", () => {
    expect(mergeSnapshot(emptyDocument, snapshot).printer.name).toBe("Old")
  })
})
