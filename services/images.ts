import { ImageManipulator, SaveFormat } from "expo-image-manipulator"
import { launchImageLibraryAsync } from "expo-image-picker"
import type { View } from "react-native"
import { captureRef } from "react-native-view-shot"

const LOGO_SIZE_PX = 256

export type ImageService = {
  /** Resolves with a PNG data URI of at most 256 pixels a side, or null if the user cancels. */
  pickLogo(): Promise<string | null>
  /** Resolves with a base64 PNG of `view`. */
  captureView(view: View): Promise<string>
}

async function pickLogo(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" })
  const asset = assets?.[0]
  if (!asset) return null

  const size = asset.width >= asset.height ? { width: LOGO_SIZE_PX } : { height: LOGO_SIZE_PX }
  const image = await ImageManipulator.manipulate(asset.uri).resize(size).renderAsync()
  const { base64 } = await image.saveAsync({ format: SaveFormat.PNG, base64: true })
  return `data:image/png;base64,${base64}`
}

function waitForFrame(): Promise<number> {
  return new Promise((resolve) => requestAnimationFrame(resolve))
}

async function captureView(view: View): Promise<string> {
  // A view that has just been laid out is mounted in the next frame, and drawn by the one after.
  await waitForFrame()
  await waitForFrame()
  // Without useRenderInContext, iOS cannot capture a view that is taller than the screen.
  return captureRef(view, { format: "png", result: "base64", useRenderInContext: true })
}

export function createNativeImageService(): ImageService {
  return { pickLogo, captureView }
}
