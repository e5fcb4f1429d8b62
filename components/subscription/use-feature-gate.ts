// SCAFFOLD
import { useNavigation } from "@react-navigation/native"
import { canUseFeature, type GatedFeature } from "@/lib/subscription/feature-gate"
import { useServices } from "@/providers/services-provider"
import { useShopStore } from "@/providers/shop-provider"

type FeatureGate = {
  isLocked: boolean
  /** Runs `action` now if the feature is available. Otherwise opens the Paywall and runs it after a purchase. */
  runWithAccess: (action: () => void) => void
}

export function useFeatureGate(feature: GatedFeature): FeatureGate {
  const navigation = useNavigation()
  const { clock } = useServices()
  const isLocked = useShopStore((state) => !canUseFeature(state.document, feature, clock.now()))
  return {
    isLocked,
    runWithAccess: (action) => (isLocked ? navigation.navigate("Paywall", { feature }) : action()),
  }
}
