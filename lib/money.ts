import type { Order, OrderItem, Payment } from "./schema"

export const MAX_AMOUNT = 99_999_999
const MINOR_UNITS_PER_UNIT = 100

// Amounts are stored in currency units and summed in integer minor units, so 0.1 + 0.2 is 0.3.

export function toMinorUnits(amount: number): number {
  return Math.round(amount * MINOR_UNITS_PER_UNIT)
}

export function fromMinorUnits(minorUnits: number): number {
  return minorUnits / MINOR_UNITS_PER_UNIT
}

/** Returns true if `amount` has at most two decimals. */
export function hasWholeMinorUnits(amount: number): boolean {
  return fromMinorUnits(toMinorUnits(amount)) === amount
}

export function sumAmounts<Item>(
  items: readonly Item[],
  getAmount: (item: Item) => number,
): number {
  let minorUnits = 0
  for (const item of items) minorUnits += toMinorUnits(getAmount(item))
  return fromMinorUnits(minorUnits)
}

export function subtractAmounts(minuend: number, subtrahend: number): number {
  return fromMinorUnits(toMinorUnits(minuend) - toMinorUnits(subtrahend))
}

type PricedItem = Pick<OrderItem, "quantity" | "unitPrice">

export function calculateLineTotal(item: PricedItem): number {
  return fromMinorUnits(item.quantity * toMinorUnits(item.unitPrice))
}

export function calculateTotal(items: readonly PricedItem[]): number {
  return sumAmounts(items, calculateLineTotal)
}

export function calculatePaid(payments: readonly Payment[]): number {
  return sumAmounts(payments, (payment) => payment.amount)
}

export function calculateBalance(order: Order, orderPayments: readonly Payment[]): number {
  return subtractAmounts(calculateTotal(order.items), calculatePaid(orderPayments))
}

/** Formats `amount` as `125,000`, with two decimals only if it has a fractional part. */
export function formatAmount(amount: number): string {
  const digits = Number.isInteger(amount) ? String(amount) : amount.toFixed(2)
  return digits.replace(/\B(?=(\d{3})+(?!\d))/g, ",")
}
