import { fireEvent, screen, within } from "@testing-library/react-native"
import { buildDocument, buildOrder, buildOrderItem, buildPayment, TODAY } from "@/test/factories"
import { openTab, pressButton, pressByRole, renderApp } from "@/test/render-app"

const orders = [
  buildOrder({
    number: 1,
    status: "completed",
    createdAt: "2026-11-01T06:00:00.000Z",
    completedAt: "2027-01-05T06:00:00.000Z",
  }),
  buildOrder({
    number: 2,
    dueDate: TODAY,
    items: [buildOrderItem({ garment: "Kurta", quantity: 2 })],
  }),
  buildOrder({ number: 3, dueDate: "2027-01-08" }),
]
const payments = [
  buildPayment({ id: "payment-1", amount: 400, paidAt: "2027-01-01" }),
  buildPayment({ id: "payment-2", amount: 500, paidAt: "2027-01-08" }),
]

async function openStatistics(document = buildDocument({ orders, payments })) {
  await renderApp({ document })
  await openTab("Statistics")
}

function listOrderNumbers() {
  return screen.getAllByText(/^#\d+ ·/).map((text) => text.props.children.split(" ")[0])
}

describe("Statistics", () => {
  it("compares the chosen period with the one before", async () => {
    await openStatistics()

    await pressByRole("radio", "7 days")

    expect(screen.getByText("Rs 400 in the 7 days before")).toBeOnTheScreen()
    expect(screen.getByLabelText("Up 25% on the period before")).toBeOnTheScreen()
  })

  it("summarizes a chart for screen readers", async () => {
    await openStatistics()

    const name = /^Chart: Garments due\. Today · 2 garments, Sun 10 Jan · 0 garments,/
    expect(screen.getByRole("img", { name })).toBeOnTheScreen()
  })

  it("shows the exact amount of a pressed column", async () => {
    await openStatistics()

    await pressButton(/^31 Dec/)

    expect(screen.getByText("31 Dec 2026 – 4 Jan · Rs 400")).toBeOnTheScreen()
  })

  it("draws the bars from right to left in Urdu", async () => {
    await renderApp({ document: buildDocument({ orders, profile: { language: "ur" } }) })
    await openTab("حساب")
    const chart = screen.getByRole("img", { name: /^چارٹ/ })

    fireEvent(chart, "layout", { nativeEvent: { layout: { width: 320 } } })

    const valueLabels = within(chart).getAllByText(/^\d$/)
    expect(valueLabels.map((label) => Number(label.props.children))).toEqual([0, 0, 0, 0, 0, 0, 2])
  })

  it.each([
    ["1 Overdue", ["#0003"]],
    ["Today · 2 garments", ["#0002"]],
    ["Kurta", ["#0002"]],
    ["Orders booked", ["#0003", "#0002"]],
    ["Completed on time", ["#0001"]],
  ])("lists the orders counted by %s", async (buttonName, expectedOrderNumbers) => {
    await openStatistics()

    await pressButton(buttonName)

    expect(listOrderNumbers()).toEqual(expectedOrderNumbers)
  })

  it("opens Balances from the largest balances", async () => {
    await openStatistics()

    await pressButton("See all balances")

    expect(screen.getByRole("heading", { name: "Balances" })).toBeOnTheScreen()
  })

  it("replaces each chart that has no data with a message", async () => {
    await openStatistics(buildDocument({ orders: [buildOrder({ dueDate: "2027-02-01" })] }))

    expect(screen.getByText("No payments in this period")).toBeOnTheScreen()
    expect(screen.getByText("Nothing is due in the next 7 days")).toBeOnTheScreen()
  })

  it("shows the empty state in a shop with no orders", async () => {
    await openStatistics(buildDocument())

    expect(screen.getByText("No figures yet")).toBeOnTheScreen()
  })
})
