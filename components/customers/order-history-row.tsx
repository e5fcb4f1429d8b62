import { useNavigation } from "@react-navigation/native"
import { clsx } from "clsx"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { StatusTag } from "@/components/orders/status-tag"
import { AppText } from "@/components/ui/app-text"
import { Divider } from "@/components/ui/card"
import { SummaryRow } from "@/components/ui/summary-row"
import { Touchable } from "@/components/ui/touchable"
import { calculateTotal } from "@/lib/money"
import type { Order } from "@/lib/schema"
import { selectOrderBalance } from "@/lib/selectors"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"

type OrderHistoryRowProps = { order: Order; isFirst: boolean; isLast: boolean }

/** Each row draws its own part of one card, because a virtualized list has no view around them. */
export function OrderHistoryRow({ order, isFirst, isLast }: OrderHistoryRowProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDisplayDate, formatItemSummary, formatMoney, formatOrderNumber, joinParts } =
    useFormatters()
  const balance = useShopStore((state) => selectOrderBalance(state.document, order))
  const total = formatMoney(calculateTotal(order.items))

  return (
    <View
      className={clsx(
        "border-x border-border bg-surface px-4",
        isFirst && "rounded-t-card border-t",
        isLast && "rounded-b-card border-b",
      )}
    >
      <Touchable onPress={() => navigation.navigate("OrderDetail", { orderId: order.id })}>
        <SummaryRow
          title={joinParts([formatOrderNumber(order.number), total])}
          subtitle={joinParts([formatDisplayDate(order.dueDate), formatItemSummary(order.items)])}
        >
          <View className="items-end gap-0.5">
            <StatusTag order={order} />
            <AppText variant="caption" color={balance > 0 ? "foreground" : "foreground-muted"}>
              {balance > 0
                ? t("customers.orderBalance", { balance: formatMoney(balance) })
                : t("orders.paid")}
            </AppText>
          </View>
        </SummaryRow>
      </Touchable>
      {!isLast && <Divider />}
    </View>
  )
}
