import { Vector3 } from 'three';
import { toward } from '../geometry/space.ts';
import { type Bone, SIDES, type Skeleton } from '../rig/skeleton.ts';

/** Shares of body mass on each side. Both sides hold the trunk, so each counts half of it. */
const SEGMENTS: [from: Bone, to: Bone, share: number][] = [
  ['pelvis', 'neck', 0.24],
  ['head', 'head', 0.04],
  ['thigh', 'shin', 0.11],
  ['shin', 'foot', 0.046],
  ['foot', 'toes', 0.014],
  ['upperArm', 'forearm', 0.028],
  ['forearm', 'hand', 0.022],
];
const MASS_ALONG_SEGMENT = 0.46;
const BEARINGS = Array.from({ length: 36 }, (_, i) => toward(i * 10, 0));

function centreOfMass(skeleton: Skeleton): Vector3 {
  const centre = new Vector3();
  for (const side of SIDES) {
    for (const [from, to, share] of SEGMENTS) {
      const half = skeleton[side];
      centre.addScaledVector(
        half[from].position.clone().lerp(half[to].position, MASS_ALONG_SEGMENT),
        share,
      );
    }
  }
  return centre;
}

/** How far her centre of mass lies outside the hull of her supports, seen from above. */
export function offBalance(skeleton: Skeleton, supports: Vector3[]): number {
  const centre = centreOfMass(skeleton);
  const overhangs = BEARINGS.map(
    (bearing) => centre.dot(bearing) - Math.max(...supports.map((point) => point.dot(bearing))),
  );
  return Math.max(...overhangs);
}
