// Balls strung along the bones stand in for the body when the room is shaded.
import { MathUtils } from 'three';
import { pointsBetween, vector } from '../geometry/space.ts';
import type { Ball } from '../props/model.ts';
import { carried, type Half, type Joint, type Skeleton } from '../rig/skeleton.ts';

const ALONG_SOLE = [-0.025, 0.03, 0.085, 0.14];

function string(from: Joint, to: Joint, [first, last]: [number, number], count: number): Ball[] {
  return pointsBetween(from.position, to.position, count).map((centre, i) => ({
    centre,
    radius: MathUtils.lerp(first, last, (i + 0.5) / count),
  }));
}

function limbBalls({ thigh, shin, foot, upperArm, forearm, hand, fingers }: Half): Ball[] {
  return [
    ...string(thigh, shin, [0.1, 0.065], 3),
    ...string(shin, foot, [0.065, 0.04], 3),
    ...string(upperArm, forearm, [0.055, 0.045], 3),
    ...string(forearm, hand, [0.043, 0.028], 4),
    ...string(hand, fingers, [0.026, 0.02], 3),
    ...ALONG_SOLE.map((z) => ({ centre: carried(foot, vector([0, -0.055, z])), radius: 0.044 })),
  ];
}

export function bodyShadow({ left, right }: Skeleton): Ball[] {
  const { pelvis, neck, head } = left;
  return [
    ...string(pelvis, neck, [0.15, 0.12], 4),
    { centre: head.position, radius: 0.1 },
    { centre: carried(head, vector([0, 0.11, 0])), radius: 0.085 },
    ...limbBalls(left),
    ...limbBalls(right),
  ];
}
