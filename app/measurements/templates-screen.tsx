// SCAFFOLD
export function TemplatesScreen() {
  return null
}
