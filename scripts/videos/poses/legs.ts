// Leg positions and footwork that several moves share.
import type { Change, HalfChange, Key } from '../animation/move.ts';
import { andBack, spread, START, timed } from '../animation/timing.ts';
import type { Foot, Leg } from '../rig/pose.ts';

export const HIP_WIDTH: Partial<Foot> = { at: [0.095, 0, 0], toeOut: 4 };
export const TOGETHER: Partial<Foot> = { at: [0.055, 0, 0], toeOut: 4 };
export const WIDE: Partial<Foot> = { at: [0.22, 0, 0], toeOut: 10 };

export const SEATED_TOGETHER: Partial<Foot> = { at: [0.075, 0, 0.17], toeOut: 2, kneeOut: 2 };
export const SEATED_WIDE: Partial<Foot> = { at: [0.23, 0, 0.16], toeOut: 18 };
export const SEATED_STEP_OUT: Partial<Foot> = {
  at: [0.41, 0, 0.09],
  toeOut: 40,
  kneeOut: 5,
  stride: 1,
};

/** The heel is a hair above the floor, which tells the checks that it is meant to slide. */
export const SEATED_HEEL_FORWARD: Partial<Foot> = { at: [0.135, 0.001, 0.46], toeLift: 32 };

export const KNEE_UP: HalfChange = { foot: { at: [0.06, 0.24, 0.22], heelLift: 22 } };

/** When she lies on her back. */
export const KNEE_OVER_HIP: Partial<Leg> = { forward: 86, turn: 0, knee: 90, point: 10 };

export const ON_RIGHT_FOOT: Change = { at: [-0.08, 0.876, 0.02] };
export const ON_LEFT_FOOT: Change = { at: [0.08, 0.876, 0.02] };

export const HINGED: Change = { at: [0, 0.84, -0.13], lean: 55, nod: -10 };

/** Shifts onto one foot, takes the other through the poses, and comes back the same way. */
function lift(shifted: Change, poses: Change[]): Key[] {
  const lifted = poses.map((pose) => ({ ...shifted, ...pose }));
  return andBack([...timed([0, START]), ...spread(0.16, 0.5, [shifted, ...lifted])]);
}

export function liftLeft(...poses: Change[]): Key[] {
  return lift(ON_RIGHT_FOOT, poses);
}

export function liftRight(...poses: Change[]): Key[] {
  return lift(ON_LEFT_FOOT, poses);
}
