import * as v from "valibot"
import { findById, removeById, upsertById } from "../collections"
import {
  acceptMutation,
  refuseMutation,
  type MutationContext,
  type MutationResult,
  type NotFoundRefusal,
  type SubscriptionRefusal,
} from "../mutation"
import { measurementSetSchema, type MeasurementSet, type ShopDocument } from "../schema"
import { selectCustomer } from "../selectors"
import { canUseFeature } from "../subscription/feature-gate"

export type MeasurementSetInput = Omit<MeasurementSet, "takenAt">

/** Creates the set with `input.id`, or corrects it. Only a new set of a custom template is gated. */
export function saveMeasurementSet(
  document: ShopDocument,
  input: MeasurementSetInput,
  { now }: MutationContext,
): MutationResult<NotFoundRefusal | SubscriptionRefusal> {
  if (!selectCustomer(document, input.customerId)) return refuseMutation({ reason: "not_found" })

  const existingSet = findById(document.measurementSets, input.id)
  const isBuiltIn = findById(document.templates, input.templateId)?.builtIn
  if (!existingSet && !isBuiltIn && !canUseFeature(document, "custom_template", now)) {
    return refuseMutation({ reason: "subscription_required" })
  }

  const takenAt = existingSet?.takenAt ?? now.toISOString()
  const set = v.parse(measurementSetSchema, { ...input, takenAt })
  return acceptMutation({ ...document, measurementSets: upsertById(document.measurementSets, set) })
}

export function deleteMeasurementSet(document: ShopDocument, setId: string): MutationResult {
  return acceptMutation({
    ...document,
    measurementSets: removeById(document.measurementSets, setId),
  })
}
