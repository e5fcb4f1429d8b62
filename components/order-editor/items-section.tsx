import { useState } from "react"
import { useFieldArray, useFormState } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { ListCard } from "@/components/ui/card"
import { ActionChip } from "@/components/ui/chips"
import { FieldError } from "@/components/ui/field"
import { SectionHeader } from "@/components/ui/section-header"
import { useDoubleTapGuard } from "@/components/ui/use-double-tap-guard"
import { useErrorMessage } from "@/components/ui/use-error-message"
import { listGarmentSuggestions, type GarmentSuggestion } from "@/lib/orders/garments"
import type { OrderFormValues } from "@/lib/orders/order-form"
import { MAX_ITEM_COUNT } from "@/lib/schema"
import { useFormatters } from "@/providers/formatters-provider"
import { useServices } from "@/providers/services-provider"
import { useShopStore } from "@/providers/shop-provider"
import { GarmentChips } from "./garment-chips"
import { GarmentPickerSheet } from "./garment-picker-sheet"
import { ItemRow } from "./item-row"

const SUGGESTION_COUNT = 5

export function ItemsSection() {
  const { t } = useTranslation()
  const { system } = useServices()
  const runOnSingleTap = useDoubleTapGuard()
  const { translateTerm } = useFormatters()
  const suggestions = useShopStore((state) => listGarmentSuggestions(state.document.orders))
  const {
    fields: items,
    append,
    remove,
  } = useFieldArray<OrderFormValues, "items">({ name: "items" })
  const { errors } = useFormState<OrderFormValues>({ name: "items" })
  const error = useErrorMessage(errors.items?.root ?? errors.items)
  const [isPicking, setIsPicking] = useState(false)

  const unusedSuggestions = suggestions
    .slice(0, SUGGESTION_COUNT)
    .filter(({ garment }) => !items.some((item) => item.garment === garment))

  function addItem({ garment, lastPrice }: GarmentSuggestion) {
    append(
      { id: system.createId(), garment, quantity: "1", unitPrice: String(lastPrice ?? "") },
      { shouldFocus: lastPrice === undefined, focusName: `items.${items.length}.unitPrice` },
    )
  }

  return (
    <>
      <SectionHeader title={t("orderEditor.items")} />
      {items.length > 0 && (
        <ListCard>
          {items.map((item, index) => (
            <ItemRow
              key={item.id}
              index={index}
              garment={translateTerm(item.garment)}
              onRemove={() => runOnSingleTap(() => remove(index))}
            />
          ))}
        </ListCard>
      )}
      {items.length < MAX_ITEM_COUNT && (
        <GarmentChips suggestions={unusedSuggestions} onSelect={addItem}>
          <ActionChip
            icon="add"
            label={t("orderEditor.otherGarment")}
            onPress={() => setIsPicking(true)}
          />
        </GarmentChips>
      )}
      <FieldError message={error} />
      {isPicking && (
        <GarmentPickerSheet
          suggestions={suggestions}
          onSelect={addItem}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  )
}
