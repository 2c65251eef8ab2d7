import type { Day } from '#core/time/day.ts';
import { definitionOf, isKind } from './kinds.ts';
import { readValue } from './readValue.ts';
import { type StampedRecord, valuesOf } from './stamped.ts';

/** Where a record stands among others of its kind. */
export interface Place {
  day: Day | null;
  order: string;
  facet: string | null;
  /** False if this release could not read all of the record, so that a later one may place it better. */
  isFinal: boolean;
}

const NOWHERE = { day: null, order: '', facet: null };

/** A tombstone, or a record that this release cannot read, has no place and so joins no list. */
export function placeOf({ kind, fields, deleted }: StampedRecord): Place {
  if (deleted || !isKind(kind)) return { ...NOWHERE, isFinal: deleted };

  const definition = definitionOf(kind);
  const whole = definition.schema.safeParse(valuesOf(fields)).data;
  const value = whole ?? readValue(kind, fields);
  if (!value) return { ...NOWHERE, isFinal: false };

  return {
    day: definition.dayOf?.(value) ?? null,
    order: definition.orderOf?.(value) ?? '',
    facet: definition.facetOf?.(value) ?? null,
    isFinal: whole !== undefined,
  };
}
