import { once } from 'node:events';
import { createServer } from 'node:net';
import { userInfo } from 'node:os';
import { expect, onTestFinished, test } from 'vitest';
import { throwawayDatabase } from '#test/support/throwawayDatabase.ts';
import { databaseUrl, ensureDatabase, runStatements, withDatabase } from './database.ts';

test('the default address needs no environment', () => {
  expect(databaseUrl({})).toMatch(`postgres://${encodeURIComponent(userInfo().username)}@`);
  expect(databaseUrl({ DATABASE_URL: 'postgres://db/mine' })).toBe('postgres://db/mine');
});

test.each([
  [
    'postgres://me:pw@db:5433/mine?sslmode=require',
    'postgres://me:pw@db:5433/other?sslmode=require',
  ],
  ['postgresql:///mine?host=/tmp', 'postgresql:///other?host=/tmp'],
  ['postgres://db', 'postgres://db/other'],
])('%s keeps all but its database', (url, other) => {
  expect(withDatabase(url, 'other')).toBe(other);
});

test('a missing database is created, and an existing one is left alone', async () => {
  const { url, drop } = await throwawayDatabase();
  onTestFinished(drop);
  await drop();

  await ensureDatabase(url);
  await runStatements(url, 'CREATE TABLE kept ()');
  await ensureDatabase(url);
  await expect(runStatements(url, 'SELECT FROM kept')).resolves.toBeUndefined();
});

test('a server that does not answer, or a wrong address, gets one line without the password', async () => {
  const deaf = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void deaf.close());
  await once(deaf, 'listening');
  const host = `127.0.0.1:${deaf.address().port}`;

  for (const url of [
    `postgres://me:hunter2@${host}/mine`,
    `mysql://me:hunter2@${host}`,
    `postgres://me:hunter2@${host}x/mine`,
  ]) {
    const { message } = await ensureDatabase(url).catch((error) => error);
    expect(message).toMatch(/^.*DATABASE_URL.*$/);
    expect(message).not.toContain('hunter2');
  }
});
