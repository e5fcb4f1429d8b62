import { useState } from "react"
import { useController, useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { PAYMENT_METHOD_ICONS } from "@/components/payments/payment-method-picker"
import { ActionSheet } from "@/components/ui/action-sheet"
import { FormTextField } from "@/components/ui/form-text-field"
import { PickerField } from "@/components/ui/picker-field"
import type { OrderFormValues } from "@/lib/orders/order-form"
import { PAYMENT_METHODS } from "@/lib/schema"
import { useShopStore } from "@/providers/shop-provider"

export function AdvanceSection() {
  const { t } = useTranslation()
  const currency = useShopStore((state) => state.document.profile.currency)
  const { control } = useFormContext<OrderFormValues>()
  const { value: selectedMethod, onChange } = useController({
    control,
    name: "advanceMethod",
  }).field
  const [isPicking, setIsPicking] = useState(false)

  return (
    <View className="mt-1 flex-row gap-2.5">
      <FormTextField
        control={control}
        name="advanceAmount"
        label={t("orderEditor.advance")}
        prefix={currency}
        placeholder="0"
        keyboardType="decimal-pad"
        className="flex-1"
      />
      <PickerField
        label={t("orderEditor.method")}
        value={t(`payments.method.${selectedMethod}`)}
        onPress={() => setIsPicking(true)}
        className="flex-1"
      />
      {isPicking && (
        <ActionSheet
          title={t("orderEditor.method")}
          actions={PAYMENT_METHODS.map((method) => ({
            icon: PAYMENT_METHOD_ICONS[method],
            label: t(`payments.method.${method}`),
            onPress: () => onChange(method),
          }))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  )
}
