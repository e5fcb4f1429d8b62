import { toByteArray } from "base64-js"
import { decodePng, resizeImage, type ImageSize } from "./gray-image"
import { convertToPngUri, ditherImage, type Raster } from "./raster"

// 32 by 18 mm.
const MAX_WIDTH_DOTS = 256
const MAX_HEIGHT_DOTS = 144
// A picked logo is 256 pixels a side. An edited backup can hold one too large to decode in memory.
const MAX_SOURCE_SIZE_PX = 1024
// The PNG signature and the start of the IHDR chunk, up to its width and height, in base64.
const PNG_HEADER = /^iVBORw0KGgoAAAANSUhEU[A-Za-z\d+/]{11}/
const WIDTH_OFFSET = 16
const HEIGHT_OFFSET = 20

/** Caches the result of `compute` for the most recent URI. A shop has one logo. */
function memoizeLastUri<Output>(compute: (uri: string) => Output): (uri: string) => Output {
  let cached: { uri: string; output: Output } | undefined
  return (uri) => {
    if (cached?.uri !== uri) cached = { uri, output: compute(uri) }
    return cached.output
  }
}

function getBase64Data(dataUri: string): string {
  return dataUri.slice(dataUri.indexOf(",") + 1)
}

/** Returns the printed size in dots without decoding the logo, or null if it is not printable. */
export function getLogoSize(logoUri: string): ImageSize | null {
  const base64Header = PNG_HEADER.exec(getBase64Data(logoUri))?.[0]
  if (!base64Header) return null
  const header = new DataView(toByteArray(base64Header).buffer)
  const width = header.getUint32(WIDTH_OFFSET)
  const height = header.getUint32(HEIGHT_OFFSET)
  if (Math.max(width, height) > MAX_SOURCE_SIZE_PX) return null

  const scale = Math.min(1, MAX_WIDTH_DOTS / width, MAX_HEIGHT_DOTS / height)
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  }
}

/** Returns the dithered logo, or null if it is damaged, which must not stop a receipt printing. */
export const getLogoRaster = memoizeLastUri((logoUri): Raster | null => {
  const size = getLogoSize(logoUri)
  if (!size) return null
  try {
    return ditherImage(resizeImage(decodePng(getBase64Data(logoUri)), size))
  } catch {
    return null
  }
})

/** Returns an image of the logo as it prints. */
export const getLogoPreviewUri = memoizeLastUri((logoUri): string | null => {
  const raster = getLogoRaster(logoUri)
  return raster && convertToPngUri(raster)
})
