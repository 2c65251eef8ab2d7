import type { CoachRequest } from '#core/api/coach.ts';
import { findExercise } from '#core/catalog/catalog.ts';
import type { Facts } from '#core/coach/facts.ts';
import { formatLoad } from '#core/session/dumbbells.ts';
import { daysBetween } from '#core/time/day.ts';
import type { WeightUnit } from '#core/units/units.ts';
import { counted } from '#core/words.ts';
import { sentences } from './reply.ts';

type Gain = Facts['gains'][number];

function describeGain({ exerciseId, first, latest }: Gain, unit: WeightUnit): string | null {
  const exercise = findExercise(exerciseId);
  if (!exercise) return null;

  const setOf = ({ amount, loadKg }: Gain['first']) =>
    sentences(
      counted(amount, exercise.measure === 'reps' ? 'rep' : 'second'),
      loadKg !== undefined && `with ${formatLoad(loadKg, unit)}`,
    );
  const days = counted(daysBetween(first.date, latest.date), 'day');
  return `${exercise.name} went from ${setOf(first)} to ${setOf(latest)} in ${days}.`;
}

function describeChairStands({ first, latest }: NonNullable<Facts['chairStands']>): string {
  if (first.date === latest.date) return `Your chair-stand count is ${latest.count}.`;
  return first.count === latest.count
    ? `Your chair-stand count has held at ${latest.count}.`
    : `Your chair-stand count went from ${first.count} to ${latest.count}.`;
}

/** Says yes only when no record says otherwise. */
function verdictOn({ facts: { gains, chairStands }, history }: CoachRequest): string {
  const addedStands = chairStands ? chairStands.latest.count - chairStands.first.count : 0;
  if (gains.length > 0 && addedStands < 0) return 'In some ways.';
  if (gains.length > 0 || addedStands > 0) return 'Yes.';

  return history.lastWorkoutOn === null
    ? 'It is too early to say. After a few workouts I can compare your reps and weights.'
    : 'Your reps and weights show no rise yet. Rating each workout tells me when to raise them.';
}

export function strengthAnswer(request: CoachRequest): string {
  const { gains, chairStands, weightUnit } = request.facts;
  return sentences(
    verdictOn(request),
    ...gains.map((gain) => describeGain(gain, weightUnit)),
    chairStands && describeChairStands(chairStands),
    request.history.lastWorkoutOn !== null && 'Strength, in Progress, shows every move.',
  );
}
