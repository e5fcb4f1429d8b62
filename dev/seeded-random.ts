const MODULUS = 2_147_483_647
const MULTIPLIER = 48_271

export type SeededRandom = {
  /** Returns an integer from `min` to `max`, inclusive. */
  pickInteger: (min: number, max: number) => number
  pickItem: <Item>(items: readonly Item[]) => Item
  /** Returns an ID of the same length as the UUIDs that the app creates. */
  createId: () => string
}

/** Returns a Lehmer generator. The same `seed` gives the same sequence. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed

  function pickInteger(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS
    return min + (state % (max - min + 1))
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[pickInteger(0, items.length - 1)]
    if (item === undefined) throw new Error("items is empty")
    return item
  }

  const createId = () =>
    `${pickInteger(0, MODULUS).toString(16).padStart(8, "0")}-0000-4000-8000-000000000000`

  return { pickInteger, pickItem, createId }
}
