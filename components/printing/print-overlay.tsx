// SCAFFOLD
export function PrintOverlay() {
  return null
}
