import type { Session } from '#core/training/sessions.ts';
import { strengthTrends, type StrengthTrend } from '#core/training/strengthTrends.ts';
import { MAX_GAINS, type Facts } from './facts.ts';

/** Reps start again with a heavier dumbbell, so the load speaks first. */
function hasGrown({ first, latest }: StrengthTrend): boolean {
  const addedKg = (latest.loadKg ?? 0) - (first.loadKg ?? 0);
  return addedKg === 0 ? latest.amount > first.amount : addedKg > 0;
}

export function gainsIn(sessions: readonly Session[]): Facts['gains'] {
  return strengthTrends(sessions)
    .filter(hasGrown)
    .slice(0, MAX_GAINS)
    .map(({ exercise, first, latest }) => ({ exerciseId: exercise.id, first, latest }));
}
