import ipaddr from 'ipaddr.js';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { SECOND_MS } from '#core/time/day.ts';
import type { Keys } from '#server/keys.ts';
import { Refusal } from './Refusal.ts';

export interface Limit {
  name: string;
  max: number;
  perMs: number;
}

/** Counts in PostgreSQL, so that a limit holds across instances. */
export interface Limiter {
  /** Throws the `rate_limited` refusal once `who` has used up the limit. */
  consume(limit: Limit, who: string): Promise<void>;
}

const IPV6_NETWORK_PARTS = 4;

/** One IPv6 customer holds a whole /64, so its addresses count as one. */
function networkOf(who: string): string {
  if (!ipaddr.isValid(who)) return who;
  const address = ipaddr.process(who);
  return 'parts' in address
    ? address.parts.slice(0, IPV6_NETWORK_PARTS).join(':')
    : address.toString();
}

export function createLimiter(pool: pg.Pool, keys: Keys): Limiter {
  return {
    async consume({ name, max, perMs }, who) {
      const counter = new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: max,
        duration: perMs / SECOND_MS,
      });

      try {
        // Hashed, so that the table holds nobody's email or network address.
        await counter.consume(keys.hash('rate limits', networkOf(who)));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new Refusal('rate_limited', { retryAfterMs: error.msBeforeNext });
      }
    },
  };
}
