import {
  addCalendarDays,
  countDaysBetween,
  isCalendarDate,
  isIsoDateTime,
  listWeekDates,
  toCalendarDate,
} from "./dates"

it.each([
  ["Asia/Karachi", "2027-01-10"],
  ["America/Los_Angeles", "2027-01-09"],
])("uses the local date in %s", (timeZone, expectedDate) => {
  setTimeZone(timeZone)

  expect(toCalendarDate(new Date("2027-01-09T20:00:00Z"))).toBe(expectedDate)
})

it("adds calendar days across a daylight saving change", () => {
  setTimeZone("America/Los_Angeles")

  expect(addCalendarDays("2027-11-06", 2)).toBe("2027-11-08")
})

it("counts days across a daylight saving change", () => {
  setTimeZone("America/Los_Angeles")

  expect(countDaysBetween("2027-03-13", "2027-03-15")).toBe(2)
})

it("lists today and the six days after it", () => {
  expect(listWeekDates("2026-12-28")).toEqual([
    "2026-12-28",
    "2026-12-29",
    "2026-12-30",
    "2026-12-31",
    "2027-01-01",
    "2027-01-02",
    "2027-01-03",
  ])
})

it.each([
  ["2028-02-29", true],
  ["2027-02-29", false],
  ["2027-13-01", false],
  ["9/1/2027", false],
])("validates the date %s as %s", (text, isExpectedValid) => {
  expect(isCalendarDate(text)).toBe(isExpectedValid)
})

it.each([
  ["2027-01-09T06:00:00.000Z", true],
  ["2027-01-09T25:00:00.000Z", false],
  ["2027-02-30T06:00:00.000Z", false],
  ["2027-01-09", false],
])("validates the datetime %s as %s", (text, isExpectedValid) => {
  expect(isIsoDateTime(text)).toBe(isExpectedValid)
})
