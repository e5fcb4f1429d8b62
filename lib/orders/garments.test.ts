import { buildOrder, buildOrderItem } from "@/test/factories"
import { listGarmentSuggestions } from "./garments"

const orders = [
  ["Kurta", 1200],
  ["Safari suit", 3000],
  ["Safari suit", 3500],
].map(([garment, unitPrice]) => buildOrder({ items: [buildOrderItem({ garment, unitPrice })] }))

it("lists garments by how often they were ordered, ahead of unused ones", () => {
  expect(
    listGarmentSuggestions(orders)
      .slice(0, 3)
      .map(({ garment }) => garment),
  ).toEqual(["Safari suit", "Kurta", "Shalwar kameez"])
})

it("suggests the price on the newest order", () => {
  expect(listGarmentSuggestions(orders)[0].lastPrice).toBe(3500)
})

it("suggests no price for a garment that was never ordered", () => {
  expect(listGarmentSuggestions([])[0].lastPrice).toBeUndefined()
})
