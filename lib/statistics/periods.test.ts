import { getPeriodRange, getPreviousRange, listPeriodIntervals } from "./periods"

describe("getPeriodRange", () => {
  it.each([
    ["7_days", "2027-01-09", "2027-01-03"],
    ["30_days", "2027-01-09", "2026-12-11"],
    ["6_months", "2027-01-09", "2026-08-01"],
    ["year", "2027-01-09", "2026-02-01"],
    ["6_months", "2027-07-31", "2027-02-01"],
    ["7_days", "2028-03-01", "2028-02-24"],
  ])("starts %s ending %s on %s", (period, today, startDate) => {
    expect(getPeriodRange(period, today)).toEqual({ startDate, endDate: today })
  })
})

describe("listPeriodIntervals", () => {
  it("divides 30 days into six intervals of five days", () => {
    expect(listPeriodIntervals("30_days", "2027-01-09")).toEqual([
      { startDate: "2026-12-11", endDate: "2026-12-15" },
      { startDate: "2026-12-16", endDate: "2026-12-20" },
      { startDate: "2026-12-21", endDate: "2026-12-25" },
      { startDate: "2026-12-26", endDate: "2026-12-30" },
      { startDate: "2026-12-31", endDate: "2027-01-04" },
      { startDate: "2027-01-05", endDate: "2027-01-09" },
    ])
  })

  it("divides 6 months into calendar months, the last ending today", () => {
    expect(listPeriodIntervals("6_months", "2028-03-30")).toEqual([
      { startDate: "2027-10-01", endDate: "2027-10-31" },
      { startDate: "2027-11-01", endDate: "2027-11-30" },
      { startDate: "2027-12-01", endDate: "2027-12-31" },
      { startDate: "2028-01-01", endDate: "2028-01-31" },
      { startDate: "2028-02-01", endDate: "2028-02-29" },
      { startDate: "2028-03-01", endDate: "2028-03-30" },
    ])
  })
})

describe("getPreviousRange", () => {
  it.each([
    [7, "2027-01-03", { startDate: "2026-12-27", endDate: "2027-01-02" }],
    [162, "2026-08-01", { startDate: "2026-02-20", endDate: "2026-07-31" }],
  ])("returns the %i days before a range of that length", (_dayCount, startDate, expected) => {
    expect(getPreviousRange({ startDate, endDate: "2027-01-09" })).toEqual(expected)
  })
})
