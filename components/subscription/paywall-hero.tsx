import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { HeroCard } from "@/components/ui/hero-card"
import { FREE_ORDER_LIMIT, type GatedFeature } from "@/lib/subscription/feature-gate"
import { useShopStore } from "@/providers/shop-provider"
import { UsageMeter } from "./usage-meter"

type PaywallHeroProps = {
  /** The limit that opened the Paywall. Undefined if the user chose to upgrade. */
  feature: GatedFeature | undefined
}

export function PaywallHero({ feature }: PaywallHeroProps) {
  const { t } = useTranslation()
  const orderCount = useShopStore((state) => state.document.orders.length)
  const shouldShowOrderUsage = feature === undefined || feature === "create_order"
  const usageKey = orderCount > FREE_ORDER_LIMIT ? "overLimit" : "withinLimit"
  const explanationKey = shouldShowOrderUsage ? usageKey : feature

  return (
    <HeroCard className="gap-2.5">
      <View className="gap-0.5">
        <AppText variant="label" weight="semibold" color="accent">
          {t("subscription.productName")}
        </AppText>
        <AppText role="heading" variant="title" color="hero-foreground">
          {t(`subscription.headline.${feature ?? "upgrade"}`)}
        </AppText>
      </View>
      {shouldShowOrderUsage && <UsageMeter orderCount={orderCount} />}
      <AppText variant="label" color="hero-muted">
        {t(`subscription.explanation.${explanationKey}`, { orderCount, limit: FREE_ORDER_LIMIT })}
      </AppText>
    </HeroCard>
  )
}
