import { TRIAL_MS } from '#core/access/entitlement.ts';
import type { Caller } from '#server/auth/authenticate.ts';

export function isEntitled({ trialStartedAt, proUntil }: Caller, nowMs: number): boolean {
  return nowMs < trialStartedAt.getTime() + TRIAL_MS || nowMs < (proUntil?.getTime() ?? 0);
}
