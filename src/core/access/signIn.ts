import { z } from 'zod';

export const IDENTITY_PROVIDERS = ['apple', 'google'] as const;
export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];

export const CODE_DIGITS = 8;
export const CODE_MINUTES = 10;
const MAX_EMAIL_LENGTH = 254;

/** Apple's web sign-in, which Android uses, ends with a form sent to this path of our server. */
export const APPLE_RETURN_PATH = '/apple-return';

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).check(z.email());

export const codeSchema = z.string().length(CODE_DIGITS).regex(/^\d+$/);

/** The mail shows the code in two groups, and a pasted code brings its spaces along. */
export function readCode(typed: string): string | null {
  return codeSchema.safeParse(typed.replace(/[\s-]/g, '')).data ?? null;
}

export function readEmail(typed: string): string | null {
  return emailSchema.safeParse(typed).data ?? null;
}
