type Identified = { id: string }

/** Caches `compute` per argument reference. Documents are immutable, so no entry goes stale. */
export function memoizeByReference<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, Output>()
  return (input) => {
    let output = cache.get(input)
    if (output === undefined) {
      output = compute(input)
      cache.set(input, output)
    }
    return output
  }
}

export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>()
  items.forEach((item) => {
    const key = getKey(item)
    const group = groups.get(key)
    if (group) group.push(item)
    else groups.set(key, [item])
  })
  return groups
}

/** Searches from the end of `items`, where the newest and most used records are. */
export function findById<Item extends Identified>(
  items: readonly Item[],
  id: string,
): Item | undefined {
  return items.findLast((item) => item.id === id)
}

/** Returns a copy of `items` in which `newItem` replaces the item with its ID, or is appended. */
export function upsertById<Item extends Identified>(items: readonly Item[], newItem: Item): Item[] {
  const index = items.findLastIndex((item) => item.id === newItem.id)
  const newItems = items.slice()
  newItems[index === -1 ? items.length : index] = newItem
  return newItems
}

export function removeById<Item extends Identified>(items: readonly Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id)
}

/** Compares by code unit, which orders `yyyy-MM-dd` and ISO 8601 strings chronologically. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0
  return first < second ? -1 : 1
}
