import { Image } from "expo-image"
import iconAsset from "@/assets/splash-icon.png"

type AppLogoProps = { size: number }

export function AppLogo({ size }: AppLogoProps) {
  return (
    <Image source={iconAsset} accessibilityLabel="Bakhiya" style={{ width: size, height: size }} />
  )
}
