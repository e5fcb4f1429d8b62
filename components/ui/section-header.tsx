import type { PropsWithChildren } from "react"
import { View } from "react-native"
import { AppText } from "./app-text"

type SectionHeaderProps = PropsWithChildren<{ title: string }>

/** A section title, with `children` at the end of its row. */
export function SectionHeader({ title, children }: SectionHeaderProps) {
  return (
    <View className="mt-1 flex-row flex-wrap items-center gap-x-3">
      <AppText role="heading" variant="heading" className="shrink grow">
        {title}
      </AppText>
      {children}
    </View>
  )
}

type GroupLabelProps = { title: string }

/** The small title above a group of settings. */
export function GroupLabel({ title }: GroupLabelProps) {
  return (
    <AppText
      role="heading"
      variant="label"
      weight="semibold"
      color="foreground-muted"
      className="-mb-1 mt-1 px-1"
    >
      {title}
    </AppText>
  )
}
