import type { Entry, Kind, Value } from '#core/records/kinds.ts';
import { canonicalJson } from '#core/records/stamped.ts';
import type { Records } from './store/records.ts';

function editedFields<V extends object>(opened: V, value: V): Partial<V> {
  const edited: Partial<V> = {};
  for (const name in value) {
    if (canonicalJson(value[name]) !== canonicalJson(opened[name])) edited[name] = value[name];
  }
  return edited;
}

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
  return records.transaction(async (transaction) => {
    if (opened && (await transaction.get(kind, opened.id))) {
      await transaction.put(kind, opened.id, editedFields<Value<K>>(opened, value));
    } else {
      await transaction.add(kind, value);
    }
  });
}
