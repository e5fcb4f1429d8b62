// SCAFFOLD
export function PaywallScreen() {
  return null
}
