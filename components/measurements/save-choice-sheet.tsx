import { useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { ActionSheet } from "@/components/ui/action-sheet"
import { clearDraft, hasDraftContent } from "@/lib/measurements/measurement-drafts"
import type { MeasurementFormValues } from "@/lib/measurements/measurement-form"
import { useFormatters } from "@/providers/formatters-provider"

type SaveChoiceSheetProps = {
  selectedIndex: number
  /** Saves every draft that has content. */
  onSave: () => void
  onClose: () => void
}

/** Asks what to save when drafts other than the selected one have content. */
export function SaveChoiceSheet({ selectedIndex, onSave, onClose }: SaveChoiceSheetProps) {
  const { t } = useTranslation()
  const { joinList, translateTerm } = useFormatters()
  const { getValues, setValue } = useFormContext<MeasurementFormValues>()
  const drafts = getValues("drafts")
  const templateName = translateTerm(getValues(`drafts.${selectedIndex}.templateName`))
  const otherNames = drafts
    .filter((draft, index) => index !== selectedIndex && hasDraftContent(draft))
    .map((draft) => translateTerm(draft.templateName))

  function saveSelectedDraft() {
    drafts.forEach((draft, index) => {
      if (index !== selectedIndex) setValue(`drafts.${index}`, clearDraft(draft))
    })
    onSave()
  }

  return (
    <ActionSheet
      title={t("measurements.multipleDrafts.title")}
      onClose={onClose}
      actions={[
        {
          icon: "checkmark-done",
          label: t("measurements.multipleDrafts.saveAll"),
          description: joinList([...otherNames, templateName]),
          onPress: onSave,
        },
        {
          icon: "checkmark",
          label: t("measurements.multipleDrafts.saveOnly", { templateName }),
          description: t("measurements.multipleDrafts.discards", {
            templateNames: joinList(otherNames),
          }),
          onPress: saveSelectedDraft,
        },
      ]}
    />
  )
}
