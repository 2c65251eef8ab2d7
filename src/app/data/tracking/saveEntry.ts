import type { Records } from '#app/data/store/records.ts';
import type { Entry, Kind, Value } from '#core/records/kinds.ts';
import { changedFields } from '#core/sameValue.ts';

/**
 * Saves a form that was opened on an entry, or on none. Another phone may have got there first:
 * its edits to other fields are kept, and if it deleted the entry, this one is saved as new.
 */
export function saveEntry<K extends Kind>(
  records: Records,
  kind: K,
  opened: Entry<K> | null,
  value: Value<K>,
): Promise<void> {
  return records.transaction(async (inside) => {
    if (opened && (await inside.get(kind, opened.id))) {
      await inside.put(kind, opened.id, changedFields<Value<K>>(opened, value));
    } else {
      await inside.add(kind, value);
    }
  });
}
