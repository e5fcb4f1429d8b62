import { decodePng, resizeImage } from "./gray-image"
import { getLogoRaster } from "./logo"
import { thresholdImage, type Raster } from "./raster"
import type { ReceiptLine } from "./receipt-lines"
import type { TextLine } from "./row-layout"

/** What a printer can print: a line in its own font, or dots. */
export type PrintBlock = { line: TextLine } | { raster: Raster }

/** Draws `lines` on paper of `widthDots`, and resolves with a base64 PNG at any scale. */
export type CaptureLines = (lines: readonly TextLine[], widthDots: number) => Promise<string>

// Limits the memory of one capture and the time for which decoding it blocks the app.
const MAX_LINES_PER_CAPTURE = 16

/** Returns `lines` with each run of adjacent bitmap lines collected into an array. */
function groupBitmapLines(lines: readonly ReceiptLine[]): (ReceiptLine | TextLine[])[] {
  const groups: (ReceiptLine | TextLine[])[] = []
  for (const line of lines) {
    const lastGroup = groups.at(-1)
    const isRunOpen = Array.isArray(lastGroup) && lastGroup.length < MAX_LINES_PER_CAPTURE
    if (line.kind !== "bitmap") groups.push(line)
    else if (isRunOpen) lastGroup.push(line)
    else groups.push([line])
  }
  return groups
}

function convertCapture(base64Png: string, width: number): Raster {
  const image = decodePng(base64Png)
  const height = Math.round((image.height * width) / image.width)
  return thresholdImage(resizeImage(image, { width, height }))
}

/** Replaces the logo and the bitmap lines of `lines` with rasters, one capture at a time. */
export async function rasterizeLines(
  lines: readonly ReceiptLine[],
  widthDots: number,
  captureLines: CaptureLines,
): Promise<PrintBlock[]> {
  const blocks: PrintBlock[] = []
  for (const group of groupBitmapLines(lines)) {
    if (Array.isArray(group)) {
      blocks.push({ raster: convertCapture(await captureLines(group, widthDots), widthDots) })
    } else if (group.kind === "logo") {
      const raster = getLogoRaster(group.uri)
      if (raster) blocks.push({ raster })
    } else {
      blocks.push({ line: group })
    }
  }
  return blocks
}
