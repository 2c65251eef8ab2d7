import { z } from 'zod';
import type { StampedFields } from '#core/records/stamped.ts';
import { areStampedFields } from '#core/sync/checkRecord.ts';
import { MAX_BATCH_BYTES, MAX_BATCH_RECORDS } from '#core/sync/limits.ts';
import { defineContract } from './contract.ts';

export const stampedRecordSchema = z.object({
  kind: z.string(),
  id: z.string(),
  fields: z
    .custom<StampedFields>(areStampedFields)
    .meta({ type: 'object', description: 'Each field by name, as [value, stamp]' }),
  deleted: z.boolean(),
});

/** Names one state of an account. The tag is random, so a restored server cannot repeat it. */
export const syncMarkSchema = z.object({ version: z.int().positive(), tag: z.uuid() });
export type SyncMark = z.infer<typeof syncMarkSchema>;

const cursorSchema = z.int().nonnegative();

export const syncContract = defineContract({
  method: 'POST',
  path: '/v1/sync',
  summary: "Merge the phone's changed records, and page through everyone else's",
  audience: 'member',
  maxBodyBytes: 2 * MAX_BATCH_BYTES,
  body: z.object({
    uid: z.uuid().describe('The account that these records belong to'),
    cursor: cursorSchema,
    mark: syncMarkSchema.nullable().describe('From the last response'),
    records: z
      .array(z.unknown())
      .max(MAX_BATCH_RECORDS)
      .describe('Shaped as in the response. Each is checked alone, so a bad one blocks no other'),
  }),
  response: z.object({
    records: z.array(stampedRecordSchema),
    cursor: cursorSchema,
    hasMore: z.boolean(),
    mark: syncMarkSchema.nullable(),
    refused: z.array(z.object({ index: z.int(), reason: z.string() })),
    serverTimeMs: z.number(),
  }),
});

export type SyncRequest = z.infer<typeof syncContract.body>;
export type SyncResponse = z.infer<typeof syncContract.response>;
