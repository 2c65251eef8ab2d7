import { sql } from 'kysely';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '#core/time/day.ts';
import { purgeGuest } from '#server/account/purgeGuest.ts';
import type { Job } from './runJobs.ts';

const GUESTS_PER_PURGE = 200;
const MARK_LIFE_MS = 30 * DAY_MS;

/** A session lasts for a year after its last use, so a guest with none left has been idle that long. */
const purgeIdleGuests: Job = {
  name: 'purge idle guests',
  everyMs: 15 * MINUTE_MS,
  run: (services) =>
    services.db.transaction().execute(async (db) => {
      const now = new Date(services.clock.now());
      const { rows } = await sql<{ id: string }>`
        SELECT id FROM accounts
        WHERE guest_secret_hash IS NOT NULL
          AND NOT EXISTS (SELECT FROM sessions WHERE uid = accounts.id AND expires_at > ${now})
          AND NOT EXISTS (SELECT FROM pro_access WHERE uid = accounts.id AND until > ${now})
        LIMIT ${GUESTS_PER_PURGE} FOR UPDATE SKIP LOCKED`.execute(db);

      for (const { id } of rows) await purgeGuest({ ...services, db }, id);
    }),
};

/** A phone whose mark has gone sends everything again, which is slower but loses nothing. */
const forgetOldMarks: Job = {
  name: 'forget old sync marks',
  everyMs: 6 * HOUR_MS,
  run: ({ db, clock }) =>
    db.transaction().execute(async (transaction) => {
      await sql`SET LOCAL statement_timeout = 0`.execute(transaction);
      await transaction
        .deleteFrom('sync_marks')
        .where('created_at', '<', new Date(clock.now() - MARK_LIFE_MS))
        .execute();
    }),
};

const forgetSpentLimits: Job = {
  name: 'forget spent rate limits',
  everyMs: HOUR_MS,
  async run({ db }) {
    // The limiter's library keeps real time, whatever clock the server was handed.
    await db.deleteFrom('rate_limits').where('expire', '<', Date.now()).execute();
  },
};

export const HOUSEKEEPING_JOBS = [purgeIdleGuests, forgetOldMarks, forgetSpentLimits];
