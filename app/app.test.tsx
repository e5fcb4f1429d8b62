import { act, screen } from "@testing-library/react-native"
import { buildDocument, buildOrder } from "@/test/factories"
import { advanceTime, openTab, pressButton, renderApp } from "@/test/render-app"

describe("when a save fails", () => {
  async function failSave() {
    const app = await renderApp({ document: buildDocument({ orders: [buildOrder()] }) })
    app.services.storage.maxWriteCount = 0
    await openTab("Orders")
    await pressButton("Start #0001")
    app.services.storage.maxWriteCount = Infinity
    return app
  }

  it("keeps showing Could not save", async () => {
    await failSave()

    await advanceTime(60_000)

    expect(screen.getByText("Could not save")).toBeOnTheScreen()
  })

  it("stores the change on Try again", async () => {
    const { readDocument } = await failSave()

    await pressButton("Try again")

    expect((await readDocument()).orders[0].status).toBe("in_progress")
  })

  it("saves again when the app goes to the background", async () => {
    const { services, readDocument } = await failSave()

    act(() => services.system.emitBackground())
    await advanceTime()

    expect((await readDocument()).orders[0].status).toBe("in_progress")
  })
})

it("offers a restart after a render error", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {})
  const { services } = await renderApp({
    document: buildDocument({ orders: [buildOrder({ items: null })] }),
  })
  consoleError.mockRestore()

  await pressButton("Restart now")

  expect(services.system.restartApp).toHaveBeenCalledTimes(1)
})
