import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Field } from "@/components/ui/field"
import { TextField } from "@/components/ui/text-field"
import { useErrorMessage } from "@/components/ui/use-error-message"
import { useFontScale } from "@/components/ui/use-font-scale"
import type { OrderFormValues } from "@/lib/orders/order-form"
import { useShopStore } from "@/providers/shop-provider"
import { QuantityStepper } from "./quantity-stepper"

// The currency symbol and price characters that fit the narrow price field.
const NARROW_PRICE_LENGTH = 6

type ItemRowProps = {
  index: number
  garment: string
  onRemove: () => void
}

export function ItemRow({ index, garment, onRemove }: ItemRowProps) {
  const { t } = useTranslation()
  const currency = useShopStore((state) => state.document.profile.currency)
  const { field: quantityField, fieldState: quantityState } = useController<
    OrderFormValues,
    `items.${number}.quantity`
  >({
    name: `items.${index}.quantity`,
  })
  const { field: priceField, fieldState: priceState } = useController<
    OrderFormValues,
    `items.${number}.unitPrice`
  >({ name: `items.${index}.unitPrice` })
  const { ref: priceRef, value: priceText, onChange: onPriceChange } = priceField
  const { ref: quantityRef, value: quantityText, onChange: onQuantityChange } = quantityField
  const error = useErrorMessage(quantityState.error ?? priceState.error)
  const fontScale = useFontScale()
  const isPriceNarrow = (currency.length + priceText.length) * fontScale <= NARROW_PRICE_LENGTH

  return (
    <Field error={error} className="py-2.5">
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <AppText weight="semibold" className="min-w-28 flex-1">
          {garment}
        </AppText>
        <View className="flex-row gap-2">
          <QuantityStepper
            garment={garment}
            inputRef={quantityRef}
            text={quantityText}
            onChangeText={onQuantityChange}
            onRemove={onRemove}
          />
          <TextField
            ref={priceRef}
            label={t("orderEditor.unitPrice", { garment })}
            isLabelHidden
            isInvalid={priceState.invalid}
            prefix={currency}
            align="end"
            keyboardType="decimal-pad"
            selectTextOnFocus
            value={priceText}
            onChangeText={onPriceChange}
            className={isPriceNarrow ? "w-24" : "w-40"}
          />
        </View>
      </View>
    </Field>
  )
}
