import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Icon, type IconName } from "@/components/ui/icon"
import { Touchable } from "@/components/ui/touchable"
import { MAX_QUANTITY } from "@/lib/schema"

type StepButtonProps = { icon: IconName; label: string; isDisabled?: boolean; onPress: () => void }

function StepButton({ icon, label, isDisabled, onPress }: StepButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={6}
      onPress={onPress}
      className="h-12 w-8 items-center justify-center"
    >
      <Icon name={icon} size={18} color={isDisabled ? "input-border" : "foreground"} />
    </Touchable>
  )
}

type QuantityStepperProps = {
  garment: string
  quantity: number
  onChange: (quantity: number) => void
  onRemove: () => void
}

export function QuantityStepper({ garment, quantity, onChange, onRemove }: QuantityStepperProps) {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center rounded-input bg-surface-muted">
      {quantity > 1 ? (
        <StepButton
          icon="remove"
          label={t("orderEditor.decreaseQuantity", { garment })}
          onPress={() => onChange(quantity - 1)}
        />
      ) : (
        <StepButton
          icon="trash-outline"
          label={t("orderEditor.removeItem", { garment })}
          onPress={onRemove}
        />
      )}
      <AppText aria-live="polite" weight="semibold" align="center" className="min-w-5">
        {quantity}
      </AppText>
      <StepButton
        icon="add"
        label={t("orderEditor.increaseQuantity", { garment })}
        isDisabled={quantity === MAX_QUANTITY}
        onPress={() => onChange(quantity + 1)}
      />
    </View>
  )
}
