import type { Move } from '../animation/move.ts';

/** The most telling moment of a move is the first key that states a coaching cue. */
export function posterPhase({ keys }: Move): number {
  return keys.find(({ change }) => change.expect)?.phase ?? 0;
}
