import { AppText } from "./app-text"
import { Field } from "./field"
import { Icon, type IconName } from "./icon"
import { Touchable } from "./touchable"

type PickerFieldProps = {
  label: string
  value: string
  onPress: () => void
  /** Gives `label` to screen readers only. */
  isLabelHidden?: boolean
  icon?: IconName
  error?: string
  className?: string
}

/** A field that shows `value` and opens a picker. */
export function PickerField({
  label,
  value,
  onPress,
  isLabelHidden,
  icon,
  error,
  className,
}: PickerFieldProps) {
  return (
    <Field label={isLabelHidden ? undefined : label} error={error} className={className}>
      <Touchable
        aria-label={`${label}: ${value}`}
        onPress={() => onPress()}
        className="min-h-12 flex-row items-center gap-2 rounded-input border border-input-border bg-surface px-3"
      >
        {icon && <Icon name={icon} />}
        <AppText className="flex-1">{value}</AppText>
        <Icon name="chevron-down" size={18} color="foreground-muted" />
      </Touchable>
    </Field>
  )
}
