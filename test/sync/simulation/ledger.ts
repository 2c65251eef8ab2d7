import { expect } from 'vitest';
import { PLAN_STATUSES } from '#core/records/kinds/plan.ts';
import { keyText, type StampedRecord, valuesOf } from '#core/records/stamped.ts';

/**
 * What the member did, kept without stamps or merging. A field may end as any value that was
 * saved and that nobody replaced after seeing it. A plan ends as far on as it ever got.
 */
export function createLedger() {
  const entries = new Map<string, { isDeleted: boolean; fields: Record<string, Set<unknown>> }>();

  return {
    saved(key, values: object, seen: object = {}) {
      if (!entries.has(keyText(key))) entries.set(keyText(key), { isDeleted: false, fields: {} });
      const { fields } = entries.get(keyText(key));
      for (const [name, value] of Object.entries(values)) {
        fields[name] ??= new Set();
        fields[name].delete(seen[name]);
        fields[name].add(value);
      }
    },

    deleted(key) {
      entries.get(keyText(key)).isDeleted = true;
    },

    expectToMatch(records: StampedRecord[]) {
      const live = records.filter(({ kind, deleted }) => kind !== 'profile' && !deleted);
      const kept = [...entries].filter(([, { isDeleted }]) => !isDeleted).map(([key]) => key);
      expect(live.map(keyText).sort()).toEqual(kept.sort());

      for (const record of live) {
        const values = valuesOf(record.fields);
        for (const [name, candidates] of Object.entries(entries.get(keyText(record)).fields)) {
          const furthest = PLAN_STATUSES.findLast((status) => candidates.has(status));
          expect(name === 'status' ? [furthest] : [...candidates]).toContainEqual(values[name]);
        }
      }
    },
  };
}
