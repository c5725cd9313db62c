/** Returns `[duplicate, original]` for each item whose `getKey(item)` an earlier item has too. */
export function findDuplicates(items, getKey) {
  return items
    .map((item) => [item, items.find((other) => getKey(other) === getKey(item))])
    .filter(([item, original]) => item !== original);
}
