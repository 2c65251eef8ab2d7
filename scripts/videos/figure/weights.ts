// Skin weights depend on position alone, so overlapping garments move together.
import type { Vector3 } from 'three';
import { ramp } from '../geometry/space.ts';
import { ALONG_ARM, type Bone, type Side, toArmSpace } from '../rig/skeleton.ts';
import type { Influence } from '../rig/skin.ts';
import { sleeves, trunk } from './body.ts';

function mix(from: Influence[], to: Influence[], share: number): Influence[] {
  const scaled = (influences: Influence[], factor: number) =>
    factor > 0
      ? influences.map((influence) => ({ ...influence, weight: influence.weight * factor }))
      : [];
  return [...scaled(from, 1 - share), ...scaled(to, share)];
}

/** Each bone in turn takes its share from all those before it. */
function chain(side: Side, root: Bone, handovers: [Bone, number][]): Influence[] {
  const only = (bone: Bone) => [{ side, bone, weight: 1 }];
  return handovers.reduce((sum, [bone, share]) => mix(sum, only(bone), share), only(root));
}

function spineWeights(side: Side, { x, y, z }: Vector3): Influence[] {
  return chain(side, 'pelvis', [
    ['lumbar', ramp(0.96, 1.1, y)],
    ['chest', ramp(1.08, 1.24, y)],
    ['clavicle', ramp(0.04, 0.17, Math.abs(x)) * ramp(1.23, 1.35, y)],
    ['neck', ramp(1.385, 1.45, y) * ramp(0.12, 0.07, Math.abs(x))],
    ['head', ramp(1.445, 1.495, y + 0.45 * z)],
  ]);
}

function legWeights(side: Side, { y, z }: Vector3): Influence[] {
  return chain(side, 'thigh', [
    ['shin', ramp(0.545, 0.425, y)],
    ['foot', ramp(0.14, 0.09, y)],
    ['toes', y < 0.1 ? ramp(0.1, 0.14, z) : 0],
  ]);
}

function armWeights(side: Side, { x, y, z }: Vector3): Influence[] {
  const [, along, thumbward] = toArmSpace(x, y, z);
  return chain(side, 'deltoid', [
    ['upperArm', ramp(0.03, 0.24, along)],
    ['forearm', ramp(-0.045, 0.045, along - ALONG_ARM.elbow)],
    ['forearmTwist', ramp(0.32, 0.5, along)],
    ['hand', ramp(-0.025, 0.02, along - ALONG_ARM.wrist)],
    ['knuckles', ramp(-0.014, 0.012, along - ALONG_ARM.knuckles)],
    ['fingers', ramp(-0.012, 0.012, along - ALONG_ARM.fingers)],
    ['thumb', ramp(0.53, 0.56, along) * ramp(0, 0.014, thumbward - 0.02 - (along - 0.55) * 0.35)],
  ]);
}

/**
 * Whatever is nearer the trunk than the sleeve stays behind, or a raised arm would drag the ribs
 * out.
 */
function armShare({ x, y, z }: Vector3): number {
  if (y < 1.08 || Math.abs(x) > 0.3) return ramp(0.27, 0.3, Math.abs(x));
  const [, along] = toArmSpace(x, y, z);
  return ramp(-0.05, 0.05, along) * ramp(-0.045, 0.04, trunk(x, y, z) - sleeves(x, y, z));
}

function legShare({ y, z }: Vector3): number {
  const behind = ramp(0.03, -0.1, z);
  return ramp(0.97, 0.8 - 0.04 * behind, y + 0.03 * behind);
}

export function influencesAt(point: Vector3): Influence[] {
  const side = point.x >= 0 ? 'left' : 'right';
  const crotch = 0.004 + 0.06 * ramp(0.74, 0.88, point.y);
  const legs = mix(
    legWeights('right', point),
    legWeights('left', point),
    ramp(-crotch, crotch, point.x),
  );
  const body = mix(spineWeights(side, point), legs, legShare(point));
  return mix(body, armWeights(side, point), armShare(point)).sort((a, b) => b.weight - a.weight);
}
