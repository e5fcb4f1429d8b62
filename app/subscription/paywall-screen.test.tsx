import { act, screen } from "@testing-library/react-native"
import { buildActiveEntitlement, buildDocument, buildOrders } from "@/test/factories"
import {
  advanceTime,
  doublePressButton,
  pressButton,
  pressByRole,
  renderApp,
} from "@/test/render-app"
import { SUBSCRIBE_YEARLY } from "@/test/subscription-fixture"

const HEADLINE = "Your order book is full"

async function openPaywall(billingMode) {
  const app = await renderApp({ document: buildDocument({ orders: buildOrders(15) }), billingMode })
  await pressButton("New order")
  return app.services.billing
}

async function approvePayment(billing) {
  await act(async () => billing.emitEntitlement(buildActiveEntitlement()))
  await advanceTime()
}

/** The editor opens under its customer picker, which hides it from screen readers. */
function queryOrderEditor() {
  return screen.queryByText("Save order", { includeHiddenElements: true })
}

describe("prices", () => {
  it("selects the yearly plan and shows its computed saving", async () => {
    await openPaywall()

    expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(
      /Yearly.*Save 33%.*Rs 4,800/,
    )
  })

  it("disables Subscribe while they load", async () => {
    await openPaywall("slow")

    expect(screen.getByLabelText("Loading prices")).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Subscribe" })).toBeDisabled()
  })

  it("loads them on Try again after the store was unreachable", async () => {
    const billing = await openPaywall("unreachable")
    expect(screen.getByText("Can’t reach Google Play")).toBeOnTheScreen()

    billing.mode = "succeed"
    await pressButton("Try again")

    expect(screen.getByRole("button", { name: SUBSCRIBE_YEARLY })).toBeEnabled()
  })

  it("selects the monthly plan if the store offers no other", async () => {
    const billing = await openPaywall("unreachable")
    const prices = [{ plan: "monthly", displayPrice: "£1.99", priceMicros: 1_990_000 }]
    jest.spyOn(billing, "getPlans").mockResolvedValue(prices)

    await pressButton("Try again")

    expect(screen.getByRole("button", { name: "Subscribe for £1.99 a month" })).toBeEnabled()
  })
})

describe("purchase", () => {
  it("confirms success over the screen that it continues to", async () => {
    await openPaywall()

    await pressButton(SUBSCRIBE_YEARLY)

    expect(screen.getByText("Bakhiya Pro is active")).toBeOnTheScreen()
  })

  it("buys the selected plan once on a double tap", async () => {
    const purchase = jest.spyOn(await openPaywall(), "purchase")

    await pressByRole("radio", "Monthly")
    await doublePressButton("Subscribe for Rs 600 a month")

    expect(purchase.mock.calls).toEqual([["monthly"]])
  })

  it.each([
    ["cancel", /Purchase cancelled/],
    ["refuse", /The payment didn’t go through/],
    ["pending", /Waiting for your payment/],
    ["unreachable", /Can’t reach Google Play/],
  ])("in mode %s stays open and shows %s", async (mode, message) => {
    const billing = await openPaywall()
    billing.mode = mode

    await pressButton(SUBSCRIBE_YEARLY)

    expect(screen.getByText(HEADLINE)).toBeOnTheScreen()
    expect(screen.getByText(message)).toBeOnTheScreen()
  })

  it("continues to the order once a pending payment is approved", async () => {
    const billing = await openPaywall("pending")
    await pressButton(SUBSCRIBE_YEARLY)

    await approvePayment(billing)

    expect(queryOrderEditor()).toBeOnTheScreen()
  })

  it("continues only after Terms is closed if access is granted while it is open", async () => {
    const billing = await openPaywall()
    await pressByRole("link", "Terms")

    await approvePayment(billing)
    expect(queryOrderEditor()).toBeNull()
    await pressButton("Back")

    expect(queryOrderEditor()).toBeOnTheScreen()
  })
})

describe("slow purchase", () => {
  beforeEach(async () => {
    const billing = await openPaywall()
    billing.mode = "slow"
    await pressButton(SUBSCRIBE_YEARLY)
  })

  it("disables Subscribe and Restore", () => {
    expect(screen.getByRole("button", { name: SUBSCRIBE_YEARLY })).toBeDisabled()
    expect(screen.getByRole("button", { name: "Restore purchases" })).toBeDisabled()
  })

  it("says that it is still waiting", async () => {
    await advanceTime(2500)

    expect(screen.getByText(/Still waiting for Google Play/)).toBeOnTheScreen()
  })

  it("grants access without opening the order if the Paywall was closed meanwhile", async () => {
    await pressButton("Close")
    await advanceTime(5000)

    expect(screen.queryByText("No free orders left")).toBeNull()
    expect(queryOrderEditor()).toBeNull()
  })
})

describe("restore", () => {
  it("continues to the order if the account has a subscription", async () => {
    jest.spyOn(await openPaywall(), "restore").mockResolvedValue(buildActiveEntitlement())

    await pressButton("Restore purchases")

    expect(queryOrderEditor()).toBeOnTheScreen()
  })

  it.each([
    ["succeed", /Nothing to restore/],
    ["unreachable", /Check your connection/],
  ])("in mode %s stays open and shows %s", async (mode, message) => {
    await openPaywall(mode)

    await pressButton("Restore purchases")

    expect(screen.getByText(HEADLINE)).toBeOnTheScreen()
    expect(screen.getByText(message)).toBeOnTheScreen()
  })
})

describe("closing", () => {
  it("discards the blocked action, so that a later upgrade does not run it", async () => {
    await openPaywall()
    await pressButton("Close")

    await pressButton("Upgrade")
    await pressButton(SUBSCRIBE_YEARLY)

    expect(screen.getByText("Bakhiya Pro is active")).toBeOnTheScreen()
    expect(queryOrderEditor()).toBeNull()
  })
})

describe("legal links", () => {
  it.each([
    ["Terms", /free for up to 15 saved orders/],
    ["Privacy", /Bakhiya contacts Google Play for prices/],
  ])("%s opens a page that contains %s", async (linkName, text) => {
    await openPaywall()

    await pressByRole("link", linkName)

    expect(screen.getByText(text)).toBeOnTheScreen()
  })
})
