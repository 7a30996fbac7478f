/** Like `Map.groupBy`, for items that belong to several groups. */
export function groupByKeys<Item>(
  items: Item[],
  getKeys: (item: Item) => string[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of getKeys(item)) {
      const group = groups.get(key) ?? [];
      group.push(item);
      groups.set(key, group);
    }
  }
  return groups;
}
