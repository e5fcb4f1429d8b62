import type { MeasurementTemplate, TemplateField } from "../schema"

/** Returns the fields of `template` in display order. */
export function listTemplateFields(template: MeasurementTemplate): TemplateField[] {
  return [...template.fields].sort((first, second) => first.order - second.order)
}
