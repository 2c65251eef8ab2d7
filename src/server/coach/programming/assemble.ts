import type { Level } from '#core/catalog/exercise.ts';
import { isStrength, STRENGTH_GROUPS } from '#core/catalog/groups.ts';
import type { PlannedMove } from '#core/plan/plannedMoves.ts';
import { DEFAULT_REST_SECONDS, GET_READY_SECONDS, MINUTE_SECONDS } from '#core/plan/timeline.ts';
import {
  MAX_MINUTES,
  MAX_ROUNDS,
  MIN_ITEMS,
  MIN_ROUNDS,
  type Workout,
} from '#core/plan/workout.ts';
import { bookendSeconds, fillBookend } from './bookends.ts';
import type { Brief } from './brief.ts';
import { candidatesFor, without } from './candidates.ts';
import { type Circuit, circuitSeconds, fitCircuit, type RestRange } from './circuit.ts';
import { lineUp } from './lineUp.ts';
import { inRoundOrder } from './roundOrder.ts';
import { trimToTime } from './trimToTime.ts';

export const RESTS = {
  strength: { least: 15, usual: DEFAULT_REST_SECONDS, most: 60 },
  demanding: { least: 20, usual: 30, most: 60 },
  flowing: { least: 10, usual: 15, most: 60 },
  gentle: { least: 15, usual: 20, most: 60 },
  unhurried: { least: 30, usual: 45, most: 75 },
} as const satisfies Record<string, RestRange>;

/** Past this a long plan is filled with cardio, balance and mobility. */
const MAX_STRENGTH_SETS: Record<Level, number> = { 1: 16, 2: 24, 3: 30 };
const MAX_FOCUSED_SETS: Record<Level, number> = { 1: 16, 2: 18, 3: 22 };
/** A shorter plan has too few sets to need longer rests, and no time for them. */
const DEMANDING_MINUTES = 20;
/** The plan lengths, in minutes, from which each further round is added. */
const EXTRA_ROUND_FROM: Record<Level, readonly number[]> = {
  1: [8, 25, 50],
  2: [8, 20, 42],
  3: [8, 20, 40],
};
const MINUTES_FOR_ALL_GROUPS = 5;
const MINUTES_FOR_SECOND_LEG_MOVE = 30;
/** How far a plan may outgrow the preferred length to keep its rounds, when time is not fixed. */
const MAX_OVERRUN = 1.5;

export interface Design {
  /** Main moves that are already settled, most important first. */
  given?: readonly PlannedMove[];
  minRounds?: number;
  maxRounds?: number;
  rest?: RestRange;
}

function restFor(moves: readonly PlannedMove[], brief: Brief): RestRange {
  const { effort, focus, difficulty, minutes } = brief;
  if (moves.some(({ exercise }) => isStrength(exercise))) {
    return difficulty > 1 && minutes >= DEMANDING_MINUTES ? RESTS.demanding : RESTS.strength;
  }
  const flows = focus === 'cardio' || focus === 'mobility';
  return effort === 'usual' && flows ? RESTS.flowing : RESTS.gentle;
}

/** One move for each group. In a long plan, added rounds do not crowd out the second leg move. */
function fewestMoves({ focus, minutes, isTimeFixed }: Brief, minRounds: number): number {
  if (focus || minutes < MINUTES_FOR_ALL_GROUPS) return MIN_ITEMS;
  const mayGrow = minRounds > MIN_ROUNDS && !isTimeFixed;
  return STRENGTH_GROUPS.length + Number(mayGrow && minutes >= MINUTES_FOR_SECOND_LEG_MOVE);
}

/** The brief's minutes, or more when time is not fixed and that buys rounds the circuit wants. */
function minutesToHold(
  wanted: Circuit,
  rest: RestRange,
  overheadSeconds: number,
  brief: Brief,
): number {
  const longest = brief.isTimeFixed
    ? brief.minutes
    : Math.min(MAX_MINUTES, brief.minutes * MAX_OVERRUN);
  for (let { rounds } = wanted; rounds > MIN_ROUNDS; rounds--) {
    const seconds = overheadSeconds + circuitSeconds({ ...wanted, rounds }, rest.least);
    const minutes = Math.round(seconds / MINUTE_SECONDS);
    // A second round nearly doubles a plan, but without it a short plan could never grow.
    const isSecondRound = rounds === MIN_ROUNDS + 1 && !brief.isTimeFixed;
    if (minutes <= longest || isSecondRound) return Math.max(brief.minutes, minutes);
  }
  return brief.minutes;
}

/** Builds a whole workout for the brief: warm-up, rounds and cool-down, fitted to the time. */
export function assemble(brief: Brief, design: Design = {}): Workout {
  const { given = [], minRounds = MIN_ROUNDS, maxRounds = MAX_ROUNDS } = design;
  const { difficulty, focus } = brief;
  const candidates = candidatesFor(brief);
  const spare = without(candidates, given).filter(
    ({ exercise }) => exercise.level === 1 && !isStrength(exercise),
  );

  // One move is set aside for each end first. When moves are few, the rounds get the rest.
  const opener = fillBookend('warmup', [], 1, spare, brief);
  const closer = fillBookend('cooldown', [], 1, without(spare, opener), brief);
  const line = lineUp(given, without(candidates, [...given, ...opener, ...closer]), brief);

  const minMoves = fewestMoves(brief, minRounds);
  const essentials = line.slice(0, minMoves);
  const rest = design.rest ?? restFor(essentials, brief);
  const overhead = GET_READY_SECONDS + bookendSeconds(brief.minutes);
  const minutes = minutesToHold({ moves: essentials, rounds: minRounds }, rest, overhead, brief);
  const usualRounds = 1 + EXTRA_ROUND_FROM[difficulty].filter((from) => minutes >= from).length;

  const { moves, rounds } = fitCircuit(line, {
    seconds: minutes * MINUTE_SECONDS - overhead,
    idealRounds: Math.min(maxRounds, Math.max(minRounds, usualRounds)),
    maxStrengthSets: (focus ? MAX_FOCUSED_SETS : MAX_STRENGTH_SETS)[difficulty],
    maxRounds,
    minMoves,
    rest,
    focus,
  });

  const left = without(spare, [...moves, ...opener, ...closer]);
  const warmup = fillBookend('warmup', opener, Infinity, left, brief);
  const cooldown = fillBookend('cooldown', closer, Infinity, without(left, warmup), brief);

  const items = [...warmup, ...inRoundOrder(moves), ...cooldown].map(({ item }) => item);
  return trimToTime({ rounds, difficulty, items }, minutes, rest);
}
