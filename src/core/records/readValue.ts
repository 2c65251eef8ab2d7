import { definitionOf, type Kind, type Value } from './kinds.ts';
import { type StampedFields, valuesOf } from './stamped.ts';

/**
 * A field that this release cannot read falls back to the kind's default. Where there is none the
 * record gives null: it stays stored and synced, and shows again after an upgrade.
 */
export function readValue<K extends Kind>(kind: K, fields: StampedFields): Value<K> | null {
  const { schema, defaults = {} } = definitionOf(kind);
  const values = valuesOf(fields);
  let result = schema.safeParse(values);

  if (!result.success) {
    const unreadable = result.error.issues.map(({ path }) => String(path[0]));
    for (const name of unreadable) values[name] = defaults[name];
    result = schema.safeParse(values);
  }
  return result.success ? (result.data as Value<K>) : null;
}
