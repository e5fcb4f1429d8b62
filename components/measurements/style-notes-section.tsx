import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { ChipRow, ToggleChip } from "@/components/ui/chips"
import { Field } from "@/components/ui/field"
import { TextField } from "@/components/ui/text-field"
import { useErrorMessage } from "@/components/ui/use-error-message"
import type { MeasurementFormValues } from "@/lib/measurements/measurement-form"
import { hasStyle, STYLE_GROUPS, toggleStyle } from "@/lib/measurements/style-notes"
import { useFormatters } from "@/providers/formatters-provider"

type StyleNotesSectionProps = { draftIndex: number; onFocus: () => void }

/** The notes of a draft, and the style chips that add to them. */
export function StyleNotesSection({ draftIndex, onFocus }: StyleNotesSectionProps) {
  const { t } = useTranslation()
  const { translateTerm } = useFormatters()
  const name = `drafts.${draftIndex}.notes` as const
  const { field, fieldState } = useController<MeasurementFormValues, typeof name>({ name })
  const { ref, value: notes, onChange, onBlur } = field
  const error = useErrorMessage(fieldState.error)

  return (
    <>
      {STYLE_GROUPS.map(({ group, styles }) => (
        <Field key={group} label={t(`measurements.styleGroups.${group}`)}>
          <ChipRow>
            {styles.map(translateTerm).map((style) => (
              <ToggleChip
                key={style}
                label={style}
                isSelected={hasStyle(notes, style)}
                onPress={() => onChange(toggleStyle(notes, style, t("common.listSeparator")))}
              />
            ))}
          </ChipRow>
        </Field>
      ))}
      <TextField
        ref={ref}
        label={t("common.notes")}
        placeholder={t("measurements.form.notesPlaceholder")}
        value={notes}
        error={error}
        multiline
        onChangeText={onChange}
        onFocus={onFocus}
        onBlur={onBlur}
      />
    </>
  )
}
