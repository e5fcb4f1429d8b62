// SCAFFOLD
export function LicensesScreen() {
  return null
}
