import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { useDialog } from "@/components/ui/dialog"
import { isRtlLanguage } from "@/lib/bidi"
import { useLanguage } from "@/providers/language-provider"
import { useServices } from "@/providers/services-provider"
import { useShopStore } from "@/providers/shop-provider"

/** Sets the layout direction from the language, and offers the restart that applies it. */
export function LayoutDirectionPrompt() {
  const { t } = useTranslation()
  const { layoutDirection, system } = useServices()
  const showDialog = useDialog()
  const isRtl = isRtlLanguage(useLanguage())
  const isLanguageChosen = useShopStore((state) => state.document.onboardingStep !== "language")
  const flushDocument = useShopStore((state) => state.flushDocument)

  useEffect(() => {
    async function applyDirection() {
      // A restart would lose a document that is not stored.
      if (!(await flushDocument())) return
      layoutDirection.setRtl(isRtl)
      if (layoutDirection.isRtl === isRtl) return

      const isConfirmed = await showDialog({
        icon: "language-outline",
        title: t("shell.direction.title"),
        message: t("shell.direction.message"),
        confirmLabel: t("shell.restart"),
        cancelLabel: t("shell.direction.later"),
      })
      if (isConfirmed) await system.restartApp()
    }

    if (isLanguageChosen) void applyDirection()
  }, [isRtl, isLanguageChosen, flushDocument, layoutDirection, showDialog, system, t])

  return null
}
