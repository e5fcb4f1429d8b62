import { addCalendarDays, toCalendarDate, toLocalDate, type CalendarDate } from "../dates"
import type { Customer, Order, ShopDocument } from "../schema"

const BACKUP_REMINDER_DAYS = 14

/** Returns true if a record was created or last updated at a datetime that `isInRange` accepts. */
export function hasRecordChange(
  document: ShopDocument,
  isInRange: (dateTime: string) => boolean,
): boolean {
  const isChanged = (record: Customer | Order) =>
    isInRange(record.createdAt) || isInRange(record.updatedAt)
  return (
    document.orders.some(isChanged) ||
    document.customers.some(isChanged) ||
    document.measurementSets.some((set) => isInRange(set.takenAt)) ||
    document.templates.some((template) => !template.builtIn && isInRange(template.createdAt))
  )
}

export function getExportDate({ lastExportedAt }: ShopDocument): CalendarDate | undefined {
  return lastExportedAt === undefined ? undefined : toCalendarDate(lastExportedAt)
}

/** Returns true if a change made after `lastExportedAt` is at least BACKUP_REMINDER_DAYS old. */
export function isBackupDue(document: ShopDocument, today: CalendarDate): boolean {
  // The empty string sorts before every date.
  const exportedAt = document.lastExportedAt ?? ""
  const exportDate = getExportDate(document) ?? ""
  const firstRecentDate = addCalendarDays(today, 1 - BACKUP_REMINDER_DAYS)
  const firstRecentDateTime = toLocalDate(firstRecentDate).toISOString()
  if (exportedAt >= firstRecentDateTime) return false

  return (
    hasRecordChange(
      document,
      (changedAt) => changedAt > exportedAt && changedAt < firstRecentDateTime,
    ) || document.payments.some(({ paidAt }) => paidAt > exportDate && paidAt < firstRecentDate)
  )
}
