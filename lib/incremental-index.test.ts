import fc from "fast-check"
import { createIncrementalIndex } from "./incremental-index"

const KEYS = ["a", "b", "c"]
const ITEMS = Array.from({ length: 8 }, (_, id) => ({ id, key: KEYS[id % KEYS.length] }))

it("equals a filter after any sequence of arrays", () => {
  const itemArrays = fc.array(fc.oneof(fc.subarray(ITEMS), fc.shuffledSubarray(ITEMS)))

  fc.assert(
    fc.property(itemArrays, fc.constantFrom(...KEYS), (arrays, key) => {
      const listByKey = createIncrementalIndex((item) => item.key)
      for (const items of arrays) {
        expect(listByKey(items, key)).toEqual(items.filter((item) => item.key === key))
      }
    }),
    { seed: 20270109, numRuns: 1000 },
  )
})

it("keeps the reference of a group that a change does not affect", () => {
  const listByKey = createIncrementalIndex((item) => item.key)
  const group = listByKey(ITEMS, "a")

  expect(listByKey(ITEMS.with(4, { id: 4, key: "b" }), "a")).toBe(group)
})
