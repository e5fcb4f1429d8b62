import { useCallback, useMemo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { KURTA_ILLUSTRATION } from "@/components/orders/order-illustrations"
import { OrderList } from "@/components/orders/order-list"
import { useDateRangeFormatter } from "@/components/statistics/use-date-range-formatter"
import { AppText } from "@/components/ui/app-text"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen, ScrollBody } from "@/components/ui/screen"
import { TitleBar } from "@/components/ui/title-bar"
import { queryOrders } from "@/lib/statistics/order-query"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"
import type { StackScreenProps } from "../navigation/routes"

/** Lists the orders that one figure of the Statistics screen counts, newest first. */
export function StatisticsOrdersScreen({
  navigation,
  route,
}: StackScreenProps<"StatisticsOrders">) {
  const { t } = useTranslation()
  const { formatRelativeDate, joinParts, translateTerm } = useFormatters()
  const formatDateRange = useDateRangeFormatter()
  const query = route.params
  const allOrders = useShopStore((state) => state.document.orders)
  const orders = useMemo(() => [...queryOrders(allOrders, query)].reverse(), [allOrders, query])
  const openOrder = useCallback(
    (orderId: string) => navigation.navigate("OrderDetail", { orderId }),
    [navigation],
  )

  const title =
    query.kind === "garment" ? translateTerm(query.garment) : t(`statistics.${query.kind}`)
  const dates =
    query.kind === "due"
      ? formatRelativeDate(query.date, "weekdayLong")
      : formatDateRange(query.range)

  return (
    <Screen>
      <TitleBar leading="back" title={title} />
      {orders.length > 0 ? (
        <View className="w-full max-w-content flex-1 gap-3 self-center">
          <AppText variant="label" color="foreground-muted" className="px-5">
            {joinParts([dates, t("statistics.orderCount", { count: orders.length })])}
          </AppText>
          <OrderList orders={orders} onOpenOrder={openOrder} />
        </View>
      ) : (
        <ScrollBody>
          <EmptyState
            illustration={KURTA_ILLUSTRATION}
            title={t("statistics.noOrders.title")}
            message={t("statistics.noOrders.message")}
          >
            <Button label={t("statistics.noOrders.action")} onPress={navigation.goBack} />
          </EmptyState>
        </ScrollBody>
      )}
    </Screen>
  )
}
