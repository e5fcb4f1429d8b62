import { toByteArray } from "base64-js"
import UPNG from "upng-js"

export const WHITE = 255

export type ImageSize = { width: number; height: number }

/** One byte per pixel, row by row, from 0 (black) to `WHITE`. */
export type GrayImage = ImageSize & { pixels: Uint8Array }

/** Converts `rgba` to luminance over a white background, so transparent pixels do not print. */
export function convertToGray(rgba: Uint8Array, { width, height }: ImageSize): GrayImage {
  const pixels = new Uint8Array(width * height)
  for (let index = 0, offset = 0; index < pixels.length; index += 1, offset += 4) {
    // The Rec. 601 weights, in 256ths.
    const luminance = (77 * rgba[offset]! + 150 * rgba[offset + 1]! + 29 * rgba[offset + 2]!) >> 8
    pixels[index] = WHITE - ((WHITE - luminance) * rgba[offset + 3]!) / WHITE
  }
  return { width, height, pixels }
}

export function decodePng(base64Png: string): GrayImage {
  const png = UPNG.decode(toByteArray(base64Png).buffer as ArrayBuffer)
  return convertToGray(new Uint8Array(UPNG.toRGBA8(png)[0]!), png)
}

/** Gives each new pixel the mean of the pixels of `image` that it covers, so thin strokes remain. */
export function resizeImage(image: GrayImage, { width, height }: ImageSize): GrayImage {
  if (width === image.width && height === image.height) return image
  const pixels = new Uint8Array(width * height)

  for (let y = 0; y < height; y += 1) {
    const top = Math.floor((y * image.height) / height)
    const bottom = Math.max(top + 1, Math.floor(((y + 1) * image.height) / height))
    for (let x = 0; x < width; x += 1) {
      const left = Math.floor((x * image.width) / width)
      const right = Math.max(left + 1, Math.floor(((x + 1) * image.width) / width))
      let sum = 0
      for (let sourceY = top; sourceY < bottom; sourceY += 1) {
        for (let sourceX = left; sourceX < right; sourceX += 1) {
          sum += image.pixels[sourceY * image.width + sourceX]!
        }
      }
      pixels[y * width + x] = sum / ((bottom - top) * (right - left))
    }
  }
  return { width, height, pixels }
}
