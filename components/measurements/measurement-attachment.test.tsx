import { screen } from "@testing-library/react-native"
import { buildCustomer, buildDocument, buildMeasurementSet, buildOrder } from "@/test/factories"
import { enterText, openTab, pressButton, pressByRole, renderApp } from "@/test/render-app"

const measurementSets = [
  buildMeasurementSet({ id: "earlier", templateId: "kurta", templateName: "Kurta" }),
  buildMeasurementSet({ id: "latest" }),
]

/** Drafts an order from Customer detail, runs `changeAttachment` and returns the saved order. */
async function saveNewOrder(changeAttachment) {
  const { readDocument } = await renderApp({
    document: buildDocument({ customers: [buildCustomer()], measurementSets }),
  })
  await openTab("Customers")
  await pressButton("Ali Raza")
  await pressButton("New order")
  await pressButton("Add Waistcoat")
  await enterText("Waistcoat unit price", "800")
  if (changeAttachment) {
    await pressButton("Change measurements")
    await changeAttachment()
  }
  await pressButton("Save order")
  return (await readDocument()).orders[0]
}

it("attaches the latest set by default and shows it on Order detail", async () => {
  await saveNewOrder()

  expect(screen.getByText("Shirt · 2 Jan")).toBeOnTheScreen()
  expect(screen.getByText("40″")).toBeOnTheScreen()
})

it("attaches an earlier set", async () => {
  const order = await saveNewOrder(() => pressByRole("radio", "Kurta · 2 Jan"))

  expect(order.measurementSnapshot.id).toBe("earlier")
})

it("attaches no set", async () => {
  const order = await saveNewOrder(() => pressByRole("radio", "No measurements"))

  expect(order.measurementSnapshot).toBeUndefined()
})

it("attaches a newly taken set without losing the order's draft", async () => {
  const order = await saveNewOrder(async () => {
    await pressButton("Take new")
    await enterText("Chest", "42")
    await pressButton("Save")
  })

  expect(order).toMatchObject({
    items: [{ unitPrice: 800 }],
    measurementSnapshot: { values: [{ label: "Chest", value: 42 }] },
  })
})

it("keeps the attached set if the measurement form is closed unsaved", async () => {
  const order = await saveNewOrder(async () => {
    await pressByRole("radio", "Kurta · 2 Jan")
    await pressButton("Change measurements")
    await pressButton("Take new")
    await pressButton("Close")
  })

  expect(order.measurementSnapshot.id).toBe("earlier")
})

it("lists an order's snapshot apart from the set that was corrected since", async () => {
  await renderApp({
    document: buildDocument({
      orders: [buildOrder({ measurementSnapshot: buildMeasurementSet() })],
      measurementSets: [buildMeasurementSet({ notes: "Corrected" })],
    }),
  })

  await openTab("Orders")
  await pressButton("Ali Raza")
  await pressButton("Edit order")
  await pressButton("Change measurements")

  expect(screen.getByRole("radio", { name: "As on the order" })).toBeChecked()
  expect(screen.getByRole("radio", { name: "Shirt · 2 Jan" })).not.toBeChecked()
})

describe("editing an order whose set was deleted", () => {
  const measurementSnapshot = buildMeasurementSet({ id: "deleted" })

  async function editOrder(makeChanges) {
    const customers = [buildCustomer(), buildCustomer({ id: "sara", name: "Sara" })]
    const orders = [buildOrder({ measurementSnapshot })]
    const { readDocument } = await renderApp({
      document: buildDocument({ customers, orders, measurementSets }),
    })
    await openTab("Orders")
    await pressButton("Ali Raza")
    await pressButton("Edit order")
    await makeChanges()
    await pressButton("Save order")
    return (await readDocument()).orders[0]
  }

  it("restores the snapshot when its customer is chosen again", async () => {
    const order = await editOrder(async () => {
      for (const name of ["Change customer", "Sara", "Change customer", "Ali Raza"])
        await pressButton(name)
    })

    expect(order.measurementSnapshot.id).toBe("deleted")
  })

  it("offers the snapshot again after it was detached", async () => {
    const order = await editOrder(async () => {
      await pressButton("Change measurements")
      await pressByRole("radio", "No measurements")
      await pressButton("Change measurements")
      await pressByRole("radio", "As on the order")
    })

    expect(order.measurementSnapshot.id).toBe("deleted")
  })
})
