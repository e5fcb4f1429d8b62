import type { PropsWithChildren, ReactNode } from "react"
import { View } from "react-native"
import { AppText } from "./app-text"

type SummaryRowProps = PropsWithChildren<{
  leading?: ReactNode
  title: string
  subtitle: string
}>

/** Two lines of text between `leading` and `children`. */
export function SummaryRow({ leading, title, subtitle, children }: SummaryRowProps) {
  return (
    <View className="flex-row items-center gap-3 py-3">
      {leading}
      <View className="flex-1">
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
