export const DOUBLE_TAP_INTERVAL_MS = 500

/** Returns true if a tap at `now` is the second half of a double tap that began at `previousTapAt`. */
export function isDoubleTap(previousTapAt: Date | undefined, now: Date): boolean {
  if (!previousTapAt) return false
  return Math.abs(now.getTime() - previousTapAt.getTime()) < DOUBLE_TAP_INTERVAL_MS
}
