import { parseMeasurement, parseUnitSuffix } from "./parse-measurement"

describe("parseMeasurement", () => {
  it.each([
    "40.5",
    "40,5",
    "40 1/2",
    "40-1/2",
    "40 – 1 / 2",
    "40.1/2",
    "40½",
    "40 ½",
    "40¹⁄₂",
    "۴۰٫۵",
    "٤٠ ١/٢",
    "\u202A40\u00A01/2\u202C",
    "40½″",
  ])("reads %j as 40.5", (text) => {
    expect(parseMeasurement(text)).toBe(40.5)
  })

  it.each([
    ["9 3/8", 9.375],
    ["9⅜", 9.375],
    ["9,375", 9.375],
    ["3/4", 0.75],
    ["11/16", 0.6875],
    [".5", 0.5],
    ["40.", 40],
    ["0", 0],
    ["200", 200],
  ])("reads %j as %d", (text, expected) => {
    expect(parseMeasurement(text)).toBe(expected)
  })

  it.each(['18"', "18”", "18''", "18 in", "18 Inches", "۱۸ انچ", "18cm"])(
    "ignores the unit of %j",
    (text) => {
      expect(parseMeasurement(text)).toBe(18)
    },
  )

  it.each(["201", "200¼", "-1"])("refuses %j as out of range", (text) => {
    expect(parseMeasurement(text)).toBeNull()
  })

  it.each(["151/2", "40 1/0", "38/40", "40 5", "40.5½", "½40", "1,500", "1e2", "5'", ".", ""])(
    "refuses %j as invalid or ambiguous",
    (text) => {
      expect(parseMeasurement(text)).toBeNull()
    },
  )
})

describe("parseUnitSuffix", () => {
  it.each([
    ['18"', "in"],
    ["102 CM", "cm"],
    ["۱۰۲ سینٹی میٹر", "cm"],
    ["18", undefined],
  ])("reads the unit of %j as %s", (text, expected) => {
    expect(parseUnitSuffix(text)).toBe(expected)
  })
})
