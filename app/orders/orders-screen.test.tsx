import { screen } from "@testing-library/react-native"
import { RecordList } from "@/components/ui/record-list"
import * as balances from "@/lib/balances"
import { buildCustomer, buildDocument, buildOrder } from "@/test/factories"
import {
  advanceTime,
  enterText,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
} from "@/test/render-app"

const document = buildDocument({
  customers: [buildCustomer(), buildCustomer({ id: "sara", name: "Sara Malik" })],
  orders: [
    buildOrder({ dueDate: "2027-01-10" }),
    buildOrder({ number: 2, customerId: "sara", status: "in_progress", dueDate: "2027-01-20" }),
  ],
})

async function openOrders() {
  const app = await renderApp({ document })
  await openTab("Orders")
  return app
}

function listCustomerNames() {
  return screen.queryAllByText(/^(Ali Raza|Sara Malik)$/).map((name) => name.props.children)
}

it("advances a status in one tap", async () => {
  const { readDocument } = await openOrders()

  await pressButton("Complete #0002")

  expect((await readDocument()).orders[1].status).toBe("completed")
})

it("ignores the second half of a double tap, even on another row", async () => {
  const { readDocument } = await openOrders()

  await pressButton("Complete #0002")
  await pressButton("Start #0001")

  expect((await readDocument()).orders[0].status).toBe("pending")
})

it("accepts a second status change after half a second", async () => {
  const { readDocument } = await openOrders()

  await pressButton("Complete #0002")
  await advanceTime(500)
  await pressButton("Start #0001")

  expect((await readDocument()).orders[0].status).toBe("in_progress")
})

it("restores the status on Undo", async () => {
  const { readDocument } = await openOrders()

  await pressButton("Complete #0002")
  await pressButton("Undo")

  expect((await readDocument()).orders[1]).toEqual({
    ...document.orders[1],
    updatedAt: expect.any(String),
  })
})

it("filters by a status chip", async () => {
  await openOrders()

  await pressByRole("checkbox", "In Progress")

  expect(listCustomerNames()).toEqual(["Sara Malik"])
})

it("counts on a chip the orders that it lists together with the selected chip", async () => {
  await openOrders()

  await pressByRole("checkbox", "In Progress")

  expect(screen.getByRole("checkbox", { name: "This week" })).toHaveTextContent("This week0")
})

it("sorts the newest order first on request", async () => {
  await openOrders()

  await pressButton("Sorted by: Due date")

  // FlashList positions recycled rows absolutely, so the element order is not the visible one.
  expect(screen.UNSAFE_getByType(RecordList).props.data).toMatchObject([
    { number: 2 },
    { number: 1 },
  ])
})

describe("with no matching order", () => {
  beforeEach(async () => {
    await openOrders()
    await pressByRole("checkbox", "Pending")
    await enterText("Name, phone or order number", "sara")
  })

  it("names the query and the filter", () => {
    expect(screen.getByText("Nothing matches “sara”, Pending.")).toBeOnTheScreen()
  })

  it("clears both in one tap", async () => {
    await pressButton("Show all orders")

    expect(listCustomerNames()).toEqual(["Ali Raza", "Sara Malik"])
  })
})

it("does not recompute the hidden Dashboard after a status change", async () => {
  await openOrders()
  const selectBalances = jest.spyOn(balances, "selectBalances")

  await pressButton("Complete #0002")

  expect(selectBalances).not.toHaveBeenCalled()
})
