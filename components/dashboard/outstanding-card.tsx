import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { HeroCard } from "@/components/ui/hero-card"
import { Icon } from "@/components/ui/icon"
import { Touchable } from "@/components/ui/touchable"
import { selectBalances } from "@/lib/balances"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"

export function OutstandingCard() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatMoney } = useFormatters()
  const { total, byCustomerId } = useShopStore((state) => selectBalances(state.document))

  return (
    <Touchable onPress={() => navigation.navigate("Balances")} className="grow">
      <HeroCard className="grow flex-row items-center gap-2">
        <View className="flex-1">
          <AppText variant="label" color="hero-muted">
            {t("dashboard.outstanding")}
          </AppText>
          <AppText variant="display" color="hero-foreground" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(total)}
          </AppText>
          <AppText variant="label" color="accent">
            {total > 0
              ? t("dashboard.followUps", { count: byCustomerId.size })
              : t("dashboard.nothingOwed")}
          </AppText>
        </View>
        <Icon name="chevron-forward" color="hero-foreground" />
      </HeroCard>
    </Touchable>
  )
}
