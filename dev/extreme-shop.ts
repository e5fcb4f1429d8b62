import { MAX_AMOUNT } from "@/lib/money"
import { MAX_LENGTHS, MAX_QUANTITY, type OrderItem, type ShopDocument } from "@/lib/schema"

const ITEM_COUNT = 30

function repeatToLength(text: string, length: number): string {
  return "".padEnd(length, `${text} `).trim()
}

/** Gives `document` the longest names, the largest amount and 30 items in its first order. */
export function applyExtremeContent(document: ShopDocument): ShopDocument {
  const items = Array.from({ length: ITEM_COUNT }, (_, index): OrderItem => ({
    id: `item-${index}`,
    garment: index === 0 ? repeatToLength("Embroidered sherwani", MAX_LENGTHS.garment) : "Uniform",
    quantity: index === 0 ? 1 : MAX_QUANTITY,
    unitPrice: index === 0 ? MAX_AMOUNT : 0,
  }))

  return {
    ...document,
    profile: {
      ...document.profile,
      shopName: repeatToLength(document.profile.shopName, MAX_LENGTHS.shopName),
    },
    customers: document.customers.map((customer) => ({
      ...customer,
      name: repeatToLength(customer.name, MAX_LENGTHS.customerName),
    })),
    orders: document.orders.map((order, index) => (index === 0 ? { ...order, items } : order)),
  }
}
