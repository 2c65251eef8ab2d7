import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import type * as OpSqlite from '@op-engineering/op-sqlite';
import type { Ports } from '#app/ports/Ports.ts';
import type { Sql } from '#app/ports/Sql.ts';
import { opSqlite } from './opSqlite.ts';
import type { Spec as Device } from './specs/NativeDevice.ts';

const KEY_NAME = 'databaseKey';
const FINGERPRINT_LENGTH = 16;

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
  return opSqlite(sqlite.open({ name: fileNameFor(key), location, encryptionKey: `x'${key}'` }));
}

/**
 * Each key has a file of its own. If a restore brings a database but not its key, the app starts
 * afresh and can sign in, where one shared name would fail to open at every start.
 */
function fileNameFor(key: string): string {
  const fingerprint = bytesToHex(sha256(hexToBytes(key))).slice(0, FINGERPRINT_LENGTH);
  return `coach-${fingerprint}.sqlite`;
}

/** A keychain that cannot be read throws, so a key that exists is never replaced. */
async function keyFrom({ secrets, ids }: Pick<Ports, 'secrets' | 'ids'>): Promise<string> {
  const saved = await secrets.get(KEY_NAME);
  if (saved !== null) return saved;

  const key = ids.secret();
  await secrets.set(KEY_NAME, key);
  return key;
}
