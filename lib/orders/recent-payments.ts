import { compareStrings } from "../collections"
import type { Payment } from "../schema"

/** Returns the `limit` latest `payments` by date. On one date, the last recorded comes first. */
export function listRecentPayments(payments: readonly Payment[], limit: number): Payment[] {
  // At least `limit` payments are on or after this date, so earlier ones need no sorting.
  const [cutoffDate = ""] = payments
    .slice(-limit)
    .map((payment) => payment.paidAt)
    .sort()
  return payments
    .filter((payment) => payment.paidAt >= cutoffDate)
    .reverse()
    .sort((first, second) => compareStrings(second.paidAt, first.paidAt))
    .slice(0, limit)
}
