import BleManager, { type Peripheral } from "react-native-ble-manager"
import { waitForMilliseconds } from "@/lib/async"
import { enforceNativeTimeout } from "./native-timeout"
import { PrinterError, type PrinterDevice, type PrinterTransport } from "./printer-transport"

const SCAN_DURATION_MS = 6000
const SCAN_UPDATE_INTERVAL_MS = 500
const CONNECT_TIMEOUT_MS = 10_000
const CALL_TIMEOUT_MS = 5000
const ACKNOWLEDGED_CHUNK_LENGTH = 100
const UNACKNOWLEDGED_WRITE_INTERVAL_MS = 20

/** The characteristic that accepts ESC/POS, by service UUID. The library reports lowercase. */
const WRITE_CHARACTERISTICS = new Map([
  ["18f0", "2af1"],
  ["49535343-fe7d-4ae5-8fa9-9fafd205e455", "49535343-8841-43f4-a8d4-ecbe34729bb3"],
  ["e7810a71-73ae-499d-8c15-faa9aef0c3f2", "bef8d6c9-9c21-4c9e-b632-bd58c1009f9f"],
  ["ff00", "ff02"],
  ["ffe0", "ffe1"],
])

type WriteChannel = { chunkLength: number; writeChunk(chunk: number[]): Promise<void> }

/** Omits peripherals that have no name, which the user could not tell apart. */
function toPrinterDevices(peripherals: Peripheral[]): PrinterDevice[] {
  // `advertising` is absent from a peripheral that was connected by ID, despite its type.
  return peripherals.flatMap(({ id, name: cachedName, advertising }) => {
    const name = advertising?.localName || cachedName
    const serviceUuids = advertising?.serviceUUIDs ?? []
    const isKnownPrinter = serviceUuids.some((uuid) =>
      WRITE_CHARACTERISTICS.has(uuid.toLowerCase()),
    )
    return name ? [{ id, name, isKnownPrinter }] : []
  })
}

async function openWriteChannel(id: string): Promise<WriteChannel> {
  await BleManager.connect(id)
  const { characteristics = [] } = await BleManager.retrieveServices(id)
  const [target] = [...WRITE_CHARACTERISTICS].flatMap(([serviceUuid, characteristicUuid]) =>
    characteristics.filter(
      ({ service, characteristic, properties }) =>
        service === serviceUuid &&
        characteristic === characteristicUuid &&
        (properties.Write || properties.WriteWithoutResponse),
    ),
  )
  if (!target) {
    throw new PrinterError("unsupported", `Peripheral ${id} has no ESC/POS write characteristic`)
  }

  const { service, characteristic, properties } = target
  if (properties.Write) {
    return {
      chunkLength: ACKNOWLEDGED_CHUNK_LENGTH,
      writeChunk: (chunk) => BleManager.write(id, service, characteristic, chunk, chunk.length),
    }
  }
  return {
    chunkLength: await BleManager.getMaximumWriteValueLengthForWithoutResponse(id),
    async writeChunk(chunk) {
      await BleManager.writeWithoutResponse(id, service, characteristic, chunk, chunk.length)
      await waitForMilliseconds(UNACKNOWLEDGED_WRITE_INTERVAL_MS)
    },
  }
}

/** The iOS transport: Bluetooth Low Energy. `BluetoothService` must have started `BleManager`. */
export function createBleTransport(): PrinterTransport {
  let peripheralId: string | null = null
  let channel: WriteChannel | null = null

  async function disconnect() {
    if (peripheralId === null) return
    const call = BleManager.disconnect(peripheralId)
    peripheralId = null
    channel = null
    // The library rejects for a peripheral that it no longer knows, which is then disconnected.
    await enforceNativeTimeout("disconnect", CALL_TIMEOUT_MS, call).catch(() => {})
  }

  async function disconnectAndRethrow(error: unknown): Promise<never> {
    await disconnect()
    throw error
  }

  return {
    disconnect,

    async scan(onUpdate) {
      let devices: PrinterDevice[] = []
      // Many printers advertise no service, so the scan has no service filter.
      const scanCall = BleManager.scan({ seconds: SCAN_DURATION_MS / 1000 })
      await enforceNativeTimeout("scan", CALL_TIMEOUT_MS, scanCall)
      for (let elapsedMs = 0; elapsedMs < SCAN_DURATION_MS; elapsedMs += SCAN_UPDATE_INTERVAL_MS) {
        await waitForMilliseconds(SCAN_UPDATE_INTERVAL_MS)
        const listCall = BleManager.getDiscoveredPeripherals()
        devices = toPrinterDevices(await enforceNativeTimeout("scan", CALL_TIMEOUT_MS, listCall))
        onUpdate?.(devices)
      }
      return devices
    },

    async connect(id) {
      if (id !== peripheralId) await disconnect()
      peripheralId = id
      // Core Bluetooth keeps trying to connect until `disconnect` cancels the attempt.
      channel = await enforceNativeTimeout(
        "connect",
        CONNECT_TIMEOUT_MS,
        openWriteChannel(id),
      ).catch(disconnectAndRethrow)
    },

    // Chunks that the library splits itself stay queued after a disconnect and corrupt a retry.
    async write(bytes) {
      if (!channel) throw new PrinterError("unreachable", "write requires a connected peripheral")
      const { chunkLength, writeChunk } = channel
      for (let offset = 0; offset < bytes.length; offset += chunkLength) {
        const call = writeChunk(Array.from(bytes.subarray(offset, offset + chunkLength)))
        await enforceNativeTimeout("write", CALL_TIMEOUT_MS, call).catch(disconnectAndRethrow)
      }
    },
  }
}
