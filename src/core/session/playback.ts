import { z } from 'zod';
import { type Segment, timelineOf } from '#core/plan/timeline.ts';
import { PHASES, type Workout, workoutSchema } from '#core/plan/workout.ts';
import { SECOND_MS } from '#core/time/day.ts';
import { logPlayed, workLogSchema } from './workDone.ts';

const MORE_REST_SECONDS = 15;
const MAX_EXTRA_REST_MS = 300 * SECOND_MS;
/** Back restarts a move that has run for longer than this, as a music player does. */
const RESTART_AFTER_MS = 3 * SECOND_MS;

/** A workout under way. Time comes only from clock readings, so a late tick loses none. */
export const playbackSchema = z.object({
  workout: workoutSchema,
  /** A place in the workout's timeline. One past the end when it is finished. */
  index: z.int().nonnegative(),
  elapsedMs: z.number().nonnegative(),
  extraRestMs: z.number().nonnegative(),
  /** The clock's reading when `elapsedMs` was true. Null while paused. */
  clockMs: z.number().nullable(),
  log: workLogSchema,
});
export type Playback = z.infer<typeof playbackSchema>;

export function newPlayback(workout: Workout): Playback {
  return { workout, index: 0, elapsedMs: 0, extraRestMs: 0, clockMs: null, log: {} };
}

export function lengthMsOf(segment: Segment, { extraRestMs }: Playback): number {
  return segment.seconds * SECOND_MS + extraRestMs;
}

function goTo(playback: Playback, index: number): Playback {
  return { ...playback, index, elapsedMs: 0, extraRestMs: 0 };
}

/** Plays up to `nowMs`, through as many segments as that takes. Every other change follows one. */
export function advance(playback: Playback, nowMs: number): Playback {
  if (playback.clockMs === null) return playback;

  // A clock that was set back costs no progress.
  let unplayedMs = Math.max(0, nowMs - playback.clockMs);
  let next: Playback = { ...playback, clockMs: nowMs };

  for (const segment of timelineOf(playback.workout).slice(playback.index)) {
    const elapsedMs = next.elapsedMs + unplayedMs;
    next = { ...next, elapsedMs, log: logPlayed(next.log, segment, elapsedMs) };
    unplayedMs = elapsedMs - lengthMsOf(segment, next);
    if (unplayedMs < 0) break;
    next = goTo(next, next.index + 1);
  }
  return next;
}

export function pause(playback: Playback): Playback {
  return { ...playback, clockMs: null };
}

export function resume(playback: Playback, nowMs: number): Playback {
  return { ...playback, clockMs: playback.clockMs ?? nowMs };
}

export function skip(playback: Playback): Playback {
  return goTo(playback, Math.min(playback.index + 1, timelineOf(playback.workout).length));
}

/** Goes to the start of this move, or of the one before it. */
export function back(playback: Playback): Playback {
  const { workout, index, elapsedMs } = playback;
  const behind = timelineOf(workout).slice(0, elapsedMs > RESTART_AFTER_MS ? index + 1 : index);
  const lastWork = behind.findLastIndex(({ kind }) => kind === 'work');
  return goTo(playback, Math.max(0, lastWork));
}

export function restLonger(playback: Playback): Playback {
  if (timelineOf(playback.workout)[playback.index]?.kind === 'work') return playback;
  const extraRestMs = playback.extraRestMs + MORE_REST_SECONDS * SECOND_MS;
  return { ...playback, extraRestMs: Math.min(extraRestMs, MAX_EXTRA_REST_MS) };
}

function compareRounds(a: Segment, b: Segment): number {
  return PHASES.indexOf(a.phase) - PHASES.indexOf(b.phase) || (a.round ?? 0) - (b.round ?? 0);
}

function isSameStretch(a: Segment, b: Segment): boolean {
  return (
    compareRounds(a, b) === 0 && a.exercise === b.exercise && a.kind === b.kind && a.side === b.side
  );
}

/**
 * Carries on in a workout whose moves were swapped or dropped. If the current move is gone, it
 * goes to the pause before the one that took its place, so that the member sees it first.
 */
export function changeWorkout(playback: Playback, workout: Workout): Playback {
  const before = timelineOf(playback.workout);
  const current = before[playback.index];
  if (!current || workout === playback.workout) return playback;

  const after = timelineOf(workout);
  const unchanged = after.findIndex((segment) => isSameStretch(segment, current));
  if (unchanged >= 0) {
    const moved = { ...playback, workout, index: unchanged };
    return after[unchanged]?.seconds === current.seconds ? moved : goTo(moved, unchanged);
  }

  // Dropped moves shift the rest forward. Repeating a move is better than missing one.
  const itemIndex = current.itemIndex - (playback.workout.items.length - workout.items.length);
  const successor = after.findIndex(
    (segment) => (compareRounds(segment, current) || segment.itemIndex - itemIndex) >= 0,
  );
  return goTo({ ...playback, workout }, successor >= 0 ? successor : after.length);
}
