import { waitForMilliseconds } from "@/lib/async"
import type { BluetoothService, BluetoothState } from "@/services/printing/bluetooth-service"
import {
  PrinterError,
  type PrinterDevice,
  type PrinterTransport,
} from "@/services/printing/printer-transport"

/** `off` and `denied` describe the phone's Bluetooth. `unreachable` is a printer switched off. */
export const PRINTER_MODES = ["ready", "off", "denied", "unreachable", "slow"] as const
export type PrinterMode = (typeof PRINTER_MODES)[number]

const SLOW_DELAYS_MS = { scan: 3000, connect: 3000, write: 1500 }

const NEARBY_DEVICES: PrinterDevice[] = [
  { id: "printer-1", name: "MTP-II", isKnownPrinter: true },
  { id: "printer-2", name: "XP-P810", isKnownPrinter: true },
  { id: "earphones-1", name: "Redmi Buds 6", isKnownPrinter: false },
]

type FakePrinter = PrinterTransport & {
  /** Returns the bytes received after each `connect` that was followed by a write. */
  getReceivedJobs(): Uint8Array[]
  getConnectedDeviceId(): string | null
  setMode(mode: PrinterMode): void
  /** Drops the connection once, after `byteCount` more bytes have been received. */
  failAfterBytes(byteCount: number): void
}

type FakePrintingServices = { printer: FakePrinter; bluetooth: BluetoothService }

export function createFakePrintingServices(initialMode: PrinterMode): FakePrintingServices {
  const powerListeners = new Set<() => void>()
  const jobs: number[][] = []
  let mode = initialMode
  let connection: { deviceId: string; receivedBytes: number[] } | null = null
  let bytesUntilFailure = Infinity

  const isReachable = () => mode === "ready" || mode === "slow"
  const getState = async (): Promise<BluetoothState> =>
    mode === "off" || mode === "denied" ? mode : "ready"

  async function simulateLatency(operation: keyof typeof SLOW_DELAYS_MS) {
    if (mode === "slow") await waitForMilliseconds(SLOW_DELAYS_MS[operation])
  }

  const printer: FakePrinter = {
    async scan(onUpdate) {
      const devices = isReachable() ? NEARBY_DEVICES : []
      await simulateLatency("scan")
      onUpdate?.(devices.slice(0, 1))
      await simulateLatency("scan")
      return devices
    },

    async connect(deviceId) {
      connection = null
      await simulateLatency("connect")
      if (!isReachable()) throw new Error(`Device ${deviceId} is not reachable in mode ${mode}`)
      if (deviceId === "earphones-1") {
        throw new PrinterError("unsupported", `Device ${deviceId} is not a printer`)
      }
      connection = { deviceId, receivedBytes: [] }
      jobs.push(connection.receivedBytes)
    },

    async write(bytes) {
      await simulateLatency("write")
      if (!connection || !isReachable()) throw new Error(`No connection in mode ${mode}`)
      for (const byte of bytes.subarray(0, bytesUntilFailure)) connection.receivedBytes.push(byte)
      bytesUntilFailure -= bytes.length
      if (bytesUntilFailure >= 0) return

      bytesUntilFailure = Infinity
      connection = null
      throw new Error(`The connection dropped during a write of ${bytes.length} bytes`)
    },

    async disconnect() {
      connection = null
    },

    getReceivedJobs: () => jobs.filter((job) => job.length > 0).map((job) => Uint8Array.from(job)),
    getConnectedDeviceId: () => connection?.deviceId ?? null,

    setMode(newMode) {
      const hasPowerChanged = (mode === "off") !== (newMode === "off")
      mode = newMode
      if (hasPowerChanged) powerListeners.forEach((listener) => listener())
    },

    failAfterBytes(byteCount) {
      bytesUntilFailure = byteCount
    },
  }

  const bluetooth: BluetoothService = {
    permissionName: "nearby_devices",
    ensureBluetoothAccess: getState,
    getState,
    subscribeToPowerChange(listener) {
      powerListeners.add(listener)
      return () => void powerListeners.delete(listener)
    },
  }

  return { printer, bluetooth }
}
