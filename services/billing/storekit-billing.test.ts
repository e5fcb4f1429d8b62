import { waitForMilliseconds } from "@/lib/async"
import { NOW } from "@/test/factories"
import { createNativeError } from "@/test/native-results"
import { buildTransaction, createStoreKitFixture } from "@/test/store-billing.fake"

const PAST_TIME = Date.parse("2026-12-30T06:00:00.000Z")

beforeEach(() => {
  jest.useFakeTimers({ now: NOW })
})

describe("getPlans", () => {
  it("returns both plans at the store's prices", async () => {
    expect(await createStoreKitFixture().billing.getPlans()).toEqual([
      { plan: "monthly", displayPrice: "$2.01", priceMicros: 2_010_000 },
      { plan: "yearly", displayPrice: "$19.99", priceMicros: 19_990_000 },
    ])
  })
})

describe("getEntitlement", () => {
  it("returns the listed transaction's plan and expiry", async () => {
    const { billing } = createStoreKitFixture([buildTransaction()])

    expect(await billing.getEntitlement()).toEqual({
      active: true,
      plan: "monthly",
      expiresAt: "2027-02-01T06:00:00.000Z",
      checkedAt: "2027-01-09T06:00:00.000Z",
    })
  })

  it.each([
    { isVerified: false },
    { isUpgraded: true },
    { revocationTime: PAST_TIME },
    { productId: "other" },
  ])("is inactive for a transaction with %j", async (overrides) => {
    const { billing } = createStoreKitFixture([buildTransaction(overrides)])

    expect(await billing.getEntitlement()).toMatchObject({ active: false })
  })

  it("extends expiresAt to the end of the billing grace period", async () => {
    const { storeKit, billing } = createStoreKitFixture([
      buildTransaction({ expirationTime: PAST_TIME }),
    ])
    storeKit.getSubscriptionStatuses.mockResolvedValue([
      { state: "grace_period", gracePeriodExpirationTime: Date.parse("2027-01-15T06:00:00.000Z") },
    ])

    expect(await billing.getEntitlement()).toMatchObject({ expiresAt: "2027-01-15T06:00:00.000Z" })
  })

  it("sets expiresAt to now if the status of a listed, expired transaction is unknown", async () => {
    const { storeKit, billing } = createStoreKitFixture([
      buildTransaction({ expirationTime: PAST_TIME }),
    ])
    storeKit.getSubscriptionStatuses.mockRejectedValue(createNativeError("store_error"))

    expect(await billing.getEntitlement()).toMatchObject({ expiresAt: "2027-01-09T06:00:00.000Z" })
  })

  it("is active although finishing a transaction fails", async () => {
    const { storeKit, billing } = createStoreKitFixture([buildTransaction()])
    storeKit.finishTransactions.mockRejectedValue(createNativeError("store_error"))

    expect(await billing.getEntitlement()).toMatchObject({ active: true })
  })

  it("does not show the sign-in prompt", async () => {
    const { storeKit, billing } = createStoreKitFixture()

    await billing.getEntitlement()

    expect(storeKit.syncTransactions).not.toHaveBeenCalled()
  })
})

describe("purchase", () => {
  it("returns the entitlement of a verified transaction", async () => {
    const { billing } = createStoreKitFixture()

    expect(await billing.purchase("yearly")).toMatchObject({ active: true, plan: "yearly" })
  })

  it("does not open the payment sheet until old transactions are finished", async () => {
    const { storeKit, billing } = createStoreKitFixture()
    storeKit.finishTransactions.mockReturnValue(waitForMilliseconds(1000))

    void billing.purchase("monthly")
    await jest.advanceTimersByTimeAsync(999)

    expect(storeKit.purchaseProduct).not.toHaveBeenCalled()
  })

  it("does not time out the payment sheet", async () => {
    const { storeKit, billing } = createStoreKitFixture()
    const result = { status: "success", transaction: buildTransaction() }
    storeKit.purchaseProduct.mockReturnValue(waitForMilliseconds(600_000).then(() => result))

    const entitlement = billing.purchase("monthly")
    await jest.advanceTimersByTimeAsync(600_000)

    expect(await entitlement).toMatchObject({ active: true })
  })

  it("returns an inactive entitlement for a pending payment", async () => {
    const { storeKit, billing } = createStoreKitFixture()
    storeKit.purchaseProduct.mockResolvedValue({ status: "pending" })

    expect(await billing.purchase("monthly")).toMatchObject({ active: false })
  })

  it.each([
    ["user_cancelled", "cancelled"],
    ["unknown", "unavailable"],
  ])("maps the status %s to %s", async (status, code) => {
    const { storeKit, billing } = createStoreKitFixture()
    storeKit.purchaseProduct.mockResolvedValue({ status })

    await expect(billing.purchase("monthly")).rejects.toMatchObject({ code })
  })

  it.each([
    ["user_cancelled", "cancelled"],
    ["payment_cancelled", "cancelled"],
    ["purchase_error", "refused"],
    ["product_unavailable", "unavailable"],
    ["store_error", "unavailable"],
    [undefined, "unavailable"],
  ])("maps the native error code %s to %s", async (nativeCode, code) => {
    const { storeKit, billing } = createStoreKitFixture()
    storeKit.purchaseProduct.mockRejectedValue(createNativeError(nativeCode))

    await expect(billing.purchase("monthly")).rejects.toMatchObject({ code })
  })

  it.each([{ isVerified: false }, { expirationTime: PAST_TIME }, { revocationTime: PAST_TIME }])(
    "refuses a transaction with %j",
    async (overrides) => {
      const { storeKit, billing } = createStoreKitFixture()
      const transaction = buildTransaction(overrides)
      storeKit.purchaseProduct.mockResolvedValue({ status: "success", transaction })

      await expect(billing.purchase("monthly")).rejects.toMatchObject({ code: "refused" })
    },
  )

  it("refuses if the device cannot make payments", async () => {
    const { storeKit, billing } = createStoreKitFixture()
    storeKit.canMakePayments.mockResolvedValue(false)

    await expect(billing.purchase("monthly")).rejects.toMatchObject({ code: "refused" })
  })

  it("returns a subscriber's existing plan instead of changing it", async () => {
    const { billing } = createStoreKitFixture([buildTransaction()])

    expect(await billing.purchase("yearly")).toMatchObject({ active: true, plan: "monthly" })
  })
})

describe("restore", () => {
  it("returns the subscription found after a sign-in of any duration", async () => {
    const { storeKit, billing } = createStoreKitFixture()
    storeKit.syncTransactions.mockImplementation(async () => {
      await waitForMilliseconds(600_000)
      storeKit.transactions = [buildTransaction()]
    })

    const entitlement = billing.restore()
    await jest.advanceTimersByTimeAsync(600_000)

    expect(await entitlement).toMatchObject({ active: true })
  })

  it("rejects as cancelled if the sign-in prompt is dismissed", async () => {
    const { storeKit, billing } = createStoreKitFixture()
    storeKit.syncTransactions.mockRejectedValue(createNativeError("user_cancelled"))

    await expect(billing.restore()).rejects.toMatchObject({ code: "cancelled" })
  })
})
