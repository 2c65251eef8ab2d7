import { isStorableId } from '#core/records/defineKind.ts';
import { definitionOf, type Kind, type Value } from '#core/records/kinds.ts';
import { readValue } from '#core/records/readValue.ts';
import { stampChanges } from '#core/records/stampChanges.ts';
import { keyText, type StampedRecord } from '#core/records/stamped.ts';
import type { Transaction } from './database.ts';
import { markUnsent, readRows, writeRows } from './recordRows.ts';

export interface ChangeOf<K extends Kind> {
  kind: K;
  id: string;
  /** The fields to set, or null to delete the record for good. */
  values: Partial<Value<K>> | null;
}
export type Change = { [K in Kind]: ChangeOf<K> }[Kind];

/** Names the fields and never their values, because errors reach crash reports. */
function assertValid(kind: Kind, value: object): void {
  const { schema, defaults } = definitionOf(kind);
  const { error } = schema.safeParse({ ...defaults, ...value });
  if (error) {
    throw new Error(
      `Invalid ${kind}: ${error.issues.map(({ path }) => String(path[0])).join(', ')}`,
    );
  }
}

/** Gives null when the change would leave the record as it is. */
function changed(
  stored: StampedRecord | undefined,
  { kind, id, values }: ChangeOf<Kind>,
  nowMs: number,
): StampedRecord | null {
  if (!isStorableId(id)) throw new Error(`Invalid ${kind}: id`);
  if (!values) return stored?.deleted ? null : { kind, id, fields: {}, deleted: true };
  if (stored?.deleted) throw new Error(`This ${kind} was deleted`);

  assertValid(kind, { ...(stored && readValue(kind, stored.fields)), ...values });
  const fields = stampChanges(kind, stored?.fields ?? {}, values, nowMs);
  return fields && { kind, id, fields, deleted: false };
}

/** Writes each record together with its outbox mark. */
export async function applyChanges(
  transaction: Transaction,
  changes: readonly ChangeOf<Kind>[],
  nowMs: number,
): Promise<void> {
  const stored = await readRows(transaction, changes);
  const written = new Map<string, StampedRecord>();

  for (const change of changes) {
    const key = keyText(change);
    const record = changed(written.get(key) ?? stored.get(key), change, nowMs);
    if (record) written.set(key, record);
  }

  const records = [...written.values()];
  await writeRows(transaction, records);
  await markUnsent(transaction, records);
}
