import { findExercise } from '#core/catalog/catalog.ts';
import type { Exercise } from '#core/catalog/exercise.ts';
import { isOnFloor } from '#core/catalog/groups.ts';
import type { Side } from '#core/catalog/sides.ts';
import type { PlannedMove } from './plannedMoves.ts';
import { type Phase, PHASES, type PlanItem, type Workout } from './workout.ts';

export const MINUTE_SECONDS = 60;
export const GET_READY_SECONDS = 20;
export const SWITCH_SIDES_SECONDS = 5;
export const DEFAULT_REST_SECONDS = 25;
export const REST_STEP_SECONDS = 5;
/** The pause around each warm-up and cool-down move. */
export const CHANGEOVER_SECONDS = 10;
/** Added to the rest before a new round. */
export const ROUND_BREAK_SECONDS = 15;
/** Added to a rest in which the member gets down to the floor or up from it. */
export const FLOOR_TRANSFER_SECONDS = 20;

/** One stretch of a workout. A pause describes the work that follows it. */
export interface Segment {
  kind: 'getReady' | 'work' | 'switchSides' | 'rest';
  seconds: number;
  phase: Phase;
  /** Counted from 1. Null in the warm-up and cool-down. */
  round: number | null;
  itemIndex: number;
  item: PlanItem;
  exercise: Exercise;
  /** Null unless the move is done on each side. */
  side: Side | null;
  /** Each takes one loop of the clip. Null for a timed move. */
  reps: number | null;
}

/** A workout whose length has not been worked out yet. */
export type UntimedWorkout = Omit<Workout, 'totalMinutes'>;

interface WorkSet extends PlannedMove {
  itemIndex: number;
  round: number | null;
}

function sideSeconds({ item, exercise }: PlannedMove): number {
  return item.reps === undefined ? (item.seconds ?? 0) : item.reps * exercise.durationSec;
}

/** One set, with both sides and the switch between them. */
export function setSeconds(move: PlannedMove): number {
  const seconds = sideSeconds(move);
  return move.exercise.sides === 'each' ? 2 * seconds + SWITCH_SIDES_SECONDS : seconds;
}

function setsOf({ items, rounds }: UntimedWorkout): WorkSet[] {
  const sets: WorkSet[] = [];
  for (const phase of PHASES) {
    const isMain = phase === 'main';
    for (let round = 1; round <= (isMain ? rounds : 1); round++) {
      items.forEach((item, itemIndex) => {
        const exercise = item.phase === phase && findExercise(item.exerciseId);
        if (exercise) sets.push({ item, exercise, itemIndex, round: isMain ? round : null });
      });
    }
  }
  return sets;
}

function restBetween(last: WorkSet, next: WorkSet, restSeconds = DEFAULT_REST_SECONDS): number {
  const transfer =
    isOnFloor(last.exercise) === isOnFloor(next.exercise) ? 0 : FLOOR_TRANSFER_SECONDS;
  if (last.round === null || next.round === null) return CHANGEOVER_SECONDS + transfer;
  return restSeconds + transfer + (last.round === next.round ? 0 : ROUND_BREAK_SECONDS);
}

function segmentOf(
  set: WorkSet,
  kind: Segment['kind'],
  seconds: number,
  side: Segment['side'],
): Segment {
  const { item, exercise, itemIndex, round } = set;
  return {
    kind,
    seconds,
    phase: item.phase,
    round,
    itemIndex,
    item,
    exercise,
    side,
    reps: item.reps ?? null,
  };
}

/** What the player plays, and the one source of a plan's length. */
export function timelineOf(workout: UntimedWorkout): Segment[] {
  const segments: Segment[] = [];
  let last: WorkSet | undefined;

  for (const set of setsOf(workout)) {
    const side = set.exercise.sides === 'each' ? 'left' : null;
    const pause = last
      ? segmentOf(set, 'rest', restBetween(last, set, workout.restSeconds), side)
      : segmentOf(set, 'getReady', GET_READY_SECONDS, side);

    segments.push(pause, segmentOf(set, 'work', sideSeconds(set), side));
    if (side) {
      segments.push(
        segmentOf(set, 'switchSides', SWITCH_SIDES_SECONDS, 'right'),
        segmentOf(set, 'work', sideSeconds(set), 'right'),
      );
    }
    last = set;
  }
  return segments;
}

export function totalSeconds(workout: UntimedWorkout): number {
  return timelineOf(workout).reduce((sum, { seconds }) => sum + seconds, 0);
}

/** Sets `totalMinutes` from the timeline. */
export function timed(workout: UntimedWorkout): Workout {
  const totalMinutes = Math.max(1, Math.round(totalSeconds(workout) / MINUTE_SECONDS));
  return { ...workout, totalMinutes };
}
