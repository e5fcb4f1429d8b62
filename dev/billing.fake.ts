import { waitForMilliseconds } from "@/lib/async"
import type { Entitlement, Plan } from "@/lib/schema"
import { createActiveEntitlement, createInactiveEntitlement } from "@/lib/subscription/entitlement"
import { calculatePeriodEnd, type PlanPrice } from "@/lib/subscription/products"
import { BillingError, type BillingService } from "@/services/billing/billing-service"
import type { Clock } from "@/services/services"

export const BILLING_MODES = [
  "succeed",
  "cancel",
  "slow",
  "unreachable",
  "refuse",
  "pending",
] as const

const SLOW_RESPONSE_MS = 5000

const SAMPLE_PRICES: PlanPrice[] = [
  { plan: "monthly", displayPrice: "Rs 600", priceMicros: 600_000_000 },
  { plan: "yearly", displayPrice: "Rs 4,800", priceMicros: 4_800_000_000 },
]

type BillingMode = (typeof BILLING_MODES)[number]

type FakeBillingOptions = {
  clock: Clock
  mode: BillingMode
  /** What the store account owns at the start. */
  entitlement?: Entitlement
}

type FakeBilling = BillingService & {
  /** Applies to every later call. */
  mode: BillingMode
  /** Changes what the account owns and emits a store event, as an approval or a refund does. */
  emitEntitlement(entitlement: Entitlement): void
}

/** An in-memory Google Play account. Its subscription does not renew. */
export function createFakeBilling({ clock, mode, entitlement }: FakeBillingOptions): FakeBilling {
  const listeners = new Set<() => void>()
  let ownedEntitlement = entitlement ?? createInactiveEntitlement(null, clock.now())

  async function simulateRequest<Result>(createResult: () => Result): Promise<Result> {
    if (billing.mode === "unreachable") throw new BillingError("unavailable", "mode is unreachable")
    if (billing.mode === "slow") await waitForMilliseconds(SLOW_RESPONSE_MS)
    return createResult()
  }

  function readEntitlement(): Entitlement {
    const now = clock.now()
    const { active, plan, expiresAt } = ownedEntitlement
    return active && plan && expiresAt && now < new Date(expiresAt)
      ? createActiveEntitlement(plan, new Date(expiresAt), now)
      : createInactiveEntitlement(plan, now)
  }

  function purchasePlan(plan: Plan): Entitlement {
    const now = clock.now()
    if (billing.mode === "cancel") throw new BillingError("cancelled", "mode is cancel")
    if (billing.mode === "refuse") throw new BillingError("refused", "mode is refuse")
    if (billing.mode === "pending") return createInactiveEntitlement(null, now)
    ownedEntitlement = createActiveEntitlement(plan, calculatePeriodEnd(plan, now, now), now)
    return ownedEntitlement
  }

  const billing: FakeBilling = {
    storeId: "google_play",
    mode,
    getPlans: () => simulateRequest(() => SAMPLE_PRICES),
    purchase: (plan) => simulateRequest(() => purchasePlan(plan)),
    restore: () => simulateRequest(readEntitlement),
    getEntitlement: () => simulateRequest(readEntitlement),
    subscribeToUpdates(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    emitEntitlement(newEntitlement) {
      ownedEntitlement = newEntitlement
      listeners.forEach((listener) => listener())
    },
  }
  return billing
}
