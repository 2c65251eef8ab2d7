import { createHash, randomBytes } from 'node:crypto';
import type { Session } from '#core/api/account.ts';
import { DAY_MS } from '#core/time/day.ts';
import type { Db } from '#server/db/tables.ts';
import { Refusal } from '#server/http/Refusal.ts';
import type { Keys } from '#server/keys.ts';
import type { Services } from '#server/services.ts';

export const SESSION_IDLE_MS = 365 * DAY_MS;
const TOKEN_BYTES = 32;
const PSEUDONYM_LENGTH = 32;

/** Tokens and guest secrets are 256 random bits, so a plain hash of one cannot be guessed back. */
export function hashOf(credential: string): Buffer {
  return createHash('sha256').update(credential).digest();
}

export function pseudonymOf(keys: Keys, uid: string): string {
  return keys.hash('crash reports', uid).slice(0, PSEUDONYM_LENGTH);
}

export async function openSession(
  { db, clock, keys }: Pick<Services, 'db' | 'clock' | 'keys'>,
  uid: string,
  token = randomBytes(TOKEN_BYTES).toString('base64url'),
): Promise<Session> {
  await db
    .insertInto('sessions')
    .values({ token_hash: hashOf(token), uid, expires_at: new Date(clock.now() + SESSION_IDLE_MS) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('uid')
    .executeTakeFirstOrThrow(() => new Refusal('sign_in_refused'));
  return { uid, token, pseudonym: pseudonymOf(keys, uid) };
}

export async function extendSession(db: Db, tokenHash: Buffer, nowMs: number): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ expires_at: new Date(nowMs + SESSION_IDLE_MS) })
    .where('token_hash', '=', tokenHash)
    .execute();
}

/** Gives false if it had already ended. */
export async function revokeSession(db: Db, tokenHash: Buffer): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('sessions')
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function isOfDeletedAccount(db: Db, hash: Buffer): Promise<boolean> {
  const rows = await db
    .selectFrom('deleted_credentials')
    .select('hash')
    .where('hash', '=', hash)
    .execute();
  return rows.length > 0;
}
