import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/button"
import { TopBanner } from "@/components/ui/top-banner"
import { useShopStore } from "@/providers/shop-provider"

/** Shows "Could not save" from a failed save until one succeeds. */
export function SaveFailureBanner() {
  const { t } = useTranslation()
  const hasSaveFailed = useShopStore((state) => state.hasSaveFailed)
  const flushDocument = useShopStore((state) => state.flushDocument)
  if (!hasSaveFailed) return null

  return (
    <TopBanner
      icon="alert-circle-outline"
      tone="danger"
      title={t("shell.saveFailed.title")}
      message={t("shell.saveFailed.message")}
      zIndex={2}
    >
      <Button size="small" variant="danger" label={t("common.tryAgain")} onPress={flushDocument} />
    </TopBanner>
  )
}
