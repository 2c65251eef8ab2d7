import { dequal } from 'dequal';
import { type Atom, atom, type Getter } from 'jotai';
import { unwrap } from 'jotai/utils';
import type { Topic } from '#app/data/store/database.ts';
import type { Slot } from '#app/data/store/deviceState.ts';
import type { Records } from '#app/data/store/records.ts';
import { sumOf } from '#core/lists.ts';
import { wipeCountAtom } from './memberAtom.ts';
import { servicesAtom } from './services.ts';

const revisionsAtom = atom<Partial<Record<Topic, number>>>({});

/** Makes every live atom on these topics read again. */
export const refreshAtom = atom(null, (get, set, topics: Iterable<Topic>) => {
  const revisions = { ...get(revisionsAtom) };
  for (const topic of topics) revisions[topic] = (revisions[topic] ?? 0) + 1;
  set(revisionsAtom, revisions);
});

/** One bounded answer from SQLite, read again when a topic changes. Undefined while first loading. */
export function liveAtom<T>(
  topics: readonly Topic[],
  read: (records: Records, get: Getter) => Promise<T>,
): Atom<T | undefined> {
  const revisionAtom = atom((get) => {
    const revisions = get(revisionsAtom);
    return sumOf<Topic>([...topics, 'everything'], (topic) => revisions[topic] ?? 0);
  });
  const lastAtom = atom((): { value?: T } => ({}));
  const answerAtom = atom(async (get) => {
    get(revisionAtom);
    const wipeCount = get(wipeCountAtom);
    const last = get(lastAtom);
    const value = await read(get(servicesAtom).records, get);
    // An answer that has not changed keeps its identity, and so redraws nothing.
    if (!dequal(value, last.value)) last.value = value;
    return { wipeCount, value: last.value };
  });
  // Holding the last answer during a re-read stops a chart blinking after each save.
  const heldAtom = unwrap(answerAtom, (previous) => previous);
  return atom((get) => {
    const held = get(heldAtom);
    // An answer from before a wipe is the last member's, and the next one must not glimpse it.
    return held?.wipeCount === get(wipeCountAtom) ? held.value : undefined;
  });
}

export function slotAtom<T>(slot: Slot<T>): Atom<T | undefined> {
  return liveAtom([slot.topic], (_records, get) => slot.read(get(servicesAtom).database));
}
