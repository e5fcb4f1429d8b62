import {
  buildActiveEntitlement,
  buildDocument,
  buildMeasurementSet,
  buildMutationContext,
} from "@/test/factories"
import { buildDraft, buildMeasurementValue, buildTemplate } from "@/test/measurement-factories"
import {
  createBlankDrafts,
  createCorrectionDraft,
  fillDraft,
  findPreviousEntries,
} from "./measurement-drafts"

function buildFrockSet(valueOverrides = {}, overrides = {}) {
  const values = [buildMeasurementValue(valueOverrides)]
  return buildMeasurementSet({ templateId: "frock", templateName: "Frock", values, ...overrides })
}

describe("createBlankDrafts", () => {
  function createFirstDraft(overrides) {
    const templates = [...buildDocument().templates, buildTemplate()]
    const document = buildDocument({ templates, ...overrides })
    return createBlankDrafts(document, "customer-1", buildMutationContext())[0]
  }

  it("starts with the template of the customer's latest set", () => {
    const entitlement = buildActiveEntitlement()

    const draft = createFirstDraft({ measurementSets: [buildFrockSet()], entitlement })

    expect(draft).toEqual(buildDraft({ id: "new-id" }))
  })

  it("does not start with a custom template on the free plan", () => {
    const draft = createFirstDraft({ measurementSets: [buildFrockSet()] })

    expect(draft.templateName).toBe("Shalwar kameez")
  })
})

describe("createCorrectionDraft", () => {
  it("keeps the stored label and unit of a field that has changed", () => {
    const template = buildTemplate({
      fields: [{ id: "chest", label: "Bust", unit: "cm", order: 0 }],
    })

    expect(createCorrectionDraft(buildFrockSet(), template).fields).toEqual([
      { fieldId: "chest", label: "Chest", unit: "in", text: "40" },
    ])
  })

  it("keeps the value of a deleted field after the template's blank fields", () => {
    const set = buildFrockSet({ fieldId: "hip", label: "Hip" })

    expect(createCorrectionDraft(set, buildTemplate()).fields).toMatchObject([
      { label: "Chest", text: "" },
      { label: "Shoulder", text: "" },
      { label: "Hip", text: "40" },
    ])
  })

  it("keeps the name and values of a deleted template", () => {
    expect(createCorrectionDraft(buildFrockSet(), undefined)).toMatchObject({
      templateName: "Frock",
      fields: [{ label: "Chest", text: "40" }],
    })
  })

  it("offers only the stored fields if adding the template's would exceed the field limit", () => {
    const fields = Array.from({ length: 60 }, (_, order) => ({
      id: `field-${order}`,
      label: "Length",
      unit: "in",
      order,
    }))

    const draft = createCorrectionDraft(buildFrockSet(), buildTemplate({ fields }))

    expect(draft.fields).toMatchObject([{ label: "Chest" }])
  })
})

describe("findPreviousEntries", () => {
  it("takes each field from the newest set that has it", () => {
    const sets = [
      buildFrockSet({ value: 41.5 }),
      buildFrockSet({ value: 40 }),
      buildFrockSet({ fieldId: "shoulder", value: 18 }),
    ]

    expect(findPreviousEntries(buildDraft(), sets).fieldTexts).toEqual(["41½", "18"])
  })

  it.each([
    ["unit", buildFrockSet({ unit: "cm" })],
    ["template", buildFrockSet({}, { templateId: "maxi" })],
  ])("ignores a value of another %s", (_, set) => {
    expect(findPreviousEntries(buildDraft(), [set]).fieldTexts).toEqual([undefined, undefined])
  })

  it("uses only sets older than the one being corrected", () => {
    const sets = [42, 41, 40].map((value) => buildFrockSet({ value }, { id: `set-${value}` }))

    expect(findPreviousEntries(buildDraft({ id: "set-41" }), sets).fieldTexts[0]).toBe("40")
  })
})

describe("fillDraft", () => {
  const previous = { fieldTexts: ["40", "18"], notes: "Ban collar" }

  it("fills blank fields and notes", () => {
    expect(fillDraft(buildDraft(), previous)).toEqual(
      buildDraft({ chestText: "40", shoulderText: "18", notes: "Ban collar" }),
    )
  })

  it("keeps typed text", () => {
    expect(fillDraft(buildDraft({ chestText: "42", notes: "Loose" }), previous)).toEqual(
      buildDraft({ chestText: "42", shoulderText: "18", notes: "Loose" }),
    )
  })
})
