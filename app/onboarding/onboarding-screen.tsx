import { LanguageStep } from "@/components/onboarding/language-step"
import { ShopStep } from "@/components/onboarding/shop-step"
import { Screen } from "@/components/ui/screen"
import { useShopStore } from "@/providers/shop-provider"

/** The step is stored, so onboarding resumes after the restart that mirroring needs. */
export function OnboardingScreen() {
  const step = useShopStore((state) => state.document.onboardingStep)
  return <Screen>{step === "language" ? <LanguageStep /> : <ShopStep />}</Screen>
}
