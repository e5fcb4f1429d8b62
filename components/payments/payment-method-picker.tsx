import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Icon, type IconName } from "@/components/ui/icon"
import { OptionCard } from "@/components/ui/option-card"
import { PAYMENT_METHODS, type PaymentMethod } from "@/lib/schema"

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: "cash-outline",
  bank: "business-outline",
  card: "card-outline",
  other: "wallet-outline",
}

type PaymentMethodPickerProps = {
  value: PaymentMethod
  onChange: (method: PaymentMethod) => void
}

export function PaymentMethodPicker({ value, onChange }: PaymentMethodPickerProps) {
  const { t } = useTranslation()
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-2">
      {PAYMENT_METHODS.map((method) => {
        const color = method === value ? "primary" : "foreground"
        return (
          <OptionCard
            key={method}
            isSelected={method === value}
            onPress={() => onChange(method)}
            className="min-h-16 grow items-center justify-center gap-1 px-2"
          >
            <Icon name={PAYMENT_METHOD_ICONS[method]} size={22} color={color} />
            <AppText variant="caption" weight="semibold" color={color}>
              {t(`payments.method.${method}`)}
            </AppText>
          </OptionCard>
        )
      })}
    </View>
  )
}
