// SCAFFOLD
export function PrivacyScreen() {
  return null
}
