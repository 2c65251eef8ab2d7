import type { Clock } from '#app/ports/Clock.ts';
import type { Pace } from '#core/pace.ts';

/** Short enough that a tap still feels instant, and long enough that waiting adds little. */
const WORK_BETWEEN_FRAMES_MS = 20;

export class Stopped extends Error {}

/** Lets the screen draw and take taps during long work, and ends that work once `signal` says so. */
export function screenPace(
  clock: Clock,
  signal: AbortSignal,
  onProgress: (share: number) => void,
): Pace {
  let restedAt = clock.now();
  let furthest = 0;

  return async (share) => {
    if (Math.abs(clock.now() - restedAt) >= WORK_BETWEEN_FRAMES_MS) {
      furthest = Math.max(furthest, share);
      onProgress(furthest);
      await new Promise((resolve) => setTimeout(resolve, 1));
      restedAt = clock.now();
    }
    if (signal.aborted) throw new Stopped();
  };
}
