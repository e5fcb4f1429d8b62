// SCAFFOLD
import type { BillingService } from "./billing-service"
export function createNativeBillingService(): BillingService {
  return { getEntitlement: () => Promise.reject(new Error("unavailable")) }
}
