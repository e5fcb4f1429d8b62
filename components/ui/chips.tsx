import { clsx } from "clsx"
import type { PropsWithChildren } from "react"
import { ScrollView } from "react-native"
import { AppText } from "./app-text"
import { Icon, type IconName } from "./icon"
import { ProMark } from "./pro-mark"
import { Touchable } from "./touchable"

type ActionChipProps = {
  label: string
  onPress: () => void
  /** Secondary text after the label, such as a count or a price. */
  detail?: string | number
  icon?: IconName
  /** Replaces the visible text for screen readers. */
  accessibilityLabel?: string
  isLocked?: boolean
}

type ToggleChipProps = ActionChipProps & {
  isSelected: boolean
  role?: "checkbox" | "radio"
}

type ChipProps = ActionChipProps & {
  isSelected?: boolean
  role: "button" | "checkbox" | "radio"
}

function Chip({
  label,
  onPress,
  detail,
  icon,
  accessibilityLabel,
  isLocked,
  isSelected,
  role,
}: ChipProps) {
  const color = isSelected ? "primary-foreground" : "foreground"
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      hitSlop={4}
      onPress={() => onPress()}
      className={clsx(
        "min-h-9 max-w-72 flex-row items-center gap-1.5 rounded-full border px-3.5",
        isSelected ? "border-primary bg-primary" : "border-border bg-surface",
      )}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="label" weight="medium" color={color} numberOfLines={1} className="shrink">
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText variant="label" color={isSelected ? color : "foreground-muted"}>
          {detail}
        </AppText>
      )}
      {isLocked && <ProMark />}
    </Touchable>
  )
}

export function ActionChip(props: ActionChipProps) {
  return <Chip {...props} role="button" />
}

export function ToggleChip({ role = "checkbox", ...props }: ToggleChipProps) {
  return <Chip {...props} role={role} />
}

/** A row of chips that scrolls to the screen edges from inside the 16-point gutter. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-1 shrink-0 grow-0"
      contentContainerClassName="grow gap-2 px-4 py-1"
    >
      {children}
    </ScrollView>
  )
}
