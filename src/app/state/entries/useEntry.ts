import { type Atom, atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { liveAtom } from '#app/state/liveAtom.ts';
import type { Entry, Kind } from '#core/records/kinds.ts';

/** Undefined while loading, and null when there is no such record. */
export function useEntry<K extends Kind>(kind: K, id: string | null): Entry<K> | null | undefined {
  const entryAtom = useMemo(
    (): Atom<Entry<K> | null | undefined> =>
      id === null ? atom(null) : liveAtom([kind], (records) => records.get(kind, id)),
    [kind, id],
  );
  return useAtomValue(entryAtom);
}
