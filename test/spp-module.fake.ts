import { createNativeError } from "./native-results"
const NEARBY_PRINTER = { address: "00:11:22:33:44:55", name: "MTP-II", isImagingDevice: true }

/** A fake of the patched `NativeModules.RNBLEPrinter`. */
export function createFakeSppModule(devices = [NEARBY_PRINTER]) {
  const fake = {
    isSocketOpen: false,
    receivedBytes: [],
    discoverDevices: jest.fn(async () => devices),
    pairDevice: jest.fn(async () => {}),
    connectDevice: jest.fn(async (address) => {
      fake.isSocketOpen = devices.some((device) => device.address === address)
      if (!fake.isSocketOpen) throw createNativeError("E_UNREACHABLE")
    }),
    writeBytes: jest.fn(async (base64Data) => {
      if (!fake.isSocketOpen) throw createNativeError("E_UNREACHABLE")
      fake.receivedBytes.push(...Buffer.from(base64Data, "base64"))
    }),
    closeConn() {
      fake.isSocketOpen = false
    },
  }
  return fake
}
