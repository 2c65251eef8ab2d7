import { findExercise } from '#core/catalog/catalog.ts';
import type { Exercise } from '#core/catalog/exercise.ts';
import { groupOf } from '#core/catalog/groups.ts';
import { nextRung } from '#core/catalog/rungs.ts';
import { itemFor, rangeOf, stepAmount } from '#core/plan/amounts.ts';
import { heavierLoad, lighterLoad, loadFactor, loadFor } from '#core/plan/loads.ts';
import type { PlannedMove } from '#core/plan/plannedMoves.ts';
import { daysBetween } from '#core/time/day.ts';
import type { MoveRecord } from '#core/training/history.ts';
import type { Brief } from './brief.ts';
import { isEarned } from './mastery.ts';
import { BREAK_DAYS } from './outlook.ts';

export const BIG_STEP = 2;
const LONG_BREAK_DAYS = 28;
/** With this many workouts in the last two weeks, a move that was not done has not been lost. */
const WORKOUTS_WHILE_IN_TRAINING = 3;
/** From this length, a cardio workout has longer intervals. */
const LONG_CARDIO_MINUTES = 15;
/** A first set that is cut by more than this share is hardly worth setting up for. */
const MOST_CUT = 0.25;
const REGULAR_LOAD_FACTOR = 2;
/**
 * A jump to the next dumbbell above `small` asks for one more rep first for each `perStep`. The
 * weight may at most double, unless it goes up by no more than `alwaysKg`.
 */
const JUMP = { small: 0.2, perStep: 0.1, alwaysKg: 2.5 };

type Performance = Pick<MoveRecord, 'amount' | 'loadKg'>;

function planned(exercise: Exercise, amount: number, loadKg: number | undefined): PlannedMove {
  return { exercise, item: itemFor(exercise, 'main', amount, loadKg) };
}

function mostStepsCut(exercise: Exercise): number {
  const { start, step } = rangeOf(exercise);
  return Math.floor((start * MOST_CUT) / step);
}

/** The least that the member lifts for this group, or else what their activity level suggests. */
function usualLoadFactor(exercise: Exercise, { request }: Brief): number {
  const factors: number[] = [];
  for (const { exerciseId, loadKg } of request.history.moves) {
    const lifted = loadKg === undefined ? undefined : findExercise(exerciseId);
    if (lifted && groupOf(lifted) === groupOf(exercise)) factors.push(loadFactor(lifted, loadKg));
  }
  if (factors.length > 0) return Math.min(...factors);
  return request.preferences.activityLevel === 'regular' ? REGULAR_LOAD_FACTOR : 1;
}

/** A first go at a move: more of one below the member's level, less of one above it. */
export function firstGo(exercise: Exercise, brief: Brief): PlannedMove {
  const range = rangeOf(exercise);
  const isLongCardio =
    brief.focus === 'cardio' &&
    exercise.pattern === 'cardio' &&
    brief.minutes >= LONG_CARDIO_MINUTES;
  const start = isLongCardio ? range.top : range.start;
  const steps = Math.max(-mostStepsCut(exercise), BIG_STEP * (brief.difficulty - exercise.level));
  if (exercise.startKg === null) {
    return planned(exercise, stepAmount(exercise, start, steps), undefined);
  }

  const loadKg = loadFor(exercise, usualLoadFactor(exercise, brief), brief.constraints.dumbbellsKg);
  return planned(exercise, stepAmount(exercise, start, Math.min(0, steps)), loadKg);
}

export function climb(
  from: Exercise,
  loadKg: number | undefined,
  rung: Exercise,
  brief: Brief,
): PlannedMove {
  const factor = loadKg === undefined ? usualLoadFactor(rung, brief) : loadFactor(from, loadKg);
  return planned(rung, rangeOf(rung).start, loadFor(rung, factor, brief.constraints.dumbbellsKg));
}

/** More reps; at the top of the range the next rung; with none to climb, the next dumbbell. */
export function advance(
  exercise: Exercise,
  { amount, loadKg }: Performance,
  steps: number,
  rung: Exercise | undefined,
  brief: Brief,
): PlannedMove {
  const { start, top } = rangeOf(exercise);
  const more = stepAmount(exercise, amount, steps);
  if (amount < top) return planned(exercise, Math.min(top, more), loadKg);
  if (rung) return climb(exercise, loadKg, rung, brief);

  const nextKg = loadKg && heavierLoad(loadKg, brief.constraints.dumbbellsKg);
  const jump = loadKg && nextKg ? nextKg / loadKg - 1 : Infinity;
  const extraSteps = Math.max(0, Math.round((jump - JUMP.small) / JUMP.perStep));
  const isInReach = loadKg && nextKg && nextKg - loadKg <= Math.max(loadKg, JUMP.alwaysKg);
  if (!isInReach || amount < stepAmount(exercise, top, extraSteps)) {
    return planned(exercise, more, loadKg);
  }

  return planned(
    exercise,
    stepAmount(exercise, start, -Math.min(mostStepsCut(exercise), extraSteps)),
    nextKg,
  );
}

function backOff(exercise: Exercise, { amount, loadKg }: Performance, brief: Brief): PlannedMove {
  const { start } = rangeOf(exercise);
  const lighterKg = loadKg && lighterLoad(loadKg, brief.constraints.dumbbellsKg);
  return amount <= start && lighterKg
    ? planned(exercise, start, lighterKg)
    : planned(exercise, stepAmount(exercise, amount, -BIG_STEP), loadKg);
}

/** What follows a move's last record, climbing only to one of `rungs`. */
export function nextAfter(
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

  if (daysAway >= LONG_BREAK_DAYS) {
    return backOff(exercise, { amount: Math.min(amount, start), loadKg }, brief);
  }
  if (rating === 'hard') return backOff(exercise, record, brief);

  const isHeldBack = brief.stage.run < 0 || brief.stage.change === 'lowered';
  const unchanged = planned(exercise, stepAmount(exercise, amount, 0), loadKg);
  if (rating === null || isHeldBack || daysAway > BREAK_DAYS) return unchanged;

  // A move need not be worked through if it was too easy, only stood in for a harder one, or was
  // already at its top when the member went up a level.
  const maySkipAhead =
    rating === 'easy' ||
    record.difficulty > exercise.level ||
    (amount >= top && brief.difficulty > record.difficulty);
  const atLevel = nextRung(exercise, (rung) => rungs.includes(rung) && rung.level > exercise.level);
  if (maySkipAhead && atLevel) return climb(exercise, loadKg, atLevel, brief);

  // Holds, and whatever follows the top of a range, wait until they have felt right twice.
  const mayGrow = record.repeated || (amount < top && exercise.measure === 'reps');
  if (rating === 'right' && !mayGrow) return unchanged;

  const steps = rating === 'easy' ? BIG_STEP : 1;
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

/** Where the member stands today on one ladder. `open` holds its rungs, easiest first. */
export function placeOnLadder(
  open: readonly Exercise[],
  records: ReadonlyMap<string, MoveRecord>,
  brief: Brief,
): PlannedMove | undefined {
  const rungs = open
    .filter((rung) => rung.level <= brief.difficulty && isEarned(rung, records, brief.pool))
    .filter((rung, index) => index === 0 || !provedTooHard(rung, records.get(rung.id), brief));
  const reached = rungs.findLast(({ id }) => records.has(id));
  const record = reached && records.get(reached.id);
  if (record) return nextAfter(reached, record, rungs, brief);

  const entry = rungs.findLast(({ startKg }) => startKg !== null) ?? rungs.at(-1);
  return entry && firstGo(entry, brief);
}
