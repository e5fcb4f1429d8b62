import type { Entitlement } from "@/lib/schema"
import { createActiveEntitlement, createInactiveEntitlement } from "@/lib/subscription/entitlement"
import { calculatePeriodEnd, findPlan, type PlanPrice } from "@/lib/subscription/products"
import type { PlayProduct, PlayPurchase, PlayResult } from "@/modules/store-billing/types"
import { BillingError, type BillingErrorCode } from "./billing-service"

/** The values of `BillingClient.BillingResponseCode` that can mean more than `unavailable`. */
export const RESPONSE_CODES = {
  ok: 0,
  userCanceled: 1,
  billingUnavailable: 3,
  developerError: 5,
  itemAlreadyOwned: 7,
  itemNotOwned: 8,
}

export type BasePlanOffer = { price: PlanPrice; offerToken: string }

function getErrorCode(responseCode: number, isFromPaymentSheet: boolean): BillingErrorCode {
  switch (responseCode) {
    case RESPONSE_CODES.userCanceled:
      return "cancelled"
    case RESPONSE_CODES.billingUnavailable:
      // The payment sheet reports a declined payment with this code.
      return isFromPaymentSheet ? "refused" : "unavailable"
    case RESPONSE_CODES.developerError:
      return "refused"
    default:
      return "unavailable"
  }
}

/** Throws the `BillingError` for any `responseCode` other than OK. */
export function assertResultOk(
  { responseCode, debugMessage }: PlayResult,
  { isFromPaymentSheet = false }: { isFromPaymentSheet?: boolean } = {},
): void {
  if (responseCode === RESPONSE_CODES.ok) return
  throw new BillingError(
    getErrorCode(responseCode, isFromPaymentSheet),
    `Play Billing returned responseCode ${responseCode}: ${debugMessage}`,
  )
}

/** Returns the base plan of each product at its renewal price. Promotional offers are ignored. */
export function listBasePlanOffers(products: readonly PlayProduct[]): BasePlanOffer[] {
  return products.flatMap(({ productId, offers }) => {
    const plan = findPlan([productId])
    const offer = offers.find(({ offerId }) => !offerId)
    const phase = offer?.phases.find(({ isInfiniteRecurring }) => isInfiniteRecurring)
    if (!plan || !offer || !phase) return []
    const price = { plan, displayPrice: phase.formattedPrice, priceMicros: phase.priceAmountMicros }
    return [{ price, offerToken: offer.offerToken }]
  })
}

/** Play lists only current subscriptions and gives no expiry, so `expiresAt` is an estimate. */
export function deriveEntitlement(purchases: readonly PlayPurchase[], now: Date): Entitlement {
  const periods = purchases.flatMap(({ productIds, state, isSuspended, purchaseTime }) => {
    const plan = findPlan(productIds)
    if (!plan || state !== "purchased" || isSuspended) return []
    return [{ plan, endsAt: calculatePeriodEnd(plan, new Date(purchaseTime), now) }]
  })
  const [latestPeriod] = periods.sort(
    (first, second) => second.endsAt.getTime() - first.endsAt.getTime(),
  )
  if (!latestPeriod) return createInactiveEntitlement(null, now)
  return createActiveEntitlement(latestPeriod.plan, latestPeriod.endsAt, now)
}

/** Returns the result of `BillingService.purchase`, or throws if nothing is owned or pending. */
export function derivePurchaseResult(purchases: readonly PlayPurchase[], now: Date): Entitlement {
  const entitlement = deriveEntitlement(purchases, now)
  if (entitlement.active || purchases.some(({ state }) => state === "pending")) return entitlement
  throw new BillingError("refused", `None of ${purchases.length} purchases is active or pending`)
}
