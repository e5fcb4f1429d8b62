import { screen } from "@testing-library/react-native"
import { buildActiveEntitlement, buildDocument, buildOrders } from "@/test/factories"
import { openTab, pressButton, renderApp } from "@/test/render-app"

async function openSettings(documentOverrides, billingMode) {
  const { services } = await renderApp({ document: buildDocument(documentOverrides), billingMode })
  await openTab("Settings")
  return services
}

describe("on the free plan", () => {
  it("shows how many free orders are used", async () => {
    await openSettings({ orders: buildOrders(11) })

    expect(screen.getByText("11 of 15 orders")).toBeOnTheScreen()
    expect(screen.getByLabelText("Free orders used")).toHaveAccessibilityValue({ now: 11, max: 15 })
  })

  it("shows the plan and its date after an upgrade", async () => {
    await openSettings()

    await pressButton("Upgrade")
    await pressButton("Subscribe for Rs 4,800 a year")

    expect(screen.getByText("Yearly")).toBeOnTheScreen()
    expect(screen.getByText("Current period ends around 9 Jan 2028")).toBeOnTheScreen()
  })

  it("confirms a restored subscription", async () => {
    const { billing } = await openSettings()
    jest.spyOn(billing, "restore").mockResolvedValue(buildActiveEntitlement())

    await pressButton("Restore purchases")

    expect(screen.getByText("Bakhiya Pro is active")).toBeOnTheScreen()
  })
})

describe("with Pro", () => {
  it("opens the store's page from Manage subscription", async () => {
    const { links } = await openSettings({ entitlement: buildActiveEntitlement() })

    await pressButton("Manage subscription")

    expect(links.openUrl).toHaveBeenCalledWith(
      "https://play.google.com/store/account/subscriptions?sku=bakhiya_pro_monthly&package=app.bakhiya",
    )
  })
})

describe("in the offline grace period", () => {
  const entitlement = buildActiveEntitlement({ expiresAt: "2027-01-07T00:00:00.000Z" })

  it("shows the days left", async () => {
    await openSettings({ entitlement }, "unreachable")

    expect(screen.getByText("5 days left")).toBeOnTheScreen()
  })

  it("reports an unreachable store on Check now", async () => {
    await openSettings({ entitlement }, "unreachable")

    await pressButton("Check now")

    expect(screen.getByText(/Can’t reach Google Play/)).toBeOnTheScreen()
  })

  it("shows the new period if Check now finds a renewal", async () => {
    const { billing } = await openSettings({ entitlement }, "unreachable")
    jest.spyOn(billing, "getEntitlement").mockResolvedValue(buildActiveEntitlement())

    await pressButton("Check now")

    expect(screen.getByText("Current period ends around 1 Feb 2027")).toBeOnTheScreen()
  })

  it("says what still works if Check now finds no renewal", async () => {
    const { billing } = await openSettings({ entitlement }, "unreachable")
    billing.mode = "succeed"

    await pressButton("Check now")

    expect(screen.getByText(/You can still view and edit every order/)).toBeOnTheScreen()
  })
})
