import { clsx } from "clsx"
import type { PropsWithChildren } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { AppText } from "./app-text"
import { Icon, type IconName } from "./icon"
import { TONES, type Tone } from "./tones"
import { useAnnouncement } from "./use-announcement"

type TopBannerProps = PropsWithChildren<{
  icon: IconName
  tone: Tone
  title: string
  /** Shown at the end of the title's row. */
  detail?: string
  message: string
  /** Must be higher than that of any banner below this one. */
  zIndex?: number
}>

/** An unresolved failure. It takes space above the navigator, so it covers no screen's controls. */
export function TopBanner({
  icon,
  tone,
  title,
  detail,
  message,
  zIndex = 1,
  children,
}: TopBannerProps) {
  const { top, left, right } = useSafeAreaInsets()
  const { backgroundClass, color } = TONES[tone]
  useAnnouncement(title)

  return (
    // The negative margin overlaps the padding that the next view reserves for the status bar.
    <View
      aria-live="polite"
      className={clsx("max-h-[40%]", backgroundClass)}
      style={{
        zIndex,
        paddingTop: top,
        marginBottom: -top,
        paddingHorizontal: Math.max(left, right),
      }}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        className="grow-0"
        contentContainerClassName="gap-1.5 px-4 py-2.5"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="max-w-full flex-row items-center gap-1.5">
            <Icon name={icon} size={18} color={color} />
            <AppText weight="semibold" color={color} className="shrink">
              {title}
            </AppText>
          </View>
          <AppText variant="label" weight="medium" color={color}>
            {detail}
          </AppText>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
          <AppText variant="label" className="grow basis-44">
            {message}
          </AppText>
          {children}
        </View>
      </ScrollView>
    </View>
  )
}
