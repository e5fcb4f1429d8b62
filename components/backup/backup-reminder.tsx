// SCAFFOLD
export function BackupReminder() {
  return null
}
