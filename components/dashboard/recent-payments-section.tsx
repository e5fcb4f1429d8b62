import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { PAYMENT_METHOD_ICONS } from "@/components/payments/payment-method-picker"
import { AppText } from "@/components/ui/app-text"
import { ListCard } from "@/components/ui/card"
import { IconCircle } from "@/components/ui/icon-circle"
import { NoticeBanner } from "@/components/ui/notice"
import { SectionHeader } from "@/components/ui/section-header"
import { SummaryRow } from "@/components/ui/summary-row"
import { Touchable } from "@/components/ui/touchable"
import { listRecentPayments } from "@/lib/orders/recent-payments"
import type { Payment } from "@/lib/schema"
import { selectCustomer, selectOrder } from "@/lib/selectors"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"

const ROW_COUNT = 5

type PaymentRowProps = { payment: Payment }

function PaymentRow({ payment }: PaymentRowProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatMoney, formatOrderNumber, formatRelativeDate, joinParts } = useFormatters()
  const order = useShopStore((state) => selectOrder(state.document, payment.orderId))
  const customer = useShopStore(
    (state) => order && selectCustomer(state.document, order.customerId),
  )
  if (!order || !customer) return null

  return (
    <Touchable onPress={() => navigation.navigate("OrderDetail", { orderId: order.id })}>
      <SummaryRow
        leading={<IconCircle icon={PAYMENT_METHOD_ICONS[payment.method]} tone="success" />}
        title={customer.name}
        subtitle={joinParts([
          formatOrderNumber(order.number),
          t(`payments.method.${payment.method}`),
          formatRelativeDate(payment.paidAt),
        ])}
      >
        <AppText weight="semibold">{formatMoney(payment.amount)}</AppText>
      </SummaryRow>
    </Touchable>
  )
}

export function RecentPaymentsSection() {
  const { t } = useTranslation()
  const payments = useShopStore((state) => state.document.payments)

  return (
    <>
      <SectionHeader title={t("dashboard.recentPayments")} />
      {payments.length > 0 ? (
        <ListCard>
          {listRecentPayments(payments, ROW_COUNT).map((payment) => (
            <PaymentRow key={payment.id} payment={payment} />
          ))}
        </ListCard>
      ) : (
        <NoticeBanner icon="cash-outline" tone="neutral" message={t("dashboard.noPayments")} />
      )}
    </>
  )
}
