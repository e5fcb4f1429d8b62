import type { ParseKeys } from "i18next"
import {
  useController,
  type Control,
  type FieldError,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form"
import { useTranslation } from "react-i18next"
import { MAX_LENGTHS } from "@/lib/schema"
import { TextField, type TextFieldProps } from "./text-field"

/**
 * Returns the text of a form error. A schema's message is a key of the `validation` translations.
 * An error of type `refusal`, set by the form itself, is already translated.
 */
export function useErrorMessage(
  error: Partial<Pick<FieldError, "type" | "message">> | undefined,
): string | undefined {
  const { t } = useTranslation()
  if (!error?.message || error.type === "refusal") return error?.message
  return t(`validation.${error.message}` as Extract<ParseKeys, `validation.${string}`>, MAX_LENGTHS)
}

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  "value" | "onChangeText" | "error" | "ref"
> & {
  control: Control<Values, unknown, Output>
  name: FieldPathByValue<Values, string>
}

/** A `TextField` bound to react-hook-form. A failed submit focuses the first invalid one. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name })
  const { ref, value, onChange, onBlur } = field
  const error = useErrorMessage(fieldState.error)
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...fieldProps}
    />
  )
}
