import {
  buildPlayResult,
  createPlayFixture,
  createStoreKitFixture,
} from "@/test/store-billing.fake"

describe("requests", () => {
  it.each(["getPlans", "purchase", "restore", "getEntitlement"])(
    "%s rejects as unavailable while offline",
    async (methodName) => {
      const { network, billing } = createPlayFixture()
      network.setReachable(false)

      await expect(billing[methodName]("monthly")).rejects.toMatchObject({ code: "unavailable" })
    },
  )

  it("maps an unexpected native error to unavailable", async () => {
    const { play, billing } = createPlayFixture()
    play.launchPurchase.mockRejectedValue(new Error("Injected missing activity"))

    await expect(billing.purchase("monthly")).rejects.toMatchObject({ code: "unavailable" })
  })

  it.each(["getPlans", "purchase"])(
    "%s rejects as unavailable if the store has no products",
    async (methodName) => {
      const { play, billing } = createPlayFixture()
      play.queryProducts.mockResolvedValue(buildPlayResult({ products: [] }))

      await expect(billing[methodName]("monthly")).rejects.toMatchObject({ code: "unavailable" })
    },
  )
})

describe.each([
  ["play", createPlayFixture],
  ["storeKit", createStoreKitFixture],
])("subscribeToUpdates over %s", (moduleName, createFixture) => {
  function subscribeListener() {
    const fixture = createFixture()
    const listener = jest.fn()
    const unsubscribe = fixture.billing.subscribeToUpdates(listener)
    return { nativeModule: fixture[moduleName], network: fixture.network, listener, unsubscribe }
  }

  it("reports a store event", () => {
    const { nativeModule, listener } = subscribeListener()

    nativeModule.emitEvent()

    expect(listener).toHaveBeenCalledTimes(1)
  })

  it("does not report a lost connection", () => {
    const { network, listener } = subscribeListener()

    network.setReachable(false)

    expect(listener).not.toHaveBeenCalled()
  })

  it("reports a regained connection", () => {
    const { network, listener } = subscribeListener()

    network.setReachable(false)
    network.setReachable(true)

    expect(listener).toHaveBeenCalledTimes(1)
  })

  it("reports a repeated online state once", () => {
    const { network, listener } = subscribeListener()

    network.setReachable(true)
    network.setReachable(true)

    expect(listener).toHaveBeenCalledTimes(1)
  })

  it("reports nothing after unsubscribing", () => {
    const { nativeModule, network, listener, unsubscribe } = subscribeListener()

    unsubscribe()
    nativeModule.emitEvent()
    network.setReachable(true)

    expect(listener).not.toHaveBeenCalled()
  })
})
