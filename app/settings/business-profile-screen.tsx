// SCAFFOLD
export function BusinessProfileScreen() {
  return null
}
