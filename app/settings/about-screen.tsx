// SCAFFOLD
export function AboutScreen() {
  return null
}
