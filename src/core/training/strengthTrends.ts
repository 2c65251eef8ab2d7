import type { Exercise } from '#core/catalog/exercise.ts';
import type { Day } from '#core/time/day.ts';
import { type Session, strengthSetsOf } from './sessions.ts';

export interface Effort {
  date: Day;
  /** Reps or seconds in one set, as the move is measured. */
  amount: number;
  loadKg: number | undefined;
}

export interface StrengthTrend {
  exercise: Exercise;
  first: Effort;
  latest: Effort;
  /** One a day, oldest first. */
  efforts: Effort[];
}

/**
 * Each strength move's sets over time, the most practised first. Workouts that were made lighter
 * are left out, so that choosing one never shows as a step back.
 */
export function strengthTrends(sessions: readonly Session[]): StrengthTrend[] {
  const trends = new Map<Exercise, StrengthTrend>();

  for (const session of sessions.filter(({ workout }) => !workout.eased)) {
    for (const { exercise, amount, loadKg } of strengthSetsOf(session)) {
      const latest = { date: session.completion.date, amount, loadKg };
      const earlier = trends.get(exercise)?.efforts.filter(({ date }) => date < latest.date) ?? [];
      trends.set(exercise, {
        exercise,
        first: earlier[0] ?? latest,
        latest,
        efforts: [...earlier, latest],
      });
    }
  }
  return [...trends.values()].sort((a, b) => b.efforts.length - a.efforts.length);
}
