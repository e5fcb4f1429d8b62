import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Button } from "@/components/ui/button"
import type { PlanPrice } from "@/lib/subscription/products"
import { useSubscriptionStore } from "@/providers/subscription-provider"
import { LegalLinks } from "./legal-links"
import { PurchaseNotice } from "./purchase-notice"
import { useStoreName } from "./use-store-name"

type PurchaseControlsProps = {
  /** The selected plan. Undefined while the prices load. */
  price: PlanPrice | undefined
}

/** The Subscribe button with its notices and the wording that both stores require beside it. */
export function PurchaseControls({ price }: PurchaseControlsProps) {
  const { t } = useTranslation()
  const store = useStoreName()
  const activeOperation = useSubscriptionStore((state) => state.activeOperation)
  const purchasePlan = useSubscriptionStore((state) => state.purchasePlan)
  const label = price
    ? t(`subscription.purchase.subscribeFor.${price.plan}`, { price: price.displayPrice })
    : t("subscription.purchase.subscribe")

  function purchaseSelectedPlan() {
    if (price) void purchasePlan(price.plan)
  }

  return (
    <View className="gap-2">
      <PurchaseNotice />
      <Button
        label={label}
        isBusy={activeOperation === "purchase"}
        isDisabled={!price || activeOperation === "restore"}
        onPress={purchaseSelectedPlan}
      />
      <View>
        <AppText variant="caption" weight="regular" color="foreground-muted" align="center">
          {t("subscription.purchase.renewal", { store })}
        </AppText>
        <LegalLinks />
      </View>
    </View>
  )
}
