const SUFFIXES = ["", "k", "M", "B", "T"]

/** Formats `value` in at most four characters, such as `850`, `4.5k` or `104k`, to label a bar. */
export function formatCompactNumber(value: number): string {
  let scaledValue = value
  let suffixIndex = 0
  while (Math.round(scaledValue) >= 1000 && suffixIndex < SUFFIXES.length - 1) {
    scaledValue /= 1000
    suffixIndex += 1
  }
  const roundedValue =
    scaledValue < 10 ? Math.round(scaledValue * 10) / 10 : Math.round(scaledValue)
  return `${roundedValue}${SUFFIXES[suffixIndex]}`
}
