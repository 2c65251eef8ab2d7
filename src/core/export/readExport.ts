import { z } from 'zod';
import { clipped } from '#core/import/clipped.ts';
import type { Incoming } from '#core/import/incoming.ts';
import { reasons, refusals, type Skipped, UnusableFile } from '#core/import/problems.ts';
import { distinct, sumOf } from '#core/lists.ts';
import { eachInSlices, type Pace, partOf } from '#core/pace.ts';
import { MAX_ID_LENGTH, recordIdSchema } from '#core/records/defineKind.ts';
import { definitionOf, isKind, type Kind } from '#core/records/kinds.ts';
import { listed } from '#core/words.ts';
import { EXPORT_FORMAT, EXPORT_VERSION } from './format.ts';

export interface Backup {
  records: Incoming[];
  skipped: Skipped[];
}

const labelSchema = z.object({ format: z.literal(EXPORT_FORMAT), version: z.int().positive() });
const listSchema = z.custom<unknown[]>(Array.isArray);
const bodySchema = z.object({ records: z.record(z.string(), listSchema) });
const entrySchema = z.looseObject({ id: recordIdSchema });

function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new UnusableFile(refusals.damagedExport);
  }
}

function listsIn(text: string): [kind: string, entries: unknown[]][] {
  const json = parsed(text);
  const label = labelSchema.safeParse(json).data;
  if (!label) throw new UnusableFile(refusals.otherJson);
  if (label.version > EXPORT_VERSION) throw new UnusableFile(refusals.newerExport);

  const body = bodySchema.safeParse(json).data;
  if (!body) throw new UnusableFile(refusals.damagedExport);
  return Object.entries(body.records);
}

/** The record, or the names of the fields that are wrong with it. */
function recordOf(kind: Kind, written: unknown): Incoming | string[] {
  const entry = entrySchema.safeParse(written).data;
  if (!entry) return ['id'];

  const { schema, defaults } = definitionOf(kind);
  const { data, error } = schema.safeParse({ ...defaults, ...entry });
  if (error) return distinct(error.issues.map(({ path }) => String(path[0])));
  return { kind, id: entry.id, value: data } as Incoming;
}

export async function readExport(text: string, pace: Pace): Promise<Backup> {
  const lists = listsIn(text);
  const total = sumOf(lists, ([, entries]) => entries.length);
  const backup: Backup = { records: [], skipped: [] };
  let done = 0;

  for (const [kind, entries] of lists) {
    const listPace = partOf(pace, done / total, (done + entries.length) / total);
    done += entries.length;
    if (!isKind(kind)) {
      const place = `Entries of “${clipped(kind, MAX_ID_LENGTH)}”`;
      if (entries.length > 0) backup.skipped.push({ place, reason: reasons.unknownKind });
      continue;
    }

    await eachInSlices(entries, listPace, (entry, index) => {
      const record = recordOf(kind, entry);
      if (Array.isArray(record)) {
        const reason = reasons.badFields(listed(record));
        backup.skipped.push({ place: `Entry ${index + 1} of “${kind}”`, reason });
      } else {
        backup.records.push(record);
      }
    });
  }
  return backup;
}
