// SCAFFOLD
export function BackupOverlay() {
  return null
}
