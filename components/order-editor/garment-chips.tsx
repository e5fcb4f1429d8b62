import type { PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ActionChip } from "@/components/ui/chips"
import { formatAmount } from "@/lib/money"
import type { GarmentSuggestion } from "@/lib/orders/garments"
import { useFormatters } from "@/providers/formatters-provider"

type GarmentChipsProps = PropsWithChildren<{
  suggestions: GarmentSuggestion[]
  onSelect: (suggestion: GarmentSuggestion) => void
}>

export function GarmentChips({ suggestions, onSelect, children }: GarmentChipsProps) {
  const { t } = useTranslation()
  const { translateTerm } = useFormatters()

  return (
    <View className="flex-row flex-wrap gap-2">
      {suggestions.map((suggestion) => {
        const garment = translateTerm(suggestion.garment)
        const price =
          suggestion.lastPrice === undefined ? undefined : formatAmount(suggestion.lastPrice)
        return (
          <ActionChip
            key={suggestion.garment}
            icon="add"
            label={garment}
            detail={price}
            accessibilityLabel={t("orderEditor.addGarmentNamed", {
              garment: price ? `${garment} ${price}` : garment,
            })}
            onPress={() => onSelect(suggestion)}
          />
        )
      })}
      {children}
    </View>
  )
}
