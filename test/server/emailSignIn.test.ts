import { afterAll, beforeAll, expect, test } from 'vitest';
import { entitlementContract } from '#core/api/purchases.ts';
import { emailSignInContract, sendSignInMailContract } from '#core/api/signIn.ts';
import { MINUTE_MS } from '#core/time/day.ts';
import { requestSignInMail, signInByEmail } from '#test/support/accounts.ts';
import { testServer, type TestServer } from '#test/support/testServer.ts';

let server: TestServer;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

const present = ({ token }, body) => server.call(emailSignInContract, { token, body });
const askForMail = ({ token }, email) =>
  server.call(sendSignInMailContract, { token, body: { email } });
const otherThan = (code: string) => (code === '00000000' ? '11111111' : '00000000');

test.each(['code', 'linkSecret'])("the mail's %s makes the guest a member, once", async (proof) => {
  const guest = await server.guest();
  const email = `${proof.toLowerCase()}@example.com`;
  const mail = await requestSignInMail(server, guest, email);
  expect(mail.to).toBe(email);
  expect(mail.link).toMatch(/^https:\/\/coach\.example\.com\/sign-in#[0-9a-f]{64}$/);
  expect(mail.html).toContain(mail.link);

  const { body: member } = await present(guest, { [proof]: mail[proof] });
  expect(member).toMatchObject({ uid: guest.uid, signedInAs: { method: 'email', email } });
  expect((await server.call(entitlementContract, guest)).status).toBe(401);

  for (const replay of [{ code: mail.code }, { linkSecret: mail.linkSecret }]) {
    expect((await present(member, replay)).body.code).toBe('sign_in_refused');
  }
});

test('an address leads to one account however it is typed', async () => {
  const first = await signInByEmail(server, await server.guest(), 'pat@example.com');
  const second = await signInByEmail(server, await server.guest(), '  Pat@Example.COM ');
  expect(second.uid).toBe(first.uid);
});

test('a scanner that opens the link twice gets no token and uses nothing up', async () => {
  const guest = await server.guest();
  const { link, linkSecret } = await requestSignInMail(server, guest, 'scanned@example.com');

  for (let visit = 0; visit < 2; visit++) {
    const page = await fetch(link.replace('https://coach.example.com', server.url));
    expect(page.status).toBe(200);
    expect((await present(await server.guest(), { linkSecret })).status).toBe(403);
  }
  expect((await present(guest, { linkSecret })).status).toBe(200);
});

test('a code works only in the session that asked for it', async () => {
  const [asker, other] = [await server.guest(), await server.guest()];
  await requestSignInMail(server, other, 'shared@example.com');
  const { code } = await requestSignInMail(server, asker, 'shared@example.com');
  expect((await present(other, { code })).body.code).toBe('wrong_code');
});

test('five wrong codes end the attempt, even when they come at once', async () => {
  const guest = await server.guest();
  const { code } = await requestSignInMail(server, guest, 'guessed@example.com');

  const guesses = await Promise.all(
    Array.from({ length: 12 }, () => present(guest, { code: otherThan(code) })),
  );
  expect(guesses.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(4);
  expect((await present(guest, { code })).body.code).toBe('sign_in_refused');
});

test('the right code sent several times at once signs in once', async () => {
  const guest = await server.guest();
  const { code } = await requestSignInMail(server, guest, 'raced@example.com');
  const answers = await Promise.all([1, 2, 3].map(() => present(guest, { code })));
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
  expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
});

test('a mail expires after ten minutes, or when a newer one is sent', async () => {
  const guest = await server.guest();
  const older = await requestSignInMail(server, guest, 'late@example.com');
  const newer = await requestSignInMail(server, guest, 'late@example.com');
  expect((await present(guest, { linkSecret: older.linkSecret })).status).toBe(403);

  server.clock.advance(10 * MINUTE_MS);
  expect((await present(guest, { code: newer.code })).body.code).toBe('sign_in_refused');
});

test('a member cannot gain a second address, or slip into another account', async () => {
  await signInByEmail(server, await server.guest(), 'taken@example.com');
  const member = await signInByEmail(server, await server.guest(), 'member@example.com');
  for (const email of ['taken@example.com', 'unused@example.com']) {
    expect((await signInByEmail(server, member, email)).code).toBe('already_signed_in');
  }
});

test.each(['', 'nobody', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  '%j is refused as an address',
  async (email) => {
    expect((await askForMail(await server.guest(), email)).status).toBe(400);
  },
);

test('one guest cannot flood an address, nor use up its share of mail', async () => {
  const guest = await server.guest();
  const answers = await Promise.all(
    Array.from({ length: 15 }, () => askForMail(guest, 'flooded@example.com')),
  );
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(8);
  expect(answers.filter(({ status }) => status === 429)).toHaveLength(7);
  expect((await askForMail(await server.guest(), 'flooded@example.com')).status).toBe(200);
});

test('neither the database nor the log holds a code or a link', async () => {
  const { code, linkSecret } = await requestSignInMail(
    server,
    await server.guest(),
    'kept@example.com',
  );
  const stored = JSON.stringify(
    await server.db.selectFrom('email_challenges').selectAll().execute(),
  );
  const log = server.logLines.join('');
  for (const secret of [code, linkSecret]) expect(stored + log).not.toContain(secret);
  expect(log).not.toContain('@example.com');
});

test('a mail server that is away gives "try again", and no address in the log', async () => {
  const instance = await testServer({ databaseUrl: server.databaseUrl });
  await (await instance.accountServices.mailbox()).close();
  const { token } = await instance.guest();
  const { status } = await instance.call(sendSignInMailContract, {
    token,
    body: { email: 'away@example.com' },
  });
  await instance.close();

  expect(status).toBe(503);
  expect(instance.logLines.join('')).not.toContain('away@');
});
