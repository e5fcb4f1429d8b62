import type { UseFormReturn } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useFeatureGate } from "@/components/subscription/use-feature-gate"
import { useDialog } from "@/components/ui/dialog"
import type { OrderFormOutput, OrderFormValues } from "@/lib/orders/order-form"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"
import { useToday } from "@/providers/today-provider"

type SaveOrderOptions = {
  form: UseFormReturn<OrderFormValues, unknown, OrderFormOutput>
  orderId: string
  isNewOrder: boolean
  onSaved: () => void
}

/** Returns the order form's submit handler, which shows each refusal at its field. */
export function useSaveOrder({
  form,
  orderId,
  isNewOrder,
  onSaved,
}: SaveOrderOptions): (values: OrderFormOutput) => Promise<void> {
  const { t } = useTranslation()
  const { formatDisplayDate, formatMoney } = useFormatters()
  const showDialog = useDialog()
  const today = useToday()
  const { runWithAccess } = useFeatureGate("create_order")
  const insertOrder = useShopStore((state) => state.insertOrder)
  const updateOrder = useShopStore((state) => state.updateOrder)

  function showRefusal(fieldName: Parameters<typeof form.setError>[0], message: string) {
    form.setError(fieldName, { type: "refusal", message }, { shouldFocus: true })
  }

  function saveOrder(values: OrderFormOutput) {
    const { advanceAmount, advanceMethod, measurementSnapshot, ...fields } = values
    const input = { ...fields, id: orderId, measurementSnapshot: measurementSnapshot ?? undefined }
    const advance = advanceAmount ? { amount: advanceAmount, method: advanceMethod } : undefined
    const result = isNewOrder ? insertOrder({ ...input, advance }) : updateOrder(input)
    if (result.ok) return onSaved()

    const { refusal } = result
    const lastPriceName = `items.${values.items.length - 1}.unitPrice` as const
    switch (refusal.reason) {
      case "subscription_required":
        return runWithAccess(() => saveOrder(values))
      case "total_too_large":
        return showRefusal(lastPriceName, t("orderEditor.totalTooLarge"))
      case "total_below_paid":
        return showRefusal(
          lastPriceName,
          t("orderEditor.totalBelowPaid", { paidAmount: formatMoney(refusal.paidAmount) }),
        )
      case "not_found":
        return showRefusal("customerId", t("validation.customerRequired"))
      default:
        return showRefusal("advanceAmount", t(`payments.refusal.${refusal.reason}`))
    }
  }

  function confirmPastDueDate(dueDate: string): Promise<boolean> {
    return showDialog({
      icon: "calendar-outline",
      title: t("orderEditor.pastDue.title"),
      message: t("orderEditor.pastDue.message", {
        date: formatDisplayDate(dueDate, "weekdayShort"),
      }),
      confirmLabel: t("orderEditor.pastDue.confirm"),
    })
  }

  return async (values) => {
    const isNewPastDate =
      values.dueDate < today && values.dueDate !== form.formState.defaultValues?.dueDate
    if (!isNewPastDate || (await confirmPastDueDate(values.dueDate))) saveOrder(values)
  }
}
