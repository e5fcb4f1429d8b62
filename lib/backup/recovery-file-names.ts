import type { RecordCounts } from "./record-counts"

// A file's name holds all that is listed about it, so that a list reads no file.

const SNAPSHOT_NAME_PATTERN = /^(snapshot|retained)-(\d+)-c(\d+)-o(\d+)-p(\d+)-m(\d+)-n(\d+)\.json$/
const STORAGE_DUMP_NAME_PATTERN = /^storage-dump-(\d+)\.json$/

export type RecoveryFile = { fileName: string; createdAt: Date }

export type Snapshot = RecoveryFile & {
  /** A retained snapshot is exempt from rotation. */
  isRetained: boolean
  counts: RecordCounts
  nextOrderNumber: number
}

export function createSnapshotFileName(snapshot: Omit<Snapshot, "fileName">): string {
  const { isRetained, createdAt, counts, nextOrderNumber } = snapshot
  const parts = [
    isRetained ? "retained" : "snapshot",
    createdAt.getTime(),
    `c${counts.customers}`,
    `o${counts.orders}`,
    `p${counts.payments}`,
    `m${counts.measurementSets}`,
    `n${nextOrderNumber}`,
  ]
  return `${parts.join("-")}.json`
}

export function parseSnapshotFileName(fileName: string): Snapshot | null {
  const match = SNAPSHOT_NAME_PATTERN.exec(fileName)
  if (!match) return null
  const [, prefix, timestamp, customers, orders, payments, measurementSets, nextOrderNumber] = match
  return {
    fileName,
    createdAt: new Date(Number(timestamp)),
    isRetained: prefix === "retained",
    counts: {
      customers: Number(customers),
      orders: Number(orders),
      payments: Number(payments),
      measurementSets: Number(measurementSets),
    },
    nextOrderNumber: Number(nextOrderNumber),
  }
}

export function createStorageDumpFileName(createdAt: Date): string {
  return `storage-dump-${createdAt.getTime()}.json`
}

export function parseStorageDumpFileName(fileName: string): RecoveryFile | null {
  const match = STORAGE_DUMP_NAME_PATTERN.exec(fileName)
  return match && { fileName, createdAt: new Date(Number(match[1])) }
}
