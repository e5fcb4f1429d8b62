import type { PaperWidthMm } from "../schema"
import { PAPER_SIZES } from "./paper"
import { DOTS_PER_BYTE, type Raster } from "./raster"
import type { PrintBlock } from "./rasterize-lines"
import { getLineLength, type Emphasis, type TextLine } from "./row-layout"

const LF = 0x0a
const ESC = 0x1b
const FS = 0x1c
const GS = 0x1d

const RESET_PRINTER = [ESC, 0x40] // ESC @
const LEAVE_CHINESE_MODE = [FS, 0x2e] // FS .
const SELECT_DEFAULT_CODE_PAGE = [ESC, 0x74, 0] // ESC t 0
const PRINT_RASTER = [GS, 0x76, 0x30, 0] // GS v 0
// Moves the last line past the cutter, or past the tear bar of a printer that has none.
const FEED_SIX_LINES = [ESC, 0x64, 6] // ESC d 6
const PARTIAL_CUT = [GS, 0x56, 1] // GS V 1

// ESC E sets bold, and GS ! sets the width and height multipliers.
const SET_EMPHASIS: Record<Emphasis, number[]> = {
  regular: [ESC, 0x45, 0, GS, 0x21, 0x00],
  bold: [ESC, 0x45, 1, GS, 0x21, 0x00],
  large: [ESC, 0x45, 1, GS, 0x21, 0x11],
}

// Small printers cannot buffer a tall image, and some misprint a band of exactly 48 rows.
const BAND_HEIGHT = 72
const UNSAFE_BAND_HEIGHT = 48

type Chunk = ArrayLike<number>

/** Aligns with spaces, which every printer treats alike. */
function padLine(line: TextLine, columnCount: number): string {
  const { text, value, align, indentColumns, emphasis } = line
  const gap = getLineLength(emphasis, columnCount) - indentColumns - text.length - value.length
  if (align === "center") return " ".repeat(Math.floor(gap / 2)) + text
  if (align === "right") return value + " ".repeat(gap) + text
  return " ".repeat(indentColumns) + text + " ".repeat(gap) + value
}

function encodeLine(line: TextLine, columnCount: number): Chunk[] {
  const chunks = [new TextEncoder().encode(padLine(line, columnCount).trimEnd()), [LF]]
  if (line.emphasis === "regular") return chunks
  return [SET_EMPHASIS[line.emphasis], ...chunks, SET_EMPHASIS.regular]
}

/** Centers `raster` with blank bytes, because not every printer aligns an image. */
function encodeRaster({ height, bytesPerRow, bytes }: Raster, widthDots: number): Chunk[] {
  const marginBytes = Math.floor((widthDots / DOTS_PER_BYTE - bytesPerRow) / 2)
  const bandWidth = marginBytes + bytesPerRow
  const chunks: Chunk[] = []

  let top = 0
  while (top < height) {
    let rowCount = Math.min(BAND_HEIGHT, height - top)
    if (rowCount === UNSAFE_BAND_HEIGHT) rowCount /= 2

    const band = new Uint8Array(bandWidth * rowCount)
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
      const offset = (top + rowIndex) * bytesPerRow
      band.set(bytes.subarray(offset, offset + bytesPerRow), rowIndex * bandWidth + marginBytes)
    }
    // The width in bytes and the height in rows are 16-bit little-endian, and both are under 256.
    chunks.push(PRINT_RASTER, [bandWidth, 0, rowCount, 0], band)
    top += rowCount
  }
  return chunks
}

function concatenateChunks(chunks: readonly Chunk[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0))
  let offset = 0
  for (const chunk of chunks) {
    bytes.set(chunk, offset)
    offset += chunk.length
  }
  return bytes
}

/** Returns the ESC/POS bytes of one whole print job, from the reset to the cut. */
export function encodeReceipt(
  blocks: readonly PrintBlock[],
  paperWidthMm: PaperWidthMm,
): Uint8Array {
  const { columnCount, widthDots } = PAPER_SIZES[paperWidthMm]
  return concatenateChunks([
    RESET_PRINTER,
    LEAVE_CHINESE_MODE,
    SELECT_DEFAULT_CODE_PAGE,
    ...blocks.flatMap((block) =>
      "line" in block ? encodeLine(block.line, columnCount) : encodeRaster(block.raster, widthDots),
    ),
    FEED_SIX_LINES,
    PARTIAL_CUT,
  ])
}
