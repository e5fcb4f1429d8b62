import { clsx } from "clsx"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Field } from "@/components/ui/field"
import { Icon } from "@/components/ui/icon"
import { TextField } from "@/components/ui/text-field"
import { Touchable } from "@/components/ui/touchable"
import { useErrorMessage } from "@/components/ui/use-error-message"
import type { TemplateFormValues } from "@/lib/measurements/template-form"
import { MEASUREMENT_UNITS } from "@/lib/schema"

type UnitPickerProps = { fieldIndex: number }

function UnitPicker({ fieldIndex }: UnitPickerProps) {
  const { t } = useTranslation()
  const name = `fields.${fieldIndex}.unit` as const
  const { field } = useController<TemplateFormValues, typeof name>({ name })

  return (
    <View role="radiogroup" className="flex-row rounded-input bg-surface-muted">
      {MEASUREMENT_UNITS.map((unit) => (
        <Touchable
          key={unit}
          role="radio"
          aria-checked={unit === field.value}
          aria-label={t("templates.editor.fieldUnit", {
            position: fieldIndex + 1,
            unit: t(`measurements.unitNames.${unit}`),
          })}
          onPress={() => field.onChange(unit)}
          className={clsx(
            "min-h-12 min-w-11 justify-center rounded-input border px-1",
            unit === field.value ? "border-primary bg-primary-soft" : "border-transparent",
          )}
        >
          <AppText
            variant="label"
            weight="semibold"
            align="center"
            color={unit === field.value ? "primary" : "foreground-muted"}
          >
            {t(`measurements.units.${unit}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  )
}

type TemplateFieldRowProps = {
  fieldIndex: number
  canDelete: boolean
  onDelete: () => void
}

/** The label and unit of one template field. */
export function TemplateFieldRow({ fieldIndex, canDelete, onDelete }: TemplateFieldRowProps) {
  const { t } = useTranslation()
  const name = `fields.${fieldIndex}.label` as const
  const { field, fieldState } = useController<TemplateFormValues, typeof name>({ name })
  const { ref, value, onChange, onBlur } = field
  const error = useErrorMessage(fieldState.error)
  const position = fieldIndex + 1

  return (
    <Field error={error} className="py-2">
      <View className="flex-row items-center gap-2">
        <TextField
          ref={ref}
          label={t("templates.editor.fieldName", { position })}
          isLabelHidden
          placeholder={t("templates.editor.fieldPlaceholder")}
          value={value}
          isInvalid={fieldState.invalid}
          onChangeText={onChange}
          onBlur={onBlur}
          className="flex-1"
        />
        <UnitPicker fieldIndex={fieldIndex} />
        {canDelete && (
          <Touchable
            aria-label={t("templates.editor.deleteField", { position })}
            onPress={onDelete}
            className="-me-3 -ms-1 size-11 items-center justify-center"
          >
            <Icon name="trash-outline" color="foreground-muted" />
          </Touchable>
        )}
      </View>
    </Field>
  )
}
