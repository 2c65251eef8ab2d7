import { sql } from 'kysely';
import { HOUR_MS, MINUTE_MS } from '#core/time/day.ts';
import type { Db } from '#server/db/tables.ts';
import type { SubscriptionId } from './tables.ts';

const CHECKS_PER_RUN = 10;

export interface DueCheck extends SubscriptionId {
  failures: number;
}

export async function drawTicket(db: Db): Promise<number> {
  const { ticket } = await db
    .selectNoFrom(sql<number>`nextval('store_tickets')`.as('ticket'))
    .executeTakeFirstOrThrow();
  return ticket;
}

/**
 * Sets the next check, or with no time drops it. One that a notification asked for after `ticket`
 * was drawn stands, since our answer from the store may be older than its news.
 */
export async function scheduleCheck(
  db: Db,
  id: SubscriptionId,
  ticket: number,
  dueAtMs: number | null,
): Promise<void> {
  if (dueAtMs === null) {
    await db
      .deleteFrom('store_checks')
      .where((is) => is.and(id))
      .where('ticket', '<=', ticket)
      .execute();
    return;
  }

  const check = { ticket, due_at: new Date(dueAtMs), failures: 0 };
  await db
    .insertInto('store_checks')
    .values({ ...id, ...check })
    .onConflict((conflict) =>
      conflict
        .columns(['store', 'key'])
        .doUpdateSet(check)
        .where('store_checks.ticket', '<=', ticket),
    )
    .execute();
}

/** The wait doubles up to an hour, well inside the three days that Google allows for acknowledging. */
export async function postponeCheck(
  db: Db,
  { failures, ...id }: DueCheck,
  nowMs: number,
): Promise<void> {
  const waitMs = Math.min(2 ** failures * MINUTE_MS, HOUR_MS);
  await db
    .updateTable('store_checks')
    .set({ due_at: new Date(nowMs + waitMs), failures: failures + 1 })
    .where((is) => is.and(id))
    .execute();
}

/** Everyone's, or one account's. */
export function dueChecks(db: Db, nowMs: number, uid?: string): Promise<DueCheck[]> {
  return db
    .selectFrom('store_checks')
    .select(['store', 'key', 'failures'])
    .where('due_at', '<=', new Date(nowMs))
    .$if(uid !== undefined, (query) =>
      query.where(
        sql<boolean>`(store, key) IN (SELECT store, key FROM subscriptions WHERE uid = ${uid})`,
      ),
    )
    .orderBy('due_at')
    .limit(CHECKS_PER_RUN)
    .execute();
}
