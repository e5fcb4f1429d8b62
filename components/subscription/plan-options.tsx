import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Button } from "@/components/ui/button"
import { Card } from "@/components/ui/card"
import { NoticeCard } from "@/components/ui/notice"
import { OptionCard, RadioIndicator } from "@/components/ui/option-card"
import { Skeleton } from "@/components/ui/skeleton"
import { Tag } from "@/components/ui/tag"
import { useFontScale } from "@/components/ui/use-font-scale"
import type { Plan } from "@/lib/schema"
import {
  calculateYearlySavingPercent,
  findPlanPrice,
  type PlanPrice,
} from "@/lib/subscription/products"
import { useShopStore } from "@/providers/shop-provider"
import { useSubscriptionStore } from "@/providers/subscription-provider"
import { useStoreName } from "./use-store-name"

const DISPLAY_ORDER: Plan[] = ["yearly", "monthly"]
const MIN_NAME_WIDTH = 84

type PlanOptionProps = {
  price: PlanPrice
  savingPercent: number
  isSelected: boolean
  onPress: () => void
}

function PlanOption({ price, savingPercent, isSelected, onPress }: PlanOptionProps) {
  const { t } = useTranslation()
  const fontScale = useFontScale()
  const isBusy = useSubscriptionStore((state) => state.activeOperation !== null)
  return (
    <OptionCard
      isSelected={isSelected}
      isDisabled={isBusy}
      onPress={onPress}
      className="min-h-16 flex-row items-center gap-3 px-4 py-2"
    >
      <RadioIndicator isSelected={isSelected} />
      {/* The price wraps under the name if large text leaves no room beside it. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2">
        <View
          className="shrink grow flex-row flex-wrap items-center gap-x-2"
          style={{ flexBasis: MIN_NAME_WIDTH * fontScale }}
        >
          <AppText weight="semibold">{t(`subscription.planName.${price.plan}`)}</AppText>
          {savingPercent > 0 && (
            <Tag
              tone="accent"
              label={t("subscription.prices.saving", { percent: `${savingPercent}%` })}
            />
          )}
        </View>
        <View className="items-end">
          <AppText variant="heading">{price.displayPrice}</AppText>
          <AppText variant="caption" color="foreground-muted">
            {t(`subscription.prices.period.${price.plan}`)}
          </AppText>
        </View>
      </View>
    </OptionCard>
  )
}

function PlanSkeletons() {
  const { t } = useTranslation()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("subscription.prices.loading")}
      className="gap-3"
    >
      {DISPLAY_ORDER.map((plan) => (
        <Card key={plan} className="h-16 flex-row items-center gap-3 px-4">
          <Skeleton className="size-6 rounded-full" />
          <Skeleton className="h-4 w-20 rounded-full" />
          <View className="flex-1 items-end gap-2">
            <Skeleton className="h-4 w-20 rounded-full" />
            <Skeleton className="h-2.5 w-12 rounded-full" />
          </View>
        </Card>
      ))}
    </View>
  )
}

function PricesFailedCard() {
  const { t } = useTranslation()
  const store = useStoreName()
  const loadPrices = useSubscriptionStore((state) => state.loadPrices)
  const refreshEntitlement = useSubscriptionStore((state) => state.refreshEntitlement)
  // On the Paywall, an active cache is one whose grace period ended without a reply from the store.
  const isRenewalUnconfirmed = useShopStore((state) => state.document.entitlement.active)

  function retryStoreRequests() {
    void loadPrices()
    void refreshEntitlement()
  }

  return (
    <NoticeCard
      icon="cloud-offline-outline"
      tone="warning"
      title={t("subscription.prices.failedTitle", { store })}
      message={
        isRenewalUnconfirmed
          ? t("subscription.prices.unconfirmedMessage")
          : t("subscription.prices.failedMessage")
      }
    >
      <Button icon="refresh" label={t("common.tryAgain")} onPress={retryStoreRequests} />
    </NoticeCard>
  )
}

type PlanOptionsProps = { selectedPlan: Plan | undefined; onSelect: (plan: Plan) => void }

/** The plans at the store's prices, or their loading or failure state. */
export function PlanOptions({ selectedPlan, onSelect }: PlanOptionsProps) {
  const { t } = useTranslation()
  const priceStatus = useSubscriptionStore((state) => state.priceStatus)
  const prices = useSubscriptionStore((state) => state.prices)

  if (priceStatus === "loading") return <PlanSkeletons />
  if (priceStatus === "failed") return <PricesFailedCard />

  const sortedPrices = DISPLAY_ORDER.flatMap((plan) => findPlanPrice(prices, plan) ?? [])
  return (
    <View role="radiogroup" aria-label={t("subscription.prices.label")} className="gap-3">
      {sortedPrices.map((price) => (
        <PlanOption
          key={price.plan}
          price={price}
          savingPercent={price.plan === "yearly" ? calculateYearlySavingPercent(prices) : 0}
          isSelected={price.plan === selectedPlan}
          onPress={() => onSelect(price.plan)}
        />
      ))}
    </View>
  )
}
