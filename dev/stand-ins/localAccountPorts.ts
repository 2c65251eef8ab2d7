import type { AccountPorts } from '#app/ports/AccountPorts.ts';
import type { AskProvider, IdentityProof } from '#app/ports/Identity.ts';
import type { IdentityProvider } from '#core/access/signIn.ts';
import { storeEntitlements } from '#native/account/storeEntitlements.ts';
import { askDevServer } from './askDevServer.ts';
import { type LocalStorefront, localStorefront, type LocalStoreParts } from './localStorefront.ts';

/** An `expired` token is one that the server refuses. */
export const TEST_SIGN_INS = ['agreed', 'cancelled', 'expired'] as const;
export type TestSignIn = (typeof TEST_SIGN_INS)[number];

export interface LocalAccountPorts extends AccountPorts {
  testStore: LocalStorefront;
  /** Sets how Apple's and Google's sheets end from now on. */
  endSignInsAs: (signIn: TestSignIn) => void;
}

/** Purchases and sign-in against `npm run dev`, on a phone or in a browser, with no store account. */
export function localAccountPorts(parts: LocalStoreParts): LocalAccountPorts {
  const testStore = localStorefront(parts);
  let signIn: TestSignIn = 'agreed';

  function sheetOf(provider: IdentityProvider): AskProvider {
    return async (nonce) => {
      if (signIn === 'cancelled') return null;
      return askDevServer<IdentityProof>(parts.http, 'identity', {
        provider,
        nonce,
        isExpired: signIn === 'expired',
      });
    };
  }

  return {
    entitlements: storeEntitlements(testStore),
    identity: { apple: { ask: sheetOf('apple') }, google: { ask: sheetOf('google') } },
    testStore,
    endSignInsAs: (next) => (signIn = next),
  };
}
