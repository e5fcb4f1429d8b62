import { screen } from "@testing-library/react-native"
import { buildDocument, buildOrder, buildPayment } from "@/test/factories"
import {
  doublePressButton,
  enterText,
  openTab,
  pickDate,
  pressButton,
  pressByRole,
  renderApp,
} from "@/test/render-app"

/** Opens an order of Rs 1,500 with one payment of Rs 500. */
async function openOrder(orderFields) {
  const app = await renderApp({
    document: buildDocument({ orders: [buildOrder(orderFields)], payments: [buildPayment()] }),
  })
  await openTab("Orders")
  await pressButton("Ali Raza")
  return app
}

it("says how late an overdue order is", async () => {
  await openOrder({ dueDate: "2027-01-07" })

  expect(screen.getByText("Due Thu 7 Jan · 2 days late")).toBeOnTheScreen()
})

it("advances one step on a double tap", async () => {
  await openOrder()

  await pressButton("Mark In Progress")
  await pressButton("Mark Completed")

  expect(screen.getByRole("radio", { name: "In Progress" })).toBeChecked()
})

it("moves the status back from the stepper", async () => {
  const { readDocument } = await openOrder({ status: "completed" })

  await pressByRole("radio", "Pending")

  expect((await readDocument()).orders[0].status).toBe("pending")
})

it("repeats an order under a new number", async () => {
  const { readDocument } = await openOrder({ status: "completed", notes: "Ban collar" })

  await pressButton("More actions")
  await pressButton("Repeat order")
  await pressButton("Save order")

  expect((await readDocument()).orders[1]).toMatchObject({
    number: 2,
    status: "pending",
    notes: "Ban collar",
    items: [{ unitPrice: 1500 }],
  })
})

describe("deleting an order", () => {
  beforeEach(async () => {
    await openOrder()
    await pressButton("More actions")
    await pressButton("Delete order")
  })

  it("names its payments first", () => {
    expect(
      screen.getByText(
        "The order and its 1 payment of Rs 500 will be deleted. This cannot be undone.",
      ),
    ).toBeOnTheScreen()
  })

  it("returns to the updated list", async () => {
    await pressButton("Delete order")

    expect(screen.getByText("No orders yet")).toBeOnTheScreen()
  })
})

it.each([
  [["Take payment now", "Save payment"], "Balance: Paid"],
  [["Hand over, pay later"], "Balance: Rs 1,000"],
])("marks an order collected through %j, with %s", async (buttonNames, expectedBalance) => {
  await openOrder({ status: "completed" })

  await pressButton("Mark collected")
  for (const buttonName of buttonNames) await pressButton(buttonName)

  expect(screen.getByText("Collected on 9 Jan")).toBeOnTheScreen()
  expect(screen.getByLabelText(expectedBalance)).toBeOnTheScreen()
})

describe("the payment sheet", () => {
  it("stores the amount, method, date and note", async () => {
    const { readDocument } = await openOrder()

    await pressButton("Add payment")
    await pressButton("Full balance")
    await pressByRole("radio", "Bank transfer")
    await pressButton("Payment date: Today, 9 Jan")
    await pickDate("2027-01-08")
    await enterText("Note (optional)", "JazzCash")
    await pressButton("Save payment")

    expect((await readDocument()).payments[1]).toMatchObject({
      amount: 1000,
      method: "bank",
      paidAt: "2027-01-08",
      note: "JazzCash",
    })
  })

  it("creates one payment on a double tap", async () => {
    const { readDocument } = await openOrder()
    await pressButton("Add payment")
    await enterText("Amount", "200")

    await doublePressButton("Save payment")

    expect((await readDocument()).payments).toMatchObject([{ amount: 500 }, { amount: 200 }])
  })

  it("refuses an amount of 0", async () => {
    await openOrder()
    await pressButton("Add payment")

    await enterText("Amount", "0")
    await pressButton("Save payment")

    expect(screen.getByText("Enter an amount above 0")).toBeOnTheScreen()
  })

  it("keeps the typed amount when closing is cancelled", async () => {
    await openOrder()
    await pressButton("Add payment")
    await enterText("Amount", "200")

    await pressButton("Close")
    await pressButton("Keep editing")

    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("200")
  })

  it("corrects a payment", async () => {
    await openOrder()

    await pressButton("Cash · 9 Jan")
    await enterText("Amount", "50")
    await pressButton("Save payment")

    expect(screen.getByLabelText("Balance: Rs 1,450")).toBeOnTheScreen()
  })

  it("deletes a payment after a confirmation", async () => {
    await openOrder()

    await pressButton("Cash · 9 Jan")
    await pressButton("Delete payment")
    await pressButton("Delete payment")

    expect(screen.getByLabelText("Balance: Rs 1,500")).toBeOnTheScreen()
  })
})

describe("contacting the customer", () => {
  it("dials their number", async () => {
    const { services } = await openOrder()

    await pressButton("Call Ali Raza")

    expect(services.links.openUrl).toHaveBeenCalledWith("tel:03001234567")
  })

  it("prefills the ready message for a completed order", async () => {
    const { services } = await openOrder({ status: "completed" })

    await pressButton("Message Ali Raza")
    await pressButton("WhatsApp")

    expect(decodeURIComponent(services.links.openUrl.mock.lastCall[0])).toBe(
      "https://wa.me/923001234567?text=Assalam o Alaikum Ali Raza, your order #0001 is ready to collect. Balance: Rs 1,000.\nNoor Tailors",
    )
  })

  it("reports that no app can place the call", async () => {
    const { services } = await openOrder()
    services.links.openUrl.mockRejectedValue(new Error("Injected failure"))

    await pressButton("Call Ali Raza")

    expect(screen.getByText("No app on this device can open that")).toBeOnTheScreen()
  })
})
