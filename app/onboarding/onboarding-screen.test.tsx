import { screen } from "@testing-library/react-native"
import { LOGO_URI } from "@/test/images.fake"
import { enterText, pressButton, pressByRole, renderApp } from "@/test/render-app"

it("preselects the device language", async () => {
  await renderApp({ deviceLanguage: "ur" })

  expect(screen.getByRole("radio", { name: "اردو" })).toBeChecked()
})

describe("after choosing Urdu", () => {
  async function chooseUrdu() {
    const app = await renderApp()
    await pressByRole("radio", "اردو")
    await pressButton("آگے چلیں")
    return app
  }

  it("does not restart unprompted", async () => {
    const { services } = await chooseUrdu()

    expect(services.system.restartApp).not.toHaveBeenCalled()
  })

  it("restarts when the prompt is confirmed", async () => {
    const { services } = await chooseUrdu()

    await pressButton("ابھی دوبارہ کھولیں")

    expect(services.system.restartApp).toHaveBeenCalledTimes(1)
  })

  it("resumes at the shop step after the restart", async () => {
    const { services, restartApp } = await chooseUrdu()

    services.layoutDirection.isRtl = true
    await restartApp()

    expect(screen.getByLabelText("دکان کا نام")).toBeOnTheScreen()
  })
})

describe("the shop step", () => {
  async function openShopStep() {
    const app = await renderApp()
    await pressButton("Continue")
    return app
  }

  it.each([
    ["  ", "Enter your shop’s name"],
    ["x".repeat(61), "Use 60 characters or fewer"],
  ])("refuses the shop name %j", async (shopName, expectedMessage) => {
    await openShopStep()

    await enterText("Shop name", shopName)
    await pressButton("Open my order book")

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  })

  it("stores the normalized profile", async () => {
    const { readDocument } = await openShopStep()

    await enterText("Shop name", " Noor  Tailors ")
    await enterText("Address (optional)", "Main Bazaar")
    await enterText("Phone (optional)", "(042) 35761234")
    await pressButton("Add logo")
    await pressButton("Open my order book")

    expect((await readDocument()).profile).toMatchObject({
      shopName: "Noor Tailors",
      address: "Main Bazaar",
      phone: "04235761234",
      logoUri: LOGO_URI,
    })
  })

  it("reports a picture that cannot be read", async () => {
    const { services } = await openShopStep()
    services.images.pickLogo.mockRejectedValue(new Error("Injected decode failure"))

    await pressButton("Add logo")

    expect(screen.getByText("That picture could not be opened. Choose another.")).toBeOnTheScreen()
  })
})
