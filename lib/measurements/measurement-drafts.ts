import type { MutationContext } from "../mutation"
import {
  MAX_FIELD_COUNT,
  type MeasurementSet,
  type MeasurementTemplate,
  type MeasurementValue,
  type ShopDocument,
} from "../schema"
import { selectCustomerMeasurementSets } from "../selectors"
import { canUseFeature } from "../subscription/feature-gate"
import { formatMeasurementValue } from "./format-measurement"
import { isBlankText, type DraftField, type MeasurementDraft } from "./measurement-form"
import { listTemplateFields } from "./template-fields"

function createBlankFields(template: MeasurementTemplate): DraftField[] {
  return listTemplateFields(template).map(({ id, label, unit }) => ({
    fieldId: id,
    label,
    unit,
    text: "",
  }))
}

function toDraftField({ value, ...field }: MeasurementValue): DraftField {
  return { ...field, text: formatMeasurementValue(value, field.unit) }
}

function findField(fields: DraftField[], { fieldId }: DraftField): DraftField | undefined {
  return fields.find((field) => field.fieldId === fieldId)
}

/**
 * Returns a blank draft for each template. The first is for the template that `customerId` was last
 * measured with, if the plan allows it.
 */
export function createBlankDrafts(
  document: ShopDocument,
  customerId: string,
  { now, createId }: MutationContext,
): MeasurementDraft[] {
  const [latestSet] = selectCustomerMeasurementSets(document, customerId)
  const isPreferred = ({ id, builtIn }: MeasurementTemplate) =>
    id === latestSet?.templateId && (builtIn || canUseFeature(document, "custom_template", now))
  const templates = [
    ...document.templates.filter(isPreferred),
    ...document.templates.filter((template) => !isPreferred(template)),
  ]
  return templates.map((template) => ({
    id: createId(),
    templateId: template.id,
    templateName: template.name,
    fields: createBlankFields(template),
    notes: "",
  }))
}

/**
 * Returns a draft with every value of `set` under its stored label and unit, even if `template`
 * was edited or deleted, and a blank for each other field that `template` has now.
 */
export function createCorrectionDraft(
  set: MeasurementSet,
  template: MeasurementTemplate | undefined,
): MeasurementDraft {
  const storedFields = set.values.map(toDraftField)
  const templateFields = template ? createBlankFields(template) : []
  const mergedFields = [
    ...templateFields.map((field) => findField(storedFields, field) ?? field),
    ...storedFields.filter((field) => !findField(templateFields, field)),
  ]
  return {
    id: set.id,
    templateId: set.templateId,
    templateName: set.templateName,
    fields: mergedFields.length > MAX_FIELD_COUNT ? storedFields : mergedFields,
    notes: set.notes ?? "",
  }
}

export function countFilledFields(draft: MeasurementDraft): number {
  return draft.fields.filter((field) => !isBlankText(field.text)).length
}

export function hasDraftContent(draft: MeasurementDraft): boolean {
  return countFilledFields(draft) > 0 || !isBlankText(draft.notes)
}

export function clearDraft(draft: MeasurementDraft): MeasurementDraft {
  return { ...draft, fields: draft.fields.map((field) => ({ ...field, text: "" })), notes: "" }
}

/** The text of what was last recorded. `fieldTexts` is parallel to the fields of a draft. */
export type PreviousEntries = { fieldTexts: (string | undefined)[]; notes: string | undefined }

/**
 * Returns, for each field of `draft`, the latest earlier value with the same template, field and
 * unit. `customerSets` is ordered newest first.
 */
export function findPreviousEntries(
  draft: MeasurementDraft,
  customerSets: readonly MeasurementSet[],
): PreviousEntries {
  // The index is -1 for a new set, which every stored set precedes.
  const draftIndex = customerSets.findIndex((set) => set.id === draft.id)
  const earlierSets = customerSets
    .slice(draftIndex + 1)
    .filter((set) => set.templateId === draft.templateId)
  const earlierFields = earlierSets.flatMap((set) => set.values.map(toDraftField))
  return {
    fieldTexts: draft.fields.map(
      ({ fieldId, unit }) =>
        earlierFields.find((field) => field.fieldId === fieldId && field.unit === unit)?.text,
    ),
    notes: earlierSets[0]?.notes,
  }
}

/** Copies `previous` into the blank fields and notes of `draft`. Typed text is kept. */
export function fillDraft(draft: MeasurementDraft, previous: PreviousEntries): MeasurementDraft {
  return {
    ...draft,
    fields: draft.fields.map((field, index) =>
      isBlankText(field.text) ? { ...field, text: previous.fieldTexts[index] ?? "" } : field,
    ),
    notes: isBlankText(draft.notes) ? (previous.notes ?? "") : draft.notes,
  }
}
