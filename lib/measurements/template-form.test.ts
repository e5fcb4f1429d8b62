import { URDU_TERMS } from "@/locales/ur/terms"
import { buildTemplate } from "@/test/measurement-factories"
import { createTemplateFormValues, restoreStoredTerms } from "./template-form"

const translateToUrdu = (term) => URDU_TERMS.get(term) ?? term

describe("createTemplateFormValues", () => {
  it("translates the name and labels", () => {
    expect(createTemplateFormValues(buildTemplate(), translateToUrdu)).toMatchObject({
      name: "فراک",
      fields: [{ label: "چھاتی" }, { label: "تیرا" }],
    })
  })

  it("lists the fields by their stored order", () => {
    const template = buildTemplate({ fields: buildTemplate().fields.reverse() })

    const { fields } = createTemplateFormValues(template, translateToUrdu)

    expect(fields.map((field) => field.id)).toEqual(["chest", "shoulder"])
  })
})

describe("restoreStoredTerms", () => {
  it("restores the English term of unchanged text only", () => {
    const values = {
      name: "فراک",
      fields: [
        { id: "shoulder", label: "تیرا", unit: "cm" },
        { id: "chest", label: "سینہ", unit: "in" },
        { id: "new-field", label: "جیب", unit: "in" },
      ],
    }

    expect(restoreStoredTerms(values, buildTemplate(), translateToUrdu)).toMatchObject({
      name: "Frock",
      fields: [{ label: "Shoulder" }, { label: "سینہ" }, { label: "جیب" }],
    })
  })
})
