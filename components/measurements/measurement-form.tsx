import { valibotResolver } from "@hookform/resolvers/valibot"
import { Fragment, useCallback, useState } from "react"
import { FormProvider, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"
import { Button } from "@/components/ui/button"
import { ListCard } from "@/components/ui/card"
import { Field } from "@/components/ui/field"
import { NoticeBanner } from "@/components/ui/notice"
import { ContentColumn, FormBody } from "@/components/ui/screen"
import { TitleBar } from "@/components/ui/title-bar"
import { useUnsavedChangesGuard } from "@/components/ui/use-unsaved-changes-guard"
import {
  fillDraft,
  findPreviousEntries,
  hasDraftContent,
} from "@/lib/measurements/measurement-drafts"
import {
  measurementFormSchema,
  replaceFraction,
  type MeasurementDraft,
} from "@/lib/measurements/measurement-form"
import type { Customer, MeasurementSet } from "@/lib/schema"
import { selectCustomerMeasurementSets } from "@/lib/selectors"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"
import { DeleteSetButton } from "./delete-set-button"
import { FractionToolbar } from "./fraction-toolbar"
import { MeasurementFieldRow } from "./measurement-field-row"
import { SaveChoiceSheet } from "./save-choice-sheet"
import { StyleNotesSection } from "./style-notes-section"
import { TemplateChips } from "./template-chips"
import { useSaveDrafts } from "./use-save-drafts"
import { useSetFormatters } from "./use-set-formatters"

type MeasurementFormProps = {
  customer: Customer
  /** The set being corrected. Without one, the form takes new measurements. */
  correctedSet: MeasurementSet | undefined
  initialDrafts: MeasurementDraft[]
}

export function MeasurementForm({ customer, correctedSet, initialDrafts }: MeasurementFormProps) {
  const { t } = useTranslation()
  const { translateTerm } = useFormatters()
  const { describeSet } = useSetFormatters()
  const sets = useShopStore((state) => selectCustomerMeasurementSets(state.document, customer.id))
  const form = useForm({
    resolver: valibotResolver(measurementFormSchema),
    defaultValues: { drafts: initialDrafts },
    mode: "onTouched",
  })
  const { getValues, setFocus, setValue } = form
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty)
  const [draftIndex, setDraftIndex] = useState(0)
  // The field that the toolbar's keys apply to. Null hides the toolbar.
  const [activeFieldIndex, setActiveFieldIndex] = useState(correctedSet ? null : 0)
  // True if Save switched to this draft. A notice names it, because its chip may be out of view.
  const [isDraftRejected, setIsDraftRejected] = useState(false)
  const [isChoosingDrafts, setIsChoosingDrafts] = useState(false)

  const draft = initialDrafts[draftIndex]
  if (!draft) throw new RangeError(`draftIndex ${draftIndex} is outside initialDrafts`)
  const previous = findPreviousEntries(draft, sets)
  const lastFieldIndex = draft.fields.length - 1

  function selectDraft(newDraftIndex: number, { isRejected = false } = {}) {
    if (newDraftIndex === draftIndex) return
    setDraftIndex(newDraftIndex)
    setActiveFieldIndex(0)
    setIsDraftRejected(isRejected)
  }

  const focusNextField = useCallback(
    (fieldIndex: number) => {
      if (fieldIndex < lastFieldIndex) {
        setFocus(`drafts.${draftIndex}.fields.${fieldIndex + 1}.text`)
      } else {
        setActiveFieldIndex(null)
        Keyboard.dismiss()
      }
    },
    [draftIndex, lastFieldIndex, setFocus],
  )

  function enterFraction(fieldIndex: number, fraction: number) {
    const fieldName = `drafts.${draftIndex}.fields.${fieldIndex}` as const
    const { text, unit } = getValues(fieldName)
    setValue(`${fieldName}.text`, replaceFraction(text, fraction, unit), {
      shouldDirty: true,
      shouldValidate: true,
    })
    setFocus(`${fieldName}.text`)
  }

  function fillFromPrevious() {
    const draftName = `drafts.${draftIndex}` as const
    setValue(draftName, fillDraft(getValues(draftName), previous), { shouldDirty: true })
    void form.trigger(draftName)
  }

  const saveDrafts = useSaveDrafts({
    form,
    customerId: customer.id,
    selectedIndex: draftIndex,
    onRejectDraft: (index) => selectDraft(index, { isRejected: true }),
    onSaved: leaveScreen,
  })

  async function requestSave() {
    const hasSeveralDrafts = getValues("drafts").filter(hasDraftContent).length > 1
    const hasSelectedContent = hasDraftContent(getValues(`drafts.${draftIndex}`))
    if (!hasSeveralDrafts || !hasSelectedContent) return saveDrafts()
    // Validated first, so that no other draft is discarded for a save that then fails.
    setIsChoosingDrafts(await form.trigger(`drafts.${draftIndex}`, { shouldFocus: true }))
  }

  // Save is in the footer, and moves to the title bar while the toolbar is there.
  const footer =
    activeFieldIndex === null ? (
      <Button label={t("common.save")} onPress={requestSave} />
    ) : (
      <FractionToolbar
        isLastField={activeFieldIndex === lastFieldIndex}
        onPressFraction={(fraction) => enterFraction(activeFieldIndex, fraction)}
        onPressNext={() => focusNextField(activeFieldIndex)}
      />
    )

  return (
    <FormProvider {...form}>
      <TitleBar
        leading="close"
        title={
          correctedSet
            ? t("measurements.form.editTitle")
            : t("measurements.form.newTitle", { name: customer.name })
        }
      >
        {activeFieldIndex !== null && (
          <Button
            size="small"
            label={t("common.save")}
            onPress={requestSave}
            className="min-w-[68px] py-3"
          />
        )}
      </TitleBar>
      {!correctedSet && (
        <ContentColumn width="form" className="pb-3">
          <TemplateChips
            draftCount={initialDrafts.length}
            selectedIndex={draftIndex}
            onSelect={selectDraft}
          />
        </ContentColumn>
      )}
      <FormBody footer={footer}>
        {isDraftRejected && (
          <NoticeBanner
            icon="alert-circle-outline"
            tone="warning"
            message={t("measurements.form.checkDraft", {
              templateName: translateTerm(draft.templateName),
            })}
          />
        )}
        {correctedSet && (
          <Field label={describeSet(correctedSet)} hint={t("measurements.form.correctionHint")} />
        )}
        {!correctedSet && previous.fieldTexts.some(Boolean) && (
          <Button
            variant="soft"
            size="small"
            icon="copy-outline"
            label={t("measurements.form.usePrevious")}
            onPress={fillFromPrevious}
          />
        )}
        <Fragment key={draft.id}>
          <ListCard>
            {draft.fields.map((draftField, fieldIndex) => (
              <MeasurementFieldRow
                key={draftField.fieldId}
                draftIndex={draftIndex}
                fieldIndex={fieldIndex}
                draftField={draftField}
                previousText={previous.fieldTexts[fieldIndex]}
                isActive={fieldIndex === activeFieldIndex}
                onFocus={setActiveFieldIndex}
                onSubmit={focusNextField}
              />
            ))}
          </ListCard>
          <StyleNotesSection draftIndex={draftIndex} onFocus={() => setActiveFieldIndex(null)} />
        </Fragment>
        {correctedSet && <DeleteSetButton set={correctedSet} onDeleted={leaveScreen} />}
      </FormBody>
      {isChoosingDrafts && (
        <SaveChoiceSheet
          selectedIndex={draftIndex}
          onSave={saveDrafts}
          onClose={() => setIsChoosingDrafts(false)}
        />
      )}
    </FormProvider>
  )
}
