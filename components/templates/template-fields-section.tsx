import { useFieldArray, useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/button"
import { ListCard } from "@/components/ui/card"
import { SectionHeader } from "@/components/ui/section-header"
import { TextButton } from "@/components/ui/text-button"
import { useDoubleTapGuard } from "@/components/ui/use-double-tap-guard"
import type { TemplateFormValues } from "@/lib/measurements/template-form"
import { MAX_FIELD_COUNT } from "@/lib/schema"
import { useServices } from "@/providers/services-provider"
import { FieldOrderRow } from "./field-order-row"
import { TemplateFieldRow } from "./template-field-row"

type TemplateFieldsSectionProps = {
  isReordering: boolean
  onToggleReordering: () => void
}

export function TemplateFieldsSection({
  isReordering,
  onToggleReordering,
}: TemplateFieldsSectionProps) {
  const { t } = useTranslation()
  const { system } = useServices()
  const runOnSingleTap = useDoubleTapGuard()
  const { control, getValues } = useFormContext<TemplateFormValues>()
  const { fields, append, move, remove } = useFieldArray({ control, name: "fields" })

  function addField() {
    const unit = getValues(`fields.${fields.length - 1}.unit`)
    append(
      { id: system.createId(), label: "", unit },
      { focusName: `fields.${fields.length}.label` },
    )
  }

  return (
    <>
      <SectionHeader title={t("templates.editor.fields")}>
        {fields.length > 1 && (
          <TextButton
            label={isReordering ? t("common.done") : t("templates.editor.reorder")}
            onPress={onToggleReordering}
          />
        )}
      </SectionHeader>
      <ListCard className="py-1">
        {fields.map(({ id }, index) =>
          isReordering ? (
            <FieldOrderRow key={id} fieldIndex={index} fieldCount={fields.length} onMove={move} />
          ) : (
            <TemplateFieldRow
              key={id}
              fieldIndex={index}
              canDelete={fields.length > 1}
              onDelete={() => runOnSingleTap(() => remove(index))}
            />
          ),
        )}
      </ListCard>
      {!isReordering && fields.length < MAX_FIELD_COUNT && (
        <Button
          variant="soft"
          icon="add"
          label={t("templates.editor.addField")}
          onPress={addField}
        />
      )}
    </>
  )
}
