import type { CalendarDate } from "../dates"
import { createFormatters } from "../formatters"
import { createI18n } from "../i18n"
import type { ShopDocument } from "../schema"
import { encodeReceipt } from "./escpos"
import { PAPER_SIZES, selectPaperWidth } from "./paper"
import type { PrintRequest } from "./print-request"
import { rasterizeLines, type CaptureLines } from "./rasterize-lines"
import { selectOrderContent, type ReceiptContent } from "./receipt-content"
import { createReceiptLines } from "./receipt-lines"

type EncodeOptions = { document: ShopDocument; today: CalendarDate; captureLines: CaptureLines }

function getRequestContent(document: ShopDocument, request: PrintRequest): ReceiptContent {
  if (request.kind === "test_page") return request
  const content = selectOrderContent(document, request.orderId, request.kind)
  if (!content) throw new Error(`No order has orderId ${request.orderId}`)
  return content
}

/** Lays out, rasterizes and encodes `request` with the settings and language of `document`. */
export async function encodePrintRequest(
  request: PrintRequest,
  { document, today, captureLines }: EncodeOptions,
): Promise<Uint8Array> {
  const { profile, receiptLayout } = document
  const { t } = createI18n(profile.language)
  const paperWidthMm = selectPaperWidth(document)

  const lines = createReceiptLines(getRequestContent(document, request), {
    profile,
    layout: receiptLayout,
    paperWidthMm,
    t,
    formatters: createFormatters({ ...profile, t, today }),
  })
  const blocks = await rasterizeLines(lines, PAPER_SIZES[paperWidthMm].widthDots, captureLines)
  return encodeReceipt(blocks, paperWidthMm)
}
