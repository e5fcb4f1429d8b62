import { memoizeByReference } from "../collections"
import type { Order } from "../schema"

const BUILT_IN_GARMENTS = [
  "Shalwar kameez",
  "Ladies' suit",
  "Kurta",
  "Shirt",
  "Waistcoat",
  "Trousers",
  "Alteration",
  "Suit",
  "Children's clothes",
  "Kameez",
  "Shalwar",
  "Kurti",
  "Pajama",
  "Trouser",
  "Two-piece suit",
  "Coat",
  "Prince coat",
  "Sherwani",
  "Frock",
  "Maxi",
  "Lehenga",
  "Gharara",
  "Abaya",
  "Uniform",
  "Embroidery",
  "Lining",
]

export type GarmentSuggestion = {
  garment: string
  /** The unit price on the newest order that has this garment. */
  lastPrice?: number
}

/** Returns the garments of `orders`, most often ordered first, then the unused built-in ones. */
export const listGarmentSuggestions = memoizeByReference(
  (orders: readonly Order[]): GarmentSuggestion[] => {
    const usageByGarment = new Map<string, GarmentSuggestion & { lineCount: number }>(
      BUILT_IN_GARMENTS.map((garment) => [garment, { garment, lineCount: 0 }]),
    )
    for (const order of orders) {
      for (const { garment, unitPrice } of order.items) {
        const usage = usageByGarment.get(garment) ?? { garment, lineCount: 0 }
        usage.lineCount += 1
        usage.lastPrice = unitPrice
        usageByGarment.set(garment, usage)
      }
    }
    return [...usageByGarment.values()].sort((first, second) => second.lineCount - first.lineCount)
  },
)
