import { getStatusCheckDelayMs } from "@/lib/subscription/subscription-status"
import type { Services } from "@/services/services"
import type { ShopStore } from "./shop-store"
import type { SubscriptionStore } from "./subscription-store"

/**
 * Keeps the subscription status current: at launch, on foreground, on store events, once the
 * document is ready and as time passes. Returns the function that stops it.
 */
export function startSubscriptionMonitor(
  { billing, clock, system }: Pick<Services, "billing" | "clock" | "system">,
  shopStore: ShopStore,
  subscriptionStore: SubscriptionStore,
): () => void {
  const { updateStatus, refreshEntitlement, loadPrices } = subscriptionStore.getState()
  let statusTimer: ReturnType<typeof setTimeout> | undefined

  function updateStatusAndTimer(): void {
    // Read before the status, so that a change between the two clock readings is not missed.
    const delayMs = getStatusCheckDelayMs(shopStore.getState().document.entitlement, clock.now())
    clearTimeout(statusTimer)
    if (delayMs !== null) statusTimer = setTimeout(checkSubscription, delayMs)
    updateStatus()
  }

  function checkSubscription(): void {
    updateStatusAndTimer()
    void refreshEntitlement()
    if (subscriptionStore.getState().priceStatus === "failed") void loadPrices()
  }

  const unsubscribers = [
    system.subscribeToForeground(checkSubscription),
    billing.subscribeToUpdates(checkSubscription),
    shopStore.subscribe(({ loadStatus, document }, previousState) => {
      if (loadStatus !== previousState.loadStatus) checkSubscription()
      else if (document.entitlement !== previousState.document.entitlement) updateStatusAndTimer()
    }),
  ]
  checkSubscription()

  return () => {
    clearTimeout(statusTimer)
    unsubscribers.forEach((unsubscribe) => unsubscribe())
  }
}
