// SCAFFOLD
export function ReceiptScreen() {
  return null
}
