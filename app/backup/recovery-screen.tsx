// SCAFFOLD
export function RecoveryScreen() {
  return null
}
