import type { Entitlement } from "@/lib/schema"

export type BillingService = {
  getEntitlement(): Promise<Entitlement>
}
