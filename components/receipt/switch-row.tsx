import { clsx } from "clsx"
import { View } from "react-native"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"
import { AppText } from "@/components/ui/app-text"
import { MOTION_DURATION_MS } from "@/components/ui/motion"
import { Touchable } from "@/components/ui/touchable"

const THUMB_TRAVEL = 20

type SwitchRowProps = {
  label: string
  description?: string
  isOn: boolean
  onChange: (isOn: boolean) => void
}

/** A switch whose touch target is the whole row. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps) {
  // A spacer moves the thumb, because a transform would not mirror in Urdu.
  const spacerStyle = useAnimatedStyle(() => ({
    width: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }),
  }))

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      className="min-h-12 flex-row items-center gap-3 py-2"
    >
      <View className="flex-1">
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="label" color="foreground-muted">
            {description}
          </AppText>
        )}
      </View>
      <View
        className={clsx(
          "w-12 flex-row rounded-full p-[3px]",
          isOn ? "bg-primary" : "bg-input-border",
        )}
      >
        <Animated.View style={spacerStyle} />
        <View className="size-[22px] rounded-full bg-surface" />
      </View>
    </Touchable>
  )
}
