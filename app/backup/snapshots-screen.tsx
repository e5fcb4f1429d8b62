// SCAFFOLD
export function SnapshotsScreen() {
  return null
}
