import { Vector3 } from 'three';
import { compose, rotation } from '../geometry/space.ts';
import { solveArm } from './arm.ts';
import { solveLeg } from './leg.ts';
import type { HalfPose, Pivot, Pose } from './pose.ts';
import {
  BIND,
  bySide,
  child,
  type Half,
  type Joint,
  mapBones,
  mirrored,
  type Skeleton,
} from './skeleton.ts';
import { solveTrunk, type TrunkJoints } from './trunk.ts';

/** Tips the upright pose over, with the hips near the middle of the room. */
const LYING: Partial<Record<Pivot, Joint>> = {
  leftSide: { position: new Vector3(-BIND.pelvis[1], 0, 0), rotation: rotation(0, 0, -90) },
  rightSide: { position: new Vector3(BIND.pelvis[1], 0, 0), rotation: rotation(0, 0, 90) },
};

function solveLeft(trunk: TrunkJoints, pose: HalfPose): Half {
  const body = { ...trunk, ...solveLeg(trunk.pelvis, pose) };
  return { ...body, ...solveArm(body, pose) };
}

/** The skeleton in the space of the pose's own targets. The right side is solved in a mirror. */
export function solveUpright(pose: Pose): Skeleton {
  const trunk = solveTrunk(pose);
  return {
    left: solveLeft(trunk, pose.left),
    right: mapBones(solveLeft(mapBones(trunk, mirrored), pose.right), mirrored),
  };
}

export function solve(pose: Pose): Skeleton {
  const skeleton = solveUpright(pose);
  const lying = LYING[pose.pivot];
  if (!lying) return skeleton;
  const layDown = (joint: Joint) =>
    child(lying, joint.position, compose(lying.rotation, joint.rotation));
  return bySide((side) => mapBones(skeleton[side], layDown));
}
