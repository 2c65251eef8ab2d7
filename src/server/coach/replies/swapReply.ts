import type { CoachReply, CoachRequest } from '#core/api/coach.ts';
import { replyOf } from '#core/coach/replyOf.ts';
import { constraintsFor } from '#core/plan/constraints.ts';
import { mainMoves } from '#core/plan/plannedMoves.ts';
import { swapChoices, swapMove } from '#core/plan/swap.ts';
import type { WorkoutRequest } from '../understanding/request.ts';

const MAX_ANSWERS = 12;

export function swapReply(
  place: NonNullable<WorkoutRequest['swap']>,
  { workout, wishes }: NonNullable<CoachRequest['current']>,
  { preferences }: CoachRequest,
): CoachReply {
  const moves = mainMoves(workout.items);
  const move = place === 'any' ? undefined : moves.at(place === 'last' ? -1 : place - 1);
  if (!move) {
    const answers = moves.slice(0, MAX_ANSWERS).map(({ exercise }) => `Swap ${exercise.name}`);
    return replyOf('talk', 'Which move would you like to swap?', { answers });
  }

  const name = move.exercise.name.toLowerCase();
  const index = workout.items.indexOf(move.item);
  const constraints = constraintsFor(preferences, wishes);
  const [choice] = swapChoices(workout, index, constraints);
  if (!choice) {
    return replyOf('talk', `Nothing else like the ${name} fits your limits.`, {
      answers: ['A different plan'],
    });
  }

  return replyOf('plan', `I swapped the ${name} for the ${choice.name.toLowerCase()}.`, {
    understood: wishes,
    plan: swapMove(workout, index, choice, constraints),
  });
}
