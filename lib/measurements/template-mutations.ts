import * as v from "valibot"
import { findById, removeById, upsertById } from "../collections"
import {
  acceptMutation,
  refuseMutation,
  type MutationContext,
  type MutationResult,
  type SubscriptionRefusal,
} from "../mutation"
import { templateSchema, type ShopDocument, type TemplateField } from "../schema"
import { canUseFeature } from "../subscription/feature-gate"

export type TemplateInput = {
  id: string
  name: string
  /** In display order. */
  fields: Omit<TemplateField, "order">[]
}

/** Creates the template with `input.id`, or edits it. Only creation is gated. */
export function saveTemplate(
  document: ShopDocument,
  input: TemplateInput,
  { now }: MutationContext,
): MutationResult<SubscriptionRefusal> {
  const existingTemplate = findById(document.templates, input.id)
  if (!existingTemplate && !canUseFeature(document, "custom_template", now)) {
    return refuseMutation({ reason: "subscription_required" })
  }

  const template = v.parse(templateSchema, {
    ...input,
    builtIn: existingTemplate?.builtIn ?? false,
    fields: input.fields.map((field, order) => ({ ...field, order })),
    createdAt: existingTemplate?.createdAt ?? now.toISOString(),
  })
  return acceptMutation({ ...document, templates: upsertById(document.templates, template) })
}

export function deleteTemplate(
  document: ShopDocument,
  templateId: string,
): MutationResult<{ reason: "built_in" }> {
  if (findById(document.templates, templateId)?.builtIn)
    return refuseMutation({ reason: "built_in" })
  return acceptMutation({ ...document, templates: removeById(document.templates, templateId) })
}
