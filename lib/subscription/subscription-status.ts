import { millisecondsInDay } from "date-fns/constants"
import type { Entitlement, Plan } from "../schema"
import { getGraceEndTime, hasFullAccess } from "./entitlement"

export type SubscriptionStatus =
  | { kind: "free" }
  | { kind: "active"; plan: Plan | null; expiresAt: string }
  /** `expiresAt` has passed and the store has not confirmed a renewal. */
  | { kind: "grace"; remainingDayCount: number }
  | { kind: "expired" }

export function getSubscriptionStatus(entitlement: Entitlement, now: Date): SubscriptionStatus {
  const { plan, expiresAt } = entitlement
  if (!expiresAt || !hasFullAccess(entitlement, now)) return { kind: plan ? "expired" : "free" }
  if (now.getTime() <= Date.parse(expiresAt)) return { kind: "active", plan, expiresAt }

  // A partial day counts as one, including the last millisecond of access.
  const remainingMs = getGraceEndTime(expiresAt) - now.getTime()
  return { kind: "grace", remainingDayCount: Math.floor(remainingMs / millisecondsInDay) + 1 }
}

export function isProStatus({ kind }: SubscriptionStatus): boolean {
  return kind === "active" || kind === "grace"
}

/**
 * Returns the milliseconds until time alone can next change the status, or null if it cannot.
 * Every change is a whole number of days before the end of access, so the delay is at most a day.
 */
export function getStatusCheckDelayMs(entitlement: Entitlement, now: Date): number | null {
  if (!entitlement.expiresAt || !hasFullAccess(entitlement, now)) return null
  const remainingMs = getGraceEndTime(entitlement.expiresAt) - now.getTime()
  return (remainingMs % millisecondsInDay) + 1
}
