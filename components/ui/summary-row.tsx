import type { PropsWithChildren, ReactNode } from "react"
import { View } from "react-native"
import { AppText } from "./app-text"
import { useFontScale } from "./use-font-scale"

// Scaled with the text, so that `children` move to a second line before the text is unreadable.
const MIN_TEXT_WIDTH = 96

type SummaryRowProps = PropsWithChildren<{
  leading?: ReactNode
  title: string
  subtitle: string
}>

/** Two lines of text between `leading` and `children`. */
export function SummaryRow({ leading, title, subtitle, children }: SummaryRowProps) {
  const fontScale = useFontScale()
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1 py-3">
      {leading}
      <View className="flex-1" style={{ minWidth: children ? MIN_TEXT_WIDTH * fontScale : 0 }}>
        <AppText weight="semibold" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="label" color="foreground-muted" numberOfLines={1}>
          {subtitle}
        </AppText>
      </View>
      {children}
    </View>
  )
}
