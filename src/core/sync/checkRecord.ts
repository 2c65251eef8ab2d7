import { z } from 'zod';
import { isStorableId, ONLY_ID } from '#core/records/defineKind.ts';
import { definitionOf, isKind, type Kind } from '#core/records/kinds.ts';
import type { StampedFields, StampedRecord } from '#core/records/stamped.ts';
import { MAX_RECORD_DEPTH } from './limits.ts';
import { isNestedDeeperThan } from './nesting.ts';

export type RecordRefusal = 'malformed' | 'invalid' | 'too_large' | 'account_full';

const NAME = /^[a-z][a-zA-Z0-9]{0,63}$/;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isStampedField(field: unknown): boolean {
  return Array.isArray(field) && field.length === 2 && Number.isSafeInteger(field[1]);
}

/** Checked in place: a zod record of tuples would copy every field of every record in a sync. */
export function areStampedFields(fields: unknown): fields is StampedFields {
  return isObject(fields) && Object.values(fields).every(isStampedField);
}

/** A name such as `constructor` would be found on every record, whether it was stored or not. */
function isFieldName(name: string): boolean {
  return NAME.test(name) && !(name in Object.prototype);
}

function isWellFormed(record: unknown): record is StampedRecord {
  if (!isObject(record)) return false;
  const { kind, id, fields, deleted } = record;
  return (
    typeof kind === 'string' &&
    NAME.test(kind) &&
    typeof id === 'string' &&
    isStorableId(id) &&
    typeof deleted === 'boolean' &&
    areStampedFields(fields) &&
    Object.keys(fields).every(isFieldName) &&
    !isNestedDeeperThan(MAX_RECORD_DEPTH, fields)
  );
}

/** An unknown field, or an unknown choice in a known one, is taken to come from a newer release. */
function hasValidFields(kind: Kind, fields: StampedFields): boolean {
  const shape: z.ZodRawShape = definitionOf(kind).schema.shape;

  for (const name in fields) {
    const schema = shape[name];
    const issues = schema && z.safeParse(schema, fields[name]?.[0]).error?.issues;
    if (issues?.some(({ code }) => code !== 'invalid_value')) return false;
  }
  return true;
}

/** The record, or why the server will not store it. */
export function checkRecord(record: unknown): StampedRecord | RecordRefusal {
  if (!isWellFormed(record)) return 'malformed';

  const { kind, id, fields, deleted } = record;
  if (deleted) return id === ONLY_ID ? 'invalid' : { kind, id, fields: {}, deleted };
  return !isKind(kind) || hasValidFields(kind, fields) ? { kind, id, fields, deleted } : 'invalid';
}
