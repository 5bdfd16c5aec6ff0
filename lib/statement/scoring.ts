/** Returns the first item with the highest score, or undefined when `items` is empty. */
export function findBest<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(scores.reduce((left, right) => Math.max(left, right), -Infinity))];
}

export function countMatches<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
): number {
  return items.reduce((count, item) => count + (isMatch(item) ? 1 : 0), 0);
}

/** Returns the fraction of `items` that match; 0 when `items` is empty. */
export function getMatchRatio<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
): number {
  return countMatches(items, isMatch) / Math.max(1, items.length);
}
