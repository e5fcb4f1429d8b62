import { screen, within } from "@testing-library/react-native"
import { buildActiveEntitlement, buildDocument, buildOrders } from "../factories"
import { advanceTime, enterText, openTab, pressButton, pressByRole, renderApp } from "../render-app"
import { SUBSCRIBE_YEARLY } from "../subscription-fixture"

const PAYWALL_HEADLINE = "Your order book is full"

function renderFreeShop(orderCount) {
  return renderApp({ document: buildDocument({ orders: buildOrders(orderCount) }) })
}

async function fillOrder() {
  await pressButton("Ali Raza")
  await pressButton("Add Waistcoat")
  await enterText("Waistcoat unit price", "800")
}

async function openFirstOrder() {
  await openTab("Orders")
  await pressButton(/#0001.*·/)
}

describe("acceptance check 6", () => {
  it("opens the Paywall from New order on the free plan with 15 orders", async () => {
    await renderFreeShop(15)

    await pressButton("New order")

    expect(screen.getByText(PAYWALL_HEADLINE)).toBeOnTheScreen()
  })

  it("opens the Paywall from Repeat order", async () => {
    await renderFreeShop(15)
    await openFirstOrder()

    await pressButton("More actions")
    await pressButton("Repeat order")

    expect(screen.getByText(PAYWALL_HEADLINE)).toBeOnTheScreen()
  })

  it("saves the 15th order", async () => {
    const { readDocument } = await renderFreeShop(14)

    await pressButton("New order")
    await fillOrder()
    await pressButton("Save order")

    expect((await readDocument()).orders).toHaveLength(15)
  })

  it("continues to the 16th order after a purchase", async () => {
    const { readDocument } = await renderFreeShop(15)

    await pressButton("New order")
    await pressButton(SUBSCRIBE_YEARLY)
    await fillOrder()
    await pressButton("Save order")

    expect((await readDocument()).orders).toHaveLength(16)
  })

  it("keeps Pro after a restart with the store unreachable", async () => {
    const { services, restartApp } = await renderFreeShop(15)
    await pressButton("Upgrade")
    await pressButton(SUBSCRIBE_YEARLY)

    services.billing.mode = "unreachable"
    await restartApp()
    await pressButton("New order")

    expect(screen.getByLabelText("Name or phone")).toBeOnTheScreen()
  })
})

describe("the Paywall's headline", () => {
  it("is about receipts when printing opened it", async () => {
    await renderFreeShop(1)
    await openFirstOrder()

    await pressButton("Print receipt Pro")

    expect(screen.getByText("Hand over a printed receipt")).toBeOnTheScreen()
  })

  it("is about measuring when a new template opened it", async () => {
    await renderFreeShop(0)
    await openTab("Settings")
    await pressButton("Measurement templates")

    await pressButton("New template")

    expect(screen.getByText("Measure your own way")).toBeOnTheScreen()
  })
})

describe("the Dashboard's count of free orders", () => {
  it("is absent with 11 orders", async () => {
    await renderFreeShop(11)

    expect(screen.queryByText(/free orders? left/)).toBeNull()
  })

  it.each([
    [12, "3 free orders left"],
    [14, "1 free order left"],
    [15, "No free orders left"],
  ])("with %i orders reads %s", async (orderCount, expected) => {
    await renderFreeShop(orderCount)

    expect(screen.getByText(expected)).toBeOnTheScreen()
  })
})

describe("an offline shop whose grace period ends in one minute", () => {
  const document = buildDocument({
    orders: buildOrders(15),
    entitlement: buildActiveEntitlement({ expiresAt: "2027-01-02T06:01:00.000Z" }),
  })

  const renderOfflineShop = () => renderApp({ document, billingMode: "unreachable" })
  const queryProMark = () =>
    within(screen.getByRole("button", { name: "New order" })).queryByText("Pro")

  async function saveOrderAfterExpiry() {
    await pressButton("New order")
    await fillOrder()
    await advanceTime(60_001)
    await pressButton("Save order")
  }

  it("locks New order one millisecond after the end", async () => {
    await renderOfflineShop()

    await advanceTime(60_000)
    expect(queryProMark()).toBeNull()
    await advanceTime(1)

    expect(queryProMark()).toBeOnTheScreen()
  })

  it("opens the Paywall if the clock has passed the end since the last render", async () => {
    await renderOfflineShop()

    jest.setSystemTime(new Date("2027-01-09T07:00:00.000Z"))
    await pressButton("New order")

    expect(screen.getByText(PAYWALL_HEADLINE)).toBeOnTheScreen()
  })

  it("keeps a half-filled order when the Paywall is closed", async () => {
    await renderOfflineShop()
    await saveOrderAfterExpiry()

    await pressButton("Close")

    expect(screen.getByLabelText("Waistcoat unit price")).toHaveDisplayValue("800")
  })

  it("saves that order without a purchase if Try again finds a renewal", async () => {
    const { services, readDocument } = await renderOfflineShop()
    await saveOrderAfterExpiry()

    jest.spyOn(services.billing, "getEntitlement").mockResolvedValue(buildActiveEntitlement())
    await pressButton("Try again")

    expect((await readDocument()).orders).toHaveLength(16)
  })

  it("saves and shows that order after a purchase", async () => {
    const { services } = await renderOfflineShop()
    await saveOrderAfterExpiry()

    services.billing.mode = "succeed"
    await pressButton("Try again")
    await pressButton(SUBSCRIBE_YEARLY)

    expect(screen.getByText("Order #0016")).toBeOnTheScreen()
    expect(screen.queryByText(PAYWALL_HEADLINE, { includeHiddenElements: true })).toBeNull()
  })
})

describe("a lapsed shop with 200 orders", () => {
  const document = buildDocument({
    orders: buildOrders(200),
    entitlement: buildActiveEntitlement({ expiresAt: "2026-11-01T06:00:00.000Z" }),
  })

  async function openLastOrder() {
    const app = await renderApp({ document })
    await openTab("Orders")
    await enterText("Name, phone or order number", "#0200")
    await pressButton(/#0200.*·/)
    return app
  }

  it("edits an order", async () => {
    const { readDocument } = await openLastOrder()

    await pressButton("Edit order")
    await enterText("Shalwar kameez unit price", "1800")
    await pressButton("Save order")

    expect((await readDocument()).orders[199].items[0].unitPrice).toBe(1800)
  })

  it("changes an order's status", async () => {
    const { readDocument } = await openLastOrder()

    await pressByRole("radio", "Completed")

    expect((await readDocument()).orders[199].status).toBe("completed")
  })

  it("takes a payment", async () => {
    const { readDocument } = await openLastOrder()

    await pressButton("Add payment")
    await enterText("Amount", "500")
    await pressButton("Save payment")

    expect((await readDocument()).payments).toMatchObject([{ orderId: "order-200", amount: 500 }])
  })
})
