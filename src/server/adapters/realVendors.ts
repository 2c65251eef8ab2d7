import type { z } from 'zod';
import { APP_ID } from '#core/access/products.ts';
import { APPLE_RETURN_PATH } from '#core/access/signIn.ts';
import { notificationContracts } from '#core/api/purchases.ts';
import type { Clock } from '#server/ports/Clock.ts';
import type { IdTokens } from '#server/ports/IdTokens.ts';
import type { Receipts } from '#server/ports/Receipts.ts';
import type { Vendors } from '#server/ports/Vendors.ts';
import type { Settings } from '#server/settings.ts';
import { appleIdGrants } from './appleIdGrants.ts';
import { appStoreReceipts } from './appStoreReceipts.ts';
import { joseIdTokens } from './joseIdTokens.ts';
import { playReceipts } from './playReceipts.ts';
import { smtpMailer } from './smtpMailer.ts';
import {
  APP_STORE,
  APPLE_SIGN_IN,
  GOOGLE_SIGN_IN,
  isSetUp,
  PLAY,
  type vendorSettingsSchema,
} from './vendorSettings.ts';

type AllSettings = Settings & z.infer<typeof vendorSettingsSchema>;
type Now = () => number;

function appleSignIn(settings: AllSettings, now: Now) {
  if (!isSetUp(APPLE_SIGN_IN, settings)) return undefined;
  const url = settings.APPLE_SIGN_IN_URL;
  const audiences = [APP_ID, settings.APPLE_SIGN_IN_SERVICES_ID].filter((id) => id !== undefined);
  return {
    idTokens: joseIdTokens({ provider: 'apple', keysUrl: `${url}/auth/keys`, audiences, now }),
    grants: appleIdGrants({
      url,
      teamId: settings.APPLE_TEAM_ID,
      keyId: settings.APPLE_SIGN_IN_KEY_ID,
      privateKeyPem: settings.APPLE_SIGN_IN_KEY_FILE,
      returnUrl: settings.PUBLIC_URL + APPLE_RETURN_PATH,
      now,
    }),
  };
}

function googleSignIn(settings: AllSettings, now: Now): IdTokens | undefined {
  if (!isSetUp(GOOGLE_SIGN_IN, settings)) return undefined;
  return joseIdTokens({
    provider: 'google',
    keysUrl: settings.GOOGLE_SIGN_IN_KEYS_URL,
    audiences: settings.GOOGLE_SIGN_IN_CLIENT_IDS,
    now,
  });
}

function appStore(settings: AllSettings): Receipts | undefined {
  if (!isSetUp(APP_STORE, settings)) return undefined;
  return appStoreReceipts({
    urls: { Production: settings.APP_STORE_URL, Sandbox: settings.APP_STORE_SANDBOX_URL },
    rootCertificates: settings.APP_STORE_ROOT_FILES,
    checksOnline: true,
    appAppleId: settings.APP_STORE_APP_ID,
    issuerId: settings.APP_STORE_ISSUER_ID,
    keyId: settings.APP_STORE_KEY_ID,
    privateKeyPem: settings.APP_STORE_KEY_FILE,
  });
}

function googlePlay(settings: AllSettings, now: Now): Receipts | undefined {
  if (!isSetUp(PLAY, settings)) return undefined;
  return playReceipts({
    url: settings.PLAY_URL,
    serviceAccount: settings.PLAY_SERVICE_ACCOUNT_FILE,
    push: {
      keysUrl: settings.PLAY_PUSH_KEYS_URL,
      audience: settings.PUBLIC_URL + notificationContracts.google.path,
      email: settings.PLAY_PUSH_EMAIL,
    },
    now,
  });
}

export function realVendors(settings: AllSettings, clock: Clock): Vendors {
  const now = () => clock.now();
  const apple = appleSignIn(settings, now);
  return {
    mailer: smtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    idTokens: { apple: apple?.idTokens, google: googleSignIn(settings, now) },
    appleGrants: apple?.grants,
    receipts: { apple: appStore(settings), google: googlePlay(settings, now) },
  };
}
