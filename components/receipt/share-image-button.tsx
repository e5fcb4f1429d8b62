import { useRef, useState, type RefObject } from "react"
import { useTranslation } from "react-i18next"
import type { View } from "react-native"
import { Button } from "@/components/ui/button"
import { showToast } from "@/components/ui/toast"
import { enforceCaptureTimeout } from "@/lib/receipt/capture-timeout"
import { useServices } from "@/providers/services-provider"

type ShareImageButtonProps = { viewRef: RefObject<View | null>; fileName: string }

/** Captures `viewRef` and opens the system share sheet with the image. */
export function ShareImageButton({ viewRef, fileName }: ShareImageButtonProps) {
  const { t } = useTranslation()
  const { files, images } = useServices()
  const [isBusy, setIsBusy] = useState(false)
  // A second tap can arrive before the button has rendered as busy.
  const isSharingRef = useRef(false)

  async function shareImage() {
    if (!viewRef.current || isSharingRef.current) return
    isSharingRef.current = true
    setIsBusy(true)
    try {
      const base64Png = await enforceCaptureTimeout(images.captureView(viewRef.current))
      await files.shareImage(fileName, base64Png)
    } catch {
      showToast({
        kind: "error",
        message: t("receipt.shareFailed"),
        action: { label: t("common.tryAgain"), onPress: shareImage },
      })
    }
    isSharingRef.current = false
    setIsBusy(false)
  }

  return (
    <Button
      icon="share-outline"
      label={t("receipt.share")}
      accessibilityLabel={t("receipt.shareAsImage")}
      isBusy={isBusy}
      onPress={shareImage}
      className="grow-[8]"
    />
  )
}
