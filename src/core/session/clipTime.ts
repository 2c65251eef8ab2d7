import { SECOND_MS } from '#core/time/day.ts';

/** Less than this is not seen, and a seek to mend it would be. */
const MAX_DRIFT_SECONDS = 0.5;

/** Where a looping clip should be, this long after its first repetition began. */
export function clipSecondsAt(elapsedMs: number, loopSeconds: number): number {
  return (Math.max(0, elapsedMs) / SECOND_MS) % loopSeconds;
}

/** A loop's end is next to its start, so the gap is measured the short way round. */
export function hasDrifted(shownSeconds: number, dueSeconds: number, loopSeconds: number): boolean {
  const gap = Math.abs(shownSeconds - dueSeconds);
  return Math.min(gap, loopSeconds - gap) > MAX_DRIFT_SECONDS;
}
