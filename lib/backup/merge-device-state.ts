import type { ShopDocument } from "../schema"

/** Returns `document` with an `orderCounter` of at least `issuedOrderNumber`. */
export function raiseOrderCounter(document: ShopDocument, issuedOrderNumber: number): ShopDocument {
  return { ...document, orderCounter: Math.max(document.orderCounter, issuedOrderNumber) }
}

/** Returns `backup` with the entitlement and printer of `current`, and no lower next order number. */
export function mergeBackup(current: ShopDocument, backup: ShopDocument): ShopDocument {
  const { minimumOrderNumber = 0 } = current.profile
  const isCurrentMinimumHigher = minimumOrderNumber > (backup.profile.minimumOrderNumber ?? 0)
  return {
    ...raiseOrderCounter(backup, current.orderCounter),
    profile: isCurrentMinimumHigher ? { ...backup.profile, minimumOrderNumber } : backup.profile,
    entitlement: current.entitlement,
    printer: current.printer,
  }
}

/**
 * Merges as `mergeBackup` does. A snapshot never leaves the device, so it also supplies a printer
 * if `current` has none, and its entitlement if that was checked later.
 */
export function mergeSnapshot(current: ShopDocument, snapshot: ShopDocument): ShopDocument {
  const isSnapshotCheckedLater = snapshot.entitlement.checkedAt > current.entitlement.checkedAt
  return {
    ...mergeBackup(current, snapshot),
    entitlement: isSnapshotCheckedLater ? snapshot.entitlement : current.entitlement,
    printer: current.printer ?? snapshot.printer,
  }
}
