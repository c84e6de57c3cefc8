/** Return `items` without `item` if it is there, and with it otherwise. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function listUnique<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}

/** Group `items` by key, in order of first appearance. Hermes has no Map.groupBy. */
export function groupBy<Item, Key>(items: Item[], getKey: (item: Item) => Key): [Key, Item[]][] {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups];
}
