import { clsx } from "clsx"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "./app-text"

type ProMarkProps = { className?: string }

/** Marks a control that needs the subscription. */
export function ProMark({ className }: ProMarkProps) {
  const { t } = useTranslation()
  return (
    <View className={clsx("rounded-full bg-accent px-1.5", className)}>
      <AppText variant="caption" weight="bold" color="accent-foreground">
        {t("common.pro")}
      </AppText>
    </View>
  )
}
