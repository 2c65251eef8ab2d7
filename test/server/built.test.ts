// The server as it is deployed: built into one file, and run in a process of its own.
import 'reflect-metadata';
import { execFileSync, spawnSync } from 'node:child_process';
import { KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SubjectAlternativeNameExtension, X509CertificateGenerator } from '@peculiar/x509';
import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import {
  buildServer,
  fetchAsProxy,
  PROXIED,
  runBuiltServer,
  startBuiltServer,
} from '#test/support/builtServer.ts';
import { testPhone, weightOf } from '#test/support/testPhone.ts';
import { throwawayDatabase } from '#test/support/throwawayDatabase.ts';

const PATIENTLY = { timeout: 30_000 };
const OTHER_CONNECTIONS =
  'pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()';
const hasPgDump = spawnSync('pg_dump', ['--version']).status === 0;

let database;
let server;
beforeAll(async () => {
  [database] = await Promise.all([throwawayDatabase(), buildServer()]);
  server = await startBuiltServer({ DATABASE_URL: database.url });
});
afterAll(async () => {
  await server?.stop();
  await database.drop();
});

async function phoneWith(weightCount: number) {
  const phone = await (await testPhone(server.url, { transport: fetchAsProxy })).onboard();
  await phone.sync();
  await phone.records.apply(
    Array.from({ length: weightCount }, (_, index) => ({
      kind: 'weight',
      id: `w${index}`,
      values: weightOf(90),
    })),
  );
  return phone;
}

/** Starts a sync, and holds its second batch inside the server's transaction while `mishap` happens. */
async function interruptSync(phone, mishap: (client: pg.Client) => Promise<unknown>) {
  const client = new pg.Client(database.url);
  await client.connect();
  let batches = 0;
  phone.network = async (deliver) => {
    if (++batches === 2) await client.query('BEGIN; LOCK records IN SHARE MODE');
    return deliver();
  };

  const outcome = phone.sync();
  const waiting =
    'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))';
  await expect
    .poll(async () => batches > 1 && (await client.query(waiting)).rowCount, PATIENTLY)
    .toBe(1);
  await mishap(client);
  await client.end();
  return outcome;
}

async function expectAllToArrive(phone, weightCount: number) {
  phone.serverUrl = server.url;
  expect(await phone.sync()).toBe('idle');
  expect(await phone.outbox()).toEqual({ pendingOps: 0, refused: 0 });

  const reinstalled = await testPhone(server.url, {
    transport: fetchAsProxy,
    secrets: phone.secrets,
  });
  await (await reinstalled.onboard()).sync();
  expect(await reinstalled.weights()).toHaveLength(weightCount);
}

async function selfSignedCertificate() {
  const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
  const keys = await crypto.subtle.generateKey(algorithm, true, ['sign', 'verify']);
  const extensions = [new SubjectAlternativeNameExtension([{ type: 'ip', value: '127.0.0.1' }])];
  const certificate = await X509CertificateGenerator.createSelfSigned({
    name: 'CN=test',
    keys,
    signingAlgorithm: algorithm,
    extensions,
  });

  const folder = await mkdtemp(join(tmpdir(), 'tls-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const files = { TLS_CERT_FILE: join(folder, 'cert.pem'), TLS_KEY_FILE: join(folder, 'key.pem') };
  await writeFile(files.TLS_CERT_FILE, certificate.toString());
  await writeFile(
    files.TLS_KEY_FILE,
    KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' }),
  );
  return { files, ca: certificate.toString() };
}

test('behind a proxy, plain HTTP gets only the probes', async () => {
  const statusOf = async (path) => (await fetch(server.url + path)).status;
  expect(await Promise.all(['/health', '/ready'].map(statusOf))).toEqual([200, 200]);
  expect(await Promise.all(['/privacy', '/v1/entitlement', '/nothing'].map(statusOf))).toEqual([
    403, 403, 403,
  ]);

  const { status, headers } = await fetchAsProxy(`${server.url}/privacy`);
  expect([status, headers.get('strict-transport-security')]).toEqual([200, 'max-age=31536000']);
});

test('it serves HTTPS itself, and is not ready without its database', async () => {
  const { files, ca } = await selfSignedCertificate();
  const doomed = await throwawayDatabase();
  onTestFinished(doomed.drop);
  const direct = await startBuiltServer({
    ...files,
    DATABASE_URL: doomed.url,
    TRUSTED_PROXIES: '',
  });
  onTestFinished(() => direct.stop());
  const statusOf = async (path) =>
    (await once(get(direct.url + path, { ca }), 'response'))[0].resume().statusCode;

  expect(await Promise.all(['/privacy', '/ready'].map(statusOf))).toEqual([200, 200]);
  await doomed.drop();
  expect(await Promise.all(['/health', '/ready'].map(statusOf))).toEqual([200, 503]);
});

test('only a named proxy can vouch for HTTPS', async () => {
  const guarded = await startBuiltServer({
    DATABASE_URL: database.url,
    TRUSTED_PROXIES: '192.0.2.0/24',
  });
  onTestFinished(() => guarded.stop());
  expect((await fetch(`${guarded.url}/privacy`, { headers: PROXIED })).status).toBe(403);
});

test('bad settings stop it at the start, named but not shown', async () => {
  const { exitCode, output } = runBuiltServer({
    DATABASE_URL: 'mysql://me:hunter2@db',
    MAIL_FROM: '',
  });
  expect(await exitCode).toBe(1);
  expect(output.errors).toBe(
    'The settings are not valid:\n  DATABASE_URL: must start with postgres://\n  MAIL_FROM: is not set\n',
  );
});

test('nothing is lost when its database connections drop mid-sync', async () => {
  const phone = await phoneWith(1200);
  const outcome = await interruptSync(phone, (client) =>
    client.query(
      `SELECT pg_terminate_backend(pid) FROM ${OTHER_CONNECTIONS} AND usename = current_user`,
    ),
  );

  expect(outcome).toBe('retrying');
  await expectAllToArrive(phone, 1200);
});

test('nothing is lost when it is killed mid-sync', async () => {
  const phone = await phoneWith(1200);
  expect(await interruptSync(phone, () => server.stop('SIGKILL'))).toBe('offline');
  expect((await phone.outbox()).pendingOps).toBe(700);

  server = await startBuiltServer({ DATABASE_URL: database.url });
  await expectAllToArrive(phone, 1200);
});

test('on SIGTERM it finishes the request in hand, then exits', async () => {
  const phone = await phoneWith(1000);
  let exitCode;
  const outcome = await interruptSync(phone, async () => {
    exitCode = server.stop();
    await expect.poll(() => server.output.log, PATIENTLY).toContain('closing');
  });

  expect([outcome, await exitCode]).toEqual(['idle', 0]);
  server = await startBuiltServer({ DATABASE_URL: database.url });
});

test.runIf(hasPgDump)(
  'a restore by the operations page loses no entry and revives no account',
  async () => {
    const [leaver, stayer] = [await phoneWith(3), await phoneWith(3)];
    await Promise.all([leaver.sync(), stayer.sync()]);
    const { session } = await leaver.device.keyring.read();

    const backup = execFileSync('pg_dump', ['--format=custom', database.url]);
    await leaver.deleteData();
    await stayer.addWeight(89);
    await stayer.sync();
    await server.stop();

    await database.drop();
    database = await throwawayDatabase();
    execFileSync('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${database.url}`], {
      input: backup,
    });
    const replay = runBuiltServer({ DATABASE_URL: database.url }, ['replay-deletions']);
    replay.child.stdin.end(server.output.log);
    expect([await replay.exitCode, replay.output.errors]).toEqual([
      0,
      'Accounts named: 1. Removed again: 1.\n',
    ]);
    server = await startBuiltServer({ DATABASE_URL: database.url });

    const headers = { authorization: `Bearer ${session.token}` };
    expect((await fetchAsProxy(`${server.url}/v1/entitlement`, { headers })).status).toBe(410);
    expect(
      execFileSync('pg_dump', [database.url], { maxBuffer: Infinity }).includes(session.uid),
    ).toBe(false);
    await expectAllToArrive(stayer, 4);
  },
);
