import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { deleteAccountContract, registerGuestContract } from '#core/api/account.ts';
import { entitlementContract } from '#core/api/purchases.ts';
import { signInNonceContract } from '#core/api/signIn.ts';
import { syncContract } from '#core/api/sync.ts';
import { DAY_MS } from '#core/time/day.ts';
import {
  latestSignInMail,
  requestSignInMail,
  signInByEmail,
  signInByProvider,
  testShop,
} from '#test/support/accounts.ts';
import { type TestServer, testServer } from '#test/support/testServer.ts';

/** The tables that may have rows once their only member has gone, and why that is harmless. */
const IMPERSONAL = {
  apple_revocations: 'a sealed token that belongs to no account, until Apple has revoked it',
  deleted_credentials: 'hashes of random tokens',
  kysely_migration: 'the schema',
  kysely_migration_lock: 'the schema',
  rate_limits: 'keyed hashes, for an hour or two',
  spent_id_tokens: 'hashes of used tokens, until they expire',
};

let server: TestServer;
beforeAll(async () => {
  server = await testServer();
});
afterAll(() => server.close());

/** Every row of every table as text, by table. */
async function dump(): Promise<Record<string, string>> {
  const tables = await sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`.execute(
    server.db,
  );
  const contents = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await sql`SELECT t::text AS row FROM ${sql.table(tablename)} AS t`.execute(
      server.db,
    );
    contents[tablename] = rows.map(({ row }) => row).join('\n');
  }
  return contents;
}

async function personalTables(areEmpty: boolean): Promise<string[]> {
  const contents = await dump();
  return Object.keys(contents).filter(
    (name) => !(name in IMPERSONAL) && !contents[name] === areEmpty,
  );
}

function syncNote({ token, uid }, id = 'a') {
  const records = [{ kind: 'injection', id, fields: { note: ['felt queasy', 1] }, deleted: false }];
  return server.call(syncContract, { token, body: { uid, cursor: 0, mark: null, records } });
}

async function submit(path: string, form: Record<string, string>): Promise<string> {
  return (
    await fetch(server.url + path, { method: 'POST', body: new URLSearchParams(form) })
  ).text();
}

async function askForDeletion(email: string) {
  const page = await submit('/delete-account', { email });
  const [, requestId] = /name="requestId" value="(.*?)"/.exec(page);
  return { page, requestId, code: (await latestSignInMail(server)).code };
}

const confirm = ({ requestId, code }) => submit('/delete-account/confirm', { requestId, code });
const statusFor = async (member) => (await server.call(entitlementContract, member)).status;

test('after deletion no table holds anything of the member', async () => {
  const email = 'leaver@example.com';
  const guest = await server.guest();
  const { receipt } = await (await testShop(server, 'google')).subscribe(guest);
  const member = await signInByProvider(server, guest, 'apple', email);
  await syncNote(member);
  await requestSignInMail(server, member, email);
  await server.call(signInNonceContract, { ...member, body: {} });

  expect(
    await personalTables(true),
    'a new table must be filled above, or listed as impersonal',
  ).toEqual([]);
  await server.call(deleteAccountContract, member);

  expect(await personalTables(false)).toEqual([]);
  const everything = JSON.stringify(await dump());
  for (const trace of [member.uid, member.pseudonym, email, receipt, 'queasy']) {
    expect(everything).not.toContain(trace);
  }

  server.clock.advance(DAY_MS);
  await server.jobs.runAll();
  expect(await dump()).toMatchObject({ apple_revocations: '', spent_id_tokens: '' });
});

test("a deleted guest's secret does not make a new account", async () => {
  const guest = await server.guest();
  await server.call(deleteAccountContract, guest);
  const { status } = await server.call(registerGuestContract, {
    body: { secret: guest.secret, onboardedMsAgo: 0 },
  });

  expect(status).toBe(410);
  expect(await personalTables(false)).toEqual([]);
});

test('syncs that race a deletion leave nothing behind', async () => {
  const guest = await server.guest();
  const syncs = (ids: string) => [...ids].map((id) => syncNote(guest, id));
  const answers = await Promise.all([
    ...syncs('abcd'),
    server.call(deleteAccountContract, guest),
    ...syncs('efgh'),
  ]);

  expect(answers.filter(({ status }) => ![200, 401, 410].includes(status))).toEqual([]);
  expect(await personalTables(false)).toEqual([]);
});

test("the web page deletes an address's accounts, given the mailed code", async () => {
  const byMail = await signInByEmail(server, await server.guest(), 'web@example.com');
  const byApple = await signInByProvider(server, await server.guest(), 'apple', 'web@example.com');
  const bystander = await signInByEmail(server, await server.guest(), 'bystander@example.com');
  const request = await askForDeletion(' Web@Example.com ');

  expect(
    await confirm({ ...request, code: request.code === '00000000' ? '11111111' : '00000000' }),
  ).toContain('not the code');
  expect(await statusFor(byMail)).toBe(200);

  expect(await confirm({ ...request, code: request.code.replace(/\d{4}/, '$& ') })).toContain(
    'Your account is deleted',
  );
  expect(await Promise.all([byMail, byApple, bystander].map(statusFor))).toEqual([410, 410, 200]);
  expect(await confirm(request)).toContain('can no longer be used');
});

test('the web page says whether an address has an account only to its owner', async () => {
  await signInByEmail(server, await server.guest(), 'known@example.com');
  const [known, unknown] = [
    await askForDeletion('known@example.com'),
    await askForDeletion('unknown@example.com'),
  ];

  expect(unknown.page.replace(unknown.requestId, '')).toBe(known.page.replace(known.requestId, ''));
  expect(await confirm({ ...known, code: unknown.code })).toContain('not the code');
  expect(await confirm(unknown)).toContain('No account uses that address');
});
