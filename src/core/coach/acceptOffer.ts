import { bothLimits } from '../limits/bothLimits.ts';
import { union } from '../lists.ts';
import type { Preferences } from '../plan/preferences.ts';
import type { Offer } from './conversation.ts';

/**
 * What to save when an offer is accepted. An offer only ever adds to a list, so a limit or a hidden
 * move that was set after it was made, in Settings or on another phone, is kept.
 */
export function acceptOffer({ change }: Offer, saved: Preferences): Partial<Preferences> {
  const { limits, clearedFor, gear, hiddenMoves, lowDays, busyDays } = change;
  return {
    ...change,
    ...(limits && { limits: bothLimits(saved.limits, limits) }),
    ...(clearedFor && { clearedFor: union(saved.clearedFor, clearedFor) }),
    ...(gear && { gear: union(saved.gear, gear) }),
    ...(hiddenMoves && { hiddenMoves: union(saved.hiddenMoves, hiddenMoves) }),
    ...(lowDays && { lowDays: union(saved.lowDays, lowDays) }),
    ...(busyDays && { busyDays: union(saved.busyDays, busyDays) }),
  };
}
