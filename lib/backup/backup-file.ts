import { toCalendarDate } from "../dates"
import type { ShopDocument } from "../schema"

export const MAX_BACKUP_MEGABYTES = 128
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024

export function createBackupFileName(now: Date): string {
  return `bakhiya-backup-${toCalendarDate(now)}.json`
}

/** Serializes `document` without the fields that belong to the device. `lastExportedAt` is `now`. */
export function serializeBackup(document: ShopDocument, now: Date): string {
  const { entitlement, printer, onboardingStep, ...backup } = document
  return JSON.stringify({ ...backup, lastExportedAt: now.toISOString() })
}
