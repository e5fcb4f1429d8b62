import { buildActiveEntitlement, buildDocument, buildOrders, NOW } from "@/test/factories"
import { canUseFeature } from "./feature-gate"

describe("canUseFeature", () => {
  it.each([
    ["create_order", 14, true],
    ["create_order", 15, false],
    ["custom_template", 0, false],
    ["print", 0, false],
  ])("for %s on the free plan with %i orders returns %s", (feature, orderCount, expected) => {
    const document = buildDocument({ orders: buildOrders(orderCount) })

    expect(canUseFeature(document, feature, NOW)).toBe(expected)
  })

  it.each(["create_order", "custom_template", "print"])("allows %s with Pro", (feature) => {
    const document = buildDocument({
      orders: buildOrders(15),
      entitlement: buildActiveEntitlement(),
    })

    expect(canUseFeature(document, feature, NOW)).toBe(true)
  })

  it("counts completed orders toward the limit", () => {
    const document = buildDocument({ orders: buildOrders(15, { status: "completed" }) })

    expect(canUseFeature(document, "create_order", NOW)).toBe(false)
  })

  it("does not count deleted orders toward the limit", () => {
    const document = buildDocument({ orders: buildOrders(14), orderCounter: 40 })

    expect(canUseFeature(document, "create_order", NOW)).toBe(true)
  })
})
