import type * as OpSqlite from '@op-engineering/op-sqlite';
import type { Ports } from '#app/ports/Ports.ts';
import type { Sql } from '#app/ports/Sql.ts';
import { opSqlite } from './opSqlite.ts';
import type { Spec as Device } from './specs/NativeDevice.ts';

const FILE_NAME = 'coach.sqlite';
const KEY_NAME = 'databaseKey';

interface Parts extends Pick<Ports, 'secrets' | 'ids'> {
  sqlite: Pick<typeof OpSqlite, 'open' | 'isSQLCipher'>;
  device: Pick<Device, 'getNoBackupDirectory'>;
}

/** Opens one SQLCipher connection however often it is called, and tries again after a failure. */
export function encryptedSql(parts: Parts): () => Promise<Sql> {
  let opening: Promise<Sql> | undefined;
  return () => {
    opening = opening?.catch(() => open(parts)) ?? open(parts);
    return opening;
  };
}

async function open({ sqlite, device, ...keyParts }: Parts): Promise<Sql> {
  // Without SQLCipher the library ignores the key and writes plain text.
  if (!sqlite.isSQLCipher()) throw new Error('This build lacks SQLCipher');

  const [location, key] = await Promise.all([device.getNoBackupDirectory(), keyFrom(keyParts)]);
  // SQLCipher takes x'…' as the key itself. A passphrase would be stretched, slowly, at each start.
  return opSqlite(sqlite.open({ name: FILE_NAME, location, encryptionKey: `x'${key}'` }));
}

/** A keychain that cannot be read throws, so a key that exists is never replaced. */
async function keyFrom({ secrets, ids }: Pick<Ports, 'secrets' | 'ids'>): Promise<string> {
  const saved = await secrets.get(KEY_NAME);
  if (saved !== null) return saved;

  const key = ids.secret();
  await secrets.set(KEY_NAME, key);
  return key;
}
