import { z } from 'zod';
import type { Day } from '#core/time/day.ts';

export const MAX_NOTE_LENGTH = 1000;
export const noteSchema = z.string().max(MAX_NOTE_LENGTH).nullable();

export const MAX_ID_LENGTH = 100;
export const recordIdSchema = z.string().min(1).max(MAX_ID_LENGTH);

/** Printable ASCII, which both databases store and compare alike. */
export function isStorableId(id: string): boolean {
  return id.length <= MAX_ID_LENGTH && /^[ -~]+$/.test(id);
}

/** The id of a kind that has one record per member. Such a record is never deleted. */
export const ONLY_ID = 'only';

/**
 * Each top-level property of the schema is one field that merges on its own, so values that
 * belong together share a property.
 */
export interface KindDefinition<Schema extends z.ZodObject = z.ZodObject> {
  schema: Schema;
  /** Stands in for a field that is missing, or that a newer release wrote and this one cannot read. */
  defaults?: Partial<z.infer<Schema>>;
  dayOf?(value: z.infer<Schema>): Day;
  /** Text that sorts the records of one day. */
  orderOf?(value: z.infer<Schema>): string;
  /** One indexed property that queries can filter by. */
  facetOf?(value: z.infer<Schema>): string;
  /** A field whose stamp is its value's place in a list, so that it only ever moves forward. */
  ranks?: Readonly<Record<string, readonly unknown[]>>;
}

export function defineKind<Schema extends z.ZodObject>(
  definition: KindDefinition<Schema>,
): KindDefinition<Schema> {
  return definition;
}
