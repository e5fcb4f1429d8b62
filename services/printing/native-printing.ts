import { NativeModules, Platform } from "react-native"
import type { Services } from "../services"
import { createBleTransport } from "./ble-transport"
import { createNativeBluetoothService } from "./native-bluetooth"
import { createSppTransport } from "./spp-transport"

export function createNativePrintingServices(): Pick<Services, "printer" | "bluetooth"> {
  // The printer library's JavaScript throws on import on iOS, where the library is not linked.
  const printer =
    Platform.OS === "android"
      ? createSppTransport(NativeModules.RNBLEPrinter)
      : createBleTransport()
  return { printer, bluetooth: createNativeBluetoothService() }
}
