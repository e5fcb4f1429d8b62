import { useMemo, type PropsWithChildren } from "react"
import { I18nextProvider } from "react-i18next"
import { createI18n } from "@/lib/i18n"
import type { Language } from "@/lib/schema"
import { createRequiredContext } from "./create-required-context"

const [LanguageContext, useLanguage] = createRequiredContext<Language>("LanguageProvider")

export { useLanguage }

type LanguageProviderProps = PropsWithChildren<{ language: Language }>

export function LanguageProvider({ language, children }: LanguageProviderProps) {
  const i18n = useMemo(() => createI18n(language), [language])
  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  )
}
