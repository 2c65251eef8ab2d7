import { Vector3 } from 'three';
import type { Change, JointAngle, Range } from '../animation/move.ts';
import { radToDeg } from '../geometry/space.ts';
import { type Half, type Joint, onSide, type Side, SIDES } from '../rig/skeleton.ts';
import type { Frame, Reading } from './fault.ts';

const JOINT_RANGES: Record<JointAngle, Range> = {
  knee: [0, 140],
  hip: [-20, 130],
  ankle: [-50, 30],
  shoulder: [0, 175],
  elbow: [0, 145],
  wrist: [0, 90],
  neck: [-40, 45],
};

const span = (from: Joint, to: Joint) => to.position.clone().sub(from.position);
const bend = (above: Joint, joint: Joint, below: Joint) =>
  radToDeg(span(above, joint).angleTo(span(joint, below)));

function pitch(parent: Joint, joint: Joint): number {
  const up = new Vector3(0, 1, 0).applyQuaternion(
    parent.rotation.clone().invert().multiply(joint.rotation),
  );
  return radToDeg(Math.atan2(up.z, up.y));
}

function anglesOf({
  pelvis,
  chest,
  head,
  upperArm,
  forearm,
  hand,
  knuckles,
  thigh,
  shin,
  foot,
}: Half): Record<JointAngle, number> {
  const downTheTrunk = new Vector3(0, -1, 0).applyQuaternion(chest.rotation);
  return {
    knee: bend(thigh, shin, foot),
    hip: -pitch(pelvis, thigh),
    ankle: -pitch(shin, foot),
    shoulder: radToDeg(span(upperArm, forearm).angleTo(downTheTrunk)),
    elbow: bend(upperArm, forearm, hand),
    wrist: bend(forearm, hand, knuckles),
    neck: pitch(chest, head),
  };
}

function* outOfRange(
  check: Reading['check'],
  { skeleton, seconds }: Frame,
  side: Side,
  ranges: Change['expect'],
): Generator<Reading> {
  for (const [joint, angle] of Object.entries(anglesOf(skeleton[side]))) {
    const [low, high] = ranges?.[joint as JointAngle] ?? [angle, angle];
    const subject = `${side} ${joint} at ${Math.round(angle)}° is outside ${low}..${high}`;
    yield { check, value: Math.max(low - angle, angle - high), subject, seconds };
  }
}

export function* jointRanges(frame: Frame): Generator<Reading> {
  for (const side of SIDES) yield* outOfRange('jointRange', frame, side, JOINT_RANGES);
}

export function cue(frame: Frame, side: Side, { expect }: Change): Generator<Reading> {
  return outOfRange('cue', frame, side, expect);
}

/** How far each knee falls inside the line from its hip to its ankle. */
export function* kneeCave({ pose, skeleton, seconds }: Frame): Generator<Reading> {
  for (const side of SIDES) {
    if (pose[side].foot?.weight !== 1) continue;
    const { thigh, shin, foot, toes } = skeleton[side];
    const offLine = span(thigh, shin).projectOnPlane(span(thigh, foot));
    const inward = onSide(side, [-1, 0, 0]).applyQuaternion(toes.rotation);
    yield { check: 'kneeCave', value: offLine.dot(inward), subject: `${side} knee`, seconds };
  }
}
