/** Looks no further down than `levels`, so any input is answered without exhausting the stack. */
export function isNestedDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  if (levels === 0) return true;

  const members: unknown[] = Array.isArray(value) ? value : Object.values(value);
  for (const member of members) {
    if (isNestedDeeperThan(levels - 1, member)) return true;
  }
  return false;
}
