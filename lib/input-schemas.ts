import * as v from "valibot"
import { parseAmount } from "./parse-amount"
import { parsePhone } from "./phone"
import { normalizeMultilineText, normalizeSingleLineText } from "./text"

// Each schema converts the text of a form field, then applies the record's own field schema.
// Messages are keys of the `validation` translations.

type InputSchema<Output> = v.GenericSchema<string, Output>

export function createLineInputSchema(fieldSchema: v.GenericSchema<string>): InputSchema<string> {
  return v.pipe(v.string(), v.transform(normalizeSingleLineText), fieldSchema)
}

/** Accepts multiline text. Blank text becomes `undefined`. */
export function createOptionalTextInputSchema(
  fieldSchema: v.GenericSchema<string | undefined>,
): InputSchema<string | undefined> {
  return v.pipe(
    v.string(),
    v.transform((text) => normalizeMultilineText(text) || undefined),
    fieldSchema,
  )
}

/** Wraps `inputSchema` so that blank text is valid and becomes `undefined`. */
export function allowBlankInput<Output>(
  inputSchema: InputSchema<Output>,
): InputSchema<Output | undefined> {
  return v.pipe(
    v.string(),
    v.transform((text) => normalizeSingleLineText(text) || undefined),
    v.optional(inputSchema),
  )
}

export function createAmountInputSchema(fieldSchema: v.GenericSchema<number>): InputSchema<number> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty("amountRequired"),
    v.transform(parseAmount),
    v.number("amountInvalid"),
    fieldSchema,
  )
}

export const phoneInputSchema: InputSchema<string> = v.pipe(
  v.string(),
  v.transform(parsePhone),
  v.string("phoneInvalid"),
)
