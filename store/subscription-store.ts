import { createStore, type StoreApi } from "zustand/vanilla"
import type { Entitlement, Plan } from "@/lib/schema"
import { hasFullAccess } from "@/lib/subscription/entitlement"
import type { PlanPrice } from "@/lib/subscription/products"
import {
  getSubscriptionStatus,
  isProStatus,
  type SubscriptionStatus,
} from "@/lib/subscription/subscription-status"
import { toBillingError, type BillingErrorCode } from "@/services/billing/billing-service"
import type { Services } from "@/services/services"
import { createEntitlementCache } from "./entitlement-cache"
import type { ShopStore } from "./shop-store"

type BillingOperation = "purchase" | "restore"

/** `inactive` is a purchase that awaits payment, or a restore that found no subscription. */
type BillingOutcome = "granted" | "inactive" | BillingErrorCode

export type SubscriptionState = {
  status: SubscriptionStatus
  priceStatus: "loading" | "ready" | "failed"
  /** Empty unless `priceStatus` is `ready`. */
  prices: PlanPrice[]
  activeOperation: BillingOperation | null
  /** The outcome of the last purchase, until it is dismissed or access is granted. */
  purchaseOutcome: Exclude<BillingOutcome, "granted"> | null
  /** What the user was doing when the Paywall opened. */
  deferredAction: (() => void) | null
  /** Recomputes `status` from the cached entitlement and the current time. */
  updateStatus: () => void
  refreshEntitlement: () => Promise<boolean>
  loadPrices: () => Promise<void>
  purchasePlan: (plan: Plan) => Promise<BillingOutcome>
  restorePurchases: () => Promise<BillingOutcome>
  deferAction: (action: () => void) => void
  /** Clears the state of a Paywall that has closed. A payment awaiting approval is kept. */
  resetPaywall: () => void
}

export type SubscriptionStore = StoreApi<SubscriptionState>

export function createSubscriptionStore(
  { billing, clock }: Pick<Services, "billing" | "clock">,
  shopStore: ShopStore,
): SubscriptionStore {
  const { refreshEntitlement, grantEntitlement } = createEntitlementCache(billing, shopStore)
  let priceRequest: Promise<void> | null = null
  let operationRequest: Promise<BillingOutcome> | null = null

  function computeStatus(): SubscriptionStatus {
    return getSubscriptionStatus(shopStore.getState().document.entitlement, clock.now())
  }

  async function requestEntitlement(request: () => Promise<Entitlement>): Promise<BillingOutcome> {
    try {
      const entitlement = await request()
      if (!hasFullAccess(entitlement, clock.now())) return "inactive"
      grantEntitlement(entitlement)
      return "granted"
    } catch (error) {
      return toBillingError(error).code
    }
  }

  return createStore<SubscriptionState>()((set, get) => {
    function updateStatus(): void {
      const status = computeStatus()
      set(isProStatus(status) ? { status, purchaseOutcome: null } : { status })
    }

    function loadPrices(): Promise<void> {
      // Prices from an earlier request stay visible until this one settles.
      if (get().priceStatus === "failed") set({ priceStatus: "loading" })
      priceRequest ??= billing
        .getPlans()
        .then((prices) => set({ priceStatus: "ready", prices }))
        .catch(() => set({ priceStatus: "failed", prices: [] }))
        .finally(() => {
          priceRequest = null
        })
      return priceRequest
    }

    /** Runs one operation at a time. A call made during another shares its outcome. */
    function runOperation(
      operation: BillingOperation,
      request: () => Promise<Entitlement>,
    ): Promise<BillingOutcome> {
      if (operationRequest) return operationRequest
      const isPurchase = operation === "purchase"
      set({ activeOperation: operation })
      if (isPurchase) set({ purchaseOutcome: null })

      operationRequest = requestEntitlement(request).then((outcome) => {
        operationRequest = null
        set({ activeOperation: null })
        if (isPurchase && outcome !== "granted") set({ purchaseOutcome: outcome })
        return outcome
      })
      return operationRequest
    }

    function resetPaywall(): void {
      set({ deferredAction: null })
      if (get().purchaseOutcome !== "inactive") set({ purchaseOutcome: null })
    }

    return {
      status: computeStatus(),
      priceStatus: "loading",
      prices: [],
      activeOperation: null,
      purchaseOutcome: null,
      deferredAction: null,
      updateStatus,
      refreshEntitlement,
      loadPrices,
      purchasePlan: (plan) => runOperation("purchase", () => billing.purchase(plan)),
      restorePurchases: () => runOperation("restore", () => billing.restore()),
      deferAction: (deferredAction) => set({ deferredAction }),
      resetPaywall,
    }
  })
}
