// Layers a stance, a starting pose and a key into one whole pose.
import {
  ARM,
  FOOT,
  GIRDLE_AND_GRIP,
  type GirdleAndGrip,
  HAND,
  LEG,
  TRUNK,
  type Trunk,
  type Ways,
} from '../rig/pose.ts';
import { bySide, type Side } from '../rig/skeleton.ts';
import type { Change, HalfChange, Key, Move } from './move.ts';

export interface KeyHalf {
  girdleAndGrip: GirdleAndGrip;
  /** Each of these holds exactly one way. */
  lower: Partial<Pick<Ways, 'foot' | 'leg'>>;
  upper: Partial<Omit<Ways, 'foot' | 'leg'>>;
}

export type KeyPose = { trunk: Trunk } & Record<Side, KeyHalf>;

const AT_EASE: KeyPose = {
  trunk: TRUNK,
  ...bySide(() => ({ girdleAndGrip: GIRDLE_AND_GRIP, lower: { foot: FOOT }, upper: { arm: ARM } })),
};

function changeLower(lower: KeyHalf['lower'], { foot, leg }: HalfChange): KeyHalf['lower'] {
  if (foot) return { foot: { ...FOOT, ...lower.foot, ...foot } };
  if (leg) return { leg: { ...LEG, ...lower.leg, ...leg } };
  return lower;
}

function changeUpper(
  upper: KeyHalf['upper'],
  { arm, carry, rest, lap, reach, plant }: HalfChange,
): KeyHalf['upper'] {
  if (arm) return { arm: { ...ARM, ...upper.arm, ...arm } };
  if (carry) return { carry: { ...HAND, ...upper.carry, ...carry } };
  if (rest) return { rest: { ...HAND, ...upper.rest, ...rest } };
  if (lap) return { lap: { ...HAND, ...upper.lap, ...lap } };
  if (reach) return { reach: { ...HAND, ...upper.reach, ...reach } };
  if (plant) return { plant: { ...HAND, ...upper.plant, ...plant } };
  return upper;
}

function changeHalf({ girdleAndGrip, lower, upper }: KeyHalf, change: HalfChange = {}): KeyHalf {
  const { shrug, squeeze, grip } = { ...girdleAndGrip, ...change };
  return {
    girdleAndGrip: { shrug, squeeze, grip },
    lower: changeLower(lower, change),
    upper: changeUpper(upper, change),
  };
}

function changePose(pose: KeyPose, change: Change = {}): KeyPose {
  const { both, left, right, expect: _cue, ...trunk } = change;
  return {
    trunk: { ...pose.trunk, ...trunk },
    left: changeHalf(changeHalf(pose.left, both), left),
    right: changeHalf(changeHalf(pose.right, both), right),
  };
}

function mirrorPose({ trunk, left, right }: KeyPose): KeyPose {
  const [x, y, z] = trunk.at;
  return {
    trunk: {
      ...trunk,
      at: [-x, y, z],
      turn: -trunk.turn,
      tilt: -trunk.tilt,
      twist: -trunk.twist,
      sideBend: -trunk.sideBend,
      headTurn: -trunk.headTurn,
      headTilt: -trunk.headTilt,
    },
    left: right,
    right: left,
  };
}

export function keyPose({ stance, start }: Move, { change, isMirrored }: Key): KeyPose {
  const pose = [stance.pose, start, change].reduce(changePose, AT_EASE);
  return isMirrored ? mirrorPose(pose) : pose;
}
