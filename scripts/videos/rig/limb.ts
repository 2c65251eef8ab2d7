// What arms and legs share.
import { type Quaternion, Vector3 } from 'three';
import { about, align, compose, rotation } from '../geometry/space.ts';
import type { Weighted } from './pose.ts';

/** Two bones and the axis of the joint between them, in the bind pose. */
export interface Hinge {
  upper: Vector3;
  lower: Vector3;
  axis: Vector3;
}

export interface Bent {
  upper: Quaternion;
  lower: Quaternion;
}

export const DOWN = new Vector3(0, -1, 0);

/** Two-bone inverse kinematics: spans `reach`, with the joint pushed toward `pole`. */
export function bendToReach(hinge: Hinge, reach: Vector3, pole: Vector3): Bent {
  const upperLength = hinge.upper.length();
  const lowerLength = hinge.lower.length();
  const distance = Math.min(reach.length(), upperLength + lowerLength - 1e-6);
  const along = reach.clone().normalize();
  const out = pole.clone().projectOnPlane(along).normalize();
  const toJoint = (upperLength ** 2 - lowerLength ** 2 + distance ** 2) / (2 * distance);
  const offLine = Math.sqrt(Math.max(0, upperLength ** 2 - toJoint ** 2));
  const upper = along.clone().multiplyScalar(toJoint).addScaledVector(out, offLine);
  const lower = along.clone().multiplyScalar(distance).sub(upper);
  const axis = out.cross(along);
  return {
    upper: align([hinge.upper, hinge.axis], [upper, axis]),
    lower: align([hinge.lower, hinge.axis], [lower, axis]),
  };
}

/** Lifts a hanging limb by the shortest arc, after turning it about its own length. */
export function swing({
  forward,
  out,
  turn,
}: Record<'forward' | 'out' | 'turn', number>): Quaternion {
  return compose(about(new Vector3(-forward, 0, out), Math.hypot(forward, out)), rotation(0, turn));
}

export function solveWay<T, Solved>(
  way: Weighted<T> | undefined,
  solve: (value: T) => Solved,
): Weighted<Solved>[] {
  return way && way.weight > 0 ? [{ weight: way.weight, value: solve(way.value) }] : [];
}

export function crossFade<Name extends string>(
  solutions: Weighted<Record<Name, Quaternion>>[],
): Record<Name, Quaternion> {
  const mixed = solutions.reduce((sum, next) => {
    const weight = sum.weight + next.weight;
    for (const name in sum.value) sum.value[name].slerp(next.value[name], next.weight / weight);
    return { weight, value: sum.value };
  });
  return mixed.value;
}
