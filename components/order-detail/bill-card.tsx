import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { PaymentSheet } from "@/components/payments/payment-sheet"
import { AppText } from "@/components/ui/app-text"
import { Card } from "@/components/ui/card"
import { DashedLine } from "@/components/ui/dashed-line"
import { Icon } from "@/components/ui/icon"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Touchable } from "@/components/ui/touchable"
import type { TextVariant } from "@/components/ui/typography"
import { isolateText } from "@/lib/bidi"
import { calculateLineTotal, calculateTotal, formatAmount } from "@/lib/money"
import type { Order, OrderItem, Payment } from "@/lib/schema"
import { selectOrderPayments } from "@/lib/selectors"
import { useFormatters } from "@/providers/formatters-provider"
import { useLanguage } from "@/providers/language-provider"
import { useShopStore } from "@/providers/shop-provider"
import type { ColorToken } from "@/providers/theme-provider"

type ItemLineProps = { item: OrderItem }

function ItemLine({ item }: ItemLineProps) {
  const language = useLanguage()
  const { translateTerm } = useFormatters()
  return (
    <View className="flex-row gap-3">
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <AppText className="shrink">{translateTerm(item.garment)}</AppText>
        <AppText variant="label" color="foreground-muted">
          {isolateText(`${item.quantity} × ${formatAmount(item.unitPrice)}`, language)}
        </AppText>
      </View>
      <AppText>{formatAmount(calculateLineTotal(item))}</AppText>
    </View>
  )
}

type PaymentLineProps = { payment: Payment; onPress: () => void }

function PaymentLine({ payment, onPress }: PaymentLineProps) {
  const { t } = useTranslation()
  const language = useLanguage()
  const { formatDisplayDate, joinParts } = useFormatters()
  const parts = [t(`payments.method.${payment.method}`), formatDisplayDate(payment.paidAt)]
  if (payment.note) parts.push(payment.note)

  return (
    <Touchable
      accessibilityHint={t("payments.edit")}
      onPress={onPress}
      className="-my-1 min-h-11 flex-row items-center gap-2"
    >
      <AppText variant="label" color="foreground-muted" numberOfLines={2} className="shrink">
        {joinParts(parts)}
      </AppText>
      <Icon name="pencil" size={14} color="primary" />
      <AppText variant="label" color="foreground-muted" align="end" className="shrink-0 grow">
        {isolateText(`− ${formatAmount(payment.amount)}`, language)}
      </AppText>
    </Touchable>
  )
}

type SumLineProps = { variant: TextVariant; label: string; value: string; valueColor?: ColorToken }

function SumLine({ variant, label, value, valueColor }: SumLineProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className="flex-row flex-wrap justify-between gap-x-3"
    >
      <AppText variant={variant} weight="semibold">
        {label}
      </AppText>
      <AppText variant={variant} weight="semibold" color={valueColor}>
        {value}
      </AppText>
    </View>
  )
}

type BillCardProps = { order: Order; balance: number }

/** The items, total, payments and balance of `order`. */
export function BillCard({ order, balance }: BillCardProps) {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  const payments = useShopStore((state) => selectOrderPayments(state.document, order.id))
  const [editedPayment, setEditedPayment] = useState<Payment>()
  const total = calculateTotal(order.items)
  const isPaid = balance === 0

  return (
    <Card className="gap-2 p-4">
      {order.items.map((item) => (
        <ItemLine key={item.id} item={item} />
      ))}
      <DashedLine />
      <SumLine variant="body" label={t("orderDetail.total")} value={formatMoney(total)} />
      {payments.map((payment) => (
        <PaymentLine key={payment.id} payment={payment} onPress={() => setEditedPayment(payment)} />
      ))}
      <ProgressBar
        color="success"
        label={t("orderDetail.paidShare")}
        fraction={isPaid ? 1 : 1 - balance / total}
      />
      <SumLine
        variant="heading"
        label={t("orderDetail.balance")}
        value={isPaid ? t("orders.paid") : formatMoney(balance)}
        valueColor={isPaid ? "success" : "foreground"}
      />
      {editedPayment && (
        <PaymentSheet
          order={order}
          payment={editedPayment}
          onClose={() => setEditedPayment(undefined)}
        />
      )}
    </Card>
  )
}
