import { memo } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { FieldError } from "@/components/ui/field"
import { TextField } from "@/components/ui/text-field"
import { useErrorMessage } from "@/components/ui/use-error-message"
import { useFontScale } from "@/components/ui/use-font-scale"
import type { DraftField, MeasurementFormValues } from "@/lib/measurements/measurement-form"
import { useFormatters } from "@/providers/formatters-provider"

const INPUT_WIDTH = 112

type MeasurementFieldRowProps = {
  draftIndex: number
  fieldIndex: number
  draftField: DraftField
  previousText: string | undefined
  isActive: boolean
  onFocus: (fieldIndex: number) => void
  onSubmit: (fieldIndex: number) => void
}

export const MeasurementFieldRow = memo(function MeasurementFieldRow({
  draftIndex,
  fieldIndex,
  draftField,
  previousText,
  isActive,
  onFocus,
  onSubmit,
}: MeasurementFieldRowProps) {
  const { t } = useTranslation()
  const fontScale = useFontScale()
  const label = useFormatters().translateTerm(draftField.label)
  const name = `drafts.${draftIndex}.fields.${fieldIndex}.text` as const
  const { field, fieldState } = useController<MeasurementFormValues, typeof name>({
    name,
    // The first field holds the error of a draft with no value, which a value in any field clears.
    rules: { deps: `drafts.${draftIndex}.fields.0.text` },
  })
  const { ref, value, onChange, onBlur } = field
  const error = useErrorMessage(fieldState.error)

  return (
    <View className="gap-1 py-1.5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText weight={isActive ? "semibold" : "regular"} className="shrink">
            {label}
          </AppText>
          {previousText !== undefined && (
            <AppText variant="caption" color="foreground-muted">
              {t("measurements.form.previousValue", { value: previousText })}
            </AppText>
          )}
        </View>
        <View className="max-w-[55%]" style={{ width: INPUT_WIDTH * fontScale }}>
          <TextField
            ref={ref}
            label={label}
            isLabelHidden
            accessibilityHint={t(`measurements.unitNames.${draftField.unit}`)}
            value={value}
            isInvalid={fieldState.invalid}
            weight="semibold"
            keyboardType="decimal-pad"
            autoFocus={isActive}
            selectTextOnFocus
            submitBehavior="submit"
            onChangeText={onChange}
            onFocus={() => onFocus(fieldIndex)}
            onBlur={onBlur}
            onSubmitEditing={() => onSubmit(fieldIndex)}
            suffix={
              <AppText aria-hidden variant="label" color="foreground-muted">
                {t(`measurements.units.${draftField.unit}`)}
              </AppText>
            }
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  )
})
