import { isStrength } from '#core/catalog/groups.ts';
import { amountOf, itemFor, rangeOf } from '#core/plan/amounts.ts';
import { type PlannedMove, plannedMoves } from '#core/plan/plannedMoves.ts';
import {
  MINUTE_SECONDS,
  REST_STEP_SECONDS,
  setSeconds,
  timed,
  totalSeconds,
  type UntimedWorkout,
} from '#core/plan/timeline.ts';
import type { Workout } from '#core/plan/workout.ts';
import type { RestRange } from './circuit.ts';

const CLOSE_ENOUGH_SECONDS = 15;
/** Reps that the member has worked up to are only cut for an overrun longer than this. */
const TOLERATED_OVERRUN_SECONDS = 29;

/** A number in the plan that can be turned up or down to change the plan's length. */
interface Dial {
  value: number;
  least: number;
  most: number;
  step: number;
  secondsPerStep: number;
}

function amountDial(move: PlannedMove, rounds: number): Dial & PlannedMove {
  const { item, exercise } = move;
  const { least, most, step } = rangeOf(exercise);
  const value = amountOf(item, exercise);
  const longer = setSeconds({ exercise, item: itemFor(exercise, item.phase, value + step) });
  const secondsPerStep = (longer - setSeconds(move)) * (item.phase === 'main' ? rounds : 1);
  return { item, exercise, value, least, most, step, secondsPerStep };
}

/** Turns each dial a step at a time, so that no one part takes up all the slack. */
function turnDials(dials: readonly Dial[], secondsShort: number, closeEnough: number): number {
  let short = secondsShort;
  let before;
  do {
    before = short;
    for (const dial of dials) {
      const direction = Math.sign(short);
      const value = dial.value + direction * dial.step;
      const isInRange = direction > 0 ? value <= dial.most : value >= dial.least;
      const helps =
        dial.secondsPerStep > 0 && Math.abs(short) > Math.max(closeEnough, dial.secondsPerStep / 2);
      if (!isInRange || !helps) continue;
      dial.value = value;
      short -= direction * dial.secondsPerStep;
    }
  } while (short !== before);
  return short;
}

/** Brings a plan to its length through the rests and the timed gentle moves. */
export function trimToTime(workout: UntimedWorkout, minutes: number, rest: RestRange): Workout {
  const { rounds, difficulty, items } = workout;
  const amounts = plannedMoves(items).map((move) => amountDial(move, rounds));
  const sets = rounds * amounts.filter(({ item }) => item.phase === 'main').length;
  const restDial: Dial = {
    value: workout.restSeconds ?? rest.usual,
    least: rest.least,
    most: rest.most,
    step: REST_STEP_SECONDS,
    secondsPerStep: REST_STEP_SECONDS * (sets - 1),
  };

  const gentle = amounts.filter(({ exercise }) => !isStrength(exercise));
  const strength = amounts.filter(({ exercise }) => isStrength(exercise));
  const startsShort =
    minutes * MINUTE_SECONDS -
    totalSeconds({ rounds, difficulty, items, restSeconds: restDial.value });
  const short = turnDials([restDial, ...gentle], startsShort, CLOSE_ENOUGH_SECONDS);
  const cutsReps = short < 0 && turnDials(strength, short, TOLERATED_OVERRUN_SECONDS) !== short;

  return timed({
    ...workout,
    ...(cutsReps && { eased: true }),
    restSeconds: restDial.value,
    items: amounts.map(({ item, exercise, value }) =>
      itemFor(exercise, item.phase, value, item.loadKg),
    ),
  });
}
