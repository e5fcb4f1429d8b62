import { useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { IconButton } from "@/components/ui/icon-button"
import type { TemplateFormValues } from "@/lib/measurements/template-form"

type FieldOrderRowProps = {
  fieldIndex: number
  fieldCount: number
  onMove: (fromIndex: number, toIndex: number) => void
}

/** Moves a field with buttons, which unlike a drag work with one thumb and with a screen reader. */
export function FieldOrderRow({ fieldIndex, fieldCount, onMove }: FieldOrderRowProps) {
  const { t } = useTranslation()
  const { getValues } = useFormContext<TemplateFormValues>()
  const label = getValues(`fields.${fieldIndex}.label`) || t("templates.editor.fieldPlaceholder")

  function moveField(toIndex: number) {
    onMove(fieldIndex, toIndex)
    AccessibilityInfo.announceForAccessibility(
      t("templates.editor.moved", { label, position: toIndex + 1, fieldCount }),
    )
  }

  return (
    <View className="flex-row items-center gap-2 py-2.5">
      <AppText variant="label" color="foreground-muted" className="min-w-5">
        {fieldIndex + 1}
      </AppText>
      <AppText className="flex-1">{label}</AppText>
      <IconButton
        icon="arrow-up"
        tone="primary"
        label={t("templates.editor.moveUp", { label })}
        isDisabled={fieldIndex === 0}
        onPress={() => moveField(fieldIndex - 1)}
      />
      <IconButton
        icon="arrow-down"
        tone="primary"
        label={t("templates.editor.moveDown", { label })}
        isDisabled={fieldIndex === fieldCount - 1}
        onPress={() => moveField(fieldIndex + 1)}
      />
    </View>
  )
}
