import { screen } from "@testing-library/react-native"
import { buildActiveEntitlement, buildCustomer, buildDocument, buildOrders } from "../factories"
import { enterText, openTab, pressButton, pressElement, renderApp } from "../render-app"

async function openCustomer() {
  await openTab("Customers")
  await pressButton("Ali Raza")
}

describe("acceptance check 5", () => {
  beforeEach(async () => {
    const entitlement = buildActiveEntitlement()
    await renderApp({ document: buildDocument({ customers: [buildCustomer()], entitlement }) })
    await openTab("Settings")
    await pressButton("Measurement templates")
    await pressButton("New template")
    await enterText("Template name", "Shirt")
    await enterText("Field 1 name", "Chest")
    await pressButton("Add field")
    await enterText("Field 2 name", "Shoulder")
    await pressButton("Save template")
    await pressButton("Back")

    await openCustomer()
    await pressButton("Take measurements")
    // The first is the built-in template of the same name.
    await pressElement(screen.getAllByRole("radio", { name: "Shirt" })[1])
    await enterText("Chest", "40")
    await enterText("Shoulder", "18")
    await pressButton("Save")
  })

  it("shows the set on Customer detail", () => {
    expect(screen.getByLabelText("Chest: 40 inches")).toBeOnTheScreen()
    expect(screen.getByLabelText("Shoulder: 18 inches")).toBeOnTheScreen()
  })

  it("still shows Chest after the field is renamed", async () => {
    await pressButton("Back")
    await openTab("Settings")
    await pressButton("Measurement templates")
    await pressButton("2 fields · Chest, Shoulder")
    await enterText("Field 1 name", "Bust")
    await pressButton("Save template")
    await pressButton("Back")
    await openCustomer()

    expect(screen.getByText("Chest")).toBeOnTheScreen()
    expect(screen.queryByText("Bust")).not.toBeOnTheScreen()
  })
})

describe("acceptance check 12", () => {
  it("blocks deleting a customer with a message that names their 2 orders", async () => {
    const { readDocument } = await renderApp({
      document: buildDocument({ orders: buildOrders(2) }),
    })

    await openCustomer()
    await pressButton("More actions")
    await pressButton("Delete customer")

    expect(
      screen.getByText("Ali Raza has 2 orders: #0001, #0002. Delete them first."),
    ).toBeOnTheScreen()
    expect((await readDocument()).customers).toHaveLength(1)
  })
})
