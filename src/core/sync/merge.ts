import { ONLY_ID } from '#core/records/defineKind.ts';
import {
  canonicalJson,
  type StampedField,
  type StampedFields,
  type StampedRecord,
} from '#core/records/stamped.ts';

/** Gives `stored` itself when nothing changes, so that the caller can skip the write. */
export type Merge = (stored: StampedRecord | undefined, incoming: StampedRecord) => StampedRecord;

function withFields(record: StampedRecord, changed: StampedFields): StampedRecord {
  if (Object.keys(changed).length === 0) return record;
  return { ...record, fields: { ...record.fields, ...changed } };
}

function beats([value, stamp]: StampedField, [otherValue, otherStamp]: StampedField): boolean {
  return stamp === otherStamp
    ? canonicalJson(value) > canonicalJson(otherValue)
    : stamp > otherStamp;
}

/**
 * Field by field the higher stamp wins, and deletion is permanent. Order and repetition cannot
 * change the result, so every kind of recovery is "send it again".
 */
export const mergeRecords: Merge = (stored, incoming) => {
  if (stored?.deleted) return stored;
  if (!stored || incoming.deleted) return incoming;

  const winners: StampedFields = {};
  for (const [name, field] of Object.entries(incoming.fields)) {
    const rival = stored.fields[name];
    if (!rival || beats(field, rival)) winners[name] = field;
  }
  return withFields(stored, winners);
};

/** Nothing typed and nothing ticked. A switch that is off counts as an answer when it stands alone. */
export function isBlank(value: unknown): boolean {
  if (value === null || value === '') return true;
  return (
    typeof value === 'object' &&
    Object.values(value).every((part) => part === false || isBlank(part))
  );
}

/**
 * A guest joins an account. Logs merge as always, but in the profile and the schedule the guest
 * only fills blanks: a second phone's onboarding is newer than the real profile, and must not win.
 */
export const mergeGuestRecord: Merge = (accounts, guests) => {
  if (!accounts || guests.id !== ONLY_ID) return mergeRecords(accounts, guests);

  const filled: StampedFields = {};
  for (const [name, [value, stamp]] of Object.entries(guests.fields)) {
    const own = accounts.fields[name];
    if (!own) {
      filled[name] = [value, stamp];
    } else if (isBlank(own[0]) && !isBlank(value)) {
      filled[name] = [value, Math.max(stamp, own[1] + 1)];
    }
  }
  return withFields(accounts, filled);
};
