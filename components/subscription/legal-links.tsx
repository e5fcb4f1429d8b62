import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Touchable } from "@/components/ui/touchable"

const LINKS = [
  { screen: "Terms", labelKey: "legal.terms.link" },
  { screen: "Privacy", labelKey: "legal.privacy.link" },
] as const

export function LegalLinks() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    // The margin cancels the height that the 44-point touch targets add.
    <View className="-my-3 flex-row justify-center">
      {LINKS.map(({ screen, labelKey }) => (
        <Touchable
          key={screen}
          role="link"
          onPress={() => navigation.navigate(screen)}
          className="min-h-11 justify-center px-2.5"
        >
          <AppText variant="caption" color="foreground-muted" className="underline">
            {t(labelKey)}
          </AppText>
        </Touchable>
      ))}
    </View>
  )
}
