import { type Atom, atom, useAtomValue } from 'jotai';
import { useMemo, useState } from 'react';
import { saveEntry } from '#app/data/tracking/saveEntry.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import { useRecords } from '#app/state/services.ts';
import { useToast } from '#app/state/toast.ts';
import type { Entry, Kind, Value } from '#core/records/kinds.ts';
import { useEntryRemoval } from './useRemoval.ts';

export interface EntryEditor<K extends Kind> {
  /** Undefined while loading, and null for a new entry. */
  entry: Entry<K> | null | undefined;
  /** True once the entry is saved or deleted. */
  isDone: boolean;
  /** Throws if nothing was stored, so call it within `useAction`. */
  save: (value: Value<K>) => Promise<void>;
  /** Missing for a new entry. */
  remove?: () => void;
}

/** Read once, so that no sync or deletion changes a form under the member's hands. */
function openedEntryAtom<K extends Kind>(
  kind: K,
  id: string | undefined,
): Atom<Entry<K> | null | undefined> {
  return id === undefined ? atom(null) : liveAtom([], (records) => records.get(kind, id));
}

/** What a form needs in order to add an entry, or to edit or delete the one with this `id`. */
export function useEntryEditor<K extends Kind>(
  kind: K,
  id: string | undefined,
  words: { saved: string; deleted: string },
): EntryEditor<K> {
  const records = useRecords();
  const toast = useToast();
  const entry = useAtomValue(useMemo(() => openedEntryAtom(kind, id), [kind, id]));
  const [isDone, setIsDone] = useState(false);
  const remove = useEntryRemoval(kind, words.deleted, () => setIsDone(true));

  return {
    entry,
    isDone,
    remove: entry ? () => remove(entry) : undefined,
    async save(value) {
      await saveEntry<K>(records, kind, entry ?? null, value);
      setIsDone(true);
      toast({ text: words.saved });
    },
  };
}
