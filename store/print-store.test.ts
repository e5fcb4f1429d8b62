import { buildActiveEntitlement } from "@/test/factories"
import { createLoadedShopStore } from "@/test/fake-services"
import { buildPairedShop } from "@/test/printer-fixtures"
import { runTimersUntilSettled } from "@/test/run-timers"
import { createPrintStore } from "./print-store"
import { createConnectionStore } from "./printer-connection-store"

const RECEIPT = { kind: "receipt", orderId: "order-1" }
const SLIP = { kind: "slip", orderId: "order-1" }
const RECEIPT_BYTES = Uint8Array.from({ length: 2500 }, (_, index) => index % 251)
const SLIP_BYTES = Uint8Array.of(1, 2, 3)

const encodeRequest = async ({ kind }) => (kind === "receipt" ? RECEIPT_BYTES : SLIP_BYTES)
const rejectEncoding = () => Promise.reject(new Error("View capture failed"))

/** Returns a queue that holds `requests`, for a subscribed shop with a paired printer. */
async function createQueue(requests, { printerMode, ...documentOverrides } = {}) {
  const document = buildPairedShop(documentOverrides)
  const { services, shopStore } = await createLoadedShopStore({ document, printerMode })
  const connectionStore = createConnectionStore(services, shopStore)
  const store = createPrintStore(services, shopStore, connectionStore)
  requests.forEach(store.getState().enqueueRequest)

  const printNext = (encode = encodeRequest) => store.getState().printNextRequest(encode)
  return { store, shopStore, connectionStore, printer: services.printer, printNext }
}

describe("printNextRequest", () => {
  it("prints requests in the order they were queued", async () => {
    const { printer, printNext } = await createQueue([RECEIPT, SLIP])

    await printNext()
    await printNext()

    expect(printer.getReceivedJobs()).toEqual([RECEIPT_BYTES, SLIP_BYTES])
  })

  it("starts no job while another is printing", async () => {
    const { printer, printNext } = await createQueue([RECEIPT, SLIP])

    await Promise.all([printNext(), printNext()])

    expect(printer.getReceivedJobs()).toEqual([RECEIPT_BYTES])
  })

  it("reports the fraction of bytes sent", async () => {
    const { store, printNext } = await createQueue([RECEIPT])
    const progressValues = []
    store.subscribe(({ progress }) => progressValues.push(progress))

    await printNext()

    expect(progressValues).toEqual([0, 0.4, 0.8, 1, null])
  })

  it("leaves the connection open after the last write", async () => {
    const { printer, printNext } = await createQueue([RECEIPT])

    await runTimersUntilSettled(printNext())

    expect(printer.getConnectedDeviceId()).toBe("printer-1")
  })

  it("finishes the job before Printer setup reconnects", async () => {
    const queue = await createQueue([RECEIPT], { printerMode: "slow" })
    void queue.printNext()
    await jest.advanceTimersByTimeAsync(5000)

    await runTimersUntilSettled(queue.connectionStore.getState().openSetup())

    expect(queue.printer.getReceivedJobs()).toEqual([RECEIPT_BYTES])
  })

  it.each([
    ["unreachable", { printerMode: "unreachable" }],
    ["off", { printerMode: "off" }],
    ["denied", { printerMode: "denied" }],
    ["no_printer", { printer: undefined }],
    ["subscription_required", { entitlement: buildActiveEntitlement({ active: false }) }],
  ])("keeps the request after the failure %s", async (failure, options) => {
    const { store, printNext } = await createQueue([RECEIPT], options)

    await printNext()

    expect(store.getState()).toMatchObject({ failure, requests: [RECEIPT] })
  })

  it("reports an encoding failure apart from the printer's failures", async () => {
    const { store, printNext } = await createQueue([RECEIPT])

    await printNext(rejectEncoding)

    expect(store.getState()).toMatchObject({ failure: "encoding_failed", requests: [RECEIPT] })
  })
})

describe("resumeQueue", () => {
  it("sends the whole job once after a write failed partway", async () => {
    const { store, printer, printNext } = await createQueue([RECEIPT])
    printer.failAfterBytes(1200)
    await printNext()

    store.getState().resumeQueue()
    await printNext()
    await printNext()

    expect(printer.getReceivedJobs()).toEqual([RECEIPT_BYTES.slice(0, 1200), RECEIPT_BYTES])
  })

  it("sends nothing if the subscription ended while the job was kept", async () => {
    const queue = await createQueue([RECEIPT], { printerMode: "unreachable" })
    await queue.printNext()
    queue.printer.setMode("ready")
    jest.setSystemTime(new Date("2027-03-01T06:00:00.000Z"))

    queue.store.getState().resumeQueue()
    await queue.printNext()

    expect(queue.printer.getReceivedJobs()).toEqual([])
  })
})

describe("enqueueRequest", () => {
  it("ignores a request that is already queued", async () => {
    const { store } = await createQueue([RECEIPT, SLIP, { ...RECEIPT }])

    expect(store.getState().requests).toEqual([RECEIPT, SLIP])
  })

  it.each([
    [200, []],
    [1000, [RECEIPT]],
  ])("after a repeat of a printed request at %i ms, holds %j", async (delayMs, expected) => {
    const { store, printNext } = await createQueue([RECEIPT])
    await printNext()
    jest.advanceTimersByTime(delayMs)

    store.getState().enqueueRequest(RECEIPT)

    expect(store.getState().requests).toEqual(expected)
  })
})

describe("discardRequest", () => {
  it("leaves the remaining requests stopped while the printer is unreachable", async () => {
    const { store, printNext } = await createQueue([RECEIPT, SLIP], { printerMode: "unreachable" })
    await printNext()

    store.getState().discardRequest(RECEIPT)

    expect(store.getState()).toMatchObject({ failure: "unreachable", requests: [SLIP] })
  })

  it("resumes the remaining requests after an encoding failure", async () => {
    const { store, printNext } = await createQueue([RECEIPT, SLIP])
    await printNext(rejectEncoding)

    store.getState().discardRequest(RECEIPT)

    expect(store.getState()).toMatchObject({ failure: null, requests: [SLIP] })
  })

  it("is applied to the requests of a deleted order", async () => {
    const { store, shopStore } = await createQueue([RECEIPT, { kind: "test_page" }, SLIP])

    shopStore.getState().deleteOrder("order-1")

    expect(store.getState().requests).toEqual([{ kind: "test_page" }])
  })
})
