import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions } from "react-native"
import { BenefitList } from "@/components/subscription/benefit-list"
import { LegalLinks } from "@/components/subscription/legal-links"
import { PaywallHero } from "@/components/subscription/paywall-hero"
import { PlanOptions } from "@/components/subscription/plan-options"
import { PurchaseControls } from "@/components/subscription/purchase-controls"
import { usePaywallExit } from "@/components/subscription/use-paywall-exit"
import { useRestorePurchases } from "@/components/subscription/use-restore-purchases"
import { Button } from "@/components/ui/button"
import { Screen, ScrollBody } from "@/components/ui/screen"
import { TitleBar } from "@/components/ui/title-bar"
import type { Plan } from "@/lib/schema"
import { findPlanPrice } from "@/lib/subscription/products"
import { useSubscriptionStore } from "@/providers/subscription-provider"
import type { StackScreenProps } from "../navigation/routes"

// In a shorter window, a fixed footer would cover most of the content.
const FIXED_FOOTER_MIN_HEIGHT = 520
// In a shorter window, the benefits would push the choice of plan out of view.
const BENEFITS_FIRST_MIN_HEIGHT = 800

export function PaywallScreen({ route }: StackScreenProps<"Paywall">) {
  const { t } = useTranslation()
  const { height, fontScale } = useWindowDimensions()
  const prices = useSubscriptionStore((state) => state.prices)
  const hasFailed = useSubscriptionStore((state) => state.priceStatus === "failed")
  const loadPrices = useSubscriptionStore((state) => state.loadPrices)
  const restoreProps = useRestorePurchases()
  const [preferredPlan, setPreferredPlan] = useState<Plan>("yearly")
  usePaywallExit()

  useEffect(() => {
    void loadPrices()
  }, [loadPrices])

  const selectedPrice = findPlanPrice(prices, preferredPlan) ?? prices[0]
  const controls = hasFailed ? <LegalLinks /> : <PurchaseControls price={selectedPrice} />
  const scaledHeight = height / fontScale
  const hasFixedFooter = !hasFailed && scaledHeight >= FIXED_FOOTER_MIN_HEIGHT
  const arePlansFirst = scaledHeight < BENEFITS_FIRST_MIN_HEIGHT

  return (
    <Screen>
      <TitleBar leading="close">
        <Button
          variant="plain"
          size="small"
          label={t("subscription.restore.action")}
          className="shrink"
          {...restoreProps}
        />
      </TitleBar>
      <ScrollBody width="form" footer={hasFixedFooter && controls}>
        <PaywallHero feature={route.params.feature} />
        {!arePlansFirst && <BenefitList />}
        <PlanOptions selectedPlan={selectedPrice?.plan} onSelect={setPreferredPlan} />
        {arePlansFirst && <BenefitList />}
        {!hasFixedFooter && controls}
      </ScrollBody>
    </Screen>
  )
}
