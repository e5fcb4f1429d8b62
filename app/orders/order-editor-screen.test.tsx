import { screen, userEvent } from "@testing-library/react-native"
import { buildDocument, buildOrder, buildPayment } from "@/test/factories"
import {
  doublePressButton,
  enterText,
  openTab,
  pickDate,
  pressButton,
  pressElement,
  renderApp,
} from "@/test/render-app"

const document = buildDocument({ orders: [buildOrder()] })

async function fillNewOrder() {
  const app = await renderApp({ document })
  await pressButton("New order")
  await pressButton("Ali Raza")
  await pressButton("Add Shalwar kameez 1,500")
  return app
}

describe("a returning customer's order with an advance", () => {
  async function bookOrder() {
    const app = await fillNewOrder()
    await pressElement(screen.getByLabelText("Advance"))
    await enterText("Advance", "Rs. 1,000")
    await pressButton("Save order")
    return app
  }

  it("takes 5 taps from the Dashboard", async () => {
    const press = jest.spyOn(userEvent, "press")

    await bookOrder()

    expect(screen.getByRole("heading", { name: "Order #0002" })).toBeOnTheScreen()
    expect(press).toHaveBeenCalledTimes(5)
  })

  it("is stored at the last price, due in a week, with its payment", async () => {
    const { readDocument } = await bookOrder()

    expect(await readDocument()).toMatchObject({
      orders: [{ number: 1 }, { number: 2, dueDate: "2027-01-16", items: [{ unitPrice: 1500 }] }],
      payments: [{ amount: 1000, method: "cash" }],
    })
  })
})

it("creates one order and one advance on a double tap", async () => {
  const { readDocument } = await fillNewOrder()
  await enterText("Advance", "500")

  await doublePressButton("Save order")

  expect(await readDocument()).toMatchObject({
    orders: [{ number: 1 }, { number: 2 }],
    payments: [{ amount: 500 }],
  })
})

it("shows how many orders are due on a suggested date", async () => {
  await fillNewOrder()

  expect(screen.getByRole("radio", { name: "16 Jan" })).toHaveTextContent(/1 due/)
})

it.each([
  ["Zubair", "Name"],
  ["0321 7654321", "Phone number"],
])("keeps the search text %j in a new customer's %s", async (query, label) => {
  await renderApp({ document })
  await pressButton("New order")

  await enterText("Name or phone", query)
  await pressButton(`Add “${query}”`)

  expect(screen.getByLabelText(label)).toHaveDisplayValue(query)
})

it("stores a typed garment", async () => {
  const { readDocument } = await fillNewOrder()

  await pressButton("Other")
  await enterText("Search or type a garment", " Safari  suit")
  await pressButton("Add “Safari suit”")
  await enterText("Safari suit unit price", "۳۰۰۰")
  await pressButton("Remove Shalwar kameez")
  await pressButton("Save order")

  expect((await readDocument()).orders[1].items).toMatchObject([
    { garment: "Safari suit", unitPrice: 3000 },
  ])
})

it("stores a typed quantity", async () => {
  const { readDocument } = await fillNewOrder()

  await enterText("Shalwar kameez quantity", "۴۰")
  await pressButton("Save order")

  expect((await readDocument()).orders[1].items).toMatchObject([{ quantity: 40 }])
})

it("requires an item", async () => {
  await fillNewOrder()

  await pressButton("Remove Shalwar kameez")
  await pressButton("Save order")

  expect(screen.getByText("Add at least one item")).toBeOnTheScreen()
})

it.each([
  ["Shalwar kameez unit price", "1.500", "Enter an amount like 1500 or 1500.50"],
  ["Shalwar kameez unit price", "100,000,000", "Enter an amount up to 99,999,999"],
  ["Shalwar kameez quantity", "100", "Enter a quantity from 1 to 99"],
  ["Advance", "1501", "Amount exceeds balance"],
])("refuses %s %j and keeps the text", async (label, text, expectedMessage) => {
  await fillNewOrder()

  await enterText(label, text)
  await pressButton("Save order")

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text)
})

it.each([
  ["Save anyway", 2],
  ["Cancel", 1],
])("after %s on a past due date has %d orders", async (answer, expectedOrderCount) => {
  const { readDocument } = await fillNewOrder()
  await pressButton("Calendar")
  await pickDate("2027-01-08")

  await pressButton("Save order")
  await pressButton(answer)

  expect((await readDocument()).orders).toHaveLength(expectedOrderCount)
})

it.each([
  ["Keep editing", "New order"],
  ["Discard", "Noor Tailors"],
])("after %s on closing a draft shows %s", async (answer, expectedHeading) => {
  await fillNewOrder()

  await pressButton("Close")
  await pressButton(answer)

  expect(screen.getByRole("heading", { name: expectedHeading })).toBeOnTheScreen()
})

describe("editing a late, partly paid order", () => {
  beforeEach(async () => {
    await renderApp({
      document: buildDocument({
        orders: [buildOrder({ dueDate: "2027-01-05" })],
        payments: [buildPayment({ amount: 1000 })],
      }),
    })
    await openTab("Orders")
    await pressButton("Ali Raza")
    await pressButton("Edit order")
  })

  it("saves without asking about the unchanged due date", async () => {
    await pressButton("One more Shalwar kameez")
    await pressButton("Save order")

    expect(screen.getByLabelText("Total: Rs 3,000")).toBeOnTheScreen()
  })

  it("names the paid amount when the total falls below it", async () => {
    await enterText("Shalwar kameez unit price", "900")
    await pressButton("Save order")

    expect(
      screen.getByText("The total cannot be less than the Rs 1,000 already paid"),
    ).toBeOnTheScreen()
  })
})
