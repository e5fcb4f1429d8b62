import { screen } from "@testing-library/react-native"
import { buildDocument } from "@/test/factories"
import { openTab, pressButton, pressByRole, renderApp } from "@/test/render-app"

// A build embeds app.config.js in this native module.
jest.mock("expo-constants", () => ({ expoConfig: { version: "1.2.3" } }))

async function openSettingsRow(rowName) {
  const app = await renderApp({ document: buildDocument() })
  await openTab("Settings")
  await pressButton(rowName)
  return app
}

describe("Language", () => {
  it("translates the app without a restart", async () => {
    await openSettingsRow("Language")

    await pressByRole("radio", "اردو")
    await pressButton("بعد میں")

    expect(screen.getByRole("heading", { name: "سیٹنگز" })).toBeOnTheScreen()
  })

  it("restarts right to left once the user confirms", async () => {
    const { services } = await openSettingsRow("Language")

    await pressByRole("radio", "اردو")
    await pressButton("ابھی دوبارہ کھولیں")

    expect(services.layoutDirection.setRtl).toHaveBeenLastCalledWith(true)
    expect(services.system.restartApp).toHaveBeenCalledTimes(1)
  })
})

describe("About", () => {
  beforeEach(() => openSettingsRow("About"))

  it("shows the version of the build", () => {
    expect(screen.getByText("Version 1.2.3")).toBeOnTheScreen()
  })

  it("says that the developer collects no data", () => {
    expect(screen.getByText(/^The developer collects no data\./)).toBeOnTheScreen()
  })

  it("leads to the full text of a font license", async () => {
    await pressButton("Font licences")
    await pressButton(/^SIL Open Font License/)

    expect(screen.getByText("PERMISSION & CONDITIONS")).toBeOnTheScreen()
  })
})
