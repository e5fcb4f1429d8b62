import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import type { IconName } from "@/components/ui/icon"
import { IconCircle } from "@/components/ui/icon-circle"
import type { GatedFeature } from "@/lib/subscription/feature-gate"

const PRO_FEATURES: { feature: GatedFeature; icon: IconName }[] = [
  { feature: "create_order", icon: "infinite-outline" },
  { feature: "print", icon: "print-outline" },
  { feature: "custom_template", icon: "body-outline" },
]

export function BenefitList() {
  const { t } = useTranslation()
  return (
    <View className="gap-2.5 py-1">
      {PRO_FEATURES.map(({ feature, icon }) => (
        <View key={feature} accessible className="flex-row items-center gap-3">
          <IconCircle icon={icon} />
          <View className="flex-1">
            <AppText weight="semibold">{t(`subscription.benefit.${feature}.title`)}</AppText>
            <AppText variant="label" color="foreground-muted">
              {t(`subscription.benefit.${feature}.message`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  )
}
