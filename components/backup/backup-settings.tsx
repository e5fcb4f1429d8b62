// SCAFFOLD
export function BackupSettings() {
  return null
}
