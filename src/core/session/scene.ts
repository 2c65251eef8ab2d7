import { sumOf } from '#core/lists.ts';
import { type Segment, timelineOf } from '#core/plan/timeline.ts';
import { SECOND_MS } from '#core/time/day.ts';
import { lengthMsOf, type Playback } from './playback.ts';

/** What the player shows and says at one moment. */
export interface Scene {
  segment: Segment;
  /** The next work, which in a pause is the work that the pause leads into. */
  nextWork: Segment | null;
  /** The next different move or side, whose clip should be loading. */
  nextClip: Segment | null;
  startsRound: boolean;
  isPaused: boolean;
  secondsPlayed: number;
  /** Rounded up, as a countdown is. */
  secondsLeft: number;
  /** The repetition under way, counted from 1. Null unless this is work counted in reps. */
  rep: number | null;
  /** How much of the whole workout is behind, from 0 to 1. */
  progress: number;
  /** The clock's reading at which this segment would have begun with no pauses. Null while paused. */
  startedAtMs: number | null;
}

function secondsIn(segments: Segment[]): number {
  return sumOf(segments, ({ seconds }) => seconds);
}

/** Null once the workout is finished. */
export function sceneOf(playback: Playback): Scene | null {
  const { workout, index, elapsedMs, clockMs } = playback;
  const timeline = timelineOf(workout);
  const [segment, ...ahead] = timeline.slice(index);
  if (!segment) return null;

  const secondsPlayed = elapsedMs / SECOND_MS;
  const secondsBehind =
    secondsIn(timeline.slice(0, index)) + Math.min(secondsPlayed, segment.seconds);
  const isCounted = segment.kind === 'work' && segment.reps !== null;
  const hasAnotherClip = ({ exercise, side }: Segment) =>
    exercise !== segment.exercise || side !== segment.side;

  return {
    segment,
    nextWork: ahead.find(({ kind }) => kind === 'work') ?? null,
    nextClip: ahead.find(hasAnotherClip) ?? null,
    startsRound: segment.round !== timeline[index - 1]?.round,
    isPaused: clockMs === null,
    secondsPlayed,
    secondsLeft: Math.ceil((lengthMsOf(segment, playback) - elapsedMs) / SECOND_MS),
    rep: isCounted ? Math.floor(secondsPlayed / segment.exercise.durationSec) + 1 : null,
    progress: secondsBehind / secondsIn(timeline),
    startedAtMs: clockMs === null ? null : clockMs - elapsedMs,
  };
}
