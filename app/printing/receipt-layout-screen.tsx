// SCAFFOLD
export function ReceiptLayoutScreen() {
  return null
}
