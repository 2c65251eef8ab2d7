import { expect, test } from 'vitest';
import { memorySecrets } from '#test/support/testPhone.ts';
import { encryptedSql } from './encryptedSql.ts';
import { randomIds } from './randomIds.ts';

function phone() {
  const opened = [];
  const parts = {
    sqlite: { isSQLCipher: () => true, open: (options) => opened.push(options) },
    device: { getNoBackupDirectory: async () => '/no-backup' },
    secrets: memorySecrets(),
    ids: randomIds(),
  };
  return { opened, parts };
}

test('every start opens the same file, outside backups, with the same raw key', async () => {
  const { opened, parts } = phone();
  await encryptedSql(parts)();
  await encryptedSql(parts)();

  expect(opened[0]).toMatchObject({
    location: '/no-backup',
    encryptionKey: expect.stringMatching(/^x'[0-9a-f]{64}'$/),
  });
  expect(opened[1]).toEqual(opened[0]);
});

test("a key's file keeps its name from release to release", async () => {
  const { opened, parts } = phone();
  await parts.secrets.set('databaseKey', '00'.repeat(32));
  await encryptedSql(parts)();
  expect(opened[0].name).toBe('coach-66687aadf862bd77.sqlite');
});

test('a phone that has lost the key leaves the old file alone, and starts another', async () => {
  const { opened, parts } = phone();
  await encryptedSql(parts)();
  await encryptedSql({ ...parts, secrets: memorySecrets() })();
  expect(opened[1].name).not.toBe(opened[0].name);
});

test('two callers share one connection', async () => {
  const { opened, parts } = phone();
  const openSql = encryptedSql(parts);
  await Promise.all([openSql(), openSql()]);
  expect(opened).toHaveLength(1);
});

test('a locked keychain costs a retry, and never the key', async () => {
  const { opened, parts } = phone();
  await encryptedSql(parts)();

  const { get } = parts.secrets;
  const openSql = encryptedSql(parts);
  parts.secrets.get = () => Promise.reject(new Error('Locked'));
  await expect(openSql()).rejects.toThrow('Locked');

  parts.secrets.get = get;
  await openSql();
  expect(opened).toEqual([opened[0], opened[0]]);
});

test('nothing is written under a key that was not saved, or without SQLCipher', async () => {
  const { opened, parts } = phone();
  const secrets = { ...parts.secrets, set: () => Promise.reject(new Error('Refused')) };
  const sqlite = { ...parts.sqlite, isSQLCipher: () => false };

  await expect(encryptedSql({ ...parts, secrets })()).rejects.toThrow('Refused');
  await expect(encryptedSql({ ...parts, sqlite })()).rejects.toThrow('SQLCipher');
  expect(opened).toEqual([]);
});
