import { View } from "react-native"
import { useColors } from "@/providers/theme-provider"
import { Button } from "./button"
import type { IconName } from "./icon"
import { useBottomInset } from "./use-bottom-inset"

/** The bottom padding that lets content scroll clear of a `FloatingButton`. */
export const FLOATING_BUTTON_CLEARANCE = 96

type FloatingButtonProps = {
  label: string
  icon: IconName
  onPress: () => void
  isLocked?: boolean
}

export function FloatingButton(props: FloatingButtonProps) {
  const colors = useColors()
  const marginBottom = useBottomInset()
  return (
    <View
      className="absolute bottom-4 end-4 rounded-button bg-background"
      style={{ marginBottom, boxShadow: `0 8px 18px -6px ${colors.scrim}` }}
    >
      <Button {...props} className="min-h-[56px] px-5" />
    </View>
  )
}
