// Solves the left leg.
import { type Quaternion, Vector3 } from 'three';
import { align, compose, ramp, rotation, vector } from '../geometry/space.ts';
import { bendToReach, crossFade, DOWN, type Hinge, solveWay, swing } from './limb.ts';
import type { Foot, HalfPose, Leg } from './pose.ts';
import { BIND, bindSpan, carried, child, type Half, HEEL, type Joint } from './skeleton.ts';

type LegRotations = Record<'upper' | 'lower' | 'foot' | 'toes', Quaternion>;

const ACROSS = new Vector3(1, 0, 0);
const KNEE: Hinge = {
  upper: bindSpan('thigh', 'shin'),
  lower: bindSpan('shin', 'foot'),
  axis: ACROSS,
};
const HANGING = align([KNEE.upper, ACROSS], [DOWN, ACROSS]);
const TO_HIP = bindSpan('pelvis', 'thigh');
const TO_BALL = bindSpan('foot', 'toes');
const TO_HEEL = vector(HEEL).sub(vector(BIND.foot));
const STEP_HEIGHT = 0.045;

export const THIGH_LENGTH = KNEE.upper.length();

/** A little short of locked, since a knee at full stretch snaps. */
export const STRAIGHT_LEG = 0.997 * (THIGH_LENGTH + KNEE.lower.length());

/** How far the ankle moves when the foot pitches about a point of its sole. */
function rollAbout(point: Vector3, pitch: number): Vector3 {
  return point.clone().sub(point.clone().applyQuaternion(rotation(pitch)));
}

export function ankleOf({ at, toeOut, heelLift, toeLift, stride }: Foot): Vector3 {
  return new Vector3(0, BIND.foot[1] + STEP_HEIGHT * Math.abs(Math.sin(Math.PI * stride)), 0)
    .add(rollAbout(TO_BALL, heelLift))
    .add(rollAbout(TO_HEEL, -toeLift))
    .applyQuaternion(rotation(0, toeOut))
    .add(vector(at));
}

export function hipToAnkle(pelvis: Joint, foot: Foot): Vector3 {
  return ankleOf(foot).sub(carried(pelvis, TO_HIP));
}

/** The knee's hinge follows the foot, so the knee tracks over the toes. */
function byFoot(pelvis: Joint, target: Foot): LegRotations {
  const reach = hipToAnkle(pelvis, target);
  const hinge = ACROSS.clone().applyQuaternion(rotation(0, target.toeOut + target.kneeOut));
  const foot = rotation(target.heelLift - target.toeLift, target.toeOut);
  const airborne = ramp(0.02, 0.16, target.at[1]);
  return {
    ...bendToReach(KNEE, reach, reach.clone().cross(hinge)),
    foot,
    toes: rotation(-target.toeLift, target.toeOut).slerp(foot, airborne),
  };
}

function byAngles(pelvis: Joint, leg: Leg): LegRotations {
  const thigh = compose(pelvis.rotation, swing(leg));
  const shin = compose(thigh, rotation(leg.knee));
  const foot = compose(shin, rotation(leg.point));
  return {
    upper: compose(thigh, HANGING),
    lower: compose(shin, HANGING),
    foot,
    toes: foot.clone(),
  };
}

export function solveLeg(
  pelvis: Joint,
  pose: HalfPose,
): Pick<Half, 'thigh' | 'shin' | 'foot' | 'toes'> {
  const rotations = crossFade([
    ...solveWay(pose.foot, (foot) => byFoot(pelvis, foot)),
    ...solveWay(pose.leg, (leg) => byAngles(pelvis, leg)),
  ]);
  const thigh = child(pelvis, TO_HIP, rotations.upper);
  const shin = child(thigh, KNEE.upper, rotations.lower);
  const foot = child(shin, KNEE.lower, rotations.foot);
  return { thigh, shin, foot, toes: child(foot, TO_BALL, rotations.toes) };
}
