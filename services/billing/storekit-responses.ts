import type { Entitlement, Plan } from "@/lib/schema"
import { createActiveEntitlement, createInactiveEntitlement } from "@/lib/subscription/entitlement"
import { findPlan } from "@/lib/subscription/products"
import type { StoreKitPurchaseResult, StoreKitTransaction } from "@/modules/store-billing/types"
import { BillingError, type BillingErrorCode } from "./billing-service"

const ERROR_CODES_BY_NATIVE_CODE = new Map<string | undefined, BillingErrorCode>([
  ["user_cancelled", "cancelled"],
  ["payment_cancelled", "cancelled"],
  ["purchase_error", "refused"],
])

export type VerifiedSubscription = {
  plan: Plan
  groupId: string
  expirationTime: number
  isRevoked: boolean
}

/** Rethrows a rejection of the native module as a `BillingError`. */
export function throwBillingError(error: Error & { code?: string }): never {
  const code = ERROR_CODES_BY_NATIVE_CODE.get(error.code) ?? "unavailable"
  throw new BillingError(code, `StoreKit failed with code ${error.code}`, { cause: error })
}

/** Returns the verified transactions that are for a plan, latest expiry first. */
export function listVerifiedSubscriptions(
  transactions: readonly StoreKitTransaction[],
): VerifiedSubscription[] {
  return transactions
    .filter(({ isVerified, isUpgraded }) => isVerified && !isUpgraded)
    .flatMap(({ productId, groupId, expirationTime, revocationTime }) => {
      const plan = findPlan([productId])
      if (!plan || groupId === undefined || expirationTime === undefined) return []
      return [{ plan, groupId, expirationTime, isRevoked: revocationTime !== undefined }]
    })
    .sort((first, second) => second.expirationTime - first.expirationTime)
}

function deriveNewEntitlement(transaction: StoreKitTransaction, now: Date): Entitlement {
  const [subscription] = listVerifiedSubscriptions([transaction])
  // StoreKit can replay an old transaction instead of charging. It is finished, so a retry works.
  if (!subscription || subscription.isRevoked || subscription.expirationTime <= now.getTime()) {
    throw new BillingError(
      "refused",
      `Transaction for ${transaction.productId} is unverified, revoked or expired`,
    )
  }
  return createActiveEntitlement(subscription.plan, new Date(subscription.expirationTime), now)
}

/** Returns the result of `BillingService.purchase`, or throws if nothing is owned or pending. */
export function derivePurchaseResult(result: StoreKitPurchaseResult, now: Date): Entitlement {
  if (result.status === "success") return deriveNewEntitlement(result.transaction, now)
  if (result.status === "pending") return createInactiveEntitlement(null, now)
  throw new BillingError(
    result.status === "user_cancelled" ? "cancelled" : "unavailable",
    `StoreKit returned purchase status ${result.status}`,
  )
}
