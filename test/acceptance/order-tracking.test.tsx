import { screen, within } from "@testing-library/react-native"
import {
  buildCustomer,
  buildDocument,
  buildOrder,
  buildOrderItem,
  buildPayment,
} from "../factories"
import { enterText, openTab, pressButton, pressByRole, renderApp } from "../render-app"

describe("acceptance check 1", () => {
  beforeEach(async () => {
    await renderApp()
    await pressButton("Continue")
    await enterText("Shop name", "Noor Tailors")
    await pressButton("Open my order book")
  })

  it("shows every count at 0 after onboarding", () => {
    for (const name of ["0 Pending", "0 In Progress", "0 Completed", "0 Overdue"]) {
      expect(screen.getByRole("button", { name })).toBeOnTheScreen()
    }
  })

  it("shows the empty state of the Orders list", async () => {
    await openTab("Orders")

    expect(screen.getByText("No orders yet")).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Create order" })).toBeOnTheScreen()
  })
})

describe("acceptance check 2", () => {
  it("shows a pending order with a total and balance of 3,800", async () => {
    await renderApp({ document: buildDocument({ customers: [buildCustomer()] }) })

    await pressButton("New order")
    await pressButton("Ali Raza")
    await pressButton("Add Shalwar kameez")
    await pressButton("One more Shalwar kameez")
    await enterText("Shalwar kameez unit price", "1500")
    await pressButton("Add Waistcoat")
    await enterText("Waistcoat unit price", "800")
    await pressButton("Save order")

    expect(screen.getByLabelText("Total: Rs 3,800")).toBeOnTheScreen()
    expect(screen.getByLabelText("Balance: Rs 3,800")).toBeOnTheScreen()
    expect(screen.getByRole("radio", { name: "Pending" })).toBeChecked()
  })
})

describe("acceptance check 3", () => {
  const order = buildOrder({
    items: [
      buildOrderItem({ quantity: 2, unitPrice: 1500 }),
      buildOrderItem({ id: "item-2", unitPrice: 800 }),
    ],
  })

  async function addPayment(amountText) {
    await openTab("Orders")
    await pressButton("Ali Raza")
    await pressButton("Add payment")
    await enterText("Amount", amountText)
    await pressButton("Save payment")
  }

  it("shows a balance of 2,800 after a payment of 1,000", async () => {
    await renderApp({ document: buildDocument({ orders: [order] }) })

    await addPayment("1000")

    expect(screen.getByLabelText("Balance: Rs 2,800")).toBeOnTheScreen()
  })

  it("refuses a further payment of 3,000", async () => {
    const payments = [buildPayment({ amount: 1000 })]
    const { readDocument } = await renderApp({
      document: buildDocument({ orders: [order], payments }),
    })

    await addPayment("3000")

    expect(screen.getByText("Amount exceeds balance")).toBeOnTheScreen()
    expect((await readDocument()).payments).toEqual(payments)
  })
})

describe("acceptance check 4", () => {
  beforeEach(() =>
    renderApp({ document: buildDocument({ orders: [buildOrder({ dueDate: "2027-01-08" })] }) }),
  )

  it("counts and marks a pending order due yesterday as Overdue", async () => {
    await pressButton("1 Overdue")

    const row = screen.getByRole("button", { name: "Ali Raza" })
    expect(within(row).getByText("Overdue")).toBeOnTheScreen()
  })

  it("counts no Overdue order once it is completed", async () => {
    await openTab("Orders")
    await pressButton("Ali Raza")
    await pressByRole("radio", "Completed")
    await pressButton("Back")
    await openTab("Dashboard")

    expect(screen.getByRole("button", { name: "0 Overdue" })).toBeOnTheScreen()
  })
})

describe("acceptance check 9", () => {
  it("sets the right-to-left direction when Urdu is chosen", async () => {
    const { services } = await renderApp()

    await pressByRole("radio", "اردو")
    await pressButton("آگے چلیں")

    expect(services.layoutDirection.setRtl).toHaveBeenLastCalledWith(true)
  })

  it("shows the Orders list in Urdu, aligned to the right", async () => {
    await renderApp({
      document: buildDocument({ profile: { language: "ur" }, orders: [buildOrder()] }),
    })

    await openTab("آرڈرز")

    expect(screen.getByRole("checkbox", { name: "کام باقی" })).toBeOnTheScreen()
    expect(screen.getByLabelText("نام، فون یا آرڈر نمبر")).toHaveStyle({ textAlign: "right" })
  })
})

describe("acceptance check 10", () => {
  it("lists only Sara's order for the query sar", async () => {
    const customers = [
      buildCustomer({ id: "ali", name: "Ali" }),
      buildCustomer({ id: "sara", name: "Sara" }),
    ]
    const orders = [
      buildOrder({ number: 1, customerId: "ali" }),
      buildOrder({ number: 2, customerId: "sara" }),
    ]
    await renderApp({ document: buildDocument({ customers, orders }) })

    await openTab("Orders")
    await enterText("Name, phone or order number", "sar")

    expect(screen.getByText("Sara")).toBeOnTheScreen()
    expect(screen.queryByText("Ali")).not.toBeOnTheScreen()
  })
})
