import { fromByteArray } from "base64-js"
import UPNG from "upng-js"
import { WHITE, type GrayImage, type ImageSize } from "./gray-image"

export const DOTS_PER_BYTE = 8
const DITHER_THRESHOLD = 128
// Above the midpoint, so the antialiased dots and joins of Urdu letters print.
const TEXT_THRESHOLD = 160

/** One bit per dot, set for black, most significant first. Each row starts on a new byte. */
export type Raster = ImageSize & { bytesPerRow: number; bytes: Uint8Array }

function createBlankRaster({ width, height }: ImageSize): Raster {
  const bytesPerRow = Math.ceil(width / DOTS_PER_BYTE)
  return { width, height, bytesPerRow, bytes: new Uint8Array(bytesPerRow * height) }
}

/** Converts text to dots. Dithering would add noise to the edges of its letters. */
export function thresholdImage({ width, height, pixels }: GrayImage): Raster {
  const raster = createBlankRaster({ width, height })
  const { bytes, bytesPerRow } = raster
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const isBlack = pixels[y * width + x]! < TEXT_THRESHOLD
      if (isBlack) bytes[y * bytesPerRow + (x >> 3)]! |= 0x80 >> (x & 7)
    }
  }
  return raster
}

/** Converts a grayscale image to dots by Floyd–Steinberg error diffusion. */
export function ditherImage({ width, height, pixels }: GrayImage): Raster {
  const raster = createBlankRaster({ width, height })
  const { bytes, bytesPerRow } = raster
  // The error of each column: of the current row before `x`, and of the row above from `x` on.
  const errors = new Int16Array(width + 1)

  for (let y = 0; y < height; y += 1) {
    let left = 0
    let aboveLeft = 0
    let above = errors[0]!
    for (let x = 0; x < width; x += 1) {
      const aboveRight = errors[x + 1]!
      const diffusedError = (7 * left + aboveLeft + 5 * above + 3 * aboveRight + 8) >> 4
      const luminance = pixels[y * width + x]! + diffusedError
      const isBlack = luminance < DITHER_THRESHOLD
      if (isBlack) bytes[y * bytesPerRow + (x >> 3)]! |= 0x80 >> (x & 7)

      left = isBlack ? luminance : luminance - WHITE
      errors[x] = left
      aboveLeft = above
      above = aboveRight
    }
  }
  return raster
}

/** Returns a PNG data URI that shows `raster` on a screen. */
export function convertToPngUri({ width, height, bytesPerRow, bytes }: Raster): string {
  const rgba = new Uint8Array(width * height * 4).fill(WHITE)
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const offset = (y * width + x) * 4
      const isBlack = bytes[y * bytesPerRow + (x >> 3)]! & (0x80 >> (x & 7))
      if (isBlack) rgba.fill(0, offset, offset + 3)
    }
  }
  const png = new Uint8Array(UPNG.encode([rgba.buffer], width, height, 0))
  return `data:image/png;base64,${fromByteArray(png)}`
}
