import { generateKeyPairSync } from 'node:crypto';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { deleteAccountContract } from '#core/api/account.ts';
import { providerSignInContract } from '#core/api/signIn.ts';
import { DAY_MS, MINUTE_MS } from '#core/time/day.ts';
import { APPLE_SERVICES_ID } from '#dev/stand-ins/vendors/appleId.ts';
import { signIdToken } from '#dev/stand-ins/vendors/idTokens.ts';
import { rsaKeys } from '#dev/stand-ins/vendors/keys.ts';
import { providerProof, signInByEmail, signInByProvider } from '#test/support/accounts.ts';
import { testServer, type TestServer } from '#test/support/testServer.ts';

let server: TestServer;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

const strangersKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;
const present = async ({ token }, body) =>
  (await server.call(providerSignInContract, { token, body })).body;
const signIn = async (provider, email, claims = {}) =>
  signInByProvider(server, await server.guest(), provider, email, claims);

describe.each(['apple', 'google'])('%s', (provider) => {
  test('makes the guest a member, and knows them again under a new address', async () => {
    const guest = await server.guest();
    const member = await signInByProvider(server, guest, provider, 'old@example.com', {
      sub: 'one',
    });
    expect(member).toMatchObject({
      uid: guest.uid,
      signedInAs: { method: provider, email: 'old@example.com' },
    });
    expect((await signIn(provider, 'new@example.com', { sub: 'one' })).uid).toBe(guest.uid);
  });

  test.each([
    ['another audience', { aud: 'com.other.app' }],
    ['another issuer', { iss: 'https://login.example.com' }],
    ['a past expiry', { exp: 1 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('refuses a token with %s', async (_, claims) => {
    expect((await signIn(provider, 'a@example.com', claims)).code).toBe('sign_in_refused');
  });

  test.each([
    [
      "signed with a stranger's key",
      (claims) => signIdToken(claims, server.clock.now(), strangersKey),
    ],
    ['not signed', (claims) => new UnsecuredJWT(claims).encode()],
    [
      'signed with the public key as a shared secret',
      (claims) =>
        new SignJWT(claims)
          .setProtectedHeader({ alg: 'HS256' })
          .sign(rsaKeys().publicKey.export({ type: 'spki', format: 'der' })),
    ],
    ['no token at all', () => 'a.b.c'],
  ])('refuses one that is %s', async (_, forge) => {
    const guest = await server.guest();
    const proof = await providerProof(server, guest, provider, 'a@example.com');
    const idToken = await forge(decodeJwt(proof.idToken));
    expect((await present(guest, { ...proof, idToken })).code).toBe('sign_in_refused');
  });

  test('refuses a token that was used, however its signature is spelled', async () => {
    const guest = await server.guest();
    const proof = await providerProof(server, guest, provider, 'replayed@example.com');
    expect((await present(guest, proof)).uid).toBe(guest.uid);
    await server.jobs.runAll();

    for (const idToken of [proof.idToken, `${proof.idToken}==`]) {
      expect((await present(await server.guest(), { ...proof, idToken })).code).toBe(
        'sign_in_refused',
      );
    }
  });

  test('never joins accounts because their addresses match', async () => {
    const email = `same-${provider}@example.com`;
    const byMail = await signInByEmail(server, await server.guest(), email);
    const guest = await server.guest();
    expect((await signInByProvider(server, guest, provider, email)).uid).toBe(guest.uid);
    expect(guest.uid).not.toBe(byMail.uid);
  });

  test.each([false, 'false', undefined])(
    'keeps no address whose email_verified is %j',
    async (isVerified) => {
      const member = await signIn(provider, 'unverified@example.com', {
        email_verified: isVerified,
      });
      expect(member.signedInAs.email).toBeNull();
    },
  );
});

test("takes both spellings of Google's issuer, and the nonce that its iOS library adds", async () => {
  const member = await signIn('google', 'ios@example.com', {
    iss: 'accounts.google.com',
    nonce: 'its own',
  });
  expect(member.signedInAs.method).toBe('google');
});

test("takes Apple's web sign-in, which Android uses, for the same account", async () => {
  const onIphone = await signIn('apple', 'moved@example.com');
  expect((await signIn('apple', 'moved@example.com', { aud: APPLE_SERVICES_ID })).uid).toBe(
    onIphone.uid,
  );
});

test("Apple's token needs this session's fresh nonce, and a code that Apple takes", async () => {
  const [guest, other] = [await server.guest(), await server.guest()];
  const farOff = Math.round((server.clock.now() + DAY_MS) / 1000);
  const proof = await providerProof(server, guest, 'apple', 'nonce@example.com', { exp: farOff });
  await providerProof(server, other, 'apple', 'other@example.com');

  const refused = { code: 'sign_in_refused' };
  expect(await signIn('apple', 'nonce@example.com', { nonce: undefined })).toMatchObject(refused);
  expect(await present(other, proof)).toMatchObject(refused);
  expect(await present(guest, { ...proof, authorizationCode: null })).toMatchObject(refused);
  expect(await present(guest, { ...proof, authorizationCode: 'made up' })).toMatchObject(refused);
  server.clock.advance(15 * MINUTE_MS);
  expect(await present(guest, proof)).toMatchObject(refused);
});

test('a provider that is away gives "try again", and the same proof works afterwards', async () => {
  const instance = await testServer({ databaseUrl: server.databaseUrl });
  const apple = await instance.accountServices.appleId();
  const { token } = await instance.guest();
  const body = await providerProof(instance, { token }, 'apple', 'patient@example.com');

  const statuses = [];
  for (const outage of [/keys/, /token/, null]) {
    apple.breakDown(outage);
    statuses.push((await instance.call(providerSignInContract, { token, body })).status);
  }
  await instance.close();
  expect(statuses).toEqual([503, 503, 200]);
});

test("Apple's grant is stored encrypted, and revoked after deletion even if Apple was away", async () => {
  const apple = await server.accountServices.appleId();
  const { token } = await signIn('apple', 'leaving@example.com');
  const grant = [...apple.liveGrants].at(-1);
  expect(
    JSON.stringify(await server.db.selectFrom('apple_grants').selectAll().execute()),
  ).not.toContain(grant);

  apple.breakDown(/revoke/);
  expect((await server.call(deleteAccountContract, { token })).status).toBe(200);
  await server.jobs.runAll();
  expect(apple.liveGrants.has(grant)).toBe(true);

  apple.breakDown(null);
  await server.jobs.runAll();
  expect(apple.liveGrants.has(grant)).toBe(false);
  expect(await server.db.selectFrom('apple_revocations').selectAll().execute()).toEqual([]);
});
