import { View } from "react-native"
import { useColors, type ColorToken } from "@/providers/theme-provider"

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number
  /** For screen readers. */
  label: string
  color?: ColorToken
}

export function ProgressBar({ fraction, label, color = "primary" }: ProgressBarProps) {
  const colors = useColors()
  const percent = Math.round(fraction * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-surface-muted"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[color] }}
      />
    </View>
  )
}
