import type { PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { HeroCard } from "@/components/ui/hero-card"
import { selectBalances } from "@/lib/balances"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"

// From this amount, display text does not fit a 320-point screen.
const LARGE_TOTAL = 10_000_000

/** The outstanding total and how many customers owe it, with `children` at the end of the card. */
export function OutstandingSummary({ children }: PropsWithChildren) {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  const { total, byCustomerId } = useShopStore((state) => selectBalances(state.document))

  return (
    <HeroCard className="grow flex-row items-center gap-2">
      <View className="flex-1">
        <AppText variant="label" color="hero-muted">
          {t("dashboard.outstanding")}
        </AppText>
        <AppText
          variant={total < LARGE_TOTAL ? "display" : "subtitle"}
          color="hero-foreground"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatMoney(total)}
        </AppText>
        <AppText variant="label" color="accent">
          {total > 0
            ? t("dashboard.followUps", { count: byCustomerId.size })
            : t("dashboard.nothingOwed")}
        </AppText>
      </View>
      {children}
    </HeroCard>
  )
}
