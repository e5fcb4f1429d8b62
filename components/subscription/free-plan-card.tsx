import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Button } from "@/components/ui/button"
import { showToast } from "@/components/ui/toast"
import { FREE_ORDER_LIMIT } from "@/lib/subscription/feature-gate"
import { useShopStore } from "@/providers/shop-provider"
import { PlanCardLayout } from "./plan-card-layout"
import { UsageMeter } from "./usage-meter"
import { useRestorePurchases } from "./use-restore-purchases"

type FreePlanCardProps = {
  /** The shop had a subscription that has ended. */
  isExpired: boolean
}

export function FreePlanCard({ isExpired }: FreePlanCardProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const orderCount = useShopStore((state) => state.document.orders.length)
  const restoreProps = useRestorePurchases(() =>
    showToast({ message: t("subscription.activated") }),
  )
  const isWithinLimit = orderCount <= FREE_ORDER_LIMIT

  return (
    <PlanCardLayout
      title={isExpired ? t("subscription.expired.title") : t("subscription.free.title")}
      message={isExpired ? t("subscription.expired.message") : undefined}
      accessory={
        <AppText variant="label" color="hero-muted">
          {isWithinLimit
            ? t("subscription.free.usage", { orderCount, limit: FREE_ORDER_LIMIT })
            : t("subscription.free.full")}
        </AppText>
      }
    >
      <UsageMeter orderCount={orderCount} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="accent"
          label={isExpired ? t("subscription.renew") : t("subscription.upgrade")}
          onPress={() => navigation.navigate("Paywall", {})}
          className="grow-[6]"
        />
        <Button
          variant="on-hero"
          label={t("subscription.restore.shortAction")}
          accessibilityLabel={t("subscription.restore.action")}
          className="grow"
          {...restoreProps}
        />
      </View>
    </PlanCardLayout>
  )
}
