import { isStrength } from '#core/catalog/groups.ts';
import type { Exercise } from '#core/catalog/exercise.ts';
import { amountOf } from '#core/plan/amounts.ts';
import { mainMoves } from '#core/plan/plannedMoves.ts';
import type { Workout } from '#core/plan/workout.ts';
import type { Entry, Value } from '#core/records/kinds.ts';
import type { Completion } from '#core/records/kinds/plan.ts';

/** A completed plan, with its feedback if the member gave any. */
export interface Session {
  workout: Workout;
  completion: Completion;
  feedback: Value<'feedback'> | null;
}

/** What was really done of one strength move. */
export interface StrengthSets {
  exercise: Exercise;
  sets: number;
  /** Reps or seconds, as the move is measured. */
  amount: number;
  loadKg: number | undefined;
}

/** Oldest first. */
export function sessionsOf(
  plans: readonly Entry<'plan'>[],
  feedback: readonly Entry<'feedback'>[],
): Session[] {
  const feedbackById = new Map(feedback.map((entry) => [entry.id, entry]));
  return plans
    .flatMap(({ id, workout, completion }) =>
      completion ? [{ workout, completion, feedback: feedbackById.get(id) ?? null }] : [],
    )
    .sort((a, b) => Date.parse(a.completion.completedAt) - Date.parse(b.completion.completedAt));
}

export function strengthSetsOf({ completion, feedback }: Session): StrengthSets[] {
  return mainMoves(completion.moves)
    .filter(({ exercise }) => isStrength(exercise))
    .map(({ item, exercise }) => ({
      exercise,
      sets: item.sets,
      amount: amountOf(item, exercise),
      loadKg: feedback?.loadsKg[exercise.id] ?? item.loadKg,
    }));
}
