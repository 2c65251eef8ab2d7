// Where moves start from.
import type { Change, HalfChange, Stance } from '../animation/move.ts';
import { CHAIR } from '../props/chair.ts';
import { ankleOf } from '../rig/leg.ts';
import { FOOT } from '../rig/pose.ts';
import { flatOnMat, ON_THIGH, onChairBack } from './hands.ts';

/** How far from her midline the back of the chair stands when she holds it. */
const CHAIR_AHEAD = 0.42;
const CHAIR_BESIDE = 0.45;

/** The rail lies under her knuckles, so that her fingers close over it. */
const PALM_TO_RAIL = 0.022;

const INCLINE_SEAT_EDGE = 0.37;

export const STANDING: Stance = { pivot: 'standing', furniture: [], pose: {} };

export const SEATED: Stance = {
  pivot: 'hips',
  furniture: [{ kind: 'chair', z: -0.04 }],
  pose: { at: [0, 0.548, -0.2], both: { ...ON_THIGH, foot: { at: [0.135, 0, 0.17] } } },
};

/** At the front of the seat, where a leg can lengthen to the floor. */
export const PERCHED: Stance = { ...SEATED, furniture: [{ kind: 'chair', z: -0.105 }] };

export const BEHIND_CHAIR: Stance = {
  pivot: 'standing',
  furniture: [{ kind: 'chair', z: CHAIR_AHEAD - CHAIR.backZ }],
  pose: {
    lean: 4,
    nod: -3,
    both: {
      ...onChairBack(0.16, CHAIR_AHEAD - PALM_TO_RAIL, [0, -0.3, 1], [1, -0.3, -0.2]),
      foot: { at: [0.1, 0, 0], toeOut: 4 },
    },
  },
};

/** The chair is on her right, turned away from her. */
export const BESIDE_CHAIR: Stance = {
  pivot: 'standing',
  furniture: [{ kind: 'chair', x: CHAIR.backZ - CHAIR_BESIDE, z: 0.2, turn: -90 }],
  pose: {
    both: { foot: { at: [0.1, 0, 0], toeOut: 4 } },
    right: onChairBack(CHAIR_BESIDE - PALM_TO_RAIL, 0.17, [1, -0.3, 0.3], [0.2, -0.6, -1]),
  },
};

export const SUPINE: Stance = {
  pivot: 'shoulders',
  furniture: [{ kind: 'mat', z: -0.06 }],
  pose: {
    at: [0, 0.08, -0.52],
    lean: -93.5,
    curl: 2,
    nod: -2,
    both: { ...flatOnMat(0.31, 0.085, [1, -0.1, 0]), foot: { at: [0.125, 0, 0.42], toeOut: 4 } },
  },
};

export const PRONE: Stance = {
  pivot: 'hips',
  furniture: [{ kind: 'mat' }],
  pose: {
    at: [0, 0.126, 0.09],
    lean: 90,
    both: { leg: { forward: 9, out: 2, turn: 0, knee: 12, point: 48 } },
  },
};

export const ALL_FOURS: Stance = {
  pivot: 'hips',
  furniture: [{ kind: 'mat' }],
  pose: {
    at: [0, 0.452, 0],
    lean: 79,
    nod: -6,
    both: {
      ...flatOnMat(0.18, 0.51, [0.3, 0, -1]),
      foot: { at: [0.11, 0, -0.57], toeOut: 0, kneeOut: 0, heelLift: 82 },
    },
  },
};

/** One line from head to heels, for a stance that pivots at the ankles. */
export function straightBody(footZ: number, heelLift: number, hands: HalfChange): Change {
  const foot = { ...FOOT, at: [0.11, 0, footZ] as const, toeOut: 2, heelLift };
  const { y, z } = ankleOf(foot);
  return { at: [0, y, z], both: { ...hands, foot } };
}

const ON_SIDE_OF_SEAT: HalfChange = {
  plant: {
    at: [0.212, CHAIR.seatHeight + 0.002, INCLINE_SEAT_EDGE + 0.07],
    palm: [0, -1, 0],
    fingers: [1, 0, 0.7],
    elbowTo: [0.5, 0, -1],
  },
  grip: 0.3,
};

/** Leaning on the seat of a chair that stands against the wall. */
export const INCLINED_ON_CHAIR: Stance = {
  pivot: 'ankles',
  furniture: [
    { kind: 'chair', z: INCLINE_SEAT_EDGE, turn: 180 },
    { kind: 'wall', z: INCLINE_SEAT_EDGE + CHAIR.depth + 0.01 },
  ],
  pose: straightBody(-0.68, 42, ON_SIDE_OF_SEAT),
};
