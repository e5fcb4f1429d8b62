import { groupByKey } from "./collections"

/** Returns the items of both arrays that lie between their common prefix and common suffix. */
export function listChangedItems<Item>(
  oldItems: readonly Item[],
  newItems: readonly Item[],
): Item[] {
  let oldEnd = oldItems.length
  let newEnd = newItems.length
  let start = 0
  while (start < oldEnd && oldItems[start] === newItems[start]) start += 1
  while (oldEnd > start && newEnd > start && oldItems[oldEnd - 1] === newItems[newEnd - 1]) {
    oldEnd -= 1
    newEnd -= 1
  }
  return oldItems.slice(start, oldEnd).concat(newItems.slice(start, newEnd))
}

/**
 * Returns a function equivalent to `items.filter((item) => getKey(item) === key)`. It indexes the
 * last `items` that it was given, and for new `items` regroups only the keys of changed items.
 * Every other group keeps its reference, so its subscribers do not render again.
 */
export function createIncrementalIndex<Item>(
  getKey: (item: Item) => string,
): (items: readonly Item[], key: string) => readonly Item[] {
  const emptyGroup: Item[] = []
  const groups = new Map<string, Item[]>()
  let indexedItems: readonly Item[] = []

  function updateGroups(items: readonly Item[]): void {
    const changedKeys = new Set(listChangedItems(indexedItems, items).map(getKey))
    const affectedItems = items.filter((item) => changedKeys.has(getKey(item)))
    changedKeys.forEach((key) => groups.delete(key))
    groupByKey(affectedItems, getKey).forEach((group, key) => groups.set(key, group))
    indexedItems = items
  }

  return (items, key) => {
    if (items !== indexedItems) updateGroups(items)
    return groups.get(key) ?? emptyGroup
  }
}
