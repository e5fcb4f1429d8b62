import { useNavigation } from "@react-navigation/native"
import { Keyboard } from "react-native"
import {
  canUseFeature,
  isAvailableOnFreePlan,
  type GatedFeature,
} from "@/lib/subscription/feature-gate"
import { useServices } from "@/providers/services-provider"
import { useShopStore, useShopStoreApi } from "@/providers/shop-provider"
import { useIsPro, useSubscriptionStore } from "@/providers/subscription-provider"

type FeatureGate = {
  isLocked: boolean
  /**
   * Runs `action` now if the feature is available. Otherwise opens the Paywall, which runs it once
   * access is granted and discards it if the user closes the Paywall.
   */
  runWithAccess: (action: () => void) => void
}

export function useFeatureGate(feature: GatedFeature): FeatureGate {
  const navigation = useNavigation()
  const { clock } = useServices()
  const shopStore = useShopStoreApi()
  const isPro = useIsPro()
  const isFree = useShopStore((state) => isAvailableOnFreePlan(state.document, feature))
  const updateStatus = useSubscriptionStore((state) => state.updateStatus)
  const deferAction = useSubscriptionStore((state) => state.deferAction)

  function runWithAccess(action: () => void): void {
    const isAvailable = canUseFeature(shopStore.getState().document, feature, clock.now())
    // The system clock can change without an event, and the Paywall must agree with this decision.
    updateStatus()
    if (isAvailable) return action()

    deferAction(action)
    Keyboard.dismiss()
    navigation.navigate("Paywall", { feature })
  }

  return { isLocked: !isPro && !isFree, runWithAccess }
}
