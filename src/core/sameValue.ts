import { canonicalJson } from './records/stamped.ts';

/** Compares as sync does: by content, whatever the order of an object's keys. */
export function isSameValue(one: unknown, other: unknown): boolean {
  return canonicalJson(one) === canonicalJson(other);
}

/** Saving only these keeps a form from undoing what another phone changed while it was open. */
export function changedFields<V extends object>(opened: V, edited: Partial<V>): Partial<V> {
  const changed: Partial<V> = {};
  for (const name in edited) {
    if (!isSameValue(edited[name], opened[name])) changed[name] = edited[name];
  }
  return changed;
}
