// SCAFFOLD
export function CustomerDetailScreen() {
  return null
}
