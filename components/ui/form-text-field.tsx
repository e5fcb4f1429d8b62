import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form"
import { TextField, type TextFieldProps } from "./text-field"
import { useErrorMessage } from "./use-error-message"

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
