import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { listSchema } from '#server/settings.ts';
import { serviceAccountSchema } from './googleAccessTokens.ts';

/** A setting that names a file. It is read at start-up, so that a wrong one is found at once. */
function fileOf<T>(what: string, read: (content: Buffer) => T) {
  return z.string().transform((path, context) => {
    try {
      return read(readFileSync(path));
    } catch {
      context.addIssue(`must name a readable file with ${what}`);
      // eslint-disable-next-line @typescript-eslint/no-unsafe-never -- zod's own way to end a transform.
      return z.NEVER;
    }
  });
}

const address = z.url({ protocol: /^https$/ }).transform((url) => url.replace(/\/$/, ''));
const privateKeyFile = fileOf('a private key', (pem) =>
  createPrivateKey(pem).export({ type: 'pkcs8', format: 'pem' }).toString(),
);

export const APPLE_SIGN_IN = z.object({
  APPLE_SIGN_IN_URL: address,
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_KEY_FILE: privateKeyFile,
});

export const GOOGLE_SIGN_IN = z.object({
  GOOGLE_SIGN_IN_KEYS_URL: address,
  GOOGLE_SIGN_IN_CLIENT_IDS: listSchema,
});

export const APP_STORE = z.object({
  APP_STORE_URL: address,
  APP_STORE_SANDBOX_URL: address,
  APP_STORE_ROOT_FILES: listSchema.pipe(
    z.array(fileOf('a certificate', (content) => new X509Certificate(content).raw)),
  ),
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_FILE: privateKeyFile,
});

export const PLAY = z.object({
  PLAY_URL: address,
  PLAY_SERVICE_ACCOUNT_FILE: fileOf("a service account's JSON key", (json) =>
    serviceAccountSchema.parse(JSON.parse(json.toString())),
  ),
  PLAY_PUSH_KEYS_URL: address,
  PLAY_PUSH_EMAIL: z.email(),
});

function namesNotSet(group: z.ZodObject, settings: object): string[] {
  return Object.keys(group.shape).filter((name) => !(name in settings));
}

export function isSetUp<Group extends z.ZodObject>(
  group: Group,
  settings: object,
): settings is z.output<Group> {
  return namesNotSet(group, settings).length === 0;
}

/**
 * docs/accounts.md describes each setting. No address has a default. A service with none of its
 * settings is left out, and one with only some of them is an error.
 */
export const vendorSettingsSchema = z
  .object({
    ...APPLE_SIGN_IN.shape,
    ...GOOGLE_SIGN_IN.shape,
    ...APP_STORE.shape,
    ...PLAY.shape,
    APPLE_SIGN_IN_SERVICES_ID: z.string(),
  })
  .partial()
  .extend({ SMTP_URL: z.url({ protocol: /^smtps?$/ }), MAIL_FROM: z.string() })
  .superRefine((settings, context) => {
    for (const group of [APPLE_SIGN_IN, GOOGLE_SIGN_IN, APP_STORE, PLAY]) {
      const missing = namesNotSet(group, settings);
      if (missing.length === Object.keys(group.shape).length) continue;
      for (const name of missing) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: 'is not set, though others of its group are',
        });
      }
    }
  });
