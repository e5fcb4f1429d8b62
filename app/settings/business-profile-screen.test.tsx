import { screen } from "@testing-library/react-native"
import { buildDocument, buildOrder } from "@/test/factories"
import { LOGO_URI } from "@/test/images.fake"
import { enterText, openTab, pressButton, renderApp } from "@/test/render-app"

async function openProfile(profile = {}) {
  const document = buildDocument({ profile, orders: [buildOrder({ number: 40 })] })
  const app = await renderApp({ document })
  await openTab("Settings")
  await pressButton("Business profile")
  return app
}

async function bookOrder() {
  await pressButton("New order")
  await pressButton("Ali Raza")
  await pressButton("Add Shalwar kameez 1,500")
  await pressButton("Save order")
}

describe("Business profile", () => {
  it.each([
    ["Shop name", "Madina Tailors", "Madina Tailors"],
    ["Currency symbol", "AED", "AED 1,500"],
  ])("shows a new %s on the Dashboard", async (label, text, expectedText) => {
    await openProfile()

    await enterText(label, text)
    await pressButton("Save profile")
    await openTab("Dashboard")

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it("stores a picked logo", async () => {
    const { readDocument } = await openProfile()

    await pressButton("Add logo")
    await pressButton("Save profile")

    expect((await readDocument()).profile.logoUri).toBe(LOGO_URI)
  })

  it("removes the logo", async () => {
    const { readDocument } = await openProfile({ logoUri: LOGO_URI })

    await pressButton("Remove")
    await pressButton("Save profile")

    expect((await readDocument()).profile.logoUri).toBeUndefined()
  })

  it("asks before going back with unsaved changes", async () => {
    await openProfile()

    await enterText("Country calling code", "+971")
    await pressButton("Back")

    expect(screen.getByRole("button", { name: "Keep editing" })).toBeOnTheScreen()
  })
})

describe("the next order number", () => {
  it("numbers the next two orders #15422 and #15423", async () => {
    const { readDocument } = await openProfile()
    await enterText("Next order number", "#15,422")
    await pressButton("Save profile")
    await pressButton("Change number")
    await openTab("Dashboard")

    await bookOrder()
    await pressButton("Back")
    await bookOrder()

    expect((await readDocument()).orders.map((order) => order.number)).toEqual([40, 15_422, 15_423])
  })

  it("names the highest issued number when it refuses a lower one", async () => {
    await openProfile()

    await enterText("Next order number", "12")
    await pressButton("Save profile")

    expect(screen.getByText("Must be above your last order, #0040")).toBeOnTheScreen()
  })

  it("is unchanged if the confirmation is cancelled", async () => {
    const { readDocument } = await openProfile()

    await enterText("Next order number", "15422")
    await pressButton("Save profile")
    await pressButton("Cancel")

    expect((await readDocument()).profile.minimumOrderNumber).toBeUndefined()
  })
})
