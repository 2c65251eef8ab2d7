import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, instantAt, MINUTE_MS } from '#core/time/day.ts';
import { accessAt, assumedTrial } from './access.ts';
import { NO_SUBSCRIPTION } from './entitlement.ts';

const SERVER_NOW = Date.parse('2026-06-01T09:00:00Z');
const fromNow = (ms: number) => instantAt(SERVER_NOW + ms);

const LAPSED = { ...NO_SUBSCRIPTION, trialEndsAt: fromNow(-DAY_MS), checkedAt: fromNow(0) };
const ON_TRIAL = { ...LAPSED, trialEndsAt: fromNow(5 * DAY_MS) };
const PRO = { ...LAPSED, pro: true, willRenew: true, expiresAt: fromNow(30 * DAY_MS) };
const RENEWING_SOON = { ...PRO, expiresAt: fromNow(HOUR_MS) };
const ENDING_SOON = { ...RENEWING_SOON, willRenew: false };

test.each([
  [0, 'trial', 7],
  [5 * DAY_MS, 'trial', 2],
  [7 * DAY_MS - 1, 'trial', 1],
  [7 * DAY_MS, 'ended', 0],
  [-30 * DAY_MS, 'trial', 7],
])(
  '%i ms after onboarding, with no word from the server: %s, %i days',
  (ms, status, trialDaysLeft) => {
    const now = SERVER_NOW + ms;
    expect(accessAt(assumedTrial(fromNow(0), now), now)).toMatchObject({ status, trialDaysLeft });
  },
);

test.each([
  ['Pro holds for 72 hours', PRO, 72 * HOUR_MS, 'pro'],
  ['Pro needs the server after that', PRO, 72 * HOUR_MS + 1, 'unconfirmed'],
  ['Pro that was due to renew holds', RENEWING_SOON, DAY_MS, 'pro'],
  ['cancelled Pro holds until its last moment', ENDING_SOON, HOUR_MS - 1, 'pro'],
  ['cancelled Pro ends on time', ENDING_SOON, HOUR_MS, 'ended'],
  [
    'stale Pro leaves the trial',
    { ...PRO, trialEndsAt: ON_TRIAL.trialEndsAt },
    4 * DAY_MS,
    'trial',
  ],
  ['a trial outlasts the cache', ON_TRIAL, 4 * DAY_MS, 'trial'],
  ['a trial ends on time', ON_TRIAL, 5 * DAY_MS, 'ended'],
  ['a small clock correction changes nothing', PRO, -MINUTE_MS, 'pro'],
  ['a clock set back cannot stretch Pro', PRO, -DAY_MS, 'unconfirmed'],
  ['a clock set back cannot stretch a trial', ON_TRIAL, -DAY_MS, 'unconfirmed'],
  ['a clock set back cannot revive a trial', LAPSED, -5 * DAY_MS, 'ended'],
])('%s, whatever year the phone shows', (_, entitlement, ageMs, status) => {
  for (const skewMs of [0, 1000 * DAY_MS, -1000 * DAY_MS]) {
    const receivedAtMs = SERVER_NOW + skewMs;
    const access = accessAt({ entitlement, receivedAtMs }, receivedAtMs + ageMs);
    expect(access).toMatchObject({ status, pro: status === 'pro' });
  }
});
