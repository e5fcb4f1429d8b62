import UPNG from "upng-js"

/** Returns a base64 PNG whose left half is black and whose right half is white. */
function createHalfBlackPng(width, height) {
  const rgba = new Uint8Array(width * height * 4).fill(255)
  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex += 1) {
    if (pixelIndex % width < width / 2) rgba.fill(0, pixelIndex * 4, pixelIndex * 4 + 3)
  }
  return Buffer.from(UPNG.encode([rgba.buffer], width, height, 0)).toString("base64")
}

export const LOGO_URI = `data:image/png;base64,${createHalfBlackPng(64, 64)}`

export function createFakeImageService() {
  return {
    pickLogo: jest.fn(async () => LOGO_URI),
    captureView: jest.fn(async () => createHalfBlackPng(384, 40)),
  }
}
