import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useFeatureGate } from "@/components/subscription/use-feature-gate"
import { ChipRow, ToggleChip } from "@/components/ui/chips"
import { findById } from "@/lib/collections"
import { countFilledFields } from "@/lib/measurements/measurement-drafts"
import type { MeasurementFormValues } from "@/lib/measurements/measurement-form"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"

type TemplateChipProps = { draftIndex: number; isSelected: boolean; onSelect: () => void }

function TemplateChip({ draftIndex, isSelected, onSelect }: TemplateChipProps) {
  const { translateTerm } = useFormatters()
  const { isLocked, runWithAccess } = useFeatureGate("custom_template")
  const draft = useWatch<MeasurementFormValues, `drafts.${number}`>({
    name: `drafts.${draftIndex}`,
  })
  const isBuiltIn = useShopStore(
    (state) => findById(state.document.templates, draft.templateId)?.builtIn,
  )
  const filledCount = countFilledFields(draft)

  return (
    <ToggleChip
      role="radio"
      label={translateTerm(draft.templateName)}
      detail={filledCount > 0 ? `${filledCount}/${draft.fields.length}` : undefined}
      isSelected={isSelected}
      isLocked={isLocked && !isBuiltIn}
      onPress={isBuiltIn ? onSelect : () => runWithAccess(onSelect)}
    />
  )
}

type TemplateChipsProps = {
  draftCount: number
  selectedIndex: number
  onSelect: (draftIndex: number) => void
}

/** One chip for the draft of each template, with how many of its fields are filled. */
export function TemplateChips({ draftCount, selectedIndex, onSelect }: TemplateChipsProps) {
  const { t } = useTranslation()
  return (
    <ChipRow>
      <View
        role="radiogroup"
        aria-label={t("measurements.form.template")}
        className="flex-row gap-2"
      >
        {Array.from({ length: draftCount }, (_, draftIndex) => (
          <TemplateChip
            key={draftIndex}
            draftIndex={draftIndex}
            isSelected={draftIndex === selectedIndex}
            onSelect={() => onSelect(draftIndex)}
          />
        ))}
      </View>
    </ChipRow>
  )
}
