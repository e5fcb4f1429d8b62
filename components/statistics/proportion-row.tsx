import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { ProgressBar } from "@/components/ui/progress-bar"

type ProportionRowProps = {
  label: string
  value: string
  /** From 0 to 1. */
  fraction: number
}

/** A label and its value above a proportional bar. It fills the row that contains it. */
export function ProportionRow({ label, value, fraction }: ProportionRowProps) {
  return (
    <View className="flex-1 gap-1.5">
      <View className="flex-row items-end gap-3">
        <AppText variant="label" numberOfLines={2} className="flex-1">
          {label}
        </AppText>
        <AppText variant="label" weight="semibold">
          {value}
        </AppText>
      </View>
      <View aria-hidden>
        <ProgressBar fraction={fraction} label={label} />
      </View>
    </View>
  )
}
