import { clsx } from "clsx"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useWindowClass } from "./use-window-class"

type SplitViewProps = {
  list: ReactNode
  /** Without a detail pane, the list fills the screen. */
  detail?: ReactNode
}

export function SplitView({ list, detail }: SplitViewProps) {
  return (
    <View className="flex-1 flex-row">
      <View className={detail ? "w-[400px] border-e border-border" : "flex-1"}>{list}</View>
      {detail ? <View className="flex-1">{detail}</View> : null}
    </View>
  )
}

type TwoColumnsProps = { start: ReactNode; end: ReactNode }

/** Two columns on a wide tablet. Elsewhere, `end` follows `start`. */
export function TwoColumns({ start, end }: TwoColumnsProps) {
  const { hasTwoPanes } = useWindowClass()
  const columnClass = clsx("gap-3", hasTwoPanes && "flex-1")
  return (
    <View className={hasTwoPanes ? "flex-row gap-4" : "gap-3"}>
      <View className={columnClass}>{start}</View>
      <View className={columnClass}>{end}</View>
    </View>
  )
}
