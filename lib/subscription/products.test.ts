import appConfig from "@/app.config"
import { calculatePeriodEnd, calculateYearlySavingPercent, getManagementUrl } from "./products"

describe("calculatePeriodEnd", () => {
  const toInstant = (date) => new Date(`${date}T06:00:00.000Z`)

  it.each([
    ["monthly", "2027-01-09", "2027-01-09", "2027-02-09"],
    ["monthly", "2026-03-20", "2027-01-09", "2027-01-20"],
    ["monthly", "2026-03-05", "2027-01-09", "2027-02-05"],
    ["monthly", "2026-12-09", "2027-01-09", "2027-02-09"],
    ["monthly", "2027-01-31", "2027-02-10", "2027-02-28"],
    ["monthly", "2027-01-31", "2027-03-01", "2027-03-31"],
    ["monthly", "2027-01-09", "2020-01-01", "2027-02-09"],
    ["yearly", "2025-06-01", "2027-01-09", "2027-06-01"],
    ["yearly", "2024-02-29", "2027-03-01", "2028-02-29"],
  ])("for a %s plan started on %s returns, on %s, %s", (plan, startDate, today, expected) => {
    expect(calculatePeriodEnd(plan, toInstant(startDate), toInstant(today))).toEqual(
      toInstant(expected),
    )
  })
})

describe("calculateYearlySavingPercent", () => {
  it.each([
    [600_000_000, 4_800_000_000, 33],
    [1_000_000, 9_600_000, 20],
    [1_000_000, 10_000_000, 16],
    [1_000_000, 12_000_000, 0],
    [1_000_000, 15_000_000, 0],
    [0, 0, 0],
  ])("for %i monthly and %i yearly micros returns %i", (monthlyMicros, yearlyMicros, expected) => {
    const prices = [
      { plan: "monthly", priceMicros: monthlyMicros },
      { plan: "yearly", priceMicros: yearlyMicros },
    ]

    expect(calculateYearlySavingPercent(prices)).toBe(expected)
  })

  it("returns 0 without a monthly price", () => {
    expect(calculateYearlySavingPercent([{ plan: "yearly", priceMicros: 1_000_000 }])).toBe(0)
  })
})

describe("getManagementUrl", () => {
  it("returns the App Store's subscription list", () => {
    expect(getManagementUrl("app_store", "yearly")).toBe(
      "https://apps.apple.com/account/subscriptions",
    )
  })

  it("names the product and the configured package on Google Play", () => {
    expect(getManagementUrl("google_play", "yearly")).toBe(
      `https://play.google.com/store/account/subscriptions?sku=bakhiya_pro_yearly&package=${appConfig.android.package}`,
    )
  })
})
