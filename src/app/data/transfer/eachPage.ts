import type { Cursor, Filter, Page } from '#app/data/store/recordReader.ts';
import type { Records } from '#app/data/store/records.ts';
import { type Pace, SLICE_SIZE } from '#core/pace.ts';
import { ONLY_ID } from '#core/records/defineKind.ts';
import { definitionOf, type Entry, type Kind } from '#core/records/kinds.ts';
import { type Day, daysBetween } from '#core/time/day.ts';

interface Scope<K extends Kind> extends Filter {
  kind: K;
  /** Earlier days are left out. */
  from?: Day;
}

/** Visits a kind's whole history, newest first, a page at a time. */
export async function eachPage<K extends Kind>(
  records: Records,
  { kind, facet, from = '' }: Scope<K>,
  pace: Pace,
  visit: (entries: Entry<K>[]) => void,
): Promise<void> {
  const definition = definitionOf(kind);
  const dayOf = (entry: Entry<K>) => definition.dayOf?.(entry) ?? '';
  if (!definition.dayOf) {
    const only = await records.get(kind, ONLY_ID);
    visit(only ? [only] : []);
    return;
  }

  const oldest = await records.earliest(kind, { facet });
  const firstDay = oldest && dayOf(oldest) > from ? dayOf(oldest) : from;
  let before: Cursor | null = null;
  let dayCount: number | undefined;

  for (;;) {
    const page: Page<K> = await records.page(kind, SLICE_SIZE, { facet, before });
    visit(page.entries.filter((entry) => dayOf(entry) >= from));
    before = page.next;
    if (!before || before[0] < from) return;

    const daysLeft = daysBetween(firstDay, before[0]) || 0;
    dayCount ??= daysLeft + 1;
    await pace(1 - daysLeft / dayCount);
  }
}

/** Oldest first. */
export async function readHistory<K extends Kind>(
  records: Records,
  scope: Scope<K>,
  pace: Pace,
): Promise<Entry<K>[]> {
  const history: Entry<K>[] = [];
  await eachPage(records, scope, pace, (entries) => history.push(...entries));
  return history.reverse();
}
