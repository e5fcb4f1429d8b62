import { useTranslation } from "react-i18next"
import { showToast } from "@/components/ui/toast"
import { useSubscriptionStore } from "@/providers/subscription-provider"
import { useStoreName } from "./use-store-name"

type RestoreButtonProps = { isBusy: boolean; isDisabled: boolean; onPress: () => Promise<void> }

/** Returns the props of a Restore button, which explains an unsuccessful restore in a toast. */
export function useRestorePurchases(onRestored?: () => void): RestoreButtonProps {
  const { t } = useTranslation()
  const store = useStoreName()
  const activeOperation = useSubscriptionStore((state) => state.activeOperation)
  const restorePurchases = useSubscriptionStore((state) => state.restorePurchases)

  async function handlePress(): Promise<void> {
    switch (await restorePurchases()) {
      case "granted":
        return onRestored?.()
      case "cancelled":
        return
      case "inactive":
        return showToast({ kind: "info", message: t("subscription.restore.notFound", { store }) })
      default:
        return showToast({ kind: "error", message: t("subscription.unreachable", { store }) })
    }
  }

  return {
    isBusy: activeOperation === "restore",
    isDisabled: activeOperation === "purchase",
    onPress: handlePress,
  }
}
