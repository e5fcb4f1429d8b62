import type * as Network from "expo-network"
import type { PlanPrice } from "@/lib/subscription/products"
import { BillingError, toBillingError, type BillingService } from "./billing-service"
import { enforceQueryTimeout } from "./query-timeout"

type NetworkMonitor = Pick<typeof Network, "getNetworkStateAsync" | "addNetworkStateListener">

/**
 * Calls `store` only while `network` is online. Offline, both stores answer from a cache that can
 * be empty, which is indistinguishable from an account without a subscription.
 */
export function createOnlineBilling(
  store: BillingService,
  network: NetworkMonitor,
): BillingService {
  async function runOnlineRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    try {
      const { isInternetReachable } = await enforceQueryTimeout(network.getNetworkStateAsync())
      if (isInternetReachable) return await request()
    } catch (error) {
      throw toBillingError(error)
    }
    throw new BillingError("unavailable", "isInternetReachable is false")
  }

  async function getPlans(): Promise<PlanPrice[]> {
    const prices = await runOnlineRequest(() => store.getPlans())
    if (prices.length > 0) return prices
    throw new BillingError("unavailable", `Store ${store.storeId} returned no products`)
  }

  function subscribeToUpdates(listener: () => void): () => void {
    const unsubscribeFromStore = store.subscribeToUpdates(listener)
    // Android repeats the event whenever a property of the connection changes.
    let wasReachable = false
    const networkSubscription = network.addNetworkStateListener(({ isInternetReachable }) => {
      if (isInternetReachable && !wasReachable) listener()
      wasReachable = isInternetReachable === true
    })
    return () => {
      unsubscribeFromStore()
      networkSubscription.remove()
    }
  }

  return {
    storeId: store.storeId,
    getPlans,
    purchase: (plan) => runOnlineRequest(() => store.purchase(plan)),
    restore: () => runOnlineRequest(() => store.restore()),
    getEntitlement: () => runOnlineRequest(() => store.getEntitlement()),
    subscribeToUpdates,
  }
}
