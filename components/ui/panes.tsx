import { clsx } from "clsx"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useWindowClass } from "./use-window-class"

type SplitViewProps = {
  list: ReactNode
  detail: ReactNode
  /** Fills the second pane while there is no `detail`. */
  placeholder: ReactNode
}

/**
 * A list beside its detail on a wide tablet. In a narrower window `detail` replaces `list`, so
 * rotating the tablet does not unmount it and discard an open form.
 */
export function SplitView({ list, detail, placeholder }: SplitViewProps) {
  const { hasTwoPanes } = useWindowClass()
  const singlePaneListClass = detail ? "hidden" : "flex-1"
  return (
    <View className="flex-1 flex-row">
      <View className={hasTwoPanes ? "w-[400px] border-e border-border" : singlePaneListClass}>
        {list}
      </View>
      {detail || hasTwoPanes ? <View className="flex-1">{detail ?? placeholder}</View> : null}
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
