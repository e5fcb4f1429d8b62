import { screen } from "@testing-library/react-native"
import { buildCustomer, buildDocument, buildMeasurementSet, buildOrders } from "@/test/factories"
import { enterText, openTab, pressButton, renderApp } from "@/test/render-app"

async function openCustomer(overrides) {
  const app = await renderApp({
    document: buildDocument({ customers: [buildCustomer()], ...overrides }),
  })
  await openTab(/Customers|گاہک/)
  await pressButton("Ali Raza")
  return app
}

async function requestDeletion() {
  await pressButton("More actions")
  await pressButton("Delete customer")
}

it("shows an edited name in the list after going back", async () => {
  await openCustomer()

  await pressButton("Edit customer")
  await enterText("Name", "Ali Khan")
  await pressButton("Save customer")
  await pressButton("Back")

  expect(screen.getByRole("button", { name: "Ali Khan" })).toBeOnTheScreen()
})

it("drafts a reminder for the balance of every unpaid order", async () => {
  await openCustomer({ orders: buildOrders(2) })

  await pressButton("Send reminder")

  expect(screen.getByText(/Rs 3,000 is still due on orders #0001, #0002/)).toBeOnTheScreen()
})

it("renders only the newest of 300 orders", async () => {
  await openCustomer({ orders: buildOrders(300) })

  expect(screen.getByText("#0300 · Rs 1,500")).toBeOnTheScreen()
  expect(screen.queryByText("#0270 · Rs 1,500")).not.toBeOnTheScreen()
})

it("shows older measurement sets on request", async () => {
  const measurementSets = ["Oldest", "Older", "Newest"].map((notes) =>
    buildMeasurementSet({ id: notes, notes }),
  )
  await openCustomer({ measurementSets })

  await pressButton("Show 1 older")

  expect(screen.getByText("Oldest")).toBeOnTheScreen()
})

it("shows the built-in labels of a stored set in Urdu", async () => {
  await openCustomer({ profile: { language: "ur" }, measurementSets: [buildMeasurementSet()] })

  expect(screen.getByText("چھاتی")).toBeOnTheScreen()
})

it("deletes the customer once the user confirms", async () => {
  await openCustomer()

  await requestDeletion()
  await pressButton("Delete customer")

  expect(screen.getByText("No customers yet")).toBeOnTheScreen()
})

it("keeps the customer if the user cancels", async () => {
  const { readDocument } = await openCustomer()

  await requestDeletion()
  await pressButton("Cancel")

  expect((await readDocument()).customers).toHaveLength(1)
})

it("abbreviates a long list of orders that block the deletion", async () => {
  await openCustomer({ orders: buildOrders(15) })

  await requestDeletion()

  expect(screen.getByText(/has 15 orders: #0001, .*#0012, and 3 more\./)).toBeOnTheScreen()
})
