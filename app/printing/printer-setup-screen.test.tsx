import { act, screen } from "@testing-library/react-native"
import { buildActiveEntitlement } from "@/test/factories"
import { renderPrinterSetup, returnFromSettings } from "@/test/printer-steps"
import { advanceTime, pressButton, pressByRole } from "@/test/render-app"

describe("without a paired printer", () => {
  it("pairs a printer on the free plan", async () => {
    const entitlement = buildActiveEntitlement({ active: false })
    const { readDocument } = await renderPrinterSetup({ printer: undefined, entitlement })

    await pressButton("Search for printers")
    await pressButton("XP-P810")

    expect((await readDocument()).printer).toEqual({
      deviceId: "printer-2",
      name: "XP-P810",
      paperWidthMm: 58,
    })
  })

  it("ends the scan with an empty state if no printer is nearby", async () => {
    await renderPrinterSetup({ printer: undefined, printerMode: "unreachable" })

    await pressButton("Search for printers")

    expect(screen.getByText("No printers found")).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Search again" })).toBeEnabled()
  })

  it("offers Retry after a failed scan", async () => {
    const { services } = await renderPrinterSetup({ printer: undefined })
    jest.spyOn(services.printer, "scan").mockRejectedValueOnce(new Error("Scan failed"))
    await pressButton("Search for printers")

    await pressButton("Retry")

    expect(screen.getByRole("button", { name: "MTP-II" })).toBeOnTheScreen()
  })

  it("does not store a device that cannot print", async () => {
    const { readDocument } = await renderPrinterSetup({ printer: undefined })

    await pressButton("Search for printers")
    await pressButton("Redmi Buds 6")

    expect(screen.getByText("Cannot print on this device")).toBeOnTheScreen()
    expect((await readDocument()).printer).toBeUndefined()
  })
})

describe("with the permission denied", () => {
  it("opens the app's page of the system settings", async () => {
    const { services } = await renderPrinterSetup({ printerMode: "denied" })

    await pressButton("Open settings")

    expect(services.links.openSystemSettings).toHaveBeenCalledWith("app")
  })

  it("scans when the user returns after granting it", async () => {
    const { services } = await renderPrinterSetup({ printer: undefined, printerMode: "denied" })

    await returnFromSettings(services, "ready")

    expect(screen.getByRole("button", { name: "MTP-II" })).toBeOnTheScreen()
  })
})

describe("with a paired printer", () => {
  it("stores the paper width", async () => {
    const { readDocument } = await renderPrinterSetup()

    await pressByRole("radio", "80 mm")

    expect((await readDocument()).printer.paperWidthMm).toBe(80)
  })

  it("prints a test page", async () => {
    const { services } = await renderPrinterSetup()

    await pressButton("Print test page")
    await advanceTime(100)

    expect(services.printer.getReceivedJobs()).toHaveLength(1)
  })

  it("connects on Retry once the printer is switched on", async () => {
    const { services } = await renderPrinterSetup({ printerMode: "unreachable" })
    services.printer.setMode("ready")

    await pressButton("Retry")

    expect(screen.getByText("Connected")).toBeOnTheScreen()
  })

  it("reports Bluetooth being switched off while the screen is open", async () => {
    const { services } = await renderPrinterSetup()

    await act(async () => services.printer.setMode("off"))

    expect(screen.getByText("Bluetooth is off")).toBeOnTheScreen()
  })

  async function forgetPrinter() {
    const app = await renderPrinterSetup()
    await pressButton("Forget")
    await pressButton("Forget printer")
    return app
  }

  it("forgets the printer after confirmation", async () => {
    const { readDocument } = await forgetPrinter()

    expect((await readDocument()).printer).toBeUndefined()
  })

  it("disconnects a forgotten printer", async () => {
    const { services } = await forgetPrinter()

    expect(services.printer.getConnectedDeviceId()).toBeNull()
  })
})
