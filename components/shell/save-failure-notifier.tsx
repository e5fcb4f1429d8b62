import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { showToast } from "@/components/ui/toast"
import { useShopStore } from "@/providers/shop-provider"

/** Shows "Could not save" after each failed save. */
export function SaveFailureNotifier() {
  const { t } = useTranslation()
  const saveFailureCount = useShopStore((state) => state.saveFailureCount)
  const flushDocument = useShopStore((state) => state.flushDocument)

  useEffect(() => {
    if (saveFailureCount === 0) return
    showToast({
      kind: "error",
      message: t("shell.saveFailed"),
      action: { label: t("common.tryAgain"), onPress: flushDocument },
    })
  }, [saveFailureCount, flushDocument, t])

  return null
}
