import { join } from 'node:path';

/** Made-up settings, for a server that only this machine can reach. */
export const DEV_SETTINGS = {
  SERVER_SECRET: 'for-development-and-tests-only-0000',
  OPERATOR_NAME: 'The operator of this preview',
  CONTACT_EMAIL: 'privacy@example.com',
  APPLE_TEAM_ID: 'TEAM123456',
  ANDROID_CERT_SHA256: Array<string>(32).fill('00').join(':'),
  VIDEOS_FOLDER: join(import.meta.dirname, '../assets/videos'),
  DATABASE_POOL_SIZE: '4',
  LOG_LEVEL: 'error',
};
