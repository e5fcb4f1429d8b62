import type { Entitlement } from "@/lib/schema"
import { reconcileEntitlement } from "@/lib/subscription/entitlement"
import type { BillingService } from "@/services/billing/billing-service"
import type { ShopStore } from "./shop-store"

type EntitlementCache = {
  /** Queries the store. Resolves with false, changing nothing, if it gives no answer. */
  refreshEntitlement: () => Promise<boolean>
  /** Caches the result of a purchase or restore, and invalidates every query in flight. */
  grantEntitlement: (entitlement: Entitlement) => void
}

/** Writes the store's replies to the document, discarding any older than the last one written. */
export function createEntitlementCache(
  billing: BillingService,
  shopStore: ShopStore,
): EntitlementCache {
  let lastRequestNumber = 0
  let appliedRequestNumber = 0

  const isDocumentReady = () => shopStore.getState().loadStatus === "ready"

  function createRequestNumber(): number {
    lastRequestNumber += 1
    return lastRequestNumber
  }

  function applyReply(requestNumber: number, reported: Entitlement): void {
    if (!isDocumentReady() || requestNumber < appliedRequestNumber) return
    appliedRequestNumber = requestNumber
    const { document, setEntitlement } = shopStore.getState()
    const entitlement = reconcileEntitlement(document.entitlement, reported, billing.storeId)
    if (entitlement !== document.entitlement) setEntitlement(entitlement)
  }

  async function refreshEntitlement(): Promise<boolean> {
    if (!isDocumentReady()) return false
    const requestNumber = createRequestNumber()
    const reported = await billing.getEntitlement().catch(() => null)
    if (reported) applyReply(requestNumber, reported)
    return reported !== null
  }

  return {
    refreshEntitlement,
    grantEntitlement: (entitlement) => applyReply(createRequestNumber(), entitlement),
  }
}
