import { buildPeripheral, installFakeBleManager } from "@/test/ble-manager.fake"
import { EVERY_BYTE_VALUE } from "@/test/printer-fixtures"
import { runTimersUntilSettled } from "@/test/run-timers"
import { createBleTransport } from "./ble-transport"

const UNACKNOWLEDGED_PROPERTIES = { WriteWithoutResponse: "WriteWithoutResponse" }

function buildPrinter(service, characteristic, properties = { Write: "Write" }) {
  return buildPeripheral({ characteristics: [{ service, characteristic, properties }] })
}

function createTransport(peripherals) {
  return { bleManager: installFakeBleManager({ peripherals }), transport: createBleTransport() }
}

/** Writes every byte value to `peripheral` and returns the fake native module. */
async function writeToPeripheral(peripheral = buildPeripheral()) {
  const { bleManager, transport } = createTransport([peripheral])
  await transport.connect("printer-1")
  await runTimersUntilSettled(transport.write(EVERY_BYTE_VALUE))
  return bleManager
}

beforeEach(() => {
  jest.useFakeTimers()
})

describe("scan", () => {
  it("lists named peripherals and marks those that advertise a printer service", async () => {
    const { transport } = createTransport([
      buildPeripheral(),
      { id: "watch-1", advertising: { localName: "Mi Band" } },
      { id: "connected-1", name: "XP-P810" },
      { id: "beacon-1", advertising: {} },
    ])

    expect(await runTimersUntilSettled(transport.scan())).toEqual([
      { id: "printer-1", name: "MTP-II", isKnownPrinter: true },
      { id: "watch-1", name: "Mi Band", isKnownPrinter: false },
      { id: "connected-1", name: "XP-P810", isKnownPrinter: false },
    ])
  })

  it("resolves with no devices if none is nearby", async () => {
    expect(await runTimersUntilSettled(createTransport([]).transport.scan())).toEqual([])
  })

  it("reports a printer before the scan ends", async () => {
    const onUpdate = jest.fn()

    void createTransport().transport.scan(onUpdate)
    await jest.advanceTimersByTimeAsync(500)

    expect(onUpdate).toHaveBeenCalledWith([
      { id: "printer-1", name: "MTP-II", isKnownPrinter: true },
    ])
  })
})

describe("connect", () => {
  it("rejects with unreachable if the printer is switched off", async () => {
    const connectPromise = createTransport([]).transport.connect("printer-1")

    await expect(runTimersUntilSettled(connectPromise)).rejects.toMatchObject({
      failure: "unreachable",
    })
  })

  it("cancels the attempt after a timeout", async () => {
    const { bleManager, transport } = createTransport([])

    await runTimersUntilSettled(transport.connect("printer-1").catch(() => {}))

    expect([...bleManager.connectedIds]).toEqual([])
  })

  it("rejects with unsupported for service ae30, which does not use ESC/POS", async () => {
    const { transport } = createTransport([buildPrinter("ae30", "ae01")])

    await expect(transport.connect("printer-1")).rejects.toMatchObject({ failure: "unsupported" })
  })

  it("disconnects the previous peripheral", async () => {
    const { bleManager, transport } = createTransport([
      buildPeripheral(),
      buildPeripheral({ id: "printer-2" }),
    ])

    await transport.connect("printer-1")
    await transport.connect("printer-2")

    expect([...bleManager.connectedIds]).toEqual(["printer-2"])
  })
})

describe("write", () => {
  it.each([
    ["18f0", "2af1"],
    ["49535343-fe7d-4ae5-8fa9-9fafd205e455", "49535343-8841-43f4-a8d4-ecbe34729bb3"],
    ["e7810a71-73ae-499d-8c15-faa9aef0c3f2", "bef8d6c9-9c21-4c9e-b632-bd58c1009f9f"],
    ["ff00", "ff02"],
    ["ffe0", "ffe1"],
  ])("writes to service %s, characteristic %s", async (service, characteristic) => {
    const { writes } = await writeToPeripheral(buildPrinter(service, characteristic))

    expect(writes[0]).toMatchObject({ service, characteristic })
  })

  it("delivers every byte value unchanged", async () => {
    const { writes } = await writeToPeripheral()

    expect(writes.flatMap((write) => write.bytes)).toEqual([...EVERY_BYTE_VALUE])
  })

  it("sends acknowledged chunks of 100 bytes that the native module need not split", async () => {
    const { writes } = await writeToPeripheral()

    expect(
      writes.map((write) => [write.isAcknowledged, write.bytes.length, write.maxByteSize]),
    ).toEqual([
      [true, 100, 100],
      [true, 100, 100],
      [true, 56, 56],
    ])
  })

  it("sends unacknowledged chunks of the reported maximum length", async () => {
    const { writes } = await writeToPeripheral(
      buildPrinter("ff00", "ff02", UNACKNOWLEDGED_PROPERTIES),
    )

    expect(writes.map((write) => [write.isAcknowledged, write.bytes.length])).toEqual([
      [false, 182],
      [false, 74],
    ])
  })

  it("waits 20 ms after each unacknowledged chunk", async () => {
    const startTimeMs = Date.now()

    await writeToPeripheral(buildPrinter("ff00", "ff02", UNACKNOWLEDGED_PROPERTIES))

    expect(Date.now() - startTimeMs).toBe(40)
  })

  it("keeps the connection open after the last write", async () => {
    const { connectedIds } = await writeToPeripheral()

    expect([...connectedIds]).toEqual(["printer-1"])
  })

  it("rejects with unreachable if the printer stops acknowledging", async () => {
    const { bleManager, transport } = createTransport()
    await transport.connect("printer-1")
    bleManager.peripherals = []

    await expect(runTimersUntilSettled(transport.write(EVERY_BYTE_VALUE))).rejects.toMatchObject({
      failure: "unreachable",
    })
  })
})
