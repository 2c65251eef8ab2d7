import { space } from './tokens.ts';

const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_REACH = space.lg;

export interface Tap {
  controlId: string;
  atMs: number;
  x: number;
  y: number;
  /** A click knows its place in a run of clicks. A touch does not. */
  count?: number;
}

function isSecondOfDouble(first: Tap, second: Tap): boolean {
  if (second.count !== undefined) return second.count > 1;
  const distance = Math.hypot(second.x - first.x, second.y - first.y);
  return second.atMs - first.atMs < DOUBLE_TAP_MS && distance < DOUBLE_TAP_REACH;
}

/**
 * The first half of a double tap can put another control under the finger: Approve, the next
 * step's Continue, a different unit. The second half is then a stray. On the same control it counts.
 */
export function watchForStrayTaps(): (tap: Tap) => boolean {
  let last: Tap | undefined;

  return function isStray(tap) {
    if (last && last.controlId !== tap.controlId && isSecondOfDouble(last, tap)) return true;
    last = tap;
    return false;
  };
}
