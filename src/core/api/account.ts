import { z } from 'zod';
import { defineContract, DONE, NO_BODY } from './contract.ts';
import { stampedRecordSchema } from './sync.ts';

export const sessionSchema = z.object({
  uid: z.uuid(),
  token: z.string(),
  pseudonym: z.string().describe('Stands for the account in crash reports'),
});
export type Session = z.infer<typeof sessionSchema>;

const SIGN_IN_METHODS = ['email', 'apple', 'google'] as const;

export const signedInAsSchema = z.object({
  method: z.enum(SIGN_IN_METHODS),
  email: z.string().nullable(),
});
export type SignedInAs = z.infer<typeof signedInAsSchema>;

/** The response of every route that completes a sign-in. */
export const signInResultSchema = sessionSchema.extend({
  signedInAs: signedInAsSchema,
  settings: z.array(stampedRecordSchema).describe("The account's profile and schedule"),
});
export type SignInResult = z.infer<typeof signInResultSchema>;

/** 256 random bits that the phone makes, and keeps before it sends them. */
export const phoneSecretSchema = z.string().regex(/^[0-9a-f]{64}$/);

/** A span rather than an instant, because the phone's clock may be years off. */
const onboardedMsAgo = z.int().nonnegative();

export const registerGuestContract = defineContract({
  method: 'POST',
  path: '/v1/guests',
  summary: 'Register a guest. The same secret gives the same account and a new token',
  audience: 'public',
  body: z.object({
    secret: phoneSecretSchema,
    onboardedMsAgo: onboardedMsAgo.nullable(),
  }),
  response: sessionSchema,
});

export const startTrialContract = defineContract({
  method: 'PUT',
  path: '/v1/trial',
  summary:
    'Start the trial of an account that registered before onboarding. Only the first call counts',
  audience: 'member',
  body: z.object({ onboardedMsAgo }),
  response: DONE,
});

export const signedInContract = defineContract({
  method: 'GET',
  path: '/v1/session',
  summary: 'Repeat the answer to the sign-in that made this token',
  audience: 'member',
  body: NO_BODY,
  response: signInResultSchema.omit({ token: true }),
});

export const signOutContract = defineContract({
  method: 'DELETE',
  path: '/v1/session',
  summary: 'Revoke this token',
  audience: 'member',
  body: NO_BODY,
  response: DONE,
});

export const deleteAccountContract = defineContract({
  method: 'DELETE',
  path: '/v1/account',
  summary: 'Delete the account and everything stored for it',
  audience: 'member',
  body: NO_BODY,
  response: DONE,
});
