import type { Exercise, Level } from '#core/catalog/exercise.ts';
import { groupOf } from '#core/catalog/groups.ts';
import { easierRungs } from '#core/catalog/rungs.ts';
import { amountOf, itemFor, rangeOf, stepAmount } from './amounts.ts';
import { type Constraints, keepsAskedGear } from './constraints.ts';
import { lighterLoad } from './loads.ts';
import { type PlannedMove, plannedMoves } from './plannedMoves.ts';
import { refit } from './refit.ts';
import { substituteItem, substitutesFor } from './substitutes.ts';
import {
  CHANGEOVER_SECONDS,
  DEFAULT_REST_SECONDS,
  REST_STEP_SECONDS,
  setSeconds,
  timed,
  totalSeconds,
} from './timeline.ts';
import {
  levelBelow,
  MAX_REST_SECONDS,
  MIN_ITEMS,
  MIN_MINUTES,
  MIN_ROUNDS,
  type Phase,
  type PlanItem,
  type Workout,
} from './workout.ts';

/** The share of a set, or of a one-round plan, that one step takes away. */
const CUT = 0.25;
const REST_CHANGES_SECONDS = [15, 10, 5, 0];

/** Which phase loses its last move next, and how many moves it must have for that. */
const DROP_ORDER: readonly [Phase, number][] = [
  ['cooldown', 2],
  ['warmup', 3],
  ['main', 5],
  ['warmup', 2],
  ['main', 2],
];

/** A quarter less of a move, with the next lighter dumbbell. */
export function lighterSet(
  { item, exercise }: PlannedMove,
  { dumbbellsKg }: Constraints,
): PlanItem {
  const amount = amountOf(item, exercise);
  const steps = Math.ceil((amount * CUT) / rangeOf(exercise).step);
  const fewer = Math.min(amount, stepAmount(exercise, amount, -steps));
  const loadKg = item.loadKg && (lighterLoad(item.loadKg, dumbbellsKg) ?? item.loadKg);
  return itemFor(exercise, item.phase, fewer, loadKg);
}

function easierMove(
  move: PlannedMove,
  level: Level,
  items: readonly PlanItem[],
  constraints: Constraints,
): Exercise | undefined {
  if (move.exercise.level <= level) return undefined;
  const choices = substitutesFor(move, items, constraints).filter(
    (other) =>
      other.level <= level &&
      groupOf(other) === groupOf(move.exercise) &&
      keepsAskedGear(move.exercise, other, constraints),
  );
  return easierRungs(move.exercise).find((rung) => choices.includes(rung)) ?? choices[0];
}

/** The easier move takes no longer than the one it replaces, where its range allows. */
function easierItem(old: PlannedMove, exercise: Exercise, constraints: Constraints): PlanItem {
  const matching = substituteItem(old, exercise, constraints);
  const { loadKg } = lighterSet({ item: matching, exercise }, constraints);
  const { least, step } = rangeOf(exercise);

  let amount = amountOf(matching, exercise);
  const item = () => itemFor(exercise, matching.phase, amount, loadKg);
  while (amount > least && setSeconds({ item: item(), exercise }) > setSeconds(old)) amount -= step;
  return item();
}

function lowerDifficulty(workout: Workout, constraints: Constraints): Workout {
  const difficulty = levelBelow(workout.difficulty);
  const items: PlanItem[] = [];

  for (const move of plannedMoves(workout.items)) {
    const exercise = easierMove(move, difficulty, [...workout.items, ...items], constraints);
    if (exercise) items.push(easierItem(move, exercise, constraints));
    else items.push(move.item.phase === 'main' ? lighterSet(move, constraints) : move.item);
  }

  // The time saved goes to longer rests, so the member keeps the minutes they set aside.
  const lighter = { ...workout, difficulty, items };
  const rested = REST_CHANGES_SECONDS.map((extra) => ({
    ...lighter,
    restSeconds: Math.min(MAX_REST_SECONDS, (workout.restSeconds ?? DEFAULT_REST_SECONDS) + extra),
  }));
  const seconds = totalSeconds(workout);
  return timed(rested.find((option) => totalSeconds(option) <= seconds) ?? lighter);
}

function dropMove(workout: Workout): Workout | null {
  const { items } = workout;
  const countIn = (phase: Phase) => items.filter((item) => item.phase === phase).length;
  const [phase] = DROP_ORDER.find(([name, least]) => countIn(name) >= least) ?? [];
  if (!phase || items.length <= MIN_ITEMS) return null;

  const moves = plannedMoves(items.filter((item) => item.phase === phase));
  const groups = moves.map(({ exercise }) => groupOf(exercise));
  const spare = groups.findLastIndex((group, index) => !group || groups.indexOf(group) < index);
  // With no spare move, the index is -1, which takes the last.
  const last = moves.at(spare)?.item;
  return timed({ ...workout, items: items.filter((item) => item !== last) });
}

function trimRest(workout: Workout): Workout | null {
  const restSeconds = (workout.restSeconds ?? DEFAULT_REST_SECONDS) - REST_STEP_SECONDS;
  return restSeconds < CHANGEOVER_SECONDS ? null : timed({ ...workout, restSeconds });
}

function shorten(workout: Workout, constraints: Constraints): Workout | null {
  if (workout.totalMinutes <= MIN_MINUTES) return null;

  const goalMinutes = Math.max(MIN_MINUTES, Math.floor(workout.totalMinutes * (1 - CUT)));
  const items = plannedMoves(workout.items).map((move) => lighterSet(move, constraints));
  let shorter = timed({ ...workout, items });

  while (shorter.totalMinutes > goalMinutes) {
    const options: (Workout | null)[] = [dropMove(shorter), trimRest(shorter)];
    const next = options.find((option) => option && option.totalMinutes >= MIN_MINUTES);
    if (!next) break;
    shorter = next;
  }
  return totalSeconds(shorter) < totalSeconds(workout) ? shorter : null;
}

/**
 * Lowers the difficulty first, then cuts a round, then shortens the work. Null when the plan is
 * already three gentle minutes.
 */
export function lighten(workout: Workout, constraints: Constraints): Workout | null {
  const fitted = refit({ ...workout, eased: true }, constraints);
  if (!fitted) return null;

  if (fitted.difficulty > 1) return lowerDifficulty(fitted, constraints);
  if (fitted.rounds > MIN_ROUNDS) return timed({ ...fitted, rounds: fitted.rounds - 1 });
  return shorten(fitted, constraints);
}
