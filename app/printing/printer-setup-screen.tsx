// SCAFFOLD
export function PrinterSetupScreen() {
  return null
}
