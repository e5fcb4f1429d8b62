import * as v from "valibot"
import { findById } from "../collections"
import { createLineInputSchema } from "../input-schemas"
import { templateFieldSchema, templateSchema, type MeasurementTemplate } from "../schema"
import { listTemplateFields } from "./template-fields"

export const templateFormSchema = v.object({
  name: createLineInputSchema(templateSchema.entries.name),
  fields: v.array(
    v.object({
      id: templateFieldSchema.entries.id,
      label: createLineInputSchema(templateFieldSchema.entries.label),
      unit: templateFieldSchema.entries.unit,
    }),
  ),
})

export type TemplateFormValues = v.InferInput<typeof templateFormSchema>

type TranslateTerm = (term: string) => string

/** Returns the name and fields of `template` as the user reads them. */
export function createTemplateFormValues(
  template: MeasurementTemplate,
  translateTerm: TranslateTerm,
): TemplateFormValues {
  return {
    name: translateTerm(template.name),
    fields: listTemplateFields(template).map(({ id, label, unit }) => ({
      id,
      label: translateTerm(label),
      unit,
    })),
  }
}

/**
 * Replaces each name and label that the user left unchanged with the text stored in `template`, so
 * that a built-in term still follows the language after an edit in Urdu.
 */
export function restoreStoredTerms(
  values: TemplateFormValues,
  template: MeasurementTemplate,
  translateTerm: TranslateTerm,
): TemplateFormValues {
  function restoreTerm(text: string, storedText: string | undefined): string {
    return storedText !== undefined && translateTerm(storedText) === text ? storedText : text
  }
  return {
    name: restoreTerm(values.name, template.name),
    fields: values.fields.map((field) => ({
      ...field,
      label: restoreTerm(field.label, findById(template.fields, field.id)?.label),
    })),
  }
}
