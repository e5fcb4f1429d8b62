import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ListRow } from "@/components/ui/list-row"
import { Sheet } from "@/components/ui/sheet"
import type { Language } from "@/lib/schema"
import { useLanguage } from "@/providers/language-provider"
import { useShopStore } from "@/providers/shop-provider"
import { LANGUAGE_NAMES, LanguageOptions } from "./language-options"

/** The settings row that opens the language sheet. `LayoutDirectionPrompt` offers the restart. */
export function LanguageRow() {
  const { t } = useTranslation()
  const currentLanguage = useLanguage()
  const setLanguage = useShopStore((state) => state.setLanguage)
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function selectLanguage(language: Language) {
    setIsSheetOpen(false)
    setLanguage(language)
  }

  return (
    <>
      <ListRow
        icon="language-outline"
        label={t("settings.language")}
        value={LANGUAGE_NAMES[currentLanguage]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t("settings.language")} onClose={() => setIsSheetOpen(false)}>
          <LanguageOptions onSelect={selectLanguage} />
        </Sheet>
      )}
    </>
  )
}
