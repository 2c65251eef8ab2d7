/** Reads a list as a ring, so that the last item's neighbour is the first. */
export function cyclic<T>(items: ArrayLike<T>, index: number): T {
  const item = items[(index + items.length) % items.length];
  if (item === undefined) throw new RangeError(`No item ${index} among ${items.length}`);
  return item;
}
