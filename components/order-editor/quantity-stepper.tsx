import type { Ref } from "react"
import { useTranslation } from "react-i18next"
import { View, type TextInput } from "react-native"
import { AppTextInput } from "@/components/ui/app-text-input"
import { Icon, type IconName } from "@/components/ui/icon"
import { Touchable } from "@/components/ui/touchable"
import { useFontScale } from "@/components/ui/use-font-scale"
import { parseQuantity } from "@/lib/orders/order-form"
import { MAX_QUANTITY } from "@/lib/schema"

const INPUT_WIDTH = 26

type StepButtonProps = { icon: IconName; label: string; isDisabled?: boolean; onPress: () => void }

function StepButton({ icon, label, isDisabled, onPress }: StepButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={8}
      onPress={onPress}
      className="h-12 w-7 items-center justify-center"
    >
      <Icon name={icon} size={18} color={isDisabled ? "input-border" : "foreground"} />
    </Touchable>
  )
}

type QuantityStepperProps = {
  garment: string
  text: string
  inputRef: Ref<TextInput>
  onChangeText: (text: string) => void
  onRemove: () => void
}

export function QuantityStepper({
  garment,
  text,
  inputRef,
  onChangeText,
  onRemove,
}: QuantityStepperProps) {
  const { t } = useTranslation()
  const fontScale = useFontScale()
  const quantity = parseQuantity(text) ?? 0
  return (
    <View className="flex-row items-center rounded-input bg-surface-muted">
      {quantity > 1 ? (
        <StepButton
          icon="remove"
          label={t("orderEditor.decreaseQuantity", { garment })}
          onPress={() => onChangeText(String(quantity - 1))}
        />
      ) : (
        <StepButton
          icon="trash-outline"
          label={t("orderEditor.removeItem", { garment })}
          onPress={onRemove}
        />
      )}
      <View className="flex-row self-stretch" style={{ width: INPUT_WIDTH * fontScale }}>
        <AppTextInput
          ref={inputRef}
          aria-label={t("orderEditor.quantity", { garment })}
          weight="semibold"
          align="center"
          keyboardType="number-pad"
          selectTextOnFocus
          value={text}
          onChangeText={onChangeText}
        />
      </View>
      <StepButton
        icon="add"
        label={t("orderEditor.increaseQuantity", { garment })}
        isDisabled={quantity === MAX_QUANTITY}
        onPress={() => onChangeText(String(quantity + 1))}
      />
    </View>
  )
}
