import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { OptionCard, RadioIndicator } from "@/components/ui/option-card"
import { LANGUAGES, type Language } from "@/lib/schema"
import { useLanguage } from "@/providers/language-provider"

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: "English", ur: "اردو" }

type LanguageOptionsProps = { onSelect: (language: Language) => void }

export function LanguageOptions({ onSelect }: LanguageOptionsProps) {
  const currentLanguage = useLanguage()
  return (
    <View role="radiogroup" className="gap-3">
      {LANGUAGES.map((language) => (
        <OptionCard
          key={language}
          isSelected={language === currentLanguage}
          onPress={() => onSelect(language)}
          className="min-h-[72px] flex-row items-center gap-3 px-4"
        >
          <AppText variant={language === "ur" ? "title" : "heading"} className="flex-1">
            {LANGUAGE_NAMES[language]}
          </AppText>
          <RadioIndicator isSelected={language === currentLanguage} />
        </OptionCard>
      ))}
    </View>
  )
}
