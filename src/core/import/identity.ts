import { canonicalJson } from '#core/records/stamped.ts';
import type { ClockTime } from '#core/time/day.ts';
import type { Incoming } from './incoming.ts';

/** Two records are one entry when their keys agree, and so do their times if both have one. */
export interface Identity {
  key: string;
  time: ClockTime | null;
}

/** Hides the error of a conversion, and tells apart any two readings of a scale or a tape. */
const COMPARED_DECIMALS = 2;

/** A record is its whole content, except where a CSV file or later use gives it other details. */
export function identityOf({ kind, value }: Incoming): Identity {
  switch (kind) {
    case 'weight':
      return { key: `${value.date} ${value.kg.toFixed(COMPARED_DECIMALS)}`, time: value.time };
    case 'measurement':
      return {
        key: `${value.date} ${value.kind} ${value.cm.toFixed(COMPARED_DECIMALS)}`,
        time: null,
      };
    case 'injection':
      return { key: value.taken.date, time: value.taken.time };
    case 'plan':
      return { key: `${value.createdAt} ${value.reason}`, time: null };
    default:
      return { key: canonicalJson(value), time: null };
  }
}

/** Points a record at the ids that its plan has on this phone. */
export function withPlanIds(record: Incoming, planIds: ReadonlyMap<string, string>): Incoming {
  const here = (id: string | null) => id && (planIds.get(id) ?? id);
  if (record.kind === 'feedback') return { ...record, id: here(record.id) };
  if (record.kind !== 'chatMessage') return record;
  return { ...record, value: { ...record.value, planId: here(record.value.planId) } };
}

/** True where the id says what the record is about, a day or a plan, so that there is only one. */
export function hasFixedId({ kind, id, value }: Incoming): boolean {
  return kind === 'feedback' || ('date' in value && id === value.date);
}
