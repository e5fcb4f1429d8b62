import type { ShopDocument } from "./schema"

/** The impure inputs of a mutation. */
export type MutationContext = {
  now: Date
  createId: () => string
}

/** The new document, or an expected refusal for the screen to translate. Faults are thrown. */
export type MutationResult<Refusal = never> =
  { ok: true; document: ShopDocument } | { ok: false; refusal: Refusal }

/** A pure function that applies `input` to `document`, keeping unchanged records by reference. */
export type Mutation<Input, Refusal> = (
  document: ShopDocument,
  input: Input,
  context: MutationContext,
) => MutationResult<Refusal>

export type NotFoundRefusal = { reason: "not_found" }
export type SubscriptionRefusal = { reason: "subscription_required" }

export function acceptMutation(document: ShopDocument): MutationResult {
  return { ok: true, document }
}

export function refuseMutation<const Refusal>(refusal: Refusal): MutationResult<Refusal> {
  return { ok: false, refusal }
}
