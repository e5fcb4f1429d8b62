import { useEffect, useState, type PropsWithChildren } from "react"
import { useStore } from "zustand"
import { isProStatus } from "@/lib/subscription/subscription-status"
import { startSubscriptionMonitor } from "@/store/subscription-monitor"
import {
  createSubscriptionStore,
  type SubscriptionState,
  type SubscriptionStore,
} from "@/store/subscription-store"
import { createRequiredContext } from "./create-required-context"
import { useServices } from "./services-provider"
import { useShopStoreApi } from "./shop-provider"

const [SubscriptionStoreContext, useSubscriptionStoreApi] =
  createRequiredContext<SubscriptionStore>("SubscriptionProvider")

export { useSubscriptionStoreApi }

/** Renders `children` at once, from the cached entitlement, and refreshes it in the background. */
export function SubscriptionProvider({ children }: PropsWithChildren) {
  const services = useServices()
  const shopStore = useShopStoreApi()
  const [store] = useState(() => createSubscriptionStore(services, shopStore))

  useEffect(
    () => startSubscriptionMonitor(services, shopStore, store),
    [services, shopStore, store],
  )

  return <SubscriptionStoreContext value={store}>{children}</SubscriptionStoreContext>
}

export function useSubscriptionStore<Value>(selector: (state: SubscriptionState) => Value): Value {
  return useStore(useSubscriptionStoreApi(), selector)
}

/** Returns true while the shop has full access, including the offline grace period. */
export function useIsPro(): boolean {
  return useSubscriptionStore((state) => isProStatus(state.status))
}
