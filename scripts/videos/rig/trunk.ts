import { Vector3 } from 'three';
import { smoothMax } from '../geometry/fields.ts';
import { compose, rotation, vector } from '../geometry/space.ts';
import { hipToAnkle, STRAIGHT_LEG, THIGH_LENGTH } from './leg.ts';
import type { Foot, Pivot, Pose, Trunk } from './pose.ts';
import { bindSpan, carried, child, type Half, type Joint, mirrored } from './skeleton.ts';

export type TrunkJoints = Pick<Half, 'pelvis' | 'lumbar' | 'chest' | 'neck' | 'head'>;

/** The hips ease into their lowered height over this distance, so that they never jolt. */
const SETTLING = 0.012;

/** How much of a turn of the head happens at the base of the neck. */
const NECK_SHARE = 0.65;

function stackSpine(trunk: Trunk, hips: Vector3): TrunkJoints {
  const halfBend = rotation(trunk.curl / 2, trunk.twist / 2, trunk.sideBend / 2);
  const pelvis = { position: hips, rotation: rotation(trunk.lean, trunk.turn, trunk.tilt) };
  const lumbar = child(pelvis, bindSpan('pelvis', 'lumbar'), compose(pelvis.rotation, halfBend));
  const chest = child(lumbar, bindSpan('lumbar', 'chest'), compose(lumbar.rotation, halfBend));
  const gaze = compose(chest.rotation, rotation(trunk.nod, trunk.headTurn, trunk.headTilt));
  const neck = child(
    chest,
    bindSpan('chest', 'neck'),
    chest.rotation.clone().slerp(gaze, NECK_SHARE),
  );
  return { pelvis, lumbar, chest, neck, head: child(neck, bindSpan('neck', 'head'), gaze) };
}

function hipsToPivot(pivot: Pivot, trunk: Trunk): Vector3 {
  const { pelvis, neck } = stackSpine(trunk, new Vector3());
  if (pivot === 'shoulders') return neck.position;
  if (pivot === 'knees') return carried(pelvis, new Vector3(0, -THIGH_LENGTH, 0));
  if (pivot === 'ankles') return carried(pelvis, new Vector3(0, -STRAIGHT_LEG, 0));
  return pelvis.position;
}

/** How far the hips must come down for the left foot to reach its mark. */
function dropToReach(pelvis: Joint, foot: Foot | undefined): number {
  if (!foot) return -STRAIGHT_LEG;
  const { x, y, z } = hipToAnkle(pelvis, foot);
  return -y - Math.sqrt(Math.max(0, STRAIGHT_LEG ** 2 - x * x - z * z));
}

export function solveTrunk({ pivot, trunk, left, right }: Pose): TrunkJoints {
  const hips = vector(trunk.at).sub(hipsToPivot(pivot, trunk));
  if (pivot === 'standing') {
    const { pelvis } = stackSpine(trunk, hips);
    const forLeft = dropToReach(pelvis, left.foot?.value);
    const forRight = dropToReach(mirrored(pelvis), right.foot?.value);
    hips.y -= smoothMax(0, smoothMax(forLeft, forRight, SETTLING), SETTLING) - SETTLING / 4;
  }
  return stackSpine(trunk, hips);
}
