import type { Change } from '#app/data/store/applyChanges.ts';
import type { Database } from '#app/data/store/database.ts';
import { readRows } from '#app/data/store/recordRows.ts';
import type { Records } from '#app/data/store/records.ts';
import { hasFixedId, withPlanIds } from '#core/import/identity.ts';
import type { Incoming } from '#core/import/incoming.ts';
import { matchByContent } from '#core/import/match.ts';
import { sumOf, union } from '#core/lists.ts';
import { inSlices, type Pace, partOf } from '#core/pace.ts';
import { isStorableId, ONLY_ID } from '#core/records/defineKind.ts';
import { definitionOf, type Kind, KINDS } from '#core/records/kinds.ts';
import { PLAN_STATUSES } from '#core/records/kinds/plan.ts';
import { keyText } from '#core/records/stamped.ts';
import { type DayRange, oneDay } from '#core/time/day.ts';
import { readHistory } from './eachPage.ts';

export interface Destination {
  database: Database;
  records: Records;
  newId: () => string;
}

/** The entries of one kind that an import brings. */
export interface Addition {
  kind: Kind;
  changes: Change[];
  days: DayRange;
  newest: Incoming;
}

export interface ImportPlan {
  additions: Addition[];
  alreadyHere: number;
}

/** Plans come first, because other records name them. */
const ENTRY_KINDS = union<Kind>(['plan'], KINDS).filter(
  (kind) => definitionOf(kind).dayOf !== undefined,
);

/** An earlier export may have brought this plan before its workout was done. */
function isFurtherOn(record: Incoming, stored: Incoming): boolean {
  if (record.kind !== 'plan' || stored.kind !== 'plan') return false;
  return PLAN_STATUSES.indexOf(record.value.status) > PLAN_STATUSES.indexOf(stored.value.status);
}

function including(addition: Addition | null, record: Incoming, id: string): Addition {
  const { kind, value } = record;
  const day = definitionOf(kind).dayOf?.(value) ?? '';
  const grown = addition ?? { kind, changes: [], days: oneDay(day), newest: record };

  grown.changes.push({ kind, id, values: value } as Change);
  if (day < grown.days.from) grown.days.from = day;
  if (day >= grown.days.to) {
    grown.days.to = day;
    grown.newest = record;
  }
  return grown;
}

/** Also notes, in `planIds`, the id that each of the file's plans has on this phone. */
async function planKind(
  { database, records, newId }: Destination,
  { kind, incoming }: { kind: Kind; incoming: Incoming[] },
  planIds: Map<string, string>,
  pace: Pace,
): Promise<Addition | null> {
  const entries = await readHistory(records, { kind }, partOf(pace, 0, 0.4));
  const stored = entries.map(({ id, ...value }) => ({ kind, id, value }) as Incoming);
  const matches = await matchByContent(incoming, stored, partOf(pace, 0.4, 0.6));
  const givenIds = new Set<string>();
  let addition: Addition | null = null;

  await inSlices(incoming, partOf(pace, 0.6, 1), async (slice) => {
    const keys = slice.flatMap(({ id }) => (id === null ? [] : { kind, id }));
    const rows = await readRows(database, keys);
    const isFree = (id: string) =>
      isStorableId(id) && id !== ONLY_ID && !rows.has(keyText({ kind, id })) && !givenIds.has(id);

    for (const record of slice) {
      // An entry keeps its id where it can, so that signing in to its old account doubles nothing.
      const freeId = record.id !== null && isFree(record.id) ? record.id : null;
      const match = hasFixedId(record) ? undefined : matches.get(record);
      if (hasFixedId(record) && freeId === null) continue;

      const id = match?.id ?? freeId ?? newId();
      if (kind === 'plan' && record.id !== null) planIds.set(record.id, id);
      if (match && !isFurtherOn(record, match)) continue;

      givenIds.add(id);
      addition = including(addition, record, id);
    }
  });
  return addition;
}

/** Works out which of a file's entries are new, and writes nothing. */
export async function planImport(
  destination: Destination,
  offered: readonly Incoming[],
  pace: Pace,
): Promise<ImportPlan> {
  const planIds = new Map<string, string>();
  const additions: Addition[] = [];
  let done = 0;

  for (const kind of ENTRY_KINDS) {
    const incoming = offered
      .filter((record) => record.kind === kind)
      .map((record) => withPlanIds(record, planIds));
    if (incoming.length === 0) continue;

    const kindPace = partOf(pace, done / offered.length, (done + incoming.length) / offered.length);
    const addition = await planKind(destination, { kind, incoming }, planIds, kindPace);
    if (addition) additions.push(addition);
    done += incoming.length;
  }
  return { additions, alreadyHere: done - countAdded(additions) };
}

export function countAdded(additions: readonly Addition[]): number {
  return sumOf(additions, ({ changes }) => changes.length);
}
