import type { PropsWithChildren } from "react"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import type { IconName } from "@/components/ui/icon"
import { IconCircle } from "@/components/ui/icon-circle"
import type { Tone } from "@/components/ui/tones"

type DeviceRowProps = PropsWithChildren<{
  icon: IconName
  tone: Tone
  name: string
  status?: string
}>

/** A Bluetooth device, with `children` at the end of its row. */
export function DeviceRow({ icon, tone, name, status, children }: DeviceRowProps) {
  return (
    <View className="min-h-[68px] flex-row items-center gap-3 py-3">
      <IconCircle icon={icon} tone={tone} />
      <View className="flex-1">
        <AppText weight="semibold" numberOfLines={2}>
          {name}
        </AppText>
        {status !== undefined && (
          <AppText aria-live="polite" variant="label" color="foreground-muted">
            {status}
          </AppText>
        )}
      </View>
      {children}
    </View>
  )
}
