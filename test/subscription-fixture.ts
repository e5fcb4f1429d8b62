import { createSubscriptionStore } from "@/store/subscription-store"
import { startSubscriptionMonitor } from "@/store/subscription-monitor"
import { createShopStore } from "@/store/shop-store"
import { buildDocument } from "./factories"
import { createFakeServices } from "./fake-services"

/**
 * Starts the shop and subscription stores as a launch does, with `entitlement` cached. `billing`
 * replaces the fake store.
 */
export async function startSubscription({
  entitlement,
  billing,
  shouldFailReads = false,
  ...serviceOptions
} = {}) {
  const document = buildDocument(entitlement && { entitlement })
  const fakeServices = await createFakeServices({ document, ...serviceOptions })
  const services = { ...fakeServices, billing: billing ?? fakeServices.billing }
  services.storage.shouldFailReads = shouldFailReads

  const shopStore = createShopStore(services)
  await shopStore.getState().loadDocument()
  const subscriptionStore = createSubscriptionStore(services, shopStore)
  const stopMonitor = startSubscriptionMonitor(services, shopStore, subscriptionStore)
  await jest.advanceTimersByTimeAsync(0)

  return {
    services,
    shopStore,
    stopMonitor,
    getState: subscriptionStore.getState,
    getStatusKind: () => subscriptionStore.getState().status.kind,
    getCachedEntitlement: () => shopStore.getState().document.entitlement,
    async emitForeground() {
      services.system.emitForeground()
      await jest.advanceTimersByTimeAsync(0)
    },
  }
}

export const SUBSCRIBE_YEARLY = "Subscribe for Rs 4,800 a year"
