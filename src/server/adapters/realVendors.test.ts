import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { DEV_SETTINGS } from '#dev/serverSettings.ts';
import { makeAppleSigner } from '#dev/stand-ins/vendors/appleCertificates.ts';
import { developerKeys, rsaKeys, toPem } from '#dev/stand-ins/vendors/keys.ts';
import { readSettings, settingsSchema } from '#server/settings.ts';
import { realVendors } from './realVendors.ts';
import { vendorSettingsSchema } from './vendorSettings.ts';

const folder = await mkdtemp(join(tmpdir(), 'vendor-settings-'));
afterAll(() => rm(folder, { recursive: true }));

async function file(name: string, content: string | Buffer) {
  await writeFile(join(folder, name), content);
  return join(folder, name);
}

// No adapter is called here, so nothing is sent to these addresses.
const ADDRESS = 'https://127.0.0.1';
const LEAST = {
  ...DEV_SETTINGS,
  DATABASE_URL: 'postgres://127.0.0.1/none',
  PUBLIC_URL: ADDRESS,
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'coach@example.com',
};

const keyFile = await file('key.p8', toPem(developerKeys().privateKey));
const serviceAccount = {
  client_email: 'server@example.com',
  private_key: toPem(rsaKeys().privateKey),
  token_uri: ADDRESS,
};
const ALL = {
  ...LEAST,
  APPLE_SIGN_IN_URL: ADDRESS,
  APPLE_SIGN_IN_KEY_ID: 'KEY',
  APPLE_SIGN_IN_KEY_FILE: keyFile,
  GOOGLE_SIGN_IN_KEYS_URL: ADDRESS,
  GOOGLE_SIGN_IN_CLIENT_IDS: 'web, ios',
  APP_STORE_URL: ADDRESS,
  APP_STORE_SANDBOX_URL: ADDRESS,
  APP_STORE_ROOT_FILES: await file('root.cer', (await makeAppleSigner()).rootCertificate),
  APP_STORE_APP_ID: '1',
  APP_STORE_ISSUER_ID: 'issuer',
  APP_STORE_KEY_ID: 'KEY',
  APP_STORE_KEY_FILE: keyFile,
  PLAY_URL: ADDRESS,
  PLAY_SERVICE_ACCOUNT_FILE: await file('account.json', JSON.stringify(serviceAccount)),
  PLAY_PUSH_KEYS_URL: ADDRESS,
  PLAY_PUSH_EMAIL: 'push@example.com',
};

function optionalVendors(environment) {
  const { idTokens, appleGrants, receipts } = realVendors(
    readSettings(settingsSchema.and(vendorSettingsSchema), environment),
    Date,
  );
  return [idTokens.apple, idTokens.google, appleGrants, receipts.apple, receipts.google].filter(
    Boolean,
  );
}

test('each vendor is there with its settings, and left out without them', () => {
  expect(optionalVendors(ALL)).toHaveLength(5);
  expect(optionalVendors(LEAST)).toEqual([]);
});

test.each([
  [{ SMTP_URL: '' }, 'SMTP_URL: is not set'],
  [{ APP_STORE_KEY_ID: '' }, 'APP_STORE_KEY_ID: is not set, though others of its group are'],
  [
    { APPLE_SIGN_IN_KEY_FILE: join(folder, 'missing.p8') },
    'APPLE_SIGN_IN_KEY_FILE: must name a readable file',
  ],
  [{ PLAY_SERVICE_ACCOUNT_FILE: keyFile }, 'PLAY_SERVICE_ACCOUNT_FILE: must name a readable file'],
  [{ GOOGLE_SIGN_IN_KEYS_URL: 'http://127.0.0.1' }, 'GOOGLE_SIGN_IN_KEYS_URL'],
])('the server does not start with %j', (change, message) => {
  expect(() => optionalVendors({ ...ALL, ...change })).toThrow(message);
});
