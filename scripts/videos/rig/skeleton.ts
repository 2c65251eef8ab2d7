// The bones, and where they lie in the bind pose: upright, arms 65° out, feet apart.
import { Quaternion, type Vector3 } from 'three';
import { degToRad, type Triple, vector } from '../geometry/space.ts';

export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];

const ARM_SIN = Math.sin(degToRad(65));
const ARM_COS = Math.cos(degToRad(65));
const SHOULDER: Triple = [0.168, 1.335, -0.02];

/** Distances down the arm from the shoulder. */
export const ALONG_ARM = { elbow: 0.28, wrist: 0.525, knuckles: 0.615, fingers: 0.652 };

/** Where the left palm faces in the bind pose. The elbow hinges about the same line. */
export const BIND_PALM: Triple = [-ARM_COS, -ARM_SIN, 0];

/**
 * Arm space: X toward the back of the hand, Y down the arm from the shoulder, Z toward the thumb.
 */
export function toArmSpace(x: number, y: number, z: number): Triple {
  const out = Math.abs(x) - SHOULDER[0];
  const up = y - SHOULDER[1];
  return [out * ARM_COS + up * ARM_SIN, out * ARM_SIN - up * ARM_COS, z - SHOULDER[2]];
}

function fromArmSpace(x: number, y: number, z: number): Triple {
  return [
    SHOULDER[0] + x * ARM_COS + y * ARM_SIN,
    SHOULDER[1] + x * ARM_SIN - y * ARM_COS,
    SHOULDER[2] + z,
  ];
}

/** The joint at which each bone of the trunk and the left side starts. */
export const BIND = {
  pelvis: [0, 0.88, 0],
  lumbar: [0, 1.02, -0.02],
  chest: [0, 1.16, -0.025],
  neck: [0, 1.4, -0.03],
  head: [0, 1.495, -0.015],
  clavicle: [0.03, 1.355, -0.02],
  deltoid: SHOULDER,
  upperArm: SHOULDER,
  forearm: fromArmSpace(0, ALONG_ARM.elbow, 0),
  forearmTwist: fromArmSpace(0, 0.42, 0),
  hand: fromArmSpace(0, ALONG_ARM.wrist, 0),
  knuckles: fromArmSpace(0, ALONG_ARM.knuckles, 0),
  fingers: fromArmSpace(0, ALONG_ARM.fingers, 0),
  thumb: fromArmSpace(0, 0.55, 0.016),
  thigh: [0.092, 0.88, 0],
  shin: [0.142, 0.485, 0],
  foot: [0.192, 0.09, 0],
  toes: [0.192, 0.015, 0.125],
} satisfies Record<string, Triple>;

export type Bone = keyof typeof BIND;
export const BONES = Object.keys(BIND) as Bone[];

/** Bind-pose points that meet the floor, the furniture or the equipment. */
export const HEEL: Triple = [0.192, 0.008, -0.058];
export const MID_PALM = fromArmSpace(-0.017, 0.575, 0);
export const INSIDE_FIST = fromArmSpace(-0.025, 0.604, 0);

/** A joint's place in the room, and its rotation away from the bind pose. */
export interface Joint {
  position: Vector3;
  rotation: Quaternion;
}

/** One side of the posed body. Both sides hold the same trunk. */
export type Half = Record<Bone, Joint>;
export type Skeleton = Record<Side, Half>;

export function bySide<T>(make: (side: Side) => T): Record<Side, T> {
  return { left: make('left'), right: make('right') };
}

export function mapBones<B extends Bone, From, To>(
  bones: Record<B, From>,
  convert: (value: From) => To,
): Record<B, To> {
  const entries = Object.entries<From>(bones).map(([bone, value]) => [bone, convert(value)]);
  return Object.fromEntries(entries) as Record<B, To>;
}

/** Turns a point on the left side into the matching point on `side`. */
export function onSide(side: Side, [x, y, z]: Triple): Vector3 {
  return vector([side === 'left' ? x : -x, y, z]);
}

export function mirrored({ position, rotation }: Joint): Joint {
  return {
    position: position.clone().setX(-position.x),
    rotation: new Quaternion(rotation.x, -rotation.y, -rotation.z, rotation.w),
  };
}

export function bindSpan(from: Bone, to: Bone): Vector3 {
  return vector(BIND[to]).sub(vector(BIND[from]));
}

/** Where a joint has taken a point that lay at `offset` from it in the bind pose. */
export function carried(joint: Joint, offset: Vector3): Vector3 {
  return offset.clone().applyQuaternion(joint.rotation).add(joint.position);
}

export function child(parent: Joint, offset: Vector3, rotation: Quaternion): Joint {
  return { position: carried(parent, offset), rotation };
}

/** A point that moves with one bone. `at` is its place on the left side in the bind pose. */
export interface Landmark {
  side: Side;
  bone: Bone;
  at: Triple;
}

export function locate(skeleton: Skeleton, { side, bone, at }: Landmark): Vector3 {
  return carried(skeleton[side][bone], onSide(side, at).sub(onSide(side, BIND[bone])));
}
