import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/button"
import { FieldError } from "@/components/ui/field"
import { SheetSearchField } from "@/components/ui/search-field"
import { Sheet } from "@/components/ui/sheet"
import type { GarmentSuggestion } from "@/lib/orders/garments"
import { MAX_LENGTHS } from "@/lib/schema"
import { normalizeSearchText } from "@/lib/search"
import { normalizeSingleLineText } from "@/lib/text"
import { useFormatters } from "@/providers/formatters-provider"
import { GarmentChips } from "./garment-chips"

const MAX_CHIP_COUNT = 40

type GarmentPickerSheetProps = {
  suggestions: GarmentSuggestion[]
  onSelect: (suggestion: GarmentSuggestion) => void
  onClose: () => void
}

/** Picks any known garment by its English or translated name, or accepts a typed one. */
export function GarmentPickerSheet({ suggestions, onSelect, onClose }: GarmentPickerSheetProps) {
  const { t } = useTranslation()
  const { translateTerm } = useFormatters()
  const [query, setQuery] = useState("")
  const typedGarment = normalizeSingleLineText(query)
  const searchText = normalizeSearchText(query)

  const listSearchNames = ({ garment }: GarmentSuggestion) =>
    [garment, translateTerm(garment)].map(normalizeSearchText)
  const matches = suggestions.filter((suggestion) =>
    listSearchNames(suggestion).some((name) => name.includes(searchText)),
  )
  const isKnownGarment = matches.some((match) => listSearchNames(match).includes(searchText))
  const isTooLong = typedGarment.length > MAX_LENGTHS.garment

  function selectGarment(suggestion: GarmentSuggestion) {
    onClose()
    onSelect(suggestion)
  }

  return (
    <Sheet isFullHeight title={t("orderEditor.addGarment")} onClose={onClose}>
      <SheetSearchField placeholder={t("orderEditor.searchGarments")} onChangeText={setQuery} />
      {isTooLong && <FieldError message={t("validation.garmentTooLong", MAX_LENGTHS)} />}
      {typedGarment !== "" && !isKnownGarment && !isTooLong && (
        <Button
          variant="soft"
          icon="add"
          label={t("orderEditor.addTyped", { text: typedGarment })}
          onPress={() => selectGarment({ garment: typedGarment })}
        />
      )}
      <GarmentChips suggestions={matches.slice(0, MAX_CHIP_COUNT)} onSelect={selectGarment} />
    </Sheet>
  )
}
