import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Button } from "@/components/ui/button"
import { calculatePaid, calculateTotal, subtractAmounts } from "@/lib/money"
import { parseQuantity, type OrderFormValues } from "@/lib/orders/order-form"
import { parseAmount } from "@/lib/parse-amount"
import { selectOrderPayments } from "@/lib/selectors"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"

type OrderEditorFooterProps = { orderId: string; onSave: () => void }

/** The running total and balance, beside the Save button. */
export function OrderEditorFooter({ orderId, onSave }: OrderEditorFooterProps) {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  const items = useWatch<OrderFormValues, "items">({ name: "items" })
  const advanceText = useWatch<OrderFormValues, "advanceAmount">({ name: "advanceAmount" })
  const storedPaidAmount = useShopStore((state) =>
    calculatePaid(selectOrderPayments(state.document, orderId)),
  )

  const total = calculateTotal(
    items.map(({ quantity, unitPrice }) => ({
      quantity: parseQuantity(quantity) ?? 0,
      unitPrice: parseAmount(unitPrice) ?? 0,
    })),
  )
  const balance = Math.max(0, subtractAmounts(total, parseAmount(advanceText) ?? storedPaidAmount))

  return (
    <View className="flex-row flex-wrap items-center gap-3">
      <View className="min-w-[40%]">
        <AppText variant="heading">{formatMoney(total)}</AppText>
        <AppText variant="label" color="foreground-muted">
          {t("payments.balance", { amount: formatMoney(balance) })}
        </AppText>
      </View>
      <Button label={t("orderEditor.save")} onPress={onSave} className="grow" />
    </View>
  )
}
