import { z } from 'zod';
import { codeSchema, emailSchema, IDENTITY_PROVIDERS } from '#core/access/signIn.ts';
import { phoneSecretSchema, signInResultSchema } from './account.ts';
import { defineContract, DONE } from './contract.ts';

const MAX_TOKEN_LENGTH = 8000;
const tokenSchema = z.string().min(1).max(MAX_TOKEN_LENGTH);

const newToken = phoneSecretSchema
  .optional()
  .describe("The account's token, if the phone chooses it so as to outlast a lost answer");

export const sendSignInMailContract = defineContract({
  method: 'POST',
  path: '/v1/sign-in/mails',
  summary: 'Mail a link and a code, which only this session can use. They replace its earlier ones',
  audience: 'signIn',
  body: z.object({ email: emailSchema }),
  response: DONE,
});

export const emailSignInContract = defineContract({
  method: 'POST',
  path: '/v1/sign-in/email',
  summary: "Sign in, or create the account, with the mail's code or the secret in its link",
  audience: 'signIn',
  body: z.union([
    z.object({ code: codeSchema, newToken }),
    z.object({ linkSecret: tokenSchema, newToken }),
  ]),
  response: signInResultSchema,
});

export const signInNonceContract = defineContract({
  method: 'POST',
  path: '/v1/sign-in/nonces',
  summary: 'Get the nonce for one sign-in with an identity provider',
  audience: 'signIn',
  body: z.object({}),
  response: z.object({ nonce: z.string() }),
});

export const providerSignInContract = defineContract({
  method: 'POST',
  path: '/v1/sign-in/provider',
  summary: "Sign in, or create the account, with Apple's or Google's identity token",
  audience: 'signIn',
  body: z.object({
    provider: z.enum(IDENTITY_PROVIDERS),
    idToken: tokenSchema,
    authorizationCode: tokenSchema.nullable().describe('Needed for Apple'),
    newToken,
  }),
  response: signInResultSchema,
});
