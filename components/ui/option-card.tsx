import { clsx } from "clsx"
import type { PropsWithChildren } from "react"
import { View } from "react-native"
import { Icon } from "./icon"
import { Touchable } from "./touchable"

type OptionCardProps = PropsWithChildren<{
  isSelected: boolean
  onPress: () => void
  isDisabled?: boolean
  className?: string
}>

/** One card of a radio group. */
export function OptionCard({
  isSelected,
  onPress,
  isDisabled,
  className,
  children,
}: OptionCardProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx("rounded-card border border-border bg-surface", className)}
    >
      {children}
      {isSelected && <SelectionOutline />}
    </Touchable>
  )
}

/** Drawn over the border of its parent card, so selecting the card does not move its content. */
export function SelectionOutline() {
  return (
    <View className="pointer-events-none absolute -inset-px rounded-card border-2 border-primary" />
  )
}

type RadioIndicatorProps = { isSelected: boolean }

export function RadioIndicator({ isSelected }: RadioIndicatorProps) {
  return isSelected ? (
    <Icon name="checkmark-circle" size={24} color="primary" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="input-border" />
  )
}
