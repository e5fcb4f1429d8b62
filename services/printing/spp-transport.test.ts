import { DeviceEventEmitter } from "react-native"
import { createNativeError, createPendingPromise } from "@/test/native-results"
import { EVERY_BYTE_VALUE } from "@/test/printer-fixtures"
import { runTimersUntilSettled } from "@/test/run-timers"
import { createFakeSppModule } from "@/test/spp-module.fake"
import { createSppTransport } from "./spp-transport"

const ADDRESS = "00:11:22:33:44:55"

function createTransport(devices) {
  const nativeModule = createFakeSppModule(devices)
  return { nativeModule, transport: createSppTransport(nativeModule) }
}

async function createConnectedTransport() {
  const { nativeModule, transport } = createTransport()
  await transport.connect(ADDRESS)
  return { nativeModule, transport }
}

beforeEach(() => {
  jest.useFakeTimers()
})

describe("scan", () => {
  it("lists named devices and unnamed printers", async () => {
    const { transport } = createTransport([
      { address: "A", name: "Redmi Buds 6", isImagingDevice: false },
      { address: "B", name: null, isImagingDevice: true },
      { address: "C", name: null, isImagingDevice: false },
    ])

    expect(await transport.scan()).toEqual([
      { id: "A", name: "Redmi Buds 6", isKnownPrinter: false },
      { id: "B", name: "B", isKnownPrinter: true },
    ])
  })

  it("resolves with no devices if none is nearby", async () => {
    expect(await createTransport([]).transport.scan()).toEqual([])
  })

  it("reports partial results only until the scan ends", async () => {
    const onUpdate = jest.fn()
    const devices = [{ address: "A", name: "MTP-II", isImagingDevice: true }]

    const scanPromise = createTransport().transport.scan(onUpdate)
    DeviceEventEmitter.emit("RNBLEPrinterDevices", devices)
    await scanPromise
    DeviceEventEmitter.emit("RNBLEPrinterDevices", devices)

    expect(onUpdate.mock.calls).toEqual([[[{ id: "A", name: "MTP-II", isKnownPrinter: true }]]])
  })
})

describe("connect", () => {
  it("rejects with unreachable if the printer is switched off", async () => {
    const { transport } = createTransport([])

    await expect(transport.connect(ADDRESS)).rejects.toMatchObject({ failure: "unreachable" })
  })

  it.each([
    ["E_BLUETOOTH_OFF", "off"],
    ["E_PERMISSION_DENIED", "denied"],
    ["E_PAIRING_FAILED", "pairing_failed"],
  ])("maps the native code %s to %s", async (code, failure) => {
    const { nativeModule, transport } = createTransport()
    nativeModule.pairDevice.mockRejectedValue(createNativeError(code))

    await expect(transport.connect(ADDRESS)).rejects.toMatchObject({ failure })
  })

  it("replaces the socket no sooner than 2 seconds after a write", async () => {
    const { transport } = await createConnectedTransport()
    const startTimeMs = Date.now()

    const connectPromise = transport.write(EVERY_BYTE_VALUE).then(() => transport.connect(ADDRESS))
    const endTimeMs = await runTimersUntilSettled(connectPromise.then(Date.now))

    expect(endTimeMs - startTimeMs).toBe(2000)
  })
})

describe("write", () => {
  it("delivers every byte value unchanged", async () => {
    const { nativeModule, transport } = await createConnectedTransport()

    await runTimersUntilSettled(transport.write(EVERY_BYTE_VALUE))

    expect(nativeModule.receivedBytes).toEqual([...EVERY_BYTE_VALUE])
  })

  it("keeps the socket open after the last write", async () => {
    const { nativeModule, transport } = await createConnectedTransport()

    await runTimersUntilSettled(transport.write(EVERY_BYTE_VALUE))

    expect(nativeModule.isSocketOpen).toBe(true)
  })

  it("waits 1 ms for every 16 bytes", async () => {
    const { transport } = await createConnectedTransport()
    const startTimeMs = Date.now()

    const endTimeMs = await runTimersUntilSettled(transport.write(EVERY_BYTE_VALUE).then(Date.now))

    expect(endTimeMs - startTimeMs).toBe(16)
  })

  it("closes the socket after a timeout", async () => {
    const { nativeModule, transport } = await createConnectedTransport()
    nativeModule.writeBytes.mockReturnValue(createPendingPromise())

    await runTimersUntilSettled(transport.write(EVERY_BYTE_VALUE).catch(() => {}))

    expect(nativeModule.isSocketOpen).toBe(false)
  })
})

it.each([
  ["discoverDevices", (transport) => transport.scan()],
  ["pairDevice", (transport) => transport.connect(ADDRESS)],
  ["connectDevice", (transport) => transport.connect(ADDRESS)],
  ["writeBytes", (transport) => transport.write(EVERY_BYTE_VALUE)],
])("rejects with unreachable if %s never settles", async (methodName, callTransport) => {
  const { nativeModule, transport } = createTransport()
  nativeModule[methodName].mockReturnValue(createPendingPromise())

  await expect(runTimersUntilSettled(callTransport(transport))).rejects.toMatchObject({
    failure: "unreachable",
  })
})
