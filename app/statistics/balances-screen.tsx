// SCAFFOLD
export function BalancesScreen() {
  return null
}
