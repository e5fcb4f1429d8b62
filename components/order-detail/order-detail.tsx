import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { MeasurementSnapshotCard } from "@/components/measurements/measurement-snapshot-card"
import { PaymentSheet } from "@/components/payments/payment-sheet"
import { PrintButtons } from "@/components/printing/print-buttons"
import { AppText } from "@/components/ui/app-text"
import { Button } from "@/components/ui/button"
import { Card } from "@/components/ui/card"
import { IconButton } from "@/components/ui/icon-button"
import { ScrollBody } from "@/components/ui/screen"
import { TitleBar } from "@/components/ui/title-bar"
import { toCalendarDate } from "@/lib/dates"
import type { Order } from "@/lib/schema"
import { selectOrderBalance } from "@/lib/selectors"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"
import { BillCard } from "./bill-card"
import { OrderCustomerCard } from "./order-customer-card"
import { OrderMenu } from "./order-menu"
import { ProgressCard } from "./progress-card"

type OrderDetailProps = {
  order: Order
  /** Returns to the list. Omitted while the list is visible beside the detail. */
  onBack?: () => void
}

export function OrderDetail({ order, onBack }: OrderDetailProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDisplayDate, formatOrderNumber } = useFormatters()
  const balance = useShopStore((state) => selectOrderBalance(state.document, order))
  const [isAddingPayment, setIsAddingPayment] = useState(false)
  const bookedDate = formatDisplayDate(toCalendarDate(order.createdAt), "full")

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <PrintButtons orderId={order.id} />
      {balance > 0 && (
        <Button
          label={t("payments.add")}
          onPress={() => setIsAddingPayment(true)}
          className="grow-[8]"
        />
      )}
    </View>
  )

  return (
    <>
      <TitleBar
        leading={onBack ? "back" : undefined}
        onLeave={onBack}
        title={t("orderDetail.title", { orderNumber: formatOrderNumber(order.number) })}
      >
        <IconButton
          icon="create-outline"
          label={t("orderEditor.editTitle")}
          onPress={() => navigation.navigate("OrderEditor", { orderId: order.id })}
        />
        <OrderMenu order={order} onDeleted={onBack} />
      </TitleBar>
      <ScrollBody footer={footer} width={onBack ? "content" : "full"}>
        <ProgressCard order={order} balance={balance} />
        <OrderCustomerCard order={order} balance={balance} />
        <BillCard order={order} balance={balance} />
        {order.notes !== undefined && (
          <Card className="gap-1 p-4">
            <AppText role="heading" weight="semibold">
              {t("common.notes")}
            </AppText>
            <AppText selectable>{order.notes}</AppText>
          </Card>
        )}
        {order.measurementSnapshot && (
          <MeasurementSnapshotCard snapshot={order.measurementSnapshot} />
        )}
        <AppText variant="label" color="foreground-muted" align="center">
          {t("orderDetail.bookedOn", { date: bookedDate })}
        </AppText>
      </ScrollBody>
      {isAddingPayment && <PaymentSheet order={order} onClose={() => setIsAddingPayment(false)} />}
    </>
  )
}
