import { CompiledQuery } from 'kysely';
import pg from 'pg';
import { DAY_MS, MINUTE_MS } from '#core/time/day.ts';
import type { Db } from '#server/db/tables.ts';
import { Refusal } from '#server/http/Refusal.ts';
import type { Services } from '#server/services.ts';
import { extendSession, hashOf, isOfDeletedAccount, SESSION_IDLE_MS } from './sessions.ts';

export interface Caller {
  uid: string;
  /** Names the session, and so the phone, that is calling. */
  tokenHash: Buffer;
  isGuest: boolean;
  trialStartedAt: Date;
  proUntil: Date | null;
}

interface Row extends Omit<Caller, 'tokenHash'> {
  expiresAt: Date;
  requestCount: number;
}

const FOREIGN_KEY_VIOLATION = '23503';
const BEARER = /^Bearer +(\S+)$/i;

// Session, entitlement and the account's rate limit share a statement, so that a coach reply costs
// one trip to the database.
const FIND_AND_COUNT = `
  WITH caller AS (
    SELECT uid, expires_at AS "expiresAt",
      guest_secret_hash IS NOT NULL AS "isGuest",
      coalesce(onboarded_at, created_at) AS "trialStartedAt",
      (SELECT max(until) FROM pro_access WHERE pro_access.uid = accounts.id) AS "proUntil"
    FROM sessions JOIN accounts ON accounts.id = uid
    WHERE token_hash = $1 AND expires_at > $2
  ), counted AS (
    INSERT INTO request_counts AS counts SELECT uid, $3, 1 FROM caller
    ON CONFLICT (uid) DO UPDATE
    SET minute = $3, count = CASE WHEN counts.minute = $3 THEN counts.count + 1 ELSE 1 END
    RETURNING count AS "requestCount"
  )
  SELECT * FROM caller, counted`;

async function findAndCount(db: Db, tokenHash: Buffer, nowMs: number): Promise<Row | undefined> {
  const values = [tokenHash, new Date(nowMs), Math.floor(nowMs / MINUTE_MS)];
  try {
    return (await db.executeQuery<Row>(CompiledQuery.raw(FIND_AND_COUNT, values))).rows[0];
  } catch (error) {
    // The account went between being found and being counted.
    if (error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION) return undefined;
    throw error;
  }
}

export async function authenticate(
  { db, clock, settings }: Pick<Services, 'db' | 'clock' | 'settings'>,
  authorization = '',
): Promise<Caller> {
  const token = BEARER.exec(authorization)?.[1];
  if (!token) throw new Refusal('unauthenticated');

  const now = clock.now();
  const tokenHash = hashOf(token);
  const row = await findAndCount(db, tokenHash, now);
  if (!row) {
    throw new Refusal(
      (await isOfDeletedAccount(db, tokenHash)) ? 'account_deleted' : 'unauthenticated',
    );
  }

  const { expiresAt, requestCount, ...account } = row;
  if (requestCount > settings.REQUESTS_PER_ACCOUNT_MINUTE) {
    throw new Refusal('rate_limited', { retryAfterMs: MINUTE_MS - (now % MINUTE_MS) });
  }

  const lastExtendedAt = expiresAt.getTime() - SESSION_IDLE_MS;
  if (now - lastExtendedAt > DAY_MS) await extendSession(db, tokenHash, now);

  return { ...account, tokenHash };
}
