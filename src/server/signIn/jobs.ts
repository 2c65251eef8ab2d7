import { MINUTE_MS } from '#core/time/day.ts';
import type { Job } from '#server/jobs/runJobs.ts';
import { revokeAppleGrants } from './appleGrants.ts';

const EXPIRING_TABLES = [
  'email_challenges',
  'sign_in_nonces',
  'spent_id_tokens',
  'apple_revocations',
] as const;

/** A spent token has to stay known until the slowest instance's clock says that it has expired. */
const CLOCK_MARGIN_MS = 5 * MINUTE_MS;

export const SIGN_IN_JOBS: Job[] = [
  { name: 'revoke Apple grants', everyMs: MINUTE_MS, run: revokeAppleGrants },
  {
    name: 'forget expired sign-ins',
    everyMs: 10 * MINUTE_MS,
    async run({ db, clock }) {
      const cutOff = new Date(clock.now() - CLOCK_MARGIN_MS);
      for (const table of EXPIRING_TABLES) {
        await db.deleteFrom(table).where('expires_at', '<', cutOff).execute();
      }
    },
  },
];
