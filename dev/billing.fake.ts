// SCAFFOLD
import type { Entitlement } from "@/lib/schema"
import type { BillingService } from "@/services/billing/billing-service"
import type { Clock } from "@/services/services"

export const BILLING_MODES = [
  "succeed",
  "cancel",
  "slow",
  "unreachable",
  "refuse",
  "pending",
] as const
export type BillingMode = (typeof BILLING_MODES)[number]

type FakeBillingOptions = {
  clock: Clock
  mode: BillingMode
  /** What the store account owns at the start. */
  entitlement?: Entitlement
}

export function createFakeBilling(_options: FakeBillingOptions): BillingService {
  return { getEntitlement: () => Promise.reject(new Error("unavailable")) }
}
