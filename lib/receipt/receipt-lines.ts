import { isRtlLanguage } from "../bidi"
import { PAPER_SIZES } from "./paper"
import type { ReceiptContent, ReceiptSettings } from "./receipt-content"
import {
  createBillRows,
  createFooterRows,
  createItemRows,
  createMeasurementRows,
  createNoteRows,
  createOrderRows,
  createShopRows,
  createTestRows,
} from "./receipt-sections"
import { layOutRow, type ReceiptRow, type TextLine } from "./row-layout"

export type ReceiptLine = TextLine | { kind: "logo"; uri: string }

const SECTIONS = {
  receipt: [createOrderRows, createItemRows, createBillRows],
  slip: [createOrderRows, createItemRows, createMeasurementRows, createNoteRows, createBillRows],
}

function createRows(content: ReceiptContent, settings: ReceiptSettings): ReceiptRow[] {
  const shopRows = createShopRows(settings)
  const { columnCount } = PAPER_SIZES[settings.paperWidthMm]
  const divider = { text: "-".repeat(columnCount), isCentered: true }
  if (content.kind === "test_page") return [...shopRows, divider, ...createTestRows(settings)]

  const sectionRows = SECTIONS[content.kind]
    .map((createSection) => createSection(content, settings))
    .flatMap((rows) => (rows.length > 0 ? [divider, ...rows] : []))
  return [...shopRows, ...sectionRows, ...createFooterRows(settings)]
}

/** Returns the one layout from which the printout, the preview and the shared image are made. */
export function createReceiptLines(
  content: ReceiptContent,
  settings: ReceiptSettings,
): ReceiptLine[] {
  const { logoUri, language } = settings.profile
  const { columnCount } = PAPER_SIZES[settings.paperWidthMm]
  const fitRow = (row: ReceiptRow) => layOutRow(row, columnCount, isRtlLanguage(language))
  const textLines = createRows(content, settings).flatMap(fitRow)

  const isLogoShown = settings.layout.showLogo || content.kind === "test_page"
  if (!logoUri || !isLogoShown) return textLines
  return [{ kind: "logo", uri: logoUri }, ...fitRow({ text: "" }), ...textLines]
}
