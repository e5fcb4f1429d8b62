import { memo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Button } from "@/components/ui/button"
import { Card } from "@/components/ui/card"
import { SelectionOutline } from "@/components/ui/option-card"
import { Touchable } from "@/components/ui/touchable"
import { useFontScale } from "@/components/ui/use-font-scale"
import { NEXT_STATUS } from "@/lib/orders/order-status"
import type { Order } from "@/lib/schema"
import { selectCustomer, selectOrderBalance } from "@/lib/selectors"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"
import { DueLabel } from "./due-label"
import { StatusTag } from "./status-tag"
import { useOrderProgress } from "./use-order-progress"

const STATUS_BUTTON_WIDTH = 94

type OrderRowProps = {
  order: Order
  isSelected: boolean
  onOpen: (orderId: string) => void
  runStatusChange: (changeStatus: () => void) => void
}

export const OrderRow = memo(function OrderRow({
  order,
  isSelected,
  onOpen,
  runStatusChange,
}: OrderRowProps) {
  const { t } = useTranslation()
  const fontScale = useFontScale()
  const { formatItemSummary, formatMoney, formatOrderNumber, joinParts } = useFormatters()
  const { changeStatus } = useOrderProgress()
  const customerName = useShopStore(
    (state) => selectCustomer(state.document, order.customerId)?.name,
  )
  const balance = useShopStore((state) => selectOrderBalance(state.document, order))
  const orderNumber = formatOrderNumber(order.number)
  const nextStatus = NEXT_STATUS[order.status]
  const buttonWidth = nextStatus ? STATUS_BUTTON_WIDTH * fontScale : 0

  return (
    <Card>
      <Touchable onPress={() => onOpen(order.id)} className="px-3.5 py-3">
        <View className="flex-row gap-3">
          <AppText weight="semibold" numberOfLines={1} className="flex-1">
            {customerName}
          </AppText>
          <AppText weight="semibold" color={balance > 0 ? "foreground" : "success"}>
            {balance > 0 ? formatMoney(balance) : t("orders.paid")}
          </AppText>
        </View>
        <View className="flex-row gap-3">
          <AppText variant="label" color="foreground-muted" numberOfLines={1} className="flex-1">
            {joinParts([orderNumber, formatItemSummary(order.items)])}
          </AppText>
          {balance > 0 && (
            <AppText variant="label" color="foreground-muted">
              {t("orders.balance")}
            </AppText>
          )}
        </View>
        <View
          className="mt-1.5 min-h-9 flex-row flex-wrap content-center items-center gap-x-2"
          style={{ paddingEnd: buttonWidth }}
        >
          <StatusTag order={order} />
          <DueLabel order={order} />
        </View>
      </Touchable>
      {/* A sibling of the row's own button, because screen readers cannot reach a nested one. */}
      {nextStatus && (
        <Button
          variant="soft"
          size="small"
          label={t(`orders.setStatus.${nextStatus}`)}
          accessibilityLabel={`${t(`orders.setStatus.${nextStatus}`)} ${orderNumber}`}
          onPress={() => runStatusChange(() => changeStatus(order, nextStatus))}
          className="absolute bottom-3 end-3.5"
        />
      )}
      {isSelected && <SelectionOutline />}
    </Card>
  )
})
