import type { ShopDocument } from "../schema"

export const COUNTED_COLLECTIONS = ["customers", "orders", "payments", "measurementSets"] as const

export type RecordCounts = Record<(typeof COUNTED_COLLECTIONS)[number], number>

export function countRecords(document: ShopDocument): RecordCounts {
  return {
    customers: document.customers.length,
    orders: document.orders.length,
    payments: document.payments.length,
    measurementSets: document.measurementSets.length,
  }
}
