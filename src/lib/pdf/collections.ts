export function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the first item with the largest value, or undefined when `items` is empty. */
export function findMaxBy<Item>(items: Item[], getValue: (item: Item) => number): Item | undefined {
  if (items.length === 0) return undefined;
  return items.reduce((largest, item) => (getValue(item) > getValue(largest) ? item : largest));
}
