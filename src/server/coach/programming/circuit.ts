import type { Focus } from '#core/catalog/exercise.ts';
import { isStrength } from '#core/catalog/groups.ts';
import type { PlannedMove } from '#core/plan/plannedMoves.ts';
import { ROUND_BREAK_SECONDS, setSeconds } from '#core/plan/timeline.ts';
import { MIN_ITEMS, MIN_ROUNDS } from '#core/plan/workout.ts';

const MAX_MOVES = 14;
/** What the warm-up, the cool-down and rounding to the minute can make up. */
const SLACK_SECONDS = 45;
/** Missing the time by this share is as bad as one round too many or too few. */
const TIME_SHARE_PER_ROUND = 0.35;

export interface RestRange {
  least: number;
  usual: number;
  most: number;
}

export interface CircuitShape {
  seconds: number;
  rest: RestRange;
  idealRounds: number;
  maxRounds: number;
  minMoves: number;
  maxStrengthSets: number;
  focus: Focus | undefined;
}

export interface Circuit {
  moves: PlannedMove[];
  rounds: number;
}

/** An estimate for comparing circuits. A plan's real length comes from its timeline. */
export function circuitSeconds({ moves, rounds }: Circuit, restSeconds: number): number {
  const roundSeconds = moves.reduce((sum, move) => sum + setSeconds(move) + restSeconds, 0);
  return rounds * roundSeconds + (rounds - 1) * ROUND_BREAK_SECONDS - restSeconds;
}

function fillRounds(line: readonly PlannedMove[], rounds: number, shape: CircuitShape): Circuit {
  const { seconds, rest, minMoves, maxStrengthSets, focus } = shape;
  const moves: PlannedMove[] = [];
  let strengthMoves = 0;
  let offFocusMoves = 0;
  let secondsLeft = seconds - circuitSeconds({ moves, rounds }, rest.usual);

  for (const move of line) {
    const cost = rounds * (setSeconds(move) + rest.usual);
    const isNeeded = moves.length < minMoves;
    if (moves.length === MAX_MOVES || (!isNeeded && secondsLeft < cost / 2)) break;

    const isHeavy = isStrength(move.exercise);
    const isOffFocus = focus !== undefined && !move.exercise.focus.includes(focus);
    // Two moves in three stay in focus.
    const crowdsFocus =
      isOffFocus && moves.length >= MIN_ITEMS && 3 * (offFocusMoves + 1) > moves.length + 1;
    if (crowdsFocus || (!isNeeded && isHeavy && (strengthMoves + 1) * rounds > maxStrengthSets)) {
      continue;
    }

    moves.push(move);
    strengthMoves += Number(isHeavy);
    offFocusMoves += Number(isOffFocus);
    secondsLeft -= cost;
  }
  return { moves, rounds };
}

function misfit(circuit: Circuit, { seconds, rest, idealRounds }: CircuitShape): number {
  const overrun = circuitSeconds(circuit, rest.least) - seconds;
  const shortfall = seconds - circuitSeconds(circuit, rest.most);
  const beyondRepair = Math.max(0, overrun - SLACK_SECONDS, shortfall - SLACK_SECONDS);
  const missedShare = Math.abs(circuitSeconds(circuit, rest.usual) - seconds) / seconds;
  return beyondRepair + missedShare / TIME_SHARE_PER_ROUND + Math.abs(circuit.rounds - idealRounds);
}

/** Takes moves from the front of the line, for the number of rounds that suits the time best. */
export function fitCircuit(line: readonly PlannedMove[], shape: CircuitShape): Circuit {
  let best = fillRounds(line, MIN_ROUNDS, shape);
  let leastMisfit = misfit(best, shape);
  for (let rounds = MIN_ROUNDS + 1; rounds <= shape.maxRounds; rounds++) {
    const circuit = fillRounds(line, rounds, shape);
    const itsMisfit = misfit(circuit, shape);
    if (itsMisfit < leastMisfit) [best, leastMisfit] = [circuit, itsMisfit];
  }
  return best;
}
