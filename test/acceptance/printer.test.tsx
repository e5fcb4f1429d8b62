import { screen } from "@testing-library/react-native"
import { renderPrinterSetup, returnFromSettings } from "../printer-steps"
import { pressButton } from "../render-app"

describe("acceptance check 8", () => {
  it.each([
    ["with a paired printer", {}],
    ["on first use", { printer: undefined }],
  ])("shows the Bluetooth message and the settings button %s", async (_, overrides) => {
    await renderPrinterSetup({ printerMode: "off", ...overrides })

    expect(screen.getByText("Bluetooth is off")).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen()
  })

  it("opens the Bluetooth page of the system settings", async () => {
    const { services } = await renderPrinterSetup({ printerMode: "off" })

    await pressButton("Open settings")

    expect(services.links.openSystemSettings).toHaveBeenCalledWith("bluetooth")
  })

  it("connects when the user returns with Bluetooth on", async () => {
    const { services } = await renderPrinterSetup({ printerMode: "off" })

    await returnFromSettings(services, "ready")

    expect(screen.getByText("Connected")).toBeOnTheScreen()
    expect(screen.queryByText("Bluetooth is off")).not.toBeOnTheScreen()
  })
})
