export type StampedField = [value: unknown, stamp: number];
export type StampedFields = Record<string, StampedField>;

/** A record as it is stored and synced. Its kind and fields may be unknown to this release. */
export interface StampedRecord {
  kind: string;
  id: string;
  /** Empty once the record is deleted. */
  fields: StampedFields;
  deleted: boolean;
}

export type RecordKey = Pick<StampedRecord, 'kind' | 'id'>;

export function keyText({ kind, id }: RecordKey): string {
  return `${kind}/${id}`;
}

export function valuesOf(fields: StampedFields): Record<string, unknown> {
  const values: Record<string, unknown> = {};
  for (const name in fields) values[name] = fields[name]?.[0];
  return values;
}

/** JSON with sorted keys, so that equal values give equal text on every device. */
export function canonicalJson(value: unknown): string {
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  if (Array.isArray(value)) return `[${value.map(canonicalJson).join(',')}]`;
  const members = Object.entries(value)
    .filter(([, member]) => member !== undefined)
    .map(([name, member]) => `${JSON.stringify(name)}:${canonicalJson(member)}`);
  return `{${members.sort().join(',')}}`;
}
