import type { Entitlement, Plan } from "@/lib/schema"
import type { PlanPrice, StoreId } from "@/lib/subscription/products"

export type BillingErrorCode = "cancelled" | "unavailable" | "refused"

export class BillingError extends Error {
  readonly code: BillingErrorCode

  constructor(code: BillingErrorCode, message: string, options?: ErrorOptions) {
    super(message, options)
    this.name = "BillingError"
    this.code = code
  }
}

/** Returns `error` if it is a `BillingError`. Any other error becomes `unavailable`. */
export function toBillingError(error: unknown): BillingError {
  if (error instanceof BillingError) return error
  return new BillingError("unavailable", String(error), { cause: error })
}

/** Each asynchronous method rejects with a `BillingError`. */
export type BillingService = {
  storeId: StoreId
  /** Resolves with at least one plan, at the store's local price. */
  getPlans(): Promise<PlanPrice[]>
  /** Resolves with an inactive entitlement if the payment awaits approval. */
  purchase(plan: Plan): Promise<Entitlement>
  /** Can show the store's sign-in prompt, so only a user's action may call it. */
  restore(): Promise<Entitlement>
  getEntitlement(): Promise<Entitlement>
  /** Calls `listener` when `getEntitlement` may have a new result. Returns the unsubscriber. */
  subscribeToUpdates(listener: () => void): () => void
}
