import { useNavigation } from "@react-navigation/native"
import type { PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "./app-text"
import { IconButton } from "./icon-button"

const LEADING_ICONS = { back: "chevron-back", close: "close" } as const

type TitleBarProps = PropsWithChildren<{
  title?: string
  /** The button that leaves the screen. Without one, the title is large. */
  leading?: keyof typeof LEADING_ICONS
  /** Defaults to going back in the navigator. */
  onLeave?: () => void
}>

/** Drawn by the app, because iOS keeps its native back chevron's direction after a reload. */
export function TitleBar({ title, leading, onLeave, children }: TitleBarProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <View className="min-h-[68px] flex-row items-center gap-3 px-4 py-1">
      {leading && (
        <IconButton
          icon={LEADING_ICONS[leading]}
          label={t(`common.${leading}`)}
          onPress={onLeave ?? navigation.goBack}
        />
      )}
      <View className="flex-1">
        {title !== undefined && (
          <AppText role="heading" variant={leading ? "heading" : "title"} numberOfLines={2}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  )
}
