// SCAFFOLD
export function RestoreOptions() {
  return null
}
