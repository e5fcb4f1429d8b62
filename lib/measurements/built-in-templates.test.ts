import { URDU_TERMS } from "@/locales/ur/terms"
import { NOW } from "@/test/factories"
import { createBuiltInTemplates } from "./built-in-templates"

const templates = createBuiltInTemplates(NOW.toISOString())

it("keeps the template IDs that stored sets refer to", () => {
  expect(templates.map((template) => template.id)).toEqual([
    "mens-shalwar-kameez",
    "ladies-suit",
    "kurta",
    "shirt",
    "trousers",
    "waistcoat",
    "coat-or-sherwani",
  ])
})

it("has an Urdu term for every name and label", () => {
  const terms = templates.flatMap(({ name, fields }) => [name, ...fields.map(({ label }) => label)])

  expect(terms.filter((term) => !URDU_TERMS.has(term))).toEqual([])
})
