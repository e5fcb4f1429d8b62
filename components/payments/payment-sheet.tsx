import { valibotResolver } from "@hookform/resolvers/valibot"
import { Controller, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/button"
import { useDialog } from "@/components/ui/dialog"
import { FormTextField } from "@/components/ui/form-text-field"
import { Sheet } from "@/components/ui/sheet"
import { showToast } from "@/components/ui/toast"
import { paymentFormSchema } from "@/lib/orders/payment-form"
import { selectPayableAmount } from "@/lib/orders/payment-mutations"
import type { Order, Payment } from "@/lib/schema"
import { useFormatters } from "@/providers/formatters-provider"
import { useRecordId } from "@/providers/services-provider"
import { useShopStore } from "@/providers/shop-provider"
import { useToday } from "@/providers/today-provider"
import { PaymentDateField } from "./payment-date-field"
import { PaymentMethodPicker } from "./payment-method-picker"

type PaymentSheetProps = {
  order: Order
  /** The payment to edit. Without one, the sheet adds a payment. */
  payment?: Payment
  initialAmount?: number
  onSaved?: () => void
  onClose: () => void
}

export function PaymentSheet({
  order,
  payment,
  initialAmount = payment?.amount,
  onSaved,
  onClose,
}: PaymentSheetProps) {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  const showDialog = useDialog()
  const today = useToday()
  const paymentId = useRecordId(payment?.id)
  const currency = useShopStore((state) => state.document.profile.currency)
  const payableAmount = useShopStore((state) =>
    selectPayableAmount(state.document, order, paymentId),
  )
  const savePayment = useShopStore((state) => state.savePayment)
  const deletePayment = useShopStore((state) => state.deletePayment)

  const { control, formState, handleSubmit, setError, setValue } = useForm({
    resolver: valibotResolver(paymentFormSchema),
    defaultValues: {
      amount: String(initialAmount ?? ""),
      method: payment?.method ?? "cash",
      paidAt: payment?.paidAt ?? today,
      note: payment?.note ?? "",
    },
  })

  const submitForm = handleSubmit((values) => {
    const result = savePayment({ ...values, id: paymentId, orderId: order.id })
    if (!result.ok) {
      const { reason } = result.refusal
      const fieldName = reason === "future_date" ? "paidAt" : "amount"
      setError(fieldName, { type: "refusal", message: t(`payments.refusal.${reason}`) })
      return
    }
    onClose()
    showToast({ message: t("payments.saved") })
    onSaved?.()
  })

  function fillPayableAmount() {
    setValue("amount", String(payableAmount), { shouldDirty: true, shouldValidate: true })
  }

  async function confirmDeletion({ id, amount }: Payment) {
    const isConfirmed = await showDialog({
      icon: "trash-outline",
      title: t("payments.delete.title"),
      message: t("payments.delete.message", { amount: formatMoney(amount) }),
      confirmLabel: t("payments.delete.action"),
      isDestructive: true,
    })
    if (!isConfirmed) return
    deletePayment(id)
    onClose()
    showToast({ message: t("payments.delete.done") })
  }

  return (
    <Sheet
      title={payment ? t("payments.edit") : t("payments.add")}
      subtitle={t(payment ? "payments.balanceBefore" : "payments.balance", {
        amount: formatMoney(payableAmount),
      })}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="amount"
        label={t("payments.amount")}
        isLabelHidden
        variant="title"
        prefix={currency}
        placeholder="0"
        keyboardType="decimal-pad"
        autoFocus={initialAmount === undefined}
        suffix={
          <Button
            variant="soft"
            size="small"
            label={t("payments.fullBalance")}
            onPress={fillPayableAmount}
            className="my-3"
          />
        }
      />
      <Controller
        control={control}
        name="method"
        render={({ field }) => (
          <PaymentMethodPicker value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="paidAt"
        render={({ field, fieldState }) => (
          <PaymentDateField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="note"
        label={t("payments.note")}
        isLabelHidden
        placeholder={t("payments.note")}
      />
      <Button label={t("payments.save")} onPress={submitForm} />
      {payment && (
        <Button
          variant="danger-soft"
          icon="trash-outline"
          label={t("payments.delete.action")}
          onPress={() => confirmDeletion(payment)}
        />
      )}
    </Sheet>
  )
}
