import type { CoachRequest } from '#core/api/coach.ts';
import type { Wishes } from '#core/plan/wishes.ts';
import { MAX_MINUTES, MIN_MINUTES } from '#core/plan/workout.ts';
import type { Length } from '../understanding/length.ts';
import { listOrNothing, statedOnly } from '../understanding/request.ts';

const BRIEF_MINUTES = 10;
const MAX_MOVES_LEFT_OUT = 40;

/** Later wishes replace earlier ones, except that sore joints and unwanted moves add up. */
export function mergeWishes(earlier: Wishes, later: Wishes): Wishes {
  const without = [...(earlier.without ?? []), ...(later.without ?? [])];
  return statedOnly({
    ...earlier,
    ...later,
    protect: listOrNothing([...(earlier.protect ?? []), ...(later.protect ?? [])]),
    without: listOrNothing(without.slice(-MAX_MOVES_LEFT_OUT)),
  });
}

/** A knee that was sore this morning is still sore for an extra workout this evening. */
export function wishesForTheDay({ current, thread }: CoachRequest): Wishes {
  const lastPlanned = thread.findLast(({ kind }) => kind === 'plan')?.understood;
  const { protect, without, position, lowImpact } = current?.wishes ?? lastPlanned ?? {};
  const isLimit = position === 'seated' || position === 'no_floor';
  return statedOnly({ protect, without, lowImpact, position: isLimit ? position : undefined });
}

export function minutesFor(length: Length, { current, preferences }: CoachRequest): number {
  const usual = current?.workout.totalMinutes ?? preferences.sessionMinutes;
  if (length === 'brief') return Math.min(usual, BRIEF_MINUTES);
  if ('minutes' in length) return length.minutes;
  return 'factor' in length ? Math.round(usual * length.factor) : usual + length.moreMinutes;
}

export function withinPlanLengths(minutes: number): number {
  return Math.min(MAX_MINUTES, Math.max(MIN_MINUTES, minutes));
}
