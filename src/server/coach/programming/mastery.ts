import type { Exercise, Level } from '#core/catalog/exercise.ts';
import { easierRungs } from '#core/catalog/rungs.ts';
import { rangeOf, stepAmount } from '#core/plan/amounts.ts';
import type { MoveRecord } from '#core/training/history.ts';

const STRONG: Level = 3;
const STEPS_PAST_TOP = 2;

/** Clearly past the top of its range or, with dumbbells, at the top twice running. */
export function isMastered(exercise: Exercise, record: MoveRecord | undefined): boolean {
  if (!record || record.rating === 'hard') return false;
  const steps = exercise.startKg !== null && record.repeated ? 0 : STEPS_PAST_TOP;
  return record.amount >= stepAmount(exercise, rangeOf(exercise).top, steps);
}

/**
 * Six ratings can take a newcomer to Strong. So its moves, such as single-leg work and full
 * push-ups, also wait until the level below them on their own ladder has been mastered.
 */
export function isEarned(
  rung: Exercise,
  records: ReadonlyMap<string, MoveRecord>,
  allowed: readonly Exercise[],
): boolean {
  if (rung.level < STRONG || records.has(rung.id)) return true;

  const easier = easierRungs(rung);
  const levelBelow =
    easier.find((move) => move.level < STRONG && allowed.includes(move))?.level ?? STRONG;
  return easier.some((move) => move.level >= levelBelow && isMastered(move, records.get(move.id)));
}
