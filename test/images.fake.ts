import UPNG from "upng-js"

export const BLACK_PIXEL = [0, 0, 0, 255]
export const WHITE_PIXEL = [255, 255, 255, 255]

/** Returns a base64 PNG. `getPixel(x, y)` returns RGBA; by default the left half is black. */
export function createPng(
  width,
  height,
  getPixel = (x) => (x < width / 2 ? BLACK_PIXEL : WHITE_PIXEL),
) {
  const rgba = new Uint8Array(width * height * 4)
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) rgba.set(getPixel(x, y), (y * width + x) * 4)
  }
  return Buffer.from(UPNG.encode([rgba.buffer], width, height, 0)).toString("base64")
}

export function createPngUri(width, height, getPixel) {
  return `data:image/png;base64,${createPng(width, height, getPixel)}`
}

export const LOGO_URI = createPngUri(64, 64)
export const CAPTURED_PNG = createPng(384, 40)

export function createFakeImageService() {
  return {
    pickLogo: jest.fn(async () => LOGO_URI),
    captureView: jest.fn(async () => CAPTURED_PNG),
  }
}
