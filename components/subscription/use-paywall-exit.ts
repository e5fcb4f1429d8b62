import { useIsFocused, useNavigation } from "@react-navigation/native"
import { useEffect, useRef } from "react"
import { useTranslation } from "react-i18next"
import { showToast } from "@/components/ui/toast"
import { useIsPro, useSubscriptionStore } from "@/providers/subscription-provider"

/**
 * Closes the Paywall and runs the deferred action once the shop has access, whether from a
 * purchase, a restore or a payment approved later. Leaving before then discards the action.
 */
export function usePaywallExit(): void {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const isPro = useIsPro()
  const deferredAction = useSubscriptionStore((state) => state.deferredAction)
  const resetPaywall = useSubscriptionStore((state) => state.resetPaywall)
  const hasExitedRef = useRef(false)

  useEffect(() => {
    return navigation.addListener("beforeRemove", () => {
      hasExitedRef.current = true
      resetPaywall()
    })
  }, [navigation, resetPaywall])

  useEffect(() => {
    // The Paywall is not focused while Terms or Privacy is open over it.
    if (!isPro || !isFocused || hasExitedRef.current) return
    navigation.goBack()
    deferredAction?.()
    // After the action has rendered, because a sheet hides the current toast when it opens.
    setTimeout(() => showToast({ message: t("subscription.activated") }), 0)
  }, [isPro, isFocused, deferredAction, navigation, t])
}
