import type { KeyValueStorage } from "./key-value-storage"

// Patterns, because a value may be truncated JSON. Quotes in users' text are escaped and cannot match.
const ORDER_COUNTER_PATTERN = /"orderCounter":(\d{1,7})\b/
const MINIMUM_ORDER_NUMBER_PATTERN = /"minimumOrderNumber":(\d{1,7})\b/

/** The raw value of each storage key. The value of an unreadable key is null. */
type StorageDump = Record<string, string | null>

/** Reads one key at a time, because one unreadable value fails a whole `multiGet`. */
export async function readStorageDump(storage: KeyValueStorage): Promise<StorageDump> {
  const dump: StorageDump = {}
  for (const key of await storage.getAllKeys()) {
    dump[key] = await storage.getItem(key).catch(() => null)
  }
  return dump
}

/** Returns the highest order number that `dump` shows to be issued or skipped, or 0. */
export function findIssuedOrderNumber(dump: StorageDump): number {
  const orderNumbers = Object.values(dump).flatMap((value) => [
    Number(value?.match(ORDER_COUNTER_PATTERN)?.[1] ?? 0),
    Number(value?.match(MINIMUM_ORDER_NUMBER_PATTERN)?.[1] ?? 0) - 1,
  ])
  return Math.max(0, ...orderNumbers)
}
