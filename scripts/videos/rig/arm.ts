// Solves the left arm.
import { Quaternion, Vector3 } from 'three';
import { smoothMax } from '../geometry/fields.ts';
import { about, align, compose, type Heading, ramp, rotation, vector } from '../geometry/space.ts';
import { bendToReach, crossFade, DOWN, type Hinge, solveWay, swing } from './limb.ts';
import type { Arm, GirdleAndGrip, HalfPose, Hand } from './pose.ts';
import {
  ALONG_ARM,
  BIND,
  BIND_PALM,
  bindSpan,
  carried,
  child,
  type Half,
  type Joint,
  MID_PALM,
} from './skeleton.ts';
import type { TrunkJoints } from './trunk.ts';

type ArmRotations = Record<'clavicle' | 'upper' | 'lower' | 'hand', Quaternion>;
type TrunkAndLeg = TrunkJoints & Pick<Half, 'thigh' | 'shin' | 'foot' | 'toes'>;

const INWARD = new Vector3(-1, 0, 0);
const PALM = vector(BIND_PALM);
const ELBOW: Hinge = {
  upper: bindSpan('upperArm', 'forearm'),
  lower: bindSpan('forearm', 'hand'),
  axis: PALM,
};
const ALONG = ELBOW.upper.clone().normalize();
const BIND_HEADING: Heading = [ALONG, PALM];
const HANGING = align(BIND_HEADING, [DOWN, INWARD]);
const KNUCKLE_AXIS = ALONG.clone().cross(PALM);
const THUMB_AT_REST = about(PALM, -14);
const TO_CLAVICLE = bindSpan('chest', 'clavicle');
const TO_SHOULDER = bindSpan('clavicle', 'upperArm');
const TO_MID_PALM = vector(MID_PALM).sub(vector(BIND.hand));
const ROOM: Joint = { position: new Vector3(), rotation: new Quaternion() };

/** A straight wrist points where the forearm does, which in turn depends on the wrist. */
const WRIST_PASSES = 4;

/** The collarbone rises and comes forward with the arm, or the shoulder would collapse overhead. */
function clavicleFor(
  chest: Joint,
  girdle: GirdleAndGrip,
  elevation: number,
  forward: number,
): Quaternion {
  const lift = 0.24 * smoothMax(0, elevation - 65, 40) - 6;
  return compose(chest.rotation, rotation(0, girdle.squeeze - 9 * forward, lift + girdle.shrug));
}

function byAngles(chest: Joint, girdle: GirdleAndGrip, arm: Arm): ArmRotations {
  const lifted = swing(arm);
  const upper = compose(chest.rotation, lifted);
  const lower = compose(upper, rotation(-arm.elbow));
  const hand = compose(lower, rotation(0, -arm.palmTurn, -arm.wristBend));
  const forward = DOWN.clone().applyQuaternion(lifted).z;
  return {
    clavicle: clavicleFor(chest, girdle, Math.hypot(arm.forward, arm.out), forward),
    upper: compose(upper, HANGING),
    lower: compose(lower, HANGING),
    hand: compose(hand, HANGING),
  };
}

/** `frame` takes the target's points and directions into the room. */
function byHand(chest: Joint, girdle: GirdleAndGrip, frame: Joint, target: Hand): ArmRotations {
  const midPalm = carried(frame, vector(target.at));
  const palm = vector(target.palm).applyQuaternion(frame.rotation);
  const fingers = vector(target.fingers).applyQuaternion(frame.rotation);
  const pole = vector(target.elbowTo).applyQuaternion(frame.rotation);
  const straightness = Math.max(0, 1 - fingers.length());

  const fromShoulder = midPalm.clone().sub(carried(chest, bindSpan('chest', 'upperArm')));
  const extent = fromShoulder
    .clone()
    .applyQuaternion(chest.rotation.clone().invert())
    .divideScalar(ALONG_ARM.knuckles);
  const clavicle = clavicleFor(chest, girdle, 65 + 100 * extent.y, extent.z);
  const shoulder = carried(child(chest, TO_CLAVICLE, clavicle), TO_SHOULDER);

  const solveWith = (forearm: Vector3) => {
    const hand = align(BIND_HEADING, [
      fingers.clone().addScaledVector(forearm, straightness),
      palm,
    ]);
    const wrist = midPalm.clone().sub(TO_MID_PALM.clone().applyQuaternion(hand));
    return { clavicle, hand, ...bendToReach(ELBOW, wrist.sub(shoulder), pole) };
  };
  let solved = solveWith(fromShoulder.normalize());
  for (let pass = 1; straightness > 0 && pass < WRIST_PASSES; pass++) {
    solved = solveWith(ALONG.clone().applyQuaternion(solved.lower));
  }
  return solved;
}

function frameOf(body: TrunkAndLeg, bone: keyof TrunkAndLeg): Joint {
  return child(body[bone], vector(BIND[bone]).negate(), body[bone].rotation);
}

/** Points the arm where `aim` does, while keeping the roll of `roll`. */
function withRollOf(roll: Quaternion, aim: Quaternion): Quaternion {
  const from = ALONG.clone().applyQuaternion(roll);
  const to = ALONG.clone().applyQuaternion(aim);
  return new Quaternion().setFromUnitVectors(from, to).multiply(roll);
}

function closeHand(hand: Joint, grip: number): Pick<Half, 'knuckles' | 'fingers' | 'thumb'> {
  const curled = (axis: Vector3, degrees: number) =>
    compose(hand.rotation, about(axis, grip * degrees));
  // The thumb closes last, so it stays on top of a rail that the fingers curl over.
  const thumb = compose(curled(ALONG, 75 * ramp(0.55, 0.9, grip)), THUMB_AT_REST);
  const knuckles = child(hand, bindSpan('hand', 'knuckles'), curled(KNUCKLE_AXIS, 68));
  return {
    knuckles,
    fingers: child(knuckles, bindSpan('knuckles', 'fingers'), curled(KNUCKLE_AXIS, 160)),
    thumb: child(hand, bindSpan('hand', 'thumb'), thumb),
  };
}

export function solveArm(body: TrunkAndLeg, pose: HalfPose): Omit<Half, keyof TrunkAndLeg> {
  const { chest } = body;
  const within = (frame: Joint) => (target: Hand) => byHand(chest, pose, frame, target);
  const { upper, lower, ...rotations } = crossFade([
    ...solveWay(pose.arm, (arm) => byAngles(chest, pose, arm)),
    ...solveWay(pose.carry, within(frameOf(body, 'chest'))),
    ...solveWay(pose.rest, within(frameOf(body, 'pelvis'))),
    ...solveWay(pose.lap, within(frameOf(body, 'thigh'))),
    ...solveWay(pose.reach, within(ROOM)),
    ...solveWay(pose.plant, within(ROOM)),
  ]);
  const clavicle = child(chest, TO_CLAVICLE, rotations.clavicle);
  const upperArm = child(clavicle, TO_SHOULDER, upper);
  const forearm = child(upperArm, ELBOW.upper, lower);
  const hand = child(forearm, ELBOW.lower, rotations.hand);
  return {
    clavicle,
    upperArm,
    forearm,
    hand,
    // Twist bones spread roll along the limb. Without them the shoulder and wrist wring to a point.
    deltoid: child(clavicle, TO_SHOULDER, withRollOf(clavicle.rotation, upper).slerp(upper, 0.2)),
    forearmTwist: child(
      forearm,
      bindSpan('forearm', 'forearmTwist'),
      withRollOf(hand.rotation, lower),
    ),
    ...closeHand(hand, pose.grip),
  };
}
