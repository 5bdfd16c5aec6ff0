/** Groups `items` by key in first-seen order. Hermes has no `Map.groupBy`. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the median of `values`, or 0 when `values` is empty. */
export function getMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  const lower = sortedValues[Math.floor((values.length - 1) / 2)] ?? 0;
  const upper = sortedValues[Math.floor(values.length / 2)] ?? 0;
  return (lower + upper) / 2;
}

/** Caches `compute` per argument for the lifetime of the returned function. */
export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, { value: Value }>();
  return (key) => {
    const entry = cache.get(key);
    if (entry) return entry.value;
    const value = compute(key);
    cache.set(key, { value });
    return value;
  };
}
