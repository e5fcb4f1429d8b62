import { Image } from "expo-image"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Icon } from "@/components/ui/icon"
import { getInitials } from "@/lib/text"

type ShopLogoProps = {
  shopName: string
  logoUri: string | undefined
  isLarge?: boolean
}

/** The shop's logo, or its initials if it has none. */
export function ShopLogo({ shopName, logoUri, isLarge = false }: ShopLogoProps) {
  const { t } = useTranslation()
  const sizeClass = isLarge ? "size-[72px] rounded-hero" : "size-11 rounded-input"
  const initials = getInitials(shopName)

  if (logoUri) {
    return (
      <View className={`${sizeClass} overflow-hidden border border-border bg-paper`}>
        <Image
          source={logoUri}
          accessibilityLabel={t("profile.shopLogo")}
          contentFit="contain"
          style={{ flex: 1 }}
        />
      </View>
    )
  }
  return (
    <View aria-hidden className={`${sizeClass} items-center justify-center bg-accent`}>
      {initials === "" ? (
        <Icon name="storefront-outline" size={28} color="accent-foreground" />
      ) : (
        <AppText
          variant={isLarge ? "subtitle" : "label"}
          weight="bold"
          color="accent-foreground"
          allowFontScaling={false}
        >
          {initials}
        </AppText>
      )}
    </View>
  )
}
