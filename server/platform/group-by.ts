/** Node 20 has no `Map.groupBy`. An item with no key is left out. */
export function groupBy<Item>(
  items: Item[],
  keyOf: (item: Item) => string | null | undefined,
): Map<string, [Item, ...Item[]]> {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!key) continue;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
