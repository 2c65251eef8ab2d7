import { z } from 'zod';
import { DAY_MS, HOUR_MS, type Instant, instantAt, MINUTE_MS } from '#core/time/day.ts';
import {
  type Entitlement,
  entitlementSchema,
  NO_SUBSCRIPTION,
  TRIAL_DAYS,
  TRIAL_MS,
} from './entitlement.ts';

const CACHE_MS = 72 * HOUR_MS;
/** Phones correct their own clocks by a little, which is no reason to distrust the cache. */
const CLOCK_CORRECTION_MS = 5 * MINUTE_MS;

export const cachedEntitlementSchema = z.object({
  entitlement: entitlementSchema,
  /** The phone's clock when the answer came. */
  receivedAtMs: z.number(),
});
export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;

/** `unconfirmed` is access that was last seen open, too long ago to rely on. */
export type AccessStatus = 'trial' | 'pro' | 'ended' | 'unconfirmed';

export interface Access extends Entitlement {
  status: AccessStatus;
  /** Rounded up, so the last hours are still day one. Zero once the trial is over. */
  trialDaysLeft: number;
}

/** Stands for the server's word until it has spoken, so that the trial starts offline too. */
export function assumedTrial(startedAt: Instant | null, nowMs: number): CachedEntitlement {
  const startMs = startedAt === null ? nowMs : Date.parse(startedAt);
  return {
    entitlement: {
      ...NO_SUBSCRIPTION,
      trialEndsAt: instantAt(startMs + TRIAL_MS),
      checkedAt: instantAt(nowMs),
    },
    receivedAtMs: nowMs,
  };
}

/** The phone's clock only measures the time since the server spoke, so it may be set years wrong. */
export function accessAt({ entitlement, receivedAtMs }: CachedEntitlement, nowMs: number): Access {
  const ageMs = nowMs - receivedAtMs;
  const wasClockSetBack = ageMs < -CLOCK_CORRECTION_MS;
  const serverNowMs = Date.parse(entitlement.checkedAt) + Math.max(ageMs, 0);

  const trialLeftMs = Math.max(Date.parse(entitlement.trialEndsAt) - serverNowMs, 0);
  const trialDaysLeft = Math.min(Math.ceil(trialLeftMs / DAY_MS), TRIAL_DAYS);

  // A subscription that was due to renew is taken to have done so.
  const { pro, willRenew, expiresAt } = entitlement;
  const isPaidUp = pro && (willRenew || expiresAt === null || serverNowMs < Date.parse(expiresAt));

  function statusNow(): AccessStatus {
    if (!isPaidUp && trialDaysLeft === 0) return 'ended';
    if (wasClockSetBack) return 'unconfirmed';
    if (isPaidUp && ageMs <= CACHE_MS) return 'pro';
    // A refund can end Pro at any time, but nothing ends a trial early.
    return trialDaysLeft > 0 ? 'trial' : 'unconfirmed';
  }

  const status = statusNow();
  return { ...entitlement, pro: status === 'pro', status, trialDaysLeft };
}
