import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useOrderListNavigation } from "@/components/orders/use-order-list-navigation"
import { ShopLogo } from "@/components/settings/shop-logo"
import { AppText } from "@/components/ui/app-text"
import { IconButton } from "@/components/ui/icon-button"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"
import { useToday } from "@/providers/today-provider"

export function ShopHeader() {
  const { t } = useTranslation()
  const { formatDisplayDate } = useFormatters()
  const { showOrderSearch } = useOrderListNavigation()
  const today = useToday()
  const { shopName, logoUri } = useShopStore((state) => state.document.profile)

  return (
    <View className="min-h-[68px] flex-row items-center gap-3 px-4 py-1">
      <ShopLogo shopName={shopName} logoUri={logoUri} />
      <View className="flex-1">
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {shopName}
        </AppText>
        <AppText variant="label" color="foreground-muted">
          {formatDisplayDate(today, "weekdayLong")}
        </AppText>
      </View>
      <IconButton
        icon="search-outline"
        label={t("dashboard.searchOrders")}
        onPress={showOrderSearch}
      />
    </View>
  )
}
