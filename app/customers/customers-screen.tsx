// SCAFFOLD
export function CustomersScreen() {
  return null
}
