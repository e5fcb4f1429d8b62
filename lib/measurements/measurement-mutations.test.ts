import {
  buildCustomer,
  buildDocument,
  buildMeasurementSet,
  buildMutationContext,
  buildOrder,
} from "@/test/factories"
import { buildTemplate } from "@/test/measurement-factories"
import { deleteMeasurementSet, saveMeasurementSet } from "./measurement-mutations"

const context = buildMutationContext()
const customers = [buildCustomer()]
const set = buildMeasurementSet()
const customSet = buildMeasurementSet({ templateId: "frock" })
const documentWithSnapshot = buildDocument({
  measurementSets: [set],
  orders: [buildOrder({ measurementSnapshot: set })],
})

describe("saveMeasurementSet", () => {
  it("dates a new set now", () => {
    const { document } = saveMeasurementSet(buildDocument({ customers }), set, context)

    expect(document.measurementSets).toMatchObject([{ takenAt: "2027-01-09T06:00:00.000Z" }])
  })

  it("keeps the date of a corrected set", () => {
    const { document } = saveMeasurementSet(
      documentWithSnapshot,
      { ...set, notes: "Loose" },
      context,
    )

    expect(document.measurementSets).toMatchObject([
      { notes: "Loose", takenAt: "2027-01-02T06:00:00.000Z" },
    ])
  })

  it("does not change an order's snapshot of a corrected set", () => {
    const { document } = saveMeasurementSet(
      documentWithSnapshot,
      { ...set, notes: "Loose" },
      context,
    )

    expect(document.orders[0].measurementSnapshot).toEqual(buildMeasurementSet())
  })

  it("refuses a new set of a custom template on the free plan", () => {
    const document = buildDocument({ customers, templates: [buildTemplate()] })

    expect(saveMeasurementSet(document, customSet, context).refusal).toEqual({
      reason: "subscription_required",
    })
  })

  it("corrects a set of a deleted custom template on the free plan", () => {
    const document = buildDocument({ customers, measurementSets: [customSet] })

    expect(saveMeasurementSet(document, customSet, context).ok).toBe(true)
  })

  it("refuses a set of an unknown customer", () => {
    expect(saveMeasurementSet(buildDocument(), set, context).refusal).toEqual({
      reason: "not_found",
    })
  })
})

describe("deleteMeasurementSet", () => {
  it("deletes the set and keeps an order's snapshot of it", () => {
    expect(deleteMeasurementSet(documentWithSnapshot, "set-1").document).toMatchObject({
      measurementSets: [],
      orders: [{ measurementSnapshot: buildMeasurementSet() }],
    })
  })
})
