/** Each item once, where it first stands. */
export function distinct<T>(items: Iterable<T>): T[] {
  return [...new Set(items)];
}

export function union<T>(one: readonly T[], other: readonly T[]): T[] {
  return distinct([...one, ...other]);
}

export function sumOf<T>(items: readonly T[], amountOf: (item: T) => number): number {
  return items.reduce((sum, item) => sum + amountOf(item), 0);
}

/** The items that share a key, in the order of each key's first item. */
export function groupBy<T>(items: readonly T[], keyOf: (item: T) => unknown): T[][] {
  return distinct(items.map(keyOf)).map((key) => items.filter((item) => keyOf(item) === key));
}
