import { act, screen } from "@testing-library/react-native"
import { buildDocument, buildOrder, buildPayment } from "@/test/factories"
import { advanceTime, enterText, openTab, pressButton, renderApp } from "@/test/render-app"

const document = buildDocument({
  orders: [
    buildOrder({ dueDate: "2027-01-09" }),
    buildOrder({ number: 2, status: "completed", dueDate: "2027-01-09" }),
  ],
  payments: [buildPayment({ amount: 400 })],
})

it("includes completed orders in the outstanding balance", async () => {
  await renderApp({ document })

  expect(screen.getByRole("button", { name: "Outstanding balance" })).toHaveTextContent(/Rs 2,600/)
})

it("counts only open orders in a day's load", async () => {
  await renderApp({ document })

  expect(screen.getByLabelText("Today: 1 due")).toBeOnTheScreen()
})

it("opens the order of a recent payment", async () => {
  await renderApp({ document })

  await pressButton("#0001 · Cash · Today")

  expect(screen.getByRole("heading", { name: "Order #0001" })).toBeOnTheScreen()
})

it("lists exactly the counted orders, whatever was searched before", async () => {
  await renderApp({ document })
  await openTab("Orders")
  await enterText("Name, phone or order number", "nobody")
  await openTab("Dashboard")

  await pressButton("1 Completed")

  expect(screen.getAllByText(/^#\d+ · /).map((line) => line.props.children)).toEqual([
    "#0002 · 1 Shalwar kameez",
  ])
})

describe.each([
  ["Asia/Karachi", "2027-01-09T23:59:00+05:00"],
  ["America/Los_Angeles", "2027-01-09T23:59:00-08:00"],
])("an order due today in %s", (timeZone, minuteBeforeMidnight) => {
  beforeEach(() => {
    setTimeZone(timeZone)
    return renderApp({ document, now: new Date(minuteBeforeMidnight) })
  })

  it("is not overdue before local midnight", async () => {
    await advanceTime(59_000)

    expect(screen.getByRole("button", { name: "0 Overdue" })).toBeOnTheScreen()
  })

  it("turns overdue at local midnight", async () => {
    await advanceTime(60_000)

    expect(screen.getByRole("button", { name: "1 Overdue" })).toBeOnTheScreen()
  })
})

it("updates the Orders tab's overdue count on returning to the foreground", async () => {
  const { services } = await renderApp({ document })

  jest.setSystemTime(new Date("2027-01-11T09:00:00+05:00"))
  act(() => services.system.emitForeground())
  await advanceTime()

  expect(screen.getByRole("tab", { name: "Orders, 1 overdue" })).toBeOnTheScreen()
})
