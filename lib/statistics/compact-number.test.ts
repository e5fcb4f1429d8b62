import { formatCompactNumber } from "./compact-number"

describe("formatCompactNumber", () => {
  it.each([
    [0, "0"],
    [850.5, "851"],
    [999.5, "1k"],
    [4540, "4.5k"],
    [9960, "10k"],
    [104_200, "104k"],
    [999_500, "1M"],
    [99_999_999, "100M"],
    [1_250_000_000, "1.3B"],
  ])("formats %d as %s", (value, expected) => {
    expect(formatCompactNumber(value)).toBe(expected)
  })
})
