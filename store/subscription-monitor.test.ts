import { buildActiveEntitlement } from "@/test/factories"
import { buildPlayPurchase, createPlayFixture } from "@/test/store-billing.fake"
import { startSubscription } from "@/test/subscription-fixture"

const entitlement = buildActiveEntitlement({ expiresAt: "2027-02-01T06:00:00.000Z" })

describe("startSubscriptionMonitor", () => {
  it("uses the cached entitlement before a slow store has answered", async () => {
    const subscription = await startSubscription({ entitlement, billingMode: "slow" })

    expect(subscription.getStatusKind()).toBe("active")
  })

  it.each([
    ["2027-02-01T06:00:00.000Z", "active"],
    ["2027-02-01T06:00:00.001Z", "grace"],
    ["2027-02-08T06:00:00.000Z", "grace"],
    ["2027-02-08T06:00:00.001Z", "expired"],
  ])("offline with the app open until %s gives the status %s", async (endTime, expected) => {
    const subscription = await startSubscription({ entitlement, billingMode: "unreachable" })

    await jest.advanceTimersByTimeAsync(Date.parse(endTime) - Date.now())

    expect(subscription.getStatusKind()).toBe(expected)
  })

  it("caches a renewal when expiresAt passes with the app open", async () => {
    const { billing } = createPlayFixture([buildPlayPurchase()])
    const now = new Date("2027-02-01T05:59:00.000Z")
    const subscription = await startSubscription({ entitlement, billing, now })

    await jest.advanceTimersByTimeAsync(61_000)

    expect(subscription.getCachedEntitlement().expiresAt).toBe("2027-03-01T06:00:00.000Z")
  })

  it("refreshes when the connection returns", async () => {
    const { network, billing } = createPlayFixture([buildPlayPurchase()])
    network.setReachable(false)
    const subscription = await startSubscription({ billing })

    network.setReachable(true)
    await jest.advanceTimersByTimeAsync(0)

    expect(subscription.getStatusKind()).toBe("active")
  })

  it("reloads prices that failed when the app returns to the foreground", async () => {
    const subscription = await startSubscription({ billingMode: "unreachable" })
    await subscription.getState().loadPrices()

    subscription.services.billing.mode = "succeed"
    await subscription.emitForeground()

    expect(subscription.getState().priceStatus).toBe("ready")
  })

  it("does not query the store while the document is unreadable", async () => {
    const { play, billing } = createPlayFixture([buildPlayPurchase()])
    const subscription = await startSubscription({ billing, shouldFailReads: true })

    await subscription.emitForeground()

    expect(play.queryPurchases).not.toHaveBeenCalled()
  })

  it("refreshes once an unreadable document has loaded", async () => {
    const { billing } = createPlayFixture([buildPlayPurchase()])
    const subscription = await startSubscription({ billing, shouldFailReads: true })

    subscription.services.storage.shouldFailReads = false
    await subscription.shopStore.getState().loadDocument()
    await jest.advanceTimersByTimeAsync(0)

    expect(subscription.getStatusKind()).toBe("active")
  })

  it("does not query the store after it is stopped", async () => {
    const subscription = await startSubscription({ entitlement })
    const getEntitlement = jest.spyOn(subscription.services.billing, "getEntitlement")

    subscription.stopMonitor()
    await subscription.emitForeground()
    await jest.runOnlyPendingTimersAsync()

    expect(getEntitlement).not.toHaveBeenCalled()
  })
})
