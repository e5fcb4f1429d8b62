import type { PaperWidthMm, ShopDocument } from "../schema"

const DEFAULT_PAPER_WIDTH_MM = 58

/** The width of a character in the printer's standard font. */
export const DOTS_PER_COLUMN = 12

export const PAPER_SIZES = {
  58: { columnCount: 32, widthDots: 384 },
  80: { columnCount: 48, widthDots: 576 },
} satisfies Record<PaperWidthMm, object>

export function selectPaperWidth(document: ShopDocument): PaperWidthMm {
  return document.printer?.paperWidthMm ?? DEFAULT_PAPER_WIDTH_MM
}
