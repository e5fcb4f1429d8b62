import type { ColorToken } from "@/providers/theme-provider"
import { AppText } from "./app-text"
import { Touchable } from "./touchable"

type TextButtonProps = {
  label: string
  onPress: () => void
  color?: ColorToken
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string
}

export function TextButton({
  label,
  onPress,
  color = "primary",
  accessibilityLabel,
}: TextButtonProps) {
  return (
    // The padding enlarges the touch target to 44 points; the margin cancels it in the layout.
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="-mx-2 -my-3 px-2 py-3"
    >
      <AppText variant="label" weight="semibold" color={color}>
        {label}
      </AppText>
    </Touchable>
  )
}
