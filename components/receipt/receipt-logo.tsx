import { Image } from "expo-image"
import { useDeferredValue } from "react"
import { useTranslation } from "react-i18next"
import { getLogoPreviewUri, getLogoSize } from "@/lib/receipt/logo"

type ReceiptLogoProps = { uri: string; dotSize: number }

/** The logo in the dots that the printer receives. */
export function ReceiptLogo({ uri, dotSize }: ReceiptLogoProps) {
  const { t } = useTranslation()
  // The first dithering takes several frames, so the screen opens with its space reserved.
  const deferredUri = useDeferredValue<string | null>(uri, null)
  const size = getLogoSize(uri)
  if (!size) return null

  return (
    <Image
      source={deferredUri && getLogoPreviewUri(deferredUri)}
      accessibilityLabel={t("profile.shopLogo")}
      style={{ width: size.width * dotSize, height: size.height * dotSize, alignSelf: "center" }}
    />
  )
}
