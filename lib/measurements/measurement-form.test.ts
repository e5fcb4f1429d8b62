import * as v from "valibot"
import { buildDraft } from "@/test/measurement-factories"
import { measurementFormSchema, replaceFraction } from "./measurement-form"

describe("measurementFormSchema", () => {
  function parseChestText(chestText) {
    return v.safeParse(measurementFormSchema, { drafts: [buildDraft({ chestText })] })
  }

  it("omits a blank field", () => {
    expect(parseChestText("40½").output.drafts[0].values).toEqual([
      { fieldId: "chest", label: "Chest", unit: "in", value: 40.5 },
    ])
  })

  it("keeps a value of 0", () => {
    expect(parseChestText("0").output.drafts[0].values).toMatchObject([{ value: 0 }])
  })

  it.each([
    ["201", "measurementInvalid"],
    ["102 cm", "measurementUnitMismatch"],
  ])("refuses %j at its field with %s", (text, message) => {
    expect(v.flatten(parseChestText(text).issues).nested).toEqual({
      "drafts.0.fields.0.text": [message],
    })
  })
})

describe("replaceFraction", () => {
  it.each([
    ["40", "in", "40½"],
    ["40¼", "in", "40½"],
    ["40.", "in", "40½"],
    ["۴۰", "in", "40½"],
    ["", "in", "½"],
    ["102", "cm", "102.5"],
    ["4..0", "in", "4..0"],
  ])("turns %j in %s into %j for one half", (text, unit, expected) => {
    expect(replaceFraction(text, 0.5, unit)).toBe(expected)
  })
})
