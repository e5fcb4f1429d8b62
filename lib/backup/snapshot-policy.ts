import { subHours } from "date-fns"
import { groupByKey } from "../collections"
import { toCalendarDate } from "../dates"
import { COLLECTION_NAMES, type ShopDocument } from "../schema"
import { hasRecordChange } from "./record-changes"
import { COUNTED_COLLECTIONS } from "./record-counts"
import type { Snapshot } from "./recovery-file-names"

const SNAPSHOT_INTERVAL_HOURS = 1
const SNAPSHOT_DAY_COUNT = 3

// The entitlement is absent, because each check of the subscription replaces it.
const USER_EDITED_FIELDS = [...COLLECTION_NAMES, "profile", "receiptLayout", "printer"] as const

type SnapshotHistory = {
  /** Newest first. */
  snapshots: readonly Snapshot[]
  /** The document at launch, or at the last snapshot since. */
  baselineDocument: ShopDocument
}

function hasChangedSinceSnapshot(
  document: ShopDocument,
  { snapshots: [newestSnapshot], baselineDocument }: SnapshotHistory,
): boolean {
  if (!newestSnapshot) return true
  if (USER_EDITED_FIELDS.some((field) => document[field] !== baselineDocument[field])) return true

  // An earlier launch may have ended with changes that SNAPSHOT_INTERVAL_HOURS deferred.
  const snapshotDateTime = newestSnapshot.createdAt.toISOString()
  return (
    COUNTED_COLLECTIONS.some((name) => document[name].length !== newestSnapshot.counts[name]) ||
    hasRecordChange(document, (changedAt) => changedAt > snapshotDateTime)
  )
}

/** A shop with no customers is never a snapshot, so that it cannot rotate a real shop out. */
export function canSnapshotDocument(document: ShopDocument): boolean {
  return document.customers.length > 0
}

/** Omits snapshots dated after `now`, so that a corrected clock neither blocks nor expires new ones. */
function listRotatingSnapshots(snapshots: readonly Snapshot[], now: Date): Snapshot[] {
  return snapshots.filter((snapshot) => !snapshot.isRetained && snapshot.createdAt <= now)
}

export function isSnapshotDue(
  document: ShopDocument,
  history: SnapshotHistory,
  now: Date,
): boolean {
  const intervalStart = subHours(now, SNAPSHOT_INTERVAL_HOURS)
  return (
    canSnapshotDocument(document) &&
    listRotatingSnapshots(history.snapshots, now).every(
      ({ createdAt }) => createdAt <= intervalStart,
    ) &&
    hasChangedSinceSnapshot(document, history)
  )
}

/** Returns all but the last snapshot of each of the latest days. `snapshots` are newest first. */
export function listExpiredSnapshots(snapshots: readonly Snapshot[], now: Date): Snapshot[] {
  const snapshotsByDate = groupByKey(listRotatingSnapshots(snapshots, now), (snapshot) =>
    toCalendarDate(snapshot.createdAt),
  )
  return [...snapshotsByDate.values()].flatMap((daySnapshots, dayIndex) =>
    dayIndex < SNAPSHOT_DAY_COUNT ? daySnapshots.slice(1) : daySnapshots,
  )
}
