import { buildActiveEntitlement, buildDocument, NOW } from "@/test/factories"
import { getStatusCheckDelayMs, getSubscriptionStatus } from "./subscription-status"

const EXPIRES_AT = "2027-02-01T06:00:00.000Z"
const entitlement = buildActiveEntitlement({ expiresAt: EXPIRES_AT })

describe("getSubscriptionStatus", () => {
  it.each([
    ["2027-02-01T06:00:00.000Z", { kind: "active", plan: "monthly", expiresAt: EXPIRES_AT }],
    ["2027-02-01T06:00:00.001Z", { kind: "grace", remainingDayCount: 7 }],
    ["2027-02-03T12:00:00.000Z", { kind: "grace", remainingDayCount: 5 }],
    ["2027-02-08T06:00:00.000Z", { kind: "grace", remainingDayCount: 1 }],
    ["2027-02-08T06:00:00.001Z", { kind: "expired" }],
  ])("at %s returns %j", (now, expected) => {
    expect(getSubscriptionStatus(entitlement, new Date(now))).toEqual(expected)
  })

  it("returns free for a shop that never subscribed", () => {
    expect(getSubscriptionStatus(buildDocument().entitlement, NOW)).toEqual({ kind: "free" })
  })

  it("returns expired for an inactive entitlement that names a plan", () => {
    expect(getSubscriptionStatus({ ...entitlement, active: false }, NOW)).toEqual({
      kind: "expired",
    })
  })
})

describe("getStatusCheckDelayMs", () => {
  it.each([
    ["2026-02-01T06:00:00.001Z", 86_400_000],
    ["2027-02-01T05:59:59.000Z", 1001],
    ["2027-02-08T06:00:00.000Z", 1],
    ["2027-02-08T06:00:00.001Z", null],
  ])("at %s returns %s", (now, expected) => {
    expect(getStatusCheckDelayMs(entitlement, new Date(now))).toBe(expected)
  })
})
