import type { Exercise } from '#core/catalog/exercise.ts';
import { isOnFloor } from '#core/catalog/groups.ts';
import { itemFor, rangeOf } from '#core/plan/amounts.ts';
import type { PlannedMove } from '#core/plan/plannedMoves.ts';
import { CHANGEOVER_SECONDS } from '#core/plan/timeline.ts';
import type { Brief } from './brief.ts';
import type { Candidate } from './candidates.ts';

type Bookend = 'warmup' | 'cooldown';

/** The plan lengths, in minutes, from which each further move is added. */
const EXTRA_MOVE_FROM: Record<Bookend, readonly number[]> = {
  warmup: [8, 20, 40],
  cooldown: [15, 30, 50],
};
const USUAL_SECONDS = 35;
const POINTS = { madeForIt: 20, rightKind: 6, wantedForMain: -8, inFocus: 2, staysDown: 10 };

function bookendCount(phase: Bookend, minutes: number): number {
  return 1 + EXTRA_MOVE_FROM[phase].filter((from) => minutes >= from).length;
}

/** About how long the warm-up and cool-down take together. */
export function bookendSeconds(minutes: number): number {
  const count = bookendCount('warmup', minutes) + bookendCount('cooldown', minutes);
  return count * (USUAL_SECONDS + CHANGEOVER_SECONDS);
}

/** A warm-up raises the pulse and loosens a joint by turns. A cool-down stretches, then breathes. */
function isRightKind(
  { pattern, tags }: Exercise,
  phase: Bookend,
  place: number,
  count: number,
): boolean {
  if (phase === 'warmup') return pattern === (place % 2 === 0 ? 'cardio' : 'mobility');
  return tags.includes(place > 0 && place === count - 1 ? 'breathing' : 'stretch');
}

/** The best move to follow those picked for the warm-up or cool-down. */
function pickBookend(
  phase: Bookend,
  picked: readonly PlannedMove[],
  candidates: readonly Candidate[],
  { focus, minutes }: Brief,
): PlannedMove | undefined {
  const place = picked.length;
  const count = bookendCount(phase, minutes);
  let best: Exercise | undefined;
  let bestScore = -Infinity;

  for (const { exercise, score } of candidates) {
    const staysDown = isOnFloor(exercise);
    if (staysDown && (phase === 'warmup' || place > 0)) continue;
    if (phase === 'cooldown' && place > 0 && exercise.pattern !== 'mobility') continue;

    const total =
      score +
      POINTS.madeForIt * Number(exercise.bookend === phase) +
      POINTS.rightKind * Number(isRightKind(exercise, phase, place, count)) +
      POINTS.wantedForMain * Number(exercise.pattern === focus) +
      POINTS.inFocus * Number(focus !== undefined && exercise.focus.includes(focus)) +
      POINTS.staysDown * Number(staysDown);
    const isBetter = total > bestScore && picked.every((move) => move.exercise !== exercise);
    if (isBetter) [best, bestScore] = [exercise, total];
  }
  return best && { exercise: best, item: itemFor(best, phase, rangeOf(best).start) };
}

/** Adds moves to those picked until the warm-up or cool-down suits the plan's length, or has `most`. */
export function fillBookend(
  phase: Bookend,
  picked: readonly PlannedMove[],
  most: number,
  spare: readonly Candidate[],
  brief: Brief,
): PlannedMove[] {
  const moves = [...picked];
  const count = Math.min(most, bookendCount(phase, brief.minutes));
  for (let place = moves.length; place < count; place++) {
    const move = pickBookend(phase, moves, spare, brief);
    if (move) moves.push(move);
  }
  return moves;
}
