// SCAFFOLD
export function TermsScreen() {
  return null
}
