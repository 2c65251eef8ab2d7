import { z } from 'zod';
import { STORES } from './products.ts';

/** Apple's signed transactions, with their certificates, come to about 6,000 characters. */
const MAX_RECEIPT_LENGTH = 20_000;

export const receiptSchema = z.object({
  store: z.enum(STORES),
  /** Apple's signed transaction, or Google's purchase token. */
  token: z.string().min(1).max(MAX_RECEIPT_LENGTH),
  /** Only a claim that the member asked for can move a subscription from another account. */
  claim: z.enum(['asked', 'automatic']),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** Best first, for a phone that holds several receipts. */
export const RECEIPT_VERDICTS = [
  'active',
  'ownedElsewhere',
  'pending',
  'lapsed',
  'invalid',
] as const;
export type ReceiptVerdict = (typeof RECEIPT_VERDICTS)[number];
