import AsyncStorage from "@react-native-async-storage/async-storage"
import { createNativeBillingService } from "./billing/native-billing"
import { nativeControls } from "./controls"
import { createNativeFileService } from "./files"
import { createNativeImageService } from "./images"
import { createNativeLayoutDirectionService } from "./layout-direction"
import { createNativeLinkService } from "./links"
import { createNativePrintingServices } from "./printing/native-printing"
import type { Services } from "./services"
import { createNativeSystemService } from "./system"

export function createNativeServices(): Services {
  return {
    storage: AsyncStorage,
    clock: { now: () => new Date() },
    system: createNativeSystemService(),
    billing: createNativeBillingService(),
    ...createNativePrintingServices(),
    files: createNativeFileService(),
    images: createNativeImageService(),
    links: createNativeLinkService(),
    layoutDirection: createNativeLayoutDirectionService(),
    controls: nativeControls,
  }
}
