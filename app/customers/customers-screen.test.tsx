import { screen } from "@testing-library/react-native"
import { buildCustomer, buildDocument, buildOrders, buildPayment } from "@/test/factories"
import { enterText, openTab, pressButton, renderApp } from "@/test/render-app"

const customers = [
  buildCustomer({ id: "sara", name: "Sara Malik", phone: "03217654321" }),
  buildCustomer(),
]

async function openCustomers(overrides) {
  const app = await renderApp({ document: buildDocument(overrides) })
  await openTab("Customers")
  return app
}

it("opens the first customer after adding them from the empty state", async () => {
  await openCustomers()

  await pressButton("Add customer")
  await enterText("Name", "Zubair")
  await enterText("Phone number", "0333 1112223")
  await pressButton("Save customer")

  expect(screen.getByRole("heading", { name: "Zubair" })).toBeOnTheScreen()
})

it("shows what a customer owes over all their orders", async () => {
  await openCustomers({ orders: buildOrders(2), payments: [buildPayment({ amount: 500 })] })

  expect(screen.getByRole("button", { name: "Ali Raza" })).toHaveTextContent(/Rs 2,500/)
})

it("finds a customer by phone", async () => {
  await openCustomers({ customers })

  await enterText("Name or phone", "+92 321")

  expect(screen.getByText("Sara Malik")).toBeOnTheScreen()
  expect(screen.queryByText("Ali Raza")).not.toBeOnTheScreen()
})

it("clears a search that has no results", async () => {
  await openCustomers({ customers })

  await enterText("Name or phone", "Zubair")
  await pressButton("Show all customers")

  expect(screen.getByText("2 customers")).toBeOnTheScreen()
})

it("names the owner of a phone number that is already on file", async () => {
  await openCustomers({ customers })

  await pressButton("Add customer")
  await enterText("Phone number", "+92 300 1234567")

  expect(screen.getByText("Also the number of Ali Raza. You can still save it.")).toBeOnTheScreen()
})
