const ORDER_NUMBER_DIGITS = 4

export function padOrderNumber(orderNumber: number): string {
  return String(orderNumber).padStart(ORDER_NUMBER_DIGITS, "0")
}
