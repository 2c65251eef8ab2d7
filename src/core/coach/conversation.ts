import { z } from 'zod';
import { preferencesSchema } from '#core/plan/preferences.ts';

export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_REPLY_LENGTH = 4000;

export const REPLY_KINDS = ['safety', 'medical', 'check', 'plan', 'talk'] as const;
export type ReplyKind = (typeof REPLY_KINDS)[number];

/** One-tap answers to a reply. Tapping one sends its text as the member's next message. */
export const answersSchema = z.array(z.string().max(120)).max(20);

/** A lasting wish, offered as a saved preference. Accepting it applies `change` to the profile. */
export const offerSchema = z.object({
  label: z.string().max(200),
  change: preferencesSchema.partial(),
});
export type Offer = z.infer<typeof offerSchema>;
