import { isSameValue } from '#core/sameValue.ts';
import { definitionOf, type Kind } from './kinds.ts';
import type { StampedFields } from './stamped.ts';

/**
 * Stamps only the fields that really change, and gives null when none does. A new stamp is above
 * the old one even when the clock is wrong, so a later edit always wins.
 */
export function stampChanges(
  kind: Kind,
  fields: StampedFields,
  changes: object,
  nowMs: number,
): StampedFields | null {
  const { ranks } = definitionOf(kind);
  const stamped: StampedFields = {};

  for (const [name, value] of Object.entries(changes) as [string, unknown][]) {
    const [oldValue, oldStamp] = fields[name] ?? [undefined, -1];
    if (value === undefined) continue;
    if (oldValue !== undefined && isSameValue(oldValue, value)) continue;

    const stamp = ranks?.[name]?.indexOf(value) ?? Math.max(Math.round(nowMs), oldStamp + 1);
    if (stamp > oldStamp) stamped[name] = [value, stamp];
  }

  return Object.keys(stamped).length > 0 ? { ...fields, ...stamped } : null;
}
