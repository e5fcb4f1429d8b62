// SCAFFOLD
export function PrintButtons(_props: { orderId: string }) {
  return null
}
