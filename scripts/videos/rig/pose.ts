// The channels that describe a pose, each with its value when she stands at ease.
// In a limb's channels X means "outward", so one value serves both sides.
import type { Triple } from '../geometry/space.ts';
import type { Side } from './skeleton.ts';

const triple = (...values: Triple): Triple => values;

/**
 * The body point that `at` places and `lean` turns about. `standing` is the hips, lowered as far
 * as it takes for both feet to reach their marks. With `leftSide` and `rightSide` she is posed
 * upright by the hips and then laid on that side, so the plane X = 0 becomes the mat.
 */
export type Pivot = 'standing' | 'hips' | 'knees' | 'ankles' | 'shoulders' | `${Side}Side`;

export const TRUNK = {
  at: triple(0, 0.882, 0.02),
  /** The pelvis: forward, to her left about the vertical, and over to her right. */
  lean: 0,
  turn: 0,
  tilt: 0,
  /** The spine, in the same three directions. */
  curl: 0,
  twist: 0,
  sideBend: 0,
  /** The head against the chest, in the same three directions. */
  nod: 0,
  headTurn: 0,
  headTilt: 0,
};

/** A leg posed by where its foot is. */
export const FOOT = {
  /** The point of the sole under the ankle when the foot is flat. */
  at: triple(0.125, 0, 0),
  toeOut: 7,
  kneeOut: 5,
  heelLift: 0,
  toeLift: 0,
  /** While this passes from one whole number to the next, the foot lifts in the arc of a step. */
  stride: 0,
};

/** A leg posed by its angles against the pelvis. */
export const LEG = { forward: 0, out: 3, turn: 5, knee: 5, point: 0 };

/** An arm posed by its angles against the chest. */
export const ARM = {
  forward: 0,
  out: 16,
  /** Outward rotation of the upper arm. */
  turn: 0,
  elbow: 12,
  /** With the forearm held forward: 0 thumb up, 90 palm down, -90 palm up. */
  palmTurn: 0,
  /** Toward the palm. */
  wristBend: 0,
};

/** An arm posed by where its hand is. */
export const HAND = {
  /** The middle of the palm. */
  at: triple(0, 0, 0),
  palm: triple(-1, 0, 0),
  /** Where the fingers point. The shorter this is, the straighter the wrist stays. */
  fingers: triple(0, 0, 0),
  elbowTo: triple(0.4, -1, -0.6),
};

export const GIRDLE_AND_GRIP = {
  /** Degrees that the collarbone lifts and draws back. */
  shrug: 0,
  squeeze: 0,
  /** 0 flat, 1 closed round a handle. */
  grip: 0.2,
};

export type Trunk = typeof TRUNK;
export type Foot = typeof FOOT;
export type Leg = typeof LEG;
export type Arm = typeof ARM;
export type Hand = typeof HAND;
export type GirdleAndGrip = typeof GIRDLE_AND_GRIP;

/** The ways to pose a limb. A key uses one for each leg and one for each arm. */
export interface Ways {
  foot: Foot;
  leg: Leg;
  arm: Arm;
  /** The hand moves with the chest. Its target is given as if she stood upright. */
  carry: Hand;
  /** The hand moves with the pelvis, likewise. */
  rest: Hand;
  /** The hand moves with the thigh on its own side, likewise. */
  lap: Hand;
  /** The hand goes to a point in the room. */
  reach: Hand;
  /** The hand bears on a point of the floor, the wall or the chair. */
  plant: Hand;
}

/** Between keys that use different ways, each is solved and the results cross-fade. */
export interface Weighted<T> {
  weight: number;
  value: T;
}

export type HalfPose = GirdleAndGrip & { [Way in keyof Ways]: Weighted<Ways[Way]> | undefined };
export type Pose = { pivot: Pivot; trunk: Trunk } & Record<Side, HalfPose>;
