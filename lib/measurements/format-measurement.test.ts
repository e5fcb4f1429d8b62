import { formatMeasurementValue } from "./format-measurement"
import { parseMeasurement } from "./parse-measurement"

describe("formatMeasurementValue", () => {
  it.each([
    [40, "in", "40"],
    [40.5, "in", "40½"],
    [9.375, "in", "9⅜"],
    [0.75, "in", "¾"],
    [0, "in", "0"],
    [40.3, "in", "40.3"],
    [102.5, "cm", "102.5"],
  ])("formats %d %s as %s", (value, unit, expected) => {
    expect(formatMeasurementValue(value, unit)).toBe(expected)
  })

  it("returns text that parses to the same value for every sixteenth of an inch", () => {
    const values = Array.from({ length: 200 * 16 + 1 }, (_, index) => index / 16)

    const texts = values.map((value) => formatMeasurementValue(value, "in"))

    expect(texts.map(parseMeasurement)).toEqual(values)
  })
})
