import type { Change } from '#app/data/store/applyChanges.ts';
import { type Limits, NO_LIMITS } from '#core/limits/limits.ts';
import { DEFAULT_PREFERENCES, type Preferences } from '#core/plan/preferences.ts';
import { totalSeconds } from '#core/plan/timeline.ts';
import type { Workout } from '#core/plan/workout.ts';
import type { Rating } from '#core/records/kinds/feedback.ts';
import type { Day } from '#core/time/day.ts';
import { NO_HISTORY } from '#core/training/history.ts';
import type { Session } from '#core/training/sessions.ts';
import { planWorkout } from '#server/coach/programming/planWorkout.ts';
import type { PlanRequest, Proposal } from '#server/coach/programming/request.ts';

export const MONDAY = '2026-01-05';

export function member(
  preferences: Partial<Preferences> = {},
  limits: Partial<Limits> = {},
): Preferences {
  return { ...DEFAULT_PREFERENCES, limits: { ...NO_LIMITS, ...limits }, ...preferences };
}

/** The plan for a new member on a Monday, unless the request says otherwise. */
export function propose(request: Partial<PlanRequest> = {}): Proposal {
  const proposal = planWorkout({
    today: MONDAY,
    preferences: DEFAULT_PREFERENCES,
    history: NO_HISTORY,
    wishes: {},
    current: null,
    ...request,
  });
  if (!proposal) throw new Error(`No plan for ${JSON.stringify(request)}`);
  return proposal;
}

export function completed(
  workout: Workout,
  date: Day,
  rating: Rating,
  rounds = workout.rounds,
): Session {
  const completedAt = `${date}T18:00:00.000Z`;
  const secondsDone = Math.round(totalSeconds({ ...workout, rounds }));
  const moves = workout.items.map((item) => ({
    ...item,
    sets: item.phase === 'main' ? rounds : 1,
  }));
  return {
    workout,
    completion: { date, completedAt, secondsDone, moves },
    feedback: { date, rating, note: null, loadsKg: {}, createdAt: completedAt },
  };
}

/** The store changes that leave a workout completed and rated on that day. */
export function storedAsCompleted(workout: Workout, date: Day, rating: Rating = 'right'): Change[] {
  const { completion, feedback } = completed(workout, date, rating);
  const made = {
    source: 'chat',
    wishes: {},
    reason: '',
    date,
    createdAt: completion.completedAt,
  } as const;
  return [
    { kind: 'plan', id: date, values: { ...made, status: 'completed', workout, completion } },
    { kind: 'feedback', id: date, values: feedback },
  ];
}
