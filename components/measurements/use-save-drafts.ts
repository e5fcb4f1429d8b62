import type { FieldErrors, UseFormReturn } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useFeatureGate } from "@/components/subscription/use-feature-gate"
import { showToast } from "@/components/ui/toast"
import type {
  MeasurementFormOutput,
  MeasurementFormValues,
} from "@/lib/measurements/measurement-form"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"

type SaveDraftsOptions = {
  form: UseFormReturn<MeasurementFormValues, unknown, MeasurementFormOutput>
  customerId: string
  selectedIndex: number
  onRejectDraft: (draftIndex: number) => void
  onSaved: () => void
}

/** Returns a function that saves each draft with content as a set, or shows the first invalid one. */
export function useSaveDrafts({
  form,
  customerId,
  selectedIndex,
  onRejectDraft,
  onSaved,
}: SaveDraftsOptions): () => Promise<void> {
  const { t } = useTranslation()
  const { joinList, translateTerm } = useFormatters()
  const { runWithAccess } = useFeatureGate("custom_template")
  const saveMeasurementSet = useShopStore((state) => state.saveMeasurementSet)

  function showValueRequired(draftIndex: number) {
    onRejectDraft(draftIndex)
    form.setError(
      `drafts.${draftIndex}.fields.0.text`,
      { type: "refusal", message: t("measurements.form.valueRequired") },
      { shouldFocus: true },
    )
  }

  function showInvalidDraft(errors: FieldErrors<MeasurementFormValues>) {
    if (errors.drafts?.[selectedIndex]) return
    onRejectDraft(form.getValues("drafts").findIndex((_, index) => errors.drafts?.[index]))
  }

  function saveSets(sets: MeasurementFormOutput["drafts"]) {
    for (const set of sets) {
      const result = saveMeasurementSet({ ...set, customerId })
      if (result.ok) continue
      if (result.refusal.reason === "subscription_required") runWithAccess(() => saveSets(sets))
      else showToast({ kind: "error", message: t("customers.missing.message") })
      return
    }
    onSaved()
    const templateNames = joinList(sets.map((set) => translateTerm(set.templateName)))
    showToast({ message: t("measurements.form.saved", { templateNames }) })
  }

  function saveValidDrafts({ drafts }: MeasurementFormOutput) {
    const notesOnlyIndex = drafts.findIndex((draft) => draft.notes && draft.values.length === 0)
    if (notesOnlyIndex !== -1) return showValueRequired(notesOnlyIndex)

    // The selected draft is saved last, which makes it the customer's latest set.
    const sets = [...drafts.slice(selectedIndex + 1), ...drafts.slice(0, selectedIndex + 1)].filter(
      (draft) => draft.values.length > 0,
    )
    if (sets.length === 0) return showValueRequired(selectedIndex)
    saveSets(sets)
  }

  return () => form.handleSubmit(saveValidDrafts, showInvalidDraft)()
}
