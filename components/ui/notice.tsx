import { clsx } from "clsx"
import type { PropsWithChildren } from "react"
import { View } from "react-native"
import { AppText } from "./app-text"
import { Card } from "./card"
import { Icon, type IconName } from "./icon"
import { IconCircle } from "./icon-circle"
import { TONES, type Tone } from "./tones"
import { useAnnouncement } from "./use-announcement"

type NoticeBannerProps = PropsWithChildren<{
  icon: IconName
  tone: Tone
  message: string
}>

/** A tinted one-line message, with an optional action in `children`. */
export function NoticeBanner({ icon, tone, message, children }: NoticeBannerProps) {
  const { backgroundClass, color } = TONES[tone]
  useAnnouncement(message)
  return (
    <View
      className={clsx(
        "min-h-12 flex-row items-center gap-2.5 rounded-input px-3.5 py-2.5",
        backgroundClass,
      )}
    >
      <Icon name={icon} color={color} />
      <AppText aria-live="polite" variant="label" weight="medium" color={color} className="flex-1">
        {message}
      </AppText>
      {children}
    </View>
  )
}

type NoticeCardProps = NoticeBannerProps & { title: string }

/** A card that says what happened, with the action that fixes it in `children`. */
export function NoticeCard({ icon, tone, title, message, children }: NoticeCardProps) {
  useAnnouncement(title)
  return (
    <Card className="gap-3 p-5">
      <View className="items-center">
        <IconCircle icon={icon} tone={tone} size={56} />
      </View>
      <View aria-live="polite" className="gap-1.5">
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="foreground-muted" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  )
}
