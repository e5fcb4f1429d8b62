import { createStore, type StoreApi } from "zustand/vanilla"
import { createTaskQueue } from "@/lib/async"
import { selectPaperWidth } from "@/lib/receipt/paper"
import type { BluetoothState } from "@/services/printing/bluetooth-service"
import {
  getPrinterFailure,
  PrinterError,
  type PrinterDevice,
  type PrinterFailure,
} from "@/services/printing/printer-transport"
import type { Services } from "@/services/services"
import type { ShopStore } from "./shop-store"

// Progress is reported after each write of this many bytes.
const WRITE_LENGTH = 1000

type ProgressListener = (fraction: number) => void

export type ConnectionState = {
  connection: "disconnected" | "connecting" | "connected"
  /** Why the latest operation failed. */
  failure: PrinterFailure | null
  scanStatus: "idle" | "scanning" | "finished"
  devices: PrinterDevice[]
  pairingDeviceId: string | null
  isSetupFocused: boolean
  /** Clears earlier scan results and calls `checkPrinter`. */
  openSetup(): Promise<void>
  setSetupFocused(isSetupFocused: boolean): void
  /** Checks Bluetooth and connects to the paired printer, if there is one. */
  checkPrinter(): Promise<void>
  scanForPrinters(): Promise<void>
  /** Connects to the paired printer, or scans if there is none. */
  findPrinter(): Promise<void>
  /** Records `state`, and calls `findPrinter` if Bluetooth has become usable. */
  applyBluetoothState(state: BluetoothState): Promise<void>
  /** Connects to `device`, and stores it as the paired printer if that succeeds. */
  pairPrinter(device: PrinterDevice): Promise<void>
  forgetPrinter(): Promise<void>
  /** Connects to `deviceId` and writes `bytes`. Resolves with the failure, or null on success. */
  sendBytes(
    deviceId: string,
    bytes: Uint8Array,
    onProgress: ProgressListener,
  ): Promise<PrinterFailure | null>
}

export type ConnectionStore = StoreApi<ConnectionState>

export function isBluetoothFailure(failure: string | null): failure is "off" | "denied" {
  return failure === "off" || failure === "denied"
}

/** Creates the store that makes every call to the `PrinterTransport`. */
export function createConnectionStore(
  { printer, bluetooth }: Pick<Services, "printer" | "bluetooth">,
  shopStore: ShopStore,
): ConnectionStore {
  const getPairedPrinter = () => shopStore.getState().document.printer
  // Operations run one at a time, so that nothing replaces the connection during a job.
  const runExclusively = createTaskQueue()

  async function writeBytes(bytes: Uint8Array, onProgress: ProgressListener) {
    for (let offset = 0; offset < bytes.length; offset += WRITE_LENGTH) {
      const chunk = bytes.subarray(offset, offset + WRITE_LENGTH)
      await printer.write(chunk).catch((error: unknown) => {
        throw new PrinterError("interrupted", `Write at offset ${offset} failed: ${error}`)
      })
      onProgress((offset + chunk.length) / bytes.length)
    }
  }

  return createStore<ConnectionState>()((set, get) => {
    /** Runs `operation` if Bluetooth is usable. Records and returns the failure, if any. */
    async function runWithBluetooth(operation?: () => Promise<void>) {
      set({ failure: null })
      try {
        const state = await bluetooth.ensureBluetoothAccess()
        if (state !== "ready") throw new PrinterError(state, `Bluetooth state is ${state}`)
        await operation?.()
        return null
      } catch (error) {
        const failure = getPrinterFailure(error)
        set({ failure, connection: "disconnected" })
        return failure
      }
    }

    function runWithConnection(deviceId: string, operation?: () => Promise<void>) {
      return runExclusively(() => {
        set({ connection: "connecting" })
        return runWithBluetooth(async () => {
          await printer.connect(deviceId)
          set({ connection: "connected" })
          await operation?.()
        })
      })
    }

    return {
      connection: "disconnected",
      failure: null,
      scanStatus: "idle",
      devices: [],
      pairingDeviceId: null,
      isSetupFocused: false,

      openSetup() {
        if (get().scanStatus === "finished") set({ scanStatus: "idle", devices: [] })
        return get().checkPrinter()
      },

      setSetupFocused: (isSetupFocused) => set({ isSetupFocused }),

      async checkPrinter() {
        const pairedPrinter = getPairedPrinter()
        await (pairedPrinter ? runWithConnection(pairedPrinter.deviceId) : runWithBluetooth())
      },

      async scanForPrinters() {
        if (get().scanStatus === "scanning") return
        set({ scanStatus: "scanning", devices: [] })
        const setDevices = (devices: PrinterDevice[]) => set({ devices })
        const failure = await runWithBluetooth(() => printer.scan(setDevices).then(setDevices))
        set(failure ? { scanStatus: "idle", devices: [] } : { scanStatus: "finished" })
      },

      findPrinter: () => (getPairedPrinter() ? get().checkPrinter() : get().scanForPrinters()),

      async applyBluetoothState(state) {
        if (state !== "ready") set({ failure: state, connection: "disconnected" })
        else if (isBluetoothFailure(get().failure)) await get().findPrinter()
      },

      async pairPrinter({ id: deviceId, name }) {
        if (get().pairingDeviceId !== null) return
        set({ pairingDeviceId: deviceId })
        const failure = await runWithConnection(deviceId)
        if (!failure) {
          const { document, setPrinter } = shopStore.getState()
          setPrinter({ deviceId, name, paperWidthMm: selectPaperWidth(document) })
        }
        set({ pairingDeviceId: null })
      },

      forgetPrinter() {
        shopStore.getState().setPrinter(undefined)
        return runExclusively(async () => {
          const { failure } = get()
          set({ connection: "disconnected", failure: isBluetoothFailure(failure) ? failure : null })
          await printer.disconnect()
        })
      },

      sendBytes: (deviceId, bytes, onProgress) =>
        runWithConnection(deviceId, () => writeBytes(bytes, onProgress)),
    }
  })
}
