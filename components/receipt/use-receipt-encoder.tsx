import { useCallback, type ReactNode } from "react"
import { toCalendarDate } from "@/lib/dates"
import { encodePrintRequest } from "@/lib/receipt/encode-print-request"
import type { PrintRequest } from "@/lib/receipt/print-request"
import { useServices } from "@/providers/services-provider"
import { useShopStoreApi } from "@/providers/shop-provider"
import { useLineCapture } from "./use-line-capture"

type ReceiptEncoder = {
  /**
   * Resolves with the ESC/POS bytes of `request` for the current document. Rejects if its order no
   * longer exists or a capture fails. Stable across renders.
   */
  encodeRequest: (request: PrintRequest) => Promise<Uint8Array>
  /** The off-screen view from which bitmap lines are captured. Must stay mounted. */
  captureSurface: ReactNode
}

export function useReceiptEncoder(): ReceiptEncoder {
  const { clock } = useServices()
  const shopStore = useShopStoreApi()
  const { captureLines, captureSurface } = useLineCapture()

  const encodeRequest = useCallback(
    (request: PrintRequest) =>
      encodePrintRequest(request, {
        document: shopStore.getState().document,
        today: toCalendarDate(clock.now()),
        captureLines,
      }),
    [captureLines, clock, shopStore],
  )
  return { encodeRequest, captureSurface }
}
