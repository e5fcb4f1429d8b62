import { buildActiveEntitlement, NOW } from "@/test/factories"
import { hasFullAccess } from "./entitlement"

describe("hasFullAccess", () => {
  it.each([
    ["before expiresAt", "2027-01-31T06:00:00.000Z", true],
    ["at exactly 7 days past expiresAt", "2027-02-08T06:00:00.000Z", true],
    ["one millisecond later", "2027-02-08T06:00:00.001Z", false],
  ])("%s (%s) returns %s", (_title, now, expected) => {
    const entitlement = buildActiveEntitlement({ expiresAt: "2027-02-01T06:00:00.000Z" })

    expect(hasFullAccess(entitlement, new Date(now))).toBe(expected)
  })

  it("keeps the grace period at 168 hours across a daylight saving change", () => {
    setTimeZone("Europe/London")
    const entitlement = buildActiveEntitlement({ expiresAt: "2027-03-25T12:00:00.000Z" })

    expect(hasFullAccess(entitlement, new Date("2027-04-01T12:00:00.000Z"))).toBe(true)
  })

  it("returns false for an inactive entitlement with a future expiresAt", () => {
    expect(hasFullAccess(buildActiveEntitlement({ active: false }), NOW)).toBe(false)
  })

  it("returns false for an active entitlement without expiresAt", () => {
    expect(hasFullAccess(buildActiveEntitlement({ expiresAt: undefined }), NOW)).toBe(false)
  })
})
