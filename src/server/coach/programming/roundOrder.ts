import type { Exercise } from '#core/catalog/exercise.ts';
import { groupOf, isStrength, STRENGTH_GROUPS } from '#core/catalog/groups.ts';
import type { PlannedMove } from '#core/plan/plannedMoves.ts';

/** Large moves come first, while the member is fresh, and the core after the moves that rely on it. */
function sizeRank(exercise: Exercise): number {
  // The gentle moves are grouped, so that the member sits down once for them.
  if (!isStrength(exercise)) return exercise.position === 'seated' ? 4 : 3;
  return exercise.pattern === 'core' ? 2 : Number(exercise.accessory);
}

/** Among moves of one size, legs, push and pull take turns, so each rests while the others work. */
export function inRoundOrder(moves: readonly PlannedMove[]): PlannedMove[] {
  const ranked = moves.map((move, index) => {
    const group = groupOf(move.exercise);
    const size = sizeRank(move.exercise);
    if (!group) return { move, size, turn: 0 };

    const earlier = moves
      .slice(0, index)
      .filter(({ exercise }) => groupOf(exercise) === group && sizeRank(exercise) === size);
    const turn = earlier.length * STRENGTH_GROUPS.length + STRENGTH_GROUPS.indexOf(group);
    return { move, size, turn };
  });
  return ranked.sort((a, b) => a.size - b.size || a.turn - b.turn).map(({ move }) => move);
}
