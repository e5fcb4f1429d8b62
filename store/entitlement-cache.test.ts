import { waitForMilliseconds } from "@/lib/async"
import { buildActiveEntitlement, NOW } from "@/test/factories"
import { createPendingPromise } from "@/test/native-results"
import {
  buildPlayPurchase,
  buildPlayResult,
  buildTransaction,
  createPlayFixture,
  createStoreKitFixture,
} from "@/test/store-billing.fake"
import { startSubscription } from "@/test/subscription-fixture"

// The entitlement rules of docs/subscriptions.md, over the real adapters and fake native modules.

const entitlement = buildActiveEntitlement()

describe("a wrong clock", () => {
  it("restores access offline once it is corrected", async () => {
    const { storeKit, network, billing } = createStoreKitFixture([buildTransaction()])
    storeKit.getCurrentEntitlements.mockResolvedValue([])
    storeKit.getSubscriptionStatuses.mockResolvedValue([{ state: "subscribed" }])
    const subscription = await startSubscription({
      entitlement,
      billing,
      now: new Date("2031-01-01"),
    })
    expect(subscription.getStatusKind()).toBe("expired")

    network.setReachable(false)
    jest.setSystemTime(NOW)
    await subscription.emitForeground()

    expect(subscription.getStatusKind()).toBe("active")
  })
})

describe("no answer from the store", () => {
  it("keeps the cache and its checkedAt while offline", async () => {
    const { network, billing } = createPlayFixture([])
    network.setReachable(false)

    const subscription = await startSubscription({ entitlement, billing })

    expect(subscription.getCachedEntitlement()).toEqual(entitlement)
  })

  it("does not advance the estimated expiry from Play's offline cache", async () => {
    const { network, billing } = createPlayFixture([buildPlayPurchase()])
    network.setReachable(false)

    const subscription = await startSubscription({
      entitlement,
      billing,
      now: new Date("2027-03-15"),
    })

    expect(subscription.getStatusKind()).toBe("expired")
  })

  it.each([
    ["an error", async () => buildPlayResult({ responseCode: 6 })],
    ["a timeout", createPendingPromise],
  ])("keeps the cache and its checkedAt after %s", async (_title, queryPurchases) => {
    const { play, billing } = createPlayFixture([])
    play.queryPurchases.mockImplementation(queryPurchases)

    const subscription = await startSubscription({ entitlement, billing })
    await jest.advanceTimersByTimeAsync(15_000)

    expect(subscription.getCachedEntitlement()).toEqual(entitlement)
  })
})

describe("no subscription listed while online", () => {
  it("ends access on Google Play", async () => {
    const subscription = await startSubscription({
      entitlement,
      billing: createPlayFixture([]).billing,
    })

    expect(subscription.getStatusKind()).toBe("expired")
  })

  it("keeps the cache on the App Store", async () => {
    const { billing } = createStoreKitFixture([])

    const subscription = await startSubscription({ entitlement, billing })

    expect(subscription.getCachedEntitlement()).toEqual(entitlement)
  })

  it.each([
    ["expired", "expired"],
    ["revoked", "expired"],
    ["billing_retry", "expired"],
    ["subscribed", "active"],
    ["unknown", "active"],
  ])("with the App Store state %s gives the status %s", async (state, expected) => {
    const { storeKit, billing } = createStoreKitFixture([])
    storeKit.getLatestTransactions.mockResolvedValue([buildTransaction()])
    storeKit.getSubscriptionStatuses.mockResolvedValue([{ state }])

    const subscription = await startSubscription({ entitlement, billing })

    expect(subscription.getStatusKind()).toBe(expected)
  })
})

describe("a refund", () => {
  it("ends access on the store event, without a grace period", async () => {
    const { storeKit, billing } = createStoreKitFixture([buildTransaction()])
    const subscription = await startSubscription({ entitlement, billing })

    storeKit.getCurrentEntitlements.mockResolvedValue([])
    storeKit.getLatestTransactions.mockResolvedValue([
      buildTransaction({ revocationTime: NOW.getTime() }),
    ])
    storeKit.emitEvent()
    await jest.advanceTimersByTimeAsync(0)

    expect(subscription.getStatusKind()).toBe("expired")
  })
})

describe("a pending payment", () => {
  it("gives access on the first refresh after it is approved", async () => {
    const { play, billing } = createPlayFixture([buildPlayPurchase({ state: "pending" })])
    const subscription = await startSubscription({ billing })
    expect(subscription.getStatusKind()).toBe("free")

    play.purchases = [buildPlayPurchase()]
    await subscription.emitForeground()

    expect(subscription.getStatusKind()).toBe("active")
  })
})

describe("an app killed during a purchase", () => {
  it("acknowledges the Play purchase at the next launch", async () => {
    const { play, billing } = createPlayFixture([buildPlayPurchase({ isAcknowledged: false })])

    await startSubscription({ billing })

    expect(play.purchases).toMatchObject([{ isAcknowledged: true }])
  })

  it("finishes the App Store transaction at the next launch", async () => {
    const { storeKit, billing } = createStoreKitFixture([buildTransaction()])

    await startSubscription({ billing })

    expect(storeKit.finishTransactions).toHaveBeenCalledTimes(1)
  })

  it("gives access although the acknowledgement fails", async () => {
    const { play, billing } = createPlayFixture([buildPlayPurchase({ isAcknowledged: false })])
    play.acknowledgePurchase.mockRejectedValue(new Error("Injected acknowledgement failure"))

    const subscription = await startSubscription({ billing })

    expect(subscription.getStatusKind()).toBe("active")
  })

  it("retries a failed acknowledgement on the next refresh", async () => {
    const { play, billing } = createPlayFixture([buildPlayPurchase({ isAcknowledged: false })])
    play.acknowledgePurchase.mockResolvedValueOnce(buildPlayResult({ responseCode: 12 }))
    const subscription = await startSubscription({ billing })

    await subscription.emitForeground()

    expect(play.purchases).toMatchObject([{ isAcknowledged: true }])
  })
})

describe("a slow reply", () => {
  const createSlowEmptyReply = () => waitForMilliseconds(5000).then(() => buildPlayResult())

  it("is discarded after the reply to a newer query", async () => {
    const { play, billing } = createPlayFixture([buildPlayPurchase()])
    play.queryPurchases.mockImplementationOnce(createSlowEmptyReply)
    const subscription = await startSubscription({ billing })

    await subscription.emitForeground()
    await jest.advanceTimersByTimeAsync(5000)

    expect(subscription.getStatusKind()).toBe("active")
  })

  it("is discarded after a purchase that started before its query", async () => {
    const { play, billing } = createPlayFixture([])
    const subscription = await startSubscription({ billing })
    const result = buildPlayResult({ purchases: [buildPlayPurchase()], isLaunched: true })
    play.launchPurchase.mockReturnValue(waitForMilliseconds(2000).then(() => result))
    void subscription.getState().purchasePlan("monthly")
    await jest.advanceTimersByTimeAsync(1000)

    play.queryPurchases.mockImplementationOnce(createSlowEmptyReply)
    await subscription.emitForeground()
    await jest.advanceTimersByTimeAsync(5000)

    expect(subscription.getStatusKind()).toBe("active")
  })
})

describe("a purchase that returns an expired transaction", () => {
  it("is refused, and the retry succeeds", async () => {
    const { storeKit, billing } = createStoreKitFixture([])
    const transaction = buildTransaction({ expirationTime: NOW.getTime() - 1 })
    storeKit.purchaseProduct.mockResolvedValueOnce({ status: "success", transaction })
    const { purchasePlan } = (await startSubscription({ billing })).getState()

    expect(await purchasePlan("monthly")).toBe("refused")
    expect(await purchasePlan("monthly")).toBe("granted")
  })
})
