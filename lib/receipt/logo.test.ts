import { createPngUri } from "@/test/images.fake"
import { getLogoPreviewUri, getLogoRaster, getLogoSize } from "./logo"

it.each([
  [256, 256, { width: 144, height: 144 }],
  [512, 128, { width: 256, height: 64 }],
  [100, 50, { width: 100, height: 50 }],
  [1, 512, { width: 1, height: 144 }],
])("fits a logo of %i by %i pixels into %j", (width, height, expectedSize) => {
  expect(getLogoSize(createPngUri(width, height))).toEqual(expectedSize)
})

it("reuses the raster of an unchanged logo", () => {
  const firstRaster = getLogoRaster(createPngUri(64, 64))

  expect(getLogoRaster(createPngUri(64, 64)).bytes).toBe(firstRaster.bytes)
})

it("replaces the cached raster when the logo changes", () => {
  getLogoRaster(createPngUri(64, 64))

  expect(getLogoRaster(createPngUri(80, 64)).width).toBe(80)
})

it("previews exactly the dots that print", () => {
  const logoUri = createPngUri(60, 40, (x) => [4 * x, 4 * x, 4 * x, 255])
  const printedRaster = getLogoRaster(logoUri)

  expect(getLogoRaster(getLogoPreviewUri(logoUri)).bytes).toEqual(printedRaster.bytes)
})
