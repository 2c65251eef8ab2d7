import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { providerSignInContract, signInNonceContract } from '#core/api/signIn.ts';
import { localAccountPorts } from '#dev/stand-ins/localAccountPorts.ts';
import { APPLE_SERVICES_ID } from '#dev/stand-ins/vendors/appleId.ts';
import { GOOGLE_CLIENT_ID } from '#dev/stand-ins/vendors/googleId.ts';
import { appleSignIn, appleWebSignIn } from '#native/account/appleSignIn.ts';
import { googleSignIn } from '#native/account/googleSignIn.ts';
import { testServer, type TestServer } from '#test/support/testServer.ts';

const PERSON = 'member@example.com';

let server: TestServer;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

// Each gives an adapter over its library's API, whose sheet ends as `agreed`, `cancelled` or `broken`.

async function appleOnIos(ending: string) {
  const apple = await server.accountServices.appleId();
  return appleSignIn({
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0 },
    Error: { CANCELED: '1001' },
    async performRequest({ nonce }) {
      if (ending !== 'agreed') {
        throw Object.assign(new Error(), { code: ending === 'cancelled' ? '1001' : '1000' });
      }
      const { idToken, authorizationCode } = await apple.signIn(PERSON, nonce);
      return { identityToken: idToken, authorizationCode };
    },
  });
}

async function appleOnAndroid(ending: string) {
  const apple = await server.accountServices.appleId();
  const errors = {
    SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR',
    SIGNIN_FAILED: 'E_SIGNIN_FAILED_ERROR',
  };
  let config;
  const library = {
    Error: errors,
    Scope: {},
    ResponseType: {},
    configure: (given) => (config = given),
    async signIn() {
      if (ending === 'cancelled') {
        throw Object.assign(new Error(errors.SIGNIN_CANCELLED), { code: 'EUNSPECIFIED' });
      }
      if (ending === 'broken') throw Object.assign(new Error(), { code: errors.SIGNIN_FAILED });
      const { idToken, authorizationCode } = await apple.signIn(PERSON, config.nonce, {
        aud: config.clientId,
      });
      return { id_token: idToken, code: authorizationCode };
    },
  };
  return appleWebSignIn(library, {
    clientId: APPLE_SERVICES_ID,
    redirectUri: apple.settings.returnUrl,
  });
}

async function google(ending: string) {
  const googleId = await server.accountServices.googleId();
  let config;
  let cachedToken = null;
  const library = {
    configure: (given) => (config = given),
    hasPlayServices: async () => ending !== 'broken' || Promise.reject(new Error()),
    async signIn() {
      if (ending === 'cancelled') return { type: 'cancelled', data: null };
      cachedToken ??= (await googleId.signIn(PERSON, { aud: config.webClientId })).idToken;
      return { type: 'success', data: { idToken: cachedToken } };
    },
    clearCachedAccessToken: async () => (cachedToken = null),
    signOut: async () => null,
  };
  return googleSignIn(library, { webClientId: GOOGLE_CLIENT_ID });
}

const local = (provider: string) => async (ending: string) => {
  const http = {
    baseUrl: server.url,
    fetch: ending === 'broken' ? () => Promise.reject(new Error()) : fetch,
  };
  const ports = localAccountPorts({ http });
  ports.endSignInsAs(ending);
  return ports.identity[provider].ask;
};

describe.each([
  ['Apple on iOS', 'apple', appleOnIos],
  ['Apple on Android', 'apple', appleOnAndroid],
  ["Apple's stand-in", 'apple', local('apple')],
  ['Google', 'google', google],
  ["Google's stand-in", 'google', local('google')],
])('%s', (_, provider, adapterEnding) => {
  test('gives a proof that the server takes, each time it is asked', async () => {
    const ask = await adapterEnding('agreed');
    for (const { token } of [await server.guest(), await server.guest()]) {
      const { nonce } = (await server.call(signInNonceContract, { token, body: {} })).body;
      const { body } = await server.call(providerSignInContract, {
        token,
        body: { provider, ...(await ask(nonce)) },
      });
      expect(body.signedInAs).toEqual({ method: provider, email: PERSON });
    }
  });

  test('tells a closed sheet from one that went wrong', async () => {
    expect(await (await adapterEnding('cancelled'))('nonce')).toBeNull();
    await expect((await adapterEnding('broken'))('nonce')).rejects.toThrow();
  });
});
