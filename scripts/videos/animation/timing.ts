// Ways to spread poses over a loop.
import { MathUtils } from 'three';
import type { Change, Key } from './move.ts';

/** The move's starting pose. */
export const START: Change = {};

const CIRCLE_KEYS = 12;

/** Keys at the given phases. */
export function timed(...keys: [phase: number, change: Change][]): Key[] {
  return keys.map(([phase, change]) => ({ phase, change }));
}

/** Plays keys from the first half of the loop, then plays them backward. */
export function andBack(keys: Key[]): Key[] {
  const returning = keys.filter(({ phase }) => phase > 0 && phase < 0.5).toReversed();
  return [...keys, ...returning.map((key) => ({ ...key, phase: 1 - key.phase }))];
}

/** Spaces poses evenly from one phase to another. */
export function spread(from: number, to: number, poses: Change[]): Key[] {
  return poses.map((change, i) => ({
    phase: MathUtils.lerp(from, to, i / (poses.length - 1)),
    change,
  }));
}

function outAndBack(leaves: number, arrives: number, poses: Change[]): Key[] {
  return andBack(spread(leaves, arrives, [START, ...poses]));
}

/** Out through the poses, a short pause at the last, and back the same way. */
export function repetition(...poses: Change[]): Key[] {
  return outAndBack(0.04, 0.45, poses);
}

/** Like a repetition, but stays at the last pose for nearly half the loop. */
export function linger(...poses: Change[]): Key[] {
  return outAndBack(0.02, 0.29, poses);
}

/** Out and back without a pause. With a small change, this is a hold that breathes. */
export function flow(...poses: Change[]): Key[] {
  return outAndBack(0, 0.5, poses);
}

/** Plays whole loops one after another within a single loop. */
export function inTurn(...loops: Key[][]): Key[] {
  return loops.flatMap((keys, i) =>
    keys.map((key) => ({ ...key, phase: (i + key.phase) / loops.length })),
  );
}

/** On her left, then on her right. The starting pose must be the same on both sides. */
export function alternate(keys: Key[]): Key[] {
  return inTurn(
    keys,
    keys.map((key) => ({ ...key, isMirrored: true })),
  );
}

/** Once round a circle, given the pose at each cosine and sine. */
export function circle(poseAt: (cos: number, sin: number) => Change): Key[] {
  return Array.from({ length: CIRCLE_KEYS }, (_, i) => {
    const angle = (2 * Math.PI * i) / CIRCLE_KEYS;
    return { phase: i / CIRCLE_KEYS, change: poseAt(Math.cos(angle), Math.sin(angle)) };
  });
}
