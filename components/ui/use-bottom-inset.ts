import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { useContext } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useWindowClass } from "./use-window-class"

/** Returns the bottom safe-area inset, or 0 where the bottom tab bar already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets()
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined
  const { hasRail } = useWindowClass()
  return isInTab && !hasRail ? 0 : bottom
}
