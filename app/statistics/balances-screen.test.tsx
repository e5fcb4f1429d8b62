import { screen } from "@testing-library/react-native"
import { RecordList } from "@/components/ui/record-list"
import {
  buildCustomer,
  buildDocument,
  buildOrder,
  buildOrderItem,
  buildPayment,
} from "@/test/factories"
import { openTab, pressButton, pressByRole, renderApp } from "@/test/render-app"

const twoCustomerDocument = buildDocument({
  customers: [buildCustomer(), buildCustomer({ id: "customer-2", name: "Sara Khan" })],
  orders: [
    buildOrder({ number: 1, items: [buildOrderItem({ quantity: 3, unitPrice: 1100.1 })] }),
    buildOrder({
      number: 2,
      customerId: "customer-2",
      dueDate: "2026-12-01",
      items: [buildOrderItem({ unitPrice: 0.2 })],
    }),
  ],
  payments: [buildPayment({ amount: 1000.07 })],
})

async function openBalances(document) {
  const app = await renderApp({ document })
  await pressButton("Outstanding balance")
  return app
}

describe("the outstanding total", () => {
  it.each([
    ["the Dashboard", () => openTab("Dashboard")],
    ["Statistics", () => openTab("Statistics")],
    ["Balances", () => pressButton("Outstanding balance")],
  ])("is exact to the paisa on %s", async (_screenName, openScreen) => {
    await renderApp({ document: twoCustomerDocument })

    await openScreen()

    expect(screen.getByText("Rs 2,300.43")).toBeOnTheScreen()
  })
})

describe("Balances", () => {
  it.each([
    ["2026-12-28", "Due 12 days ago"],
    ["2027-01-09", "Due today"],
    ["2027-01-10", "Due in 1 day"],
  ])("describes a balance due on %s as %s", async (dueDate, expectedText) => {
    await openBalances(buildDocument({ orders: [buildOrder({ dueDate })] }))

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it("sorts the oldest balance first on request", async () => {
    await openBalances(twoCustomerDocument)

    await pressByRole("radio", "Oldest first")

    // FlashList positions recycled rows absolutely, so the element order is not the visible one.
    const entries = screen.UNSAFE_getByType(RecordList).props.data
    expect(entries.map((entry) => entry.customer.name)).toEqual(["Sara Khan", "Ali Raza"])
  })

  it("calls a customer in one tap", async () => {
    const { services } = await openBalances(twoCustomerDocument)

    await pressButton("Call Ali Raza")

    expect(services.links.openUrl).toHaveBeenCalledWith("tel:03001234567")
  })

  it("keeps the name A&B #1? whole in a one-tap WhatsApp reminder", async () => {
    const customers = [buildCustomer({ name: "A&B #1?" })]
    const { services } = await openBalances(buildDocument({ customers, orders: [buildOrder()] }))

    await pressButton("Message A&B #1?")

    const [url] = services.links.openUrl.mock.lastCall
    expect(new URL(url).searchParams.get("text")).toBe(
      "Assalam o Alaikum A&B #1?, Rs 1,500 is still due on order #0001. " +
        "Please pay when convenient. Thank you.\nNoor Tailors",
    )
  })

  it("shows the empty state when every order is paid", async () => {
    const payments = [buildPayment({ amount: 1500 })]

    await openBalances(buildDocument({ orders: [buildOrder()], payments }))

    expect(screen.getByText("All paid up")).toBeOnTheScreen()
  })
})
