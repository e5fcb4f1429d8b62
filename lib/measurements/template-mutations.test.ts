import {
  buildActiveEntitlement,
  buildDocument,
  buildMeasurementSet,
  buildMutationContext,
  buildOrder,
} from "@/test/factories"
import { buildTemplate } from "@/test/measurement-factories"
import { findById } from "../collections"
import { deleteTemplate, saveTemplate } from "./template-mutations"

const context = buildMutationContext()
const input = {
  id: "frock",
  name: "Maxi",
  fields: [
    { id: "shoulder", label: "Shoulder", unit: "in" },
    { id: "chest", label: "Bust", unit: "cm" },
  ],
}

function buildMeasuredRecords() {
  const set = buildMeasurementSet({ templateId: "frock", templateName: "Frock" })
  return { measurementSets: [set], orders: [buildOrder({ measurementSnapshot: set })] }
}

const documentWithTemplate = buildDocument({
  templates: [buildTemplate()],
  ...buildMeasuredRecords(),
})

describe("saveTemplate", () => {
  it("creates a custom template with its fields numbered in order", () => {
    const document = buildDocument({ entitlement: buildActiveEntitlement() })

    expect(saveTemplate(document, input, context).document.templates.at(-1)).toMatchObject({
      name: "Maxi",
      builtIn: false,
      fields: [
        { id: "shoulder", order: 0 },
        { id: "chest", order: 1 },
      ],
    })
  })

  it("refuses a new template on the free plan", () => {
    expect(saveTemplate(buildDocument(), input, context).refusal).toEqual({
      reason: "subscription_required",
    })
  })

  it("edits a custom template on the free plan", () => {
    const { document } = saveTemplate(documentWithTemplate, input, context)

    expect(document.templates).toMatchObject([{ name: "Maxi" }])
  })

  it("keeps an edited built-in template built in", () => {
    const { document } = saveTemplate(buildDocument(), { ...input, id: "shirt" }, context)

    expect(findById(document.templates, "shirt")).toMatchObject({ name: "Maxi", builtIn: true })
  })

  it("changes no set and no order", () => {
    const { document } = saveTemplate(documentWithTemplate, input, context)

    expect(document).toMatchObject(buildMeasuredRecords())
  })
})

describe("deleteTemplate", () => {
  it("deletes the template and keeps its sets and their snapshots", () => {
    const { document } = deleteTemplate(documentWithTemplate, "frock")

    expect(document).toMatchObject({ templates: [], ...buildMeasuredRecords() })
  })

  it("refuses a built-in template", () => {
    expect(deleteTemplate(buildDocument(), "shirt").refusal).toEqual({ reason: "built_in" })
  })
})
