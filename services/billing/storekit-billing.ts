import type { Entitlement, Plan } from "@/lib/schema"
import {
  createActiveEntitlement,
  createInactiveEntitlement,
  hasFullAccess,
} from "@/lib/subscription/entitlement"
import { findPlan, PRODUCT_IDS, type PlanPrice } from "@/lib/subscription/products"
import type { StoreKitModule, StoreKitStatus } from "@/modules/store-billing/types"
import { BillingError, type BillingService } from "./billing-service"
import { enforceQueryTimeout } from "./query-timeout"
import {
  derivePurchaseResult,
  listVerifiedSubscriptions,
  throwBillingError,
  type VerifiedSubscription,
} from "./storekit-responses"

const MICROS_PER_UNIT = 1_000_000
const ENDED_STATES: StoreKitStatus["state"][] = ["expired", "revoked", "billing_retry"]

export function createStoreKitBilling(storeKit: StoreKitModule): BillingService {
  /** Returns the end of the paid period, or of the App Store's billing grace period if later. */
  async function queryExpiryTime({
    groupId,
    expirationTime,
  }: VerifiedSubscription): Promise<number> {
    if (expirationTime > Date.now()) return expirationTime
    try {
      const statuses = await enforceQueryTimeout(storeKit.getSubscriptionStatuses(groupId))
      const graceEndTimes = statuses.map((status) => status.gracePeriodExpirationTime ?? 0)
      return Math.max(expirationTime, ...graceEndTimes)
    } catch {
      // StoreKit lists the subscription as current, so it has not ended yet.
      return Date.now()
    }
  }

  /**
   * Returns the plan that the App Store reports as refunded or expired, or null. The device clock
   * can be wrong, so a past `expirationTime` alone is not such a report.
   */
  async function queryEndedPlan(): Promise<Plan | null> {
    const [subscription] = listVerifiedSubscriptions(
      await enforceQueryTimeout(storeKit.getLatestTransactions(Object.values(PRODUCT_IDS))),
    )
    if (!subscription) return null
    const { plan, groupId, isRevoked } = subscription
    if (isRevoked) return plan

    const statuses = await enforceQueryTimeout(storeKit.getSubscriptionStatuses(groupId))
    const hasEnded =
      statuses.length > 0 && statuses.every(({ state }) => ENDED_STATES.includes(state))
    return hasEnded ? plan : null
  }

  async function queryActiveEntitlement(): Promise<Entitlement | null> {
    // A failure to finish does not affect access, and the next query retries it.
    await Promise.allSettled([enforceQueryTimeout(storeKit.finishTransactions())])
    const transactions = await enforceQueryTimeout(storeKit.getCurrentEntitlements())
    const subscription = listVerifiedSubscriptions(transactions).find(({ isRevoked }) => !isRevoked)
    if (!subscription) return null
    const expiresAt = new Date(await queryExpiryTime(subscription))
    return createActiveEntitlement(subscription.plan, expiresAt, new Date())
  }

  async function getPlans(): Promise<PlanPrice[]> {
    const products = await enforceQueryTimeout(storeKit.getProducts(Object.values(PRODUCT_IDS)))
    return products.flatMap(({ productId, displayPrice, price }) => {
      const plan = findPlan([productId])
      return plan ? [{ plan, displayPrice, priceMicros: Math.round(price * MICROS_PER_UNIT) }] : []
    })
  }

  async function purchase(plan: Plan): Promise<Entitlement> {
    // For an account that is already subscribed, a purchase would change the plan.
    const existingEntitlement = await queryActiveEntitlement()
    if (existingEntitlement && hasFullAccess(existingEntitlement, new Date())) {
      return existingEntitlement
    }
    if (!(await storeKit.canMakePayments())) {
      throw new BillingError("refused", "AppStore.canMakePayments is false")
    }
    const result = await storeKit.purchaseProduct(PRODUCT_IDS[plan]).catch(throwBillingError)
    return derivePurchaseResult(result, new Date())
  }

  async function getEntitlement(): Promise<Entitlement> {
    const activeEntitlement = await queryActiveEntitlement()
    return activeEntitlement ?? createInactiveEntitlement(await queryEndedPlan(), new Date())
  }

  async function restore(): Promise<Entitlement> {
    await storeKit.syncTransactions().catch(throwBillingError)
    return getEntitlement()
  }

  return {
    storeId: "app_store",
    getPlans,
    purchase,
    restore,
    getEntitlement,
    subscribeToUpdates(listener) {
      const subscription = storeKit.addListener("onPurchasesChanged", listener)
      return () => subscription.remove()
    },
  }
}
