import type { Exercise } from '#core/catalog/exercise.ts';
import { nextRung } from '#core/catalog/rungs.ts';
import { itemFor, rangeOf, stepAmount } from '#core/plan/amounts.ts';
import { heavierLoad, lighterLoad, loadFactor, loadFor } from '#core/plan/loads.ts';
import type { PlannedMove } from '#core/plan/plannedMoves.ts';
import { daysBetween } from '#core/time/day.ts';
import type { MoveRecord } from '#core/training/history.ts';
import type { Brief } from './brief.ts';
import { BREAK_DAYS } from './outlook.ts';

export const BIG_STEP = 2;
const LONG_BREAK_DAYS = 28;
/** With this many workouts in the last two weeks, a move that was not done has not been lost. */
const WORKOUTS_WHILE_IN_TRAINING = 3;
const REGULAR_LOAD_FACTOR = 1.5;
/** A new rung is harder in itself, so it starts below the weight of the last. */
const NEW_RUNG_LOAD_SHARE = 0.85;
/** A bigger jump to the next dumbbell waits until the reps can go no higher. */
const SMALL_JUMP = { kg: 2.5, share: 0.3 };

type Performance = Pick<MoveRecord, 'amount' | 'loadKg'>;

function planned(exercise: Exercise, amount: number, loadKg: number | undefined): PlannedMove {
  return { exercise, item: itemFor(exercise, 'main', amount, loadKg) };
}

/** A first go at a move: more of one below the member's level, less of one above it. */
export function firstGo(exercise: Exercise, brief: Brief): PlannedMove {
  const factor = brief.request.preferences.activityLevel === 'regular' ? REGULAR_LOAD_FACTOR : 1;
  const loadKg = loadFor(exercise, factor, brief.constraints.dumbbellsKg);
  const steps = BIG_STEP * (brief.difficulty - exercise.level);
  return planned(exercise, stepAmount(exercise, rangeOf(exercise).start, steps), loadKg);
}

export function climb(
  from: Exercise,
  loadKg: number | undefined,
  rung: Exercise,
  brief: Brief,
): PlannedMove {
  const factor = loadFactor(from, loadKg) * NEW_RUNG_LOAD_SHARE;
  const nextKg =
    loadKg === undefined
      ? firstGo(rung, brief).item.loadKg
      : loadFor(rung, factor, brief.constraints.dumbbellsKg);
  return planned(rung, rangeOf(rung).start, nextKg);
}

/** More reps; at the top of the range the next rung; with none to climb, the next dumbbell. */
export function advance(
  exercise: Exercise,
  { amount, loadKg }: Performance,
  steps: number,
  rung: Exercise | undefined,
  brief: Brief,
): PlannedMove {
  const { start, top, most } = rangeOf(exercise);
  const more = stepAmount(exercise, amount, steps);
  if (amount < top) return planned(exercise, Math.min(top, more), loadKg);
  if (rung) return climb(exercise, loadKg, rung, brief);

  const nextKg = loadKg && heavierLoad(loadKg, brief.constraints.dumbbellsKg);
  if (!loadKg || !nextKg) return planned(exercise, more, loadKg);

  const isSmallJump = nextKg - loadKg <= Math.max(SMALL_JUMP.kg, loadKg * SMALL_JUMP.share);
  const isWithinReach = isSmallJump || (amount >= most && nextKg <= 2 * loadKg);
  return isWithinReach ? planned(exercise, start, nextKg) : planned(exercise, more, loadKg);
}

function backOff(exercise: Exercise, { amount, loadKg }: Performance, brief: Brief): PlannedMove {
  const { start } = rangeOf(exercise);
  const lighterKg = loadKg && lighterLoad(loadKg, brief.constraints.dumbbellsKg);
  return amount <= start && lighterKg
    ? planned(exercise, start, lighterKg)
    : planned(exercise, stepAmount(exercise, amount, -BIG_STEP), loadKg);
}

function nextAfter(
  exercise: Exercise,
  record: MoveRecord,
  rungs: readonly Exercise[],
  brief: Brief,
): PlannedMove {
  const { today, history } = brief.request;
  const { amount, loadKg, rating } = record;
  const { start, top } = rangeOf(exercise);
  const isInTraining = history.workouts.length >= WORKOUTS_WHILE_IN_TRAINING;
  const daysAway = isInTraining ? 0 : daysBetween(record.date, today);

  if (daysAway >= LONG_BREAK_DAYS)
    return backOff(exercise, { amount: Math.min(amount, start), loadKg }, brief);
  if (rating === 'hard') return backOff(exercise, record, brief);

  const isHeldBack = brief.stage.run < 0 || brief.stage.change === 'lowered';
  if (rating === null || isHeldBack || daysAway > BREAK_DAYS) {
    return planned(exercise, stepAmount(exercise, amount, 0), loadKg);
  }

  // A move that was too easy, or only stood in for a harder one, need not be worked through.
  const maySkipAhead = rating === 'easy' || record.difficulty > exercise.level;
  const atLevel = nextRung(exercise, (rung) => rungs.includes(rung) && rung.level > exercise.level);
  if (maySkipAhead && atLevel) return climb(exercise, loadKg, atLevel, brief);

  const steps = rating === 'easy' ? BIG_STEP : Number(amount < top || record.repeated);
  return advance(
    exercise,
    record,
    steps,
    nextRung(exercise, (rung) => rungs.includes(rung)),
    brief,
  );
}

function provedTooHard(exercise: Exercise, record: MoveRecord | undefined, brief: Brief): boolean {
  if (record?.rating !== 'hard' || record.amount >= rangeOf(exercise).start) return false;
  return daysBetween(record.date, brief.request.today) <= LONG_BREAK_DAYS;
}

/** Where the member stands today on one ladder. `usable` holds its rungs, easiest first. */
export function placeOnLadder(
  usable: readonly Exercise[],
  records: ReadonlyMap<string, MoveRecord>,
  brief: Brief,
): PlannedMove | undefined {
  const rungs = usable.filter(
    (rung, index) => index === 0 || !provedTooHard(rung, records.get(rung.id), brief),
  );
  const reached = rungs.findLast(({ id }) => records.has(id));
  const record = reached && records.get(reached.id);
  if (record) return nextAfter(reached, record, rungs, brief);

  const entry = rungs.findLast(({ startKg }) => startKg !== null) ?? rungs.at(-1);
  return entry && firstGo(entry, brief);
}
