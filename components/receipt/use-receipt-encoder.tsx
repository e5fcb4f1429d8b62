// SCAFFOLD
import type { ReactNode } from "react"
import type { PrintRequest } from "@/lib/receipt/print-request"

type ReceiptEncoder = {
  /** Returns the ESC/POS bytes of `request` for the current document. Stable across renders. */
  encodeRequest: (request: PrintRequest) => Promise<Uint8Array>
  /** The off-screen view from which bitmap lines are captured. Must stay mounted. */
  captureSurface: ReactNode
}

const encodeRequest = async () => new Uint8Array(4096)

export function useReceiptEncoder(): ReceiptEncoder {
  return { encodeRequest, captureSurface: null }
}
