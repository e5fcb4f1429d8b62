import { fromByteArray } from "base64-js"
import { DeviceEventEmitter } from "react-native"
import { waitForMilliseconds } from "@/lib/async"
import { enforceNativeTimeout } from "./native-timeout"
import {
  PrinterError,
  type PrinterDevice,
  type PrinterFailure,
  type PrinterTransport,
} from "./printer-transport"

const DEVICES_EVENT = "RNBLEPrinterDevices"
const SCAN_DURATION_MS = 15_000
// Includes the time that the user needs to enter a PIN.
const PAIRING_DURATION_MS = 60_000
// Covers both the SPP socket and the fallback socket.
const CONNECT_TIMEOUT_MS = 20_000
const CALL_TIMEOUT_MS = 10_000
const BYTES_PER_MS = 16
// The time that written bytes are given to leave the phone before their socket is closed.
const FLUSH_DURATION_MS = 2000

const FAILURES_BY_CODE: Partial<Record<string, PrinterFailure>> = {
  E_BLUETOOTH_OFF: "off",
  E_PERMISSION_DENIED: "denied",
  E_PAIRING_FAILED: "pairing_failed",
}

type SppDevice = { address: string; name: string | null; isImagingDevice: boolean }

/** The methods of `NativeModules.RNBLEPrinter` that the app uses. The patch adds all but the last. */
type SppModule = {
  discoverDevices(timeoutMs: number): Promise<SppDevice[]>
  pairDevice(address: string, timeoutMs: number): Promise<void>
  connectDevice(address: string): Promise<void>
  writeBytes(base64Data: string): Promise<void>
  closeConn(): void
}

/** Omits devices that have no name and do not report a printer's device class. */
function toPrinterDevices(devices: SppDevice[]): PrinterDevice[] {
  return devices
    .filter(({ name, isImagingDevice }) => name || isImagingDevice)
    .map(({ address, name, isImagingDevice }) => ({
      id: address,
      name: name || address,
      isKnownPrinter: isImagingDevice,
    }))
}

function throwPrinterError({ code = "", message }: Error & { code?: string }): never {
  throw new PrinterError(FAILURES_BY_CODE[code] ?? "unreachable", message)
}

/** The Android transport: the Serial Port Profile of Bluetooth Classic. */
export function createSppTransport(nativeModule: SppModule): PrinterTransport {
  let flushDelay = Promise.resolve()

  // Closing the socket also aborts a native call that is still blocked after its timeout.
  function closeAndThrow(error: Error): never {
    nativeModule.closeConn()
    throwPrinterError(error)
  }

  return {
    scan(onUpdate) {
      const subscription = DeviceEventEmitter.addListener(DEVICES_EVENT, (devices: SppDevice[]) =>
        onUpdate?.(toPrinterDevices(devices)),
      )
      const call = nativeModule.discoverDevices(SCAN_DURATION_MS)
      return enforceNativeTimeout("scan", SCAN_DURATION_MS + CALL_TIMEOUT_MS, call)
        .then(toPrinterDevices, throwPrinterError)
        .finally(() => subscription.remove())
    },

    async connect(id) {
      // `connectDevice` replaces the socket, which would cut the previous job short.
      await flushDelay
      const pairCall = nativeModule.pairDevice(id, PAIRING_DURATION_MS)
      await enforceNativeTimeout("pair", PAIRING_DURATION_MS + CALL_TIMEOUT_MS, pairCall)
        .then(() =>
          enforceNativeTimeout("connect", CONNECT_TIMEOUT_MS, nativeModule.connectDevice(id)),
        )
        .catch(closeAndThrow)
    },

    async write(bytes) {
      const call = nativeModule.writeBytes(fromByteArray(bytes))
      await enforceNativeTimeout("write", CALL_TIMEOUT_MS, call).catch(closeAndThrow)
      flushDelay = waitForMilliseconds(FLUSH_DURATION_MS)
      // A printer without flow control drops bytes that arrive faster than it prints.
      await waitForMilliseconds(Math.ceil(bytes.length / BYTES_PER_MS))
    },

    async disconnect() {
      await flushDelay
      nativeModule.closeConn()
    },
  }
}
