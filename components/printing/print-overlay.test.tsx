import { screen } from "@testing-library/react-native"
import { buildActiveEntitlement } from "@/test/factories"
import { renderPrintableOrder, returnFromSettings } from "@/test/printer-steps"
import {
  advanceTime,
  doublePressButton,
  openTab,
  pressButton,
  pressByRole,
} from "@/test/render-app"

async function requestReceiptPrint(options) {
  const { services } = await renderPrintableOrder(options)
  await pressButton("Print receipt")
  return services
}

describe("printing", () => {
  it("prints once on a double tap", async () => {
    const { services } = await renderPrintableOrder()

    await doublePressButton("Print receipt")

    expect(services.printer.getReceivedJobs()).toHaveLength(1)
  })

  it("shows the progress of the running job", async () => {
    await requestReceiptPrint({ printerMode: "slow" })

    expect(screen.getByRole("progressbar", { name: "Receipt #0001" })).toBeOnTheScreen()
  })

  it("prints a slip that was requested during a receipt", async () => {
    const { printer } = await requestReceiptPrint({ printerMode: "slow" })

    await pressButton("Print slip")
    await advanceTime(10_000)
    await advanceTime(10_000)

    expect(printer.getReceivedJobs()).toHaveLength(2)
  })

  it("opens the Paywall instead on the free plan", async () => {
    const entitlement = buildActiveEntitlement({ active: false })
    const { services } = await renderPrintableOrder({ entitlement })

    await pressButton("Print receipt Pro")

    expect(screen.getByRole("button", { name: "Restore purchases" })).toBeOnTheScreen()
    expect(services.printer.getReceivedJobs()).toEqual([])
  })
})

describe("a failed job", () => {
  it("is kept while the user moves to another screen", async () => {
    await requestReceiptPrint({ printerMode: "unreachable" })

    await pressButton("Back")
    await openTab("Dashboard")

    expect(screen.getByText("Printer not reachable")).toBeOnTheScreen()
    expect(screen.getByText("Receipt #0001")).toBeOnTheScreen()
  })

  it("prints once on a double tap on Retry", async () => {
    const { printer } = await requestReceiptPrint({ printerMode: "unreachable" })
    printer.setMode("ready")

    await doublePressButton("Retry")

    expect(printer.getReceivedJobs()).toHaveLength(1)
  })

  it("is removed by Discard", async () => {
    await requestReceiptPrint({ printerMode: "unreachable" })

    await pressButton("Discard")

    expect(screen.queryByText("Receipt #0001")).not.toBeOnTheScreen()
  })

  it("asks for a restart of the printer if a write failed partway", async () => {
    const { services } = await renderPrintableOrder()
    services.printer.failAfterBytes(50)

    await pressButton("Print receipt")

    expect(screen.getByText("Printer not reachable")).toBeOnTheScreen()
    expect(screen.getByText(/Switch the printer off and on/)).toBeOnTheScreen()
  })

  it("prints when the user returns with Bluetooth on", async () => {
    const services = await requestReceiptPrint({ printerMode: "off" })

    await returnFromSettings(services, "ready")

    expect(services.printer.getReceivedJobs()).toHaveLength(1)
  })
})

describe("a job without a paired printer", () => {
  async function printReceiptAndPair() {
    const services = await requestReceiptPrint({ printer: undefined })
    await pressButton("Search for printers")
    await pressButton("XP-P810")
    return services
  }

  it("prints at the paper width chosen after pairing", async () => {
    const { printer } = await printReceiptAndPair()

    await pressByRole("radio", "80 mm")
    await pressButton("Print receipt")

    const jobTexts = printer.getReceivedJobs().map((job) => Buffer.from(job).toString("latin1"))
    expect(jobTexts).toEqual([expect.stringMatching(/-{48}/)])
  })

  it("prints if the user leaves Printer setup after pairing", async () => {
    const { printer } = await printReceiptAndPair()

    await pressButton("Back")

    expect(printer.getReceivedJobs()).toHaveLength(1)
  })

  it("returns to the order on a double tap on Print receipt", async () => {
    await printReceiptAndPair()

    await doublePressButton("Print receipt")

    expect(screen.getByRole("button", { name: "Add payment" })).toBeOnTheScreen()
  })

  it("is kept if the user leaves Printer setup without pairing", async () => {
    await requestReceiptPrint({ printer: undefined })

    await pressButton("Back")

    expect(screen.getByText("No printer paired")).toBeOnTheScreen()
  })
})
