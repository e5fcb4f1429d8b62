import { Image } from "expo-image"
import { useTranslation } from "react-i18next"
import iconAsset from "@/assets/splash-icon.png"

type AppLogoProps = { size: number }

export function AppLogo({ size }: AppLogoProps) {
  const { t } = useTranslation()
  return (
    <Image
      source={iconAsset}
      accessibilityLabel={t("settings.appName")}
      style={{ width: size, height: size }}
    />
  )
}
