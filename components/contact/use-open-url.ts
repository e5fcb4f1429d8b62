import { useTranslation } from "react-i18next"
import { showToast } from "@/components/ui/toast"
import { useServices } from "@/providers/services-provider"

/** Returns a function that opens `url` in another app, or shows a toast if none can. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation()
  const { links } = useServices()
  return (url) => {
    links.openUrl(url).catch(() => showToast({ kind: "error", message: t("contact.noApp") }))
  }
}
