import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useMemo } from 'react';
import type { Filter } from '#app/data/store/recordReader.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import type { Entry, Kind } from '#core/records/kinds.ts';

const FIRST_PAGE_SIZE = 20;

export interface PagedEntries<K extends Kind> {
  /** Newest first. Undefined while first loading. */
  entries: Entry<K>[] | undefined;
  hasMore: boolean;
  /** For a list's `onEndReached`. Calling it again before more has arrived does nothing. */
  loadMore: () => void;
}

/**
 * A live list that reads only as far back as it has been scrolled. One window that doubles, rather
 * than a chain of pages, lets an edit or a sync move any entry with no gap or repeat at a seam.
 */
export function usePagedEntries<K extends Kind>(kind: K, { facet }: Filter = {}): PagedEntries<K> {
  const { sizeAtom, pageAtom } = useMemo(() => {
    const size = atom(FIRST_PAGE_SIZE);
    const page = liveAtom([kind], async (records, get) => {
      const asked = get(size);
      return { asked, ...(await records.page(kind, asked, { facet })) };
    });
    return { sizeAtom: size, pageAtom: page };
  }, [kind, facet]);

  const page = useAtomValue(pageAtom);
  const setSize = useSetAtom(sizeAtom);
  return {
    entries: page?.entries,
    hasMore: Boolean(page?.next),
    loadMore() {
      if (page?.next) setSize(2 * page.asked);
    },
  };
}
