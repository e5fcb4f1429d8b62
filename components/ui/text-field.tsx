import { clsx } from "clsx"
import { useState, type ReactNode } from "react"
import { View } from "react-native"
import { AppText } from "./app-text"
import { AppTextInput, type AppTextInputProps } from "./app-text-input"
import { Field } from "./field"

export type TextFieldProps = AppTextInputProps & {
  label: string
  /** Gives `label` to screen readers only. */
  isLabelHidden?: boolean
  hint?: string
  error?: string
  /** Draws the error outline when the message is shown elsewhere. */
  isInvalid?: boolean
  prefix?: string
  suffix?: ReactNode
  className?: string
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isInvalid = Boolean(error),
  prefix,
  suffix,
  className,
  onFocus,
  onBlur,
  selectTextOnFocus,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false)

  return (
    <Field
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={error}
      className={className}
    >
      <View className="min-h-12 flex-row items-center gap-2 rounded-input border border-input-border bg-surface px-3">
        {prefix !== undefined && <AppText color="foreground-muted">{prefix}</AppText>}
        <AppTextInput
          aria-label={label}
          // Off once focused, or Android selects the typed text again on its next layout.
          selectTextOnFocus={selectTextOnFocus && !isFocused}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          {...inputProps}
        />
        {suffix}
        {(isFocused || isInvalid) && (
          <View
            className={clsx(
              "pointer-events-none absolute -inset-px rounded-input border-2",
              isInvalid ? "border-danger" : "border-primary",
            )}
          />
        )}
      </View>
    </Field>
  )
}
