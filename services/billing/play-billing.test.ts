import { waitForMilliseconds } from "@/lib/async"
import { NOW } from "@/test/factories"
import { createPendingPromise } from "@/test/native-results"
import {
  buildPlayOffer,
  buildPlayPurchase,
  buildPlayResult,
  createPlayFixture,
} from "@/test/store-billing.fake"

const ERROR_ROWS = [
  ["USER_CANCELED", 1, "cancelled"],
  ["SERVICE_TIMEOUT", -3, "unavailable"],
  ["FEATURE_NOT_SUPPORTED", -2, "unavailable"],
  ["SERVICE_DISCONNECTED", -1, "unavailable"],
  ["SERVICE_UNAVAILABLE", 2, "unavailable"],
  ["ITEM_UNAVAILABLE", 4, "unavailable"],
  ["ERROR", 6, "unavailable"],
  ["NETWORK_ERROR", 12, "unavailable"],
  ["an unknown code", 99, "unavailable"],
  ["DEVELOPER_ERROR", 5, "refused"],
]

beforeEach(() => {
  jest.useFakeTimers({ now: NOW })
})

describe("connection", () => {
  it("shares one attempt between concurrent calls", async () => {
    const { play, billing } = createPlayFixture()

    await Promise.all([billing.getPlans(), billing.getEntitlement()])

    expect(play.startConnection).toHaveBeenCalledTimes(1)
  })

  it.each([
    ["returns an error code", async () => buildPlayResult({ responseCode: 3 })],
    ["rejects", () => Promise.reject(new Error("Injected connection failure"))],
    ["never settles", createPendingPromise],
  ])("succeeds on the next call after an attempt that %s", async (_title, startConnection) => {
    const { play, billing } = createPlayFixture([buildPlayPurchase()])
    play.startConnection.mockImplementationOnce(startConnection)

    const firstErrorCode = billing.getEntitlement().catch((error) => error.code)
    await jest.advanceTimersByTimeAsync(15_000)

    expect(await firstErrorCode).toBe("unavailable")
    expect(await billing.getEntitlement()).toMatchObject({ active: true })
  })
})

describe("getPlans", () => {
  it("returns both plans at the store's prices", async () => {
    expect(await createPlayFixture().billing.getPlans()).toEqual([
      { plan: "monthly", displayPrice: "Rs 600", priceMicros: 600_000_000 },
      { plan: "yearly", displayPrice: "Rs 4800", priceMicros: 4_800_000_000 },
    ])
  })

  it("ignores a promotional offer", async () => {
    const { play, billing } = createPlayFixture()
    const offers = [
      buildPlayOffer({ offerId: "intro", price: 100 }),
      buildPlayOffer({ price: 600 }),
    ]
    play.queryProducts.mockResolvedValue(
      buildPlayResult({ products: [{ productId: "bakhiya_pro_monthly", offers }] }),
    )

    expect(await billing.getPlans()).toMatchObject([{ displayPrice: "Rs 600" }])
  })
})

describe("getEntitlement", () => {
  it("estimates expiresAt as the next anniversary of purchaseTime", async () => {
    const { billing } = createPlayFixture([buildPlayPurchase()])

    expect(await billing.getEntitlement()).toEqual({
      active: true,
      plan: "monthly",
      expiresAt: "2027-02-01T06:00:00.000Z",
      checkedAt: "2027-01-09T06:00:00.000Z",
    })
  })

  it("uses the subscription that ends last", async () => {
    const yearlyPurchase = buildPlayPurchase({ productIds: ["bakhiya_pro_yearly"] })
    const { billing } = createPlayFixture([buildPlayPurchase(), yearlyPurchase])

    expect(await billing.getEntitlement()).toMatchObject({ plan: "yearly" })
  })

  it.each([
    { state: "pending" },
    { state: "unspecified" },
    { isSuspended: true },
    { productIds: ["other"] },
  ])("is inactive for a purchase with %j", async (overrides) => {
    const { billing } = createPlayFixture([buildPlayPurchase(overrides)])

    expect(await billing.getEntitlement()).toMatchObject({ active: false })
  })

  it.each([{ state: "pending", isAcknowledged: false }, { isAcknowledged: true }])(
    "does not acknowledge a purchase with %j",
    async (overrides) => {
      const { play, billing } = createPlayFixture([buildPlayPurchase(overrides)])

      await billing.getEntitlement()

      expect(play.acknowledgePurchase).not.toHaveBeenCalled()
    },
  )

  it.each([...ERROR_ROWS, ["BILLING_UNAVAILABLE", 3, "unavailable"]])(
    "maps %s (%i) to %s",
    async (_name, responseCode, code) => {
      const { play, billing } = createPlayFixture()
      play.queryPurchases.mockResolvedValue(buildPlayResult({ responseCode }))

      await expect(billing.getEntitlement()).rejects.toMatchObject({ code })
    },
  )
})

describe("restore", () => {
  it("returns the subscription that the account owns", async () => {
    const { billing } = createPlayFixture([buildPlayPurchase()])

    expect(await billing.restore()).toMatchObject({ active: true, plan: "monthly" })
  })
})

describe("purchase", () => {
  it("launches the base plan's offer", async () => {
    const { play, billing } = createPlayFixture()

    await billing.purchase("yearly")

    expect(play.launchPurchase).toHaveBeenCalledWith("bakhiya_pro_yearly", "offer-4800")
  })

  it("returns an entitlement for one period", async () => {
    expect(await createPlayFixture().billing.purchase("yearly")).toMatchObject({
      active: true,
      plan: "yearly",
      expiresAt: "2028-01-09T06:00:00.000Z",
    })
  })

  it("acknowledges the purchase", async () => {
    const { play, billing } = createPlayFixture()

    await billing.purchase("monthly")

    expect(play.purchases).toMatchObject([{ isAcknowledged: true }])
  })

  it("does not time out the payment sheet", async () => {
    const { play, billing } = createPlayFixture()
    const result = buildPlayResult({ purchases: [buildPlayPurchase()], isLaunched: true })
    play.launchPurchase.mockReturnValue(waitForMilliseconds(600_000).then(() => result))

    const entitlement = billing.purchase("monthly")
    await jest.advanceTimersByTimeAsync(600_000)

    expect(await entitlement).toMatchObject({ active: true })
  })

  it.each([
    ...ERROR_ROWS,
    ["BILLING_UNAVAILABLE", 3, "refused"],
    ["ITEM_ALREADY_OWNED with nothing owned", 7, "refused"],
    ["ITEM_NOT_OWNED with nothing owned", 8, "refused"],
  ])("maps %s (%i) from the payment sheet to %s", async (_name, responseCode, code) => {
    const { play, billing } = createPlayFixture()
    play.launchPurchase.mockResolvedValue(buildPlayResult({ responseCode, isLaunched: true }))

    await expect(billing.purchase("monthly")).rejects.toMatchObject({ code })
  })

  it("maps BILLING_UNAVAILABLE from the launch to unavailable", async () => {
    const { play, billing } = createPlayFixture()
    play.launchPurchase.mockResolvedValue(buildPlayResult({ responseCode: 3, isLaunched: false }))

    await expect(billing.purchase("monthly")).rejects.toMatchObject({ code: "unavailable" })
  })

  it.each([7, 8])("queries ownership again after response code %i", async (responseCode) => {
    const { play, billing } = createPlayFixture([buildPlayPurchase()])
    play.queryPurchases.mockResolvedValueOnce(buildPlayResult({ purchases: [] }))
    play.launchPurchase.mockResolvedValue(buildPlayResult({ responseCode, isLaunched: true }))

    expect(await billing.purchase("monthly")).toMatchObject({ active: true })
  })

  it("returns an inactive entitlement for a pending payment", async () => {
    const { play, billing } = createPlayFixture()
    const purchases = [buildPlayPurchase({ state: "pending" })]
    play.launchPurchase.mockResolvedValue(buildPlayResult({ purchases, isLaunched: true }))

    expect(await billing.purchase("monthly")).toMatchObject({ active: false })
  })

  it.each(["purchased", "pending"])("starts no second purchase beside a %s one", async (state) => {
    const { play, billing } = createPlayFixture([buildPlayPurchase({ state })])

    await billing.purchase("yearly")

    expect(play.launchPurchase).not.toHaveBeenCalled()
  })

  it("refuses a second purchase beside a suspended one", async () => {
    const { billing } = createPlayFixture([buildPlayPurchase({ isSuspended: true })])

    await expect(billing.purchase("yearly")).rejects.toMatchObject({ code: "refused" })
  })
})
