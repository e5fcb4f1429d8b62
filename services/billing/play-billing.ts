import type { Entitlement, Plan } from "@/lib/schema"
import { PRODUCT_IDS, type PlanPrice } from "@/lib/subscription/products"
import type { PlayBillingModule, PlayPurchase, PlayResult } from "@/modules/store-billing/types"
import { BillingError, type BillingService } from "./billing-service"
import {
  assertResultOk,
  deriveEntitlement,
  derivePurchaseResult,
  listBasePlanOffers,
  RESPONSE_CODES,
  type BasePlanOffer,
} from "./play-responses"
import { enforceQueryTimeout } from "./query-timeout"

// Play returns these when its cached ownership was stale, and then updates that cache.
const STALE_OWNERSHIP_CODES = [RESPONSE_CODES.itemAlreadyOwned, RESPONSE_CODES.itemNotOwned]

export function createPlayBilling(play: PlayBillingModule): BillingService {
  let connection: Promise<void> | null = null

  /** Shares one connection attempt between callers. After a failure, the next call retries. */
  function ensureConnection(): Promise<void> {
    connection ??= enforceQueryTimeout(play.startConnection())
      .then(assertResultOk)
      .catch((error: unknown) => {
        connection = null
        throw error
      })
    return connection
  }

  async function runQuery<Result extends PlayResult>(
    query: () => Promise<Result>,
  ): Promise<Result> {
    await ensureConnection()
    const result = await enforceQueryTimeout(query())
    assertResultOk(result)
    return result
  }

  /**
   * Play refunds a purchase that is unacknowledged after three days. Access does not wait for the
   * result, because every later query retries a failure.
   */
  function acknowledgePurchases(purchases: readonly PlayPurchase[]): void {
    const requests = purchases
      .filter(({ state, isAcknowledged }) => state === "purchased" && !isAcknowledged)
      .map(({ purchaseToken }) => play.acknowledgePurchase(purchaseToken))
    void Promise.allSettled(requests)
  }

  async function queryPurchases(): Promise<PlayPurchase[]> {
    const { purchases } = await runQuery(() => play.queryPurchases())
    acknowledgePurchases(purchases)
    return purchases
  }

  async function queryOffers(productIds: string[]): Promise<BasePlanOffer[]> {
    const { products } = await runQuery(() => play.queryProducts(productIds))
    return listBasePlanOffers(products)
  }

  async function launchPurchase(productId: string): Promise<PlayPurchase[]> {
    const [offer] = await queryOffers([productId])
    if (!offer) throw new BillingError("unavailable", `Product ${productId} has no base plan`)

    const result = await play.launchPurchase(productId, offer.offerToken)
    if (STALE_OWNERSHIP_CODES.includes(result.responseCode)) return queryPurchases()
    assertResultOk(result, { isFromPaymentSheet: result.isLaunched })
    acknowledgePurchases(result.purchases)
    return result.purchases
  }

  async function getPlans(): Promise<PlanPrice[]> {
    const offers = await queryOffers(Object.values(PRODUCT_IDS))
    return offers.map(({ price }) => price)
  }

  async function purchase(plan: Plan): Promise<Entitlement> {
    // The plans are separate products, so Play would bill an account for both at once.
    const existingPurchases = await queryPurchases()
    const purchases =
      existingPurchases.length > 0 ? existingPurchases : await launchPurchase(PRODUCT_IDS[plan])
    return derivePurchaseResult(purchases, new Date())
  }

  async function getEntitlement(): Promise<Entitlement> {
    return deriveEntitlement(await queryPurchases(), new Date())
  }

  return {
    storeId: "google_play",
    getPlans,
    purchase,
    restore: getEntitlement,
    getEntitlement,
    subscribeToUpdates(listener) {
      const subscription = play.addListener("onPurchasesChanged", listener)
      return () => subscription.remove()
    },
  }
}
