import * as v from "valibot"
import { shopDocumentSchema } from "@/lib/schema"
import { buildActiveEntitlement } from "@/test/factories"
import { readStoredDocument } from "@/test/fake-services"
import { startSubscription } from "@/test/subscription-fixture"

describe("purchasePlan", () => {
  it("stores an entitlement that passes the document schema", async () => {
    const { services, getState } = await startSubscription()

    await getState().purchasePlan("yearly")
    await jest.advanceTimersByTimeAsync(0)

    const document = v.parse(shopDocumentSchema, await readStoredDocument(services.storage))
    expect(document.entitlement).toEqual({
      active: true,
      plan: "yearly",
      expiresAt: "2028-01-09T06:00:00.000Z",
      checkedAt: "2027-01-09T06:00:00.000Z",
    })
  })

  it.each([
    ["cancel", "cancelled"],
    ["refuse", "refused"],
    ["unreachable", "unavailable"],
    ["pending", "inactive"],
  ])(
    "in mode %s returns %s and leaves the entitlement unchanged",
    async (billingMode, expected) => {
      const { getState, getCachedEntitlement } = await startSubscription({ billingMode })
      const previousEntitlement = getCachedEntitlement()

      expect(await getState().purchasePlan("monthly")).toBe(expected)
      expect(getCachedEntitlement()).toBe(previousEntitlement)
    },
  )

  it("shares one store request between two concurrent calls", async () => {
    const { services, getState } = await startSubscription()
    const purchase = jest.spyOn(services.billing, "purchase")

    await Promise.all([getState().purchasePlan("monthly"), getState().purchasePlan("monthly")])

    expect(purchase).toHaveBeenCalledTimes(1)
  })
})

describe("restorePurchases", () => {
  it("keeps an active entitlement if the store is unreachable", async () => {
    const entitlement = buildActiveEntitlement()
    const subscription = await startSubscription({ entitlement, billingMode: "unreachable" })

    await subscription.getState().restorePurchases()

    expect(subscription.getCachedEntitlement()).toEqual(entitlement)
  })

  it("does not report an empty result as a pending payment", async () => {
    const { getState } = await startSubscription()

    await getState().restorePurchases()

    expect(getState().purchaseOutcome).toBeNull()
  })
})

describe("resetPaywall", () => {
  it.each([
    ["refuse", null],
    ["pending", "inactive"],
  ])("after a purchase in mode %s leaves the outcome %s", async (billingMode, expected) => {
    const { getState } = await startSubscription({ billingMode })
    await getState().purchasePlan("monthly")

    getState().resetPaywall()

    expect(getState().purchaseOutcome).toBe(expected)
  })
})
