import * as v from "valibot"
import { allowBlankInput, createOptionalTextInputSchema } from "../input-schemas"
import { measurementSetSchema, type MeasurementUnit } from "../schema"
import { normalizeSingleLineText } from "../text"
import { formatMeasurementValue } from "./format-measurement"
import { parseMeasurement, parseUnitSuffix } from "./parse-measurement"

const { fieldId, label, unit } = measurementSetSchema.entries.values.item.entries
const { id, templateId, templateName, notes } = measurementSetSchema.entries

const measurementTextSchema = v.pipe(
  v.string(),
  v.check((text) => parseMeasurement(text) !== null, "measurementInvalid"),
)

const draftFieldSchema = v.pipe(
  v.object({ fieldId, label, unit, text: allowBlankInput(measurementTextSchema) }),
  v.forward(
    v.check(
      (field) => !field.text || (parseUnitSuffix(field.text) ?? field.unit) === field.unit,
      "measurementUnitMismatch",
    ),
    ["text"],
  ),
)

const draftSchema = v.pipe(
  v.object({
    id,
    templateId,
    templateName,
    fields: v.array(draftFieldSchema),
    notes: createOptionalTextInputSchema(notes),
  }),
  v.transform(({ fields, ...set }) => ({
    ...set,
    // A blank field is absent from the set, not zero.
    values: fields.flatMap(({ text, ...field }) => {
      const value = text ? parseMeasurement(text) : null
      return value === null ? [] : [{ ...field, value }]
    }),
  })),
)

/** The form has one draft for each template, or a single one when it corrects a set. */
export const measurementFormSchema = v.object({ drafts: v.array(draftSchema) })

export type MeasurementFormValues = v.InferInput<typeof measurementFormSchema>
export type MeasurementFormOutput = v.InferOutput<typeof measurementFormSchema>
export type MeasurementDraft = v.InferInput<typeof draftSchema>
export type DraftField = v.InferInput<typeof draftFieldSchema>

export function isBlankText(text: string): boolean {
  return normalizeSingleLineText(text) === ""
}

/** Replaces the fractional part of `text` with `fraction`. Invalid text is returned unchanged. */
export function replaceFraction(
  text: string,
  fraction: number,
  fieldUnit: MeasurementUnit,
): string {
  const value = isBlankText(text) ? 0 : parseMeasurement(text)
  return value === null ? text : formatMeasurementValue(Math.floor(value) + fraction, fieldUnit)
}
