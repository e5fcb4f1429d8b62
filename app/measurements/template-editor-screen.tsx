import { valibotResolver } from "@hookform/resolvers/valibot"
import { useState } from "react"
import { FormProvider, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useFeatureGate } from "@/components/subscription/use-feature-gate"
import { TemplateFieldsSection } from "@/components/templates/template-fields-section"
import { Button } from "@/components/ui/button"
import { FormTextField } from "@/components/ui/form-text-field"
import { FormBody, Screen } from "@/components/ui/screen"
import { TitleBar } from "@/components/ui/title-bar"
import { showToast } from "@/components/ui/toast"
import { useUnsavedChangesGuard } from "@/components/ui/use-unsaved-changes-guard"
import {
  createTemplateFormValues,
  restoreStoredTerms,
  templateFormSchema,
  type TemplateFormValues,
} from "@/lib/measurements/template-form"
import { normalizeSingleLineText } from "@/lib/text"
import { useFormatters } from "@/providers/formatters-provider"
import { useRecordId, useServices } from "@/providers/services-provider"
import { useShopStore } from "@/providers/shop-provider"
import type { StackScreenProps } from "../navigation/routes"

export function TemplateEditorScreen({ route: { params } }: StackScreenProps<"TemplateEditor">) {
  const { t } = useTranslation()
  const { system } = useServices()
  const { translateTerm } = useFormatters()
  const { runWithAccess } = useFeatureGate("custom_template")
  const templateId = useRecordId(params.templateId)
  const saveTemplate = useShopStore((state) => state.saveTemplate)
  // The template being edited or duplicated.
  const source = useShopStore(({ document }) =>
    document.templates.find(({ id }) => id === (params.templateId ?? params.sourceTemplateId)),
  )
  const [isReordering, setIsReordering] = useState(false)

  const [defaultValues] = useState((): TemplateFormValues => {
    if (!source) return { name: "", fields: [{ id: system.createId(), label: "", unit: "in" }] }
    const values = createTemplateFormValues(source, translateTerm)
    if (params.templateId) return values
    const copyName = t("templates.copyName", { name: values.name })
    return { ...values, name: normalizeSingleLineText(copyName) }
  })
  const form = useForm({ resolver: valibotResolver(templateFormSchema), defaultValues })
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty)

  function saveValues(values: TemplateFormValues) {
    const storedValues = source ? restoreStoredTerms(values, source, translateTerm) : values
    const result = saveTemplate({ ...storedValues, id: templateId })
    if (!result.ok) return runWithAccess(() => saveValues(values))
    leaveScreen()
    showToast({ message: t("templates.editor.saved") })
  }

  // The errors of the fields are not visible while they are being reordered.
  const submitForm = () => form.handleSubmit(saveValues, () => setIsReordering(false))()

  return (
    <Screen>
      <TitleBar
        leading="close"
        title={params.templateId ? t("templates.edit") : t("templates.newTemplate")}
      />
      <FormProvider {...form}>
        <FormBody footer={<Button label={t("templates.editor.save")} onPress={submitForm} />}>
          <FormTextField
            control={form.control}
            name="name"
            label={t("templates.editor.name")}
            placeholder={t("templates.editor.namePlaceholder")}
            autoFocus={!source}
          />
          <TemplateFieldsSection
            isReordering={isReordering}
            onToggleReordering={() => setIsReordering(!isReordering)}
          />
        </FormBody>
      </FormProvider>
    </Screen>
  )
}
