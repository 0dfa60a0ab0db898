/**
 * Sorts `items` in place by a stable insertion sort. It takes linear time if each item is near its sorted index, which
 * `Array.prototype.sort` does not on Hermes.
 */
export function sortNearlyOrdered<Item>(items: Item[], compareItems: (first: Item, second: Item) => number): Item[] {
  for (let nextIndex = 1; nextIndex < items.length; nextIndex++) {
    const item = items[nextIndex];
    let index = nextIndex;
    for (; index > 0 && compareItems(items[index - 1], item) > 0; index--) items[index] = items[index - 1];
    items[index] = item;
  }
  return items;
}
