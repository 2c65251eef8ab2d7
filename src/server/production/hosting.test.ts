import { expect, test } from 'vitest';
import { DEV_SETTINGS } from '#dev/serverSettings.ts';
import { readSettings } from '#server/settings.ts';
import { productionSettingsSchema } from './hosting.ts';

const VALID = {
  ...DEV_SETTINGS,
  DATABASE_URL: 'postgres://db/coach',
  PUBLIC_URL: 'https://coach.example.com',
  TRUSTED_PROXIES: '10.0.0.0/8',
};
const read = (changes) => readSettings(productionSettingsSchema, { ...VALID, ...changes });

test.each([
  [{ SERVER_SECRET: ' ' }, 'SERVER_SECRET: is not set'],
  [{ SERVER_SECRET: 'short' }, 'SERVER_SECRET: Too small'],
  [{ PUBLIC_URL: 'http://coach.example.com' }, 'PUBLIC_URL: must start with https://'],
  [{ PUBLIC_URL: 'coach.example.com' }, 'PUBLIC_URL: Invalid URL'],
  [{ PORT: 'eighty' }, 'PORT: '],
  [{ TRUSTED_PROXIES: '' }, 'TLS_CERT_FILE: must be set, unless TRUSTED_PROXIES'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES: must list addresses'],
  [{ TLS_CERT_FILE: 'cert.pem' }, 'TLS_KEY_FILE: must be set together'],
])('%o is refused', (changes, message) => {
  expect(() => read(changes)).toThrow(message);
});

test('settings are read as people write them', () => {
  expect(
    read({
      PUBLIC_URL: 'https://Coach.example.com/\n',
      TRUSTED_PROXIES: '10.0.0.1, ::1',
      PORT: '',
    }),
  ).toMatchObject({
    PUBLIC_URL: 'https://coach.example.com',
    TRUSTED_PROXIES: ['10.0.0.1', '::1'],
    PORT: 3000,
  });
});
