import { MINUTE_MS } from '#core/time/day.ts';

export const LONGEST_WAIT_MS = 5 * MINUTE_MS;

/** The wait before another try, which doubles with each failure in a row. */
export function backoffMs(failures: number, firstWaitMs: number): number {
  return Math.min(firstWaitMs * 2 ** (failures - 1), LONGEST_WAIT_MS);
}
