// Arm and hand positions that several moves share.
import type { Change, HalfChange } from '../animation/move.ts';
import type { Triple } from '../geometry/space.ts';
import { CHAIR } from '../props/chair.ts';

/** The palm is a little hollow, so its middle stays this far from what it presses on. */
const PALM_HOLLOW = 0.002;

export const ON_THIGH: HalfChange = {
  lap: {
    at: [0.145, 0.65, 0.094],
    palm: [-0.2, 0.15, -1],
    fingers: [-0.1, -1, -0.15],
    elbowTo: [0.7, 0.6, -0.6],
  },
  grip: 0.06,
};

export const ON_HIP: HalfChange = {
  rest: {
    at: [0.195, 1.01, 0.045],
    palm: [-1, -0.25, -0.25],
    fingers: [-0.15, -0.6, 0.8],
    elbowTo: [1, 0, -0.6],
  },
  grip: 0.22,
};

export const CROSSED_ON_CHEST: Change = {
  left: {
    carry: {
      at: [-0.09, 1.32, 0.125],
      palm: [0.3, -0.4, -1],
      fingers: [-0.7, 0.5, -0.55],
      elbowTo: [0.3, -0.8, 1],
    },
    squeeze: -10,
  },
  right: {
    carry: {
      at: [-0.08, 1.29, 0.18],
      palm: [0.3, -0.4, -1],
      fingers: [-0.7, 0.4, -0.65],
      elbowTo: [0.3, -0.7, 1],
    },
    squeeze: -14,
  },
};

/** Both hands round the top end of an upright dumbbell. */
export const GOBLET: HalfChange = {
  carry: {
    at: [0.05, 1.25, 0.23],
    palm: [-1, 0.1, 0],
    fingers: [-0.1, 0.5, 0.5],
    elbowTo: [0.5, -1, 0],
  },
  grip: 0.4,
};

export const FIST_AT_SHOULDER: HalfChange = {
  carry: { at: [0.25, 1.38, 0.19], elbowTo: [0.35, -1, 0.5] },
  grip: 1,
};

export const FIST_OVERHEAD: HalfChange = {
  carry: { at: [0.23, 1.92, 0.11], elbowTo: [0.8, -0.4, 0.7] },
};

export const WEIGHT_AT_SIDE: HalfChange = { arm: { forward: 2, out: 15, elbow: 8 }, grip: 1 };

/** Wide enough for a dumbbell to clear the seat. */
export const WEIGHT_BESIDE_SEAT: HalfChange = { arm: { forward: 2, out: 17, elbow: 8 }, grip: 1 };

export const ELBOW_BACK: HalfChange = {
  arm: { forward: -32, out: 20, turn: 8, elbow: 105, palmTurn: 0 },
  squeeze: 12,
};

export function flatOnMat(x: number, z: number, elbowTo: Triple): HalfChange {
  return {
    plant: { at: [x, PALM_HOLLOW, z], palm: [0, -1, 0], fingers: [0.1, -0.05, 1], elbowTo },
    grip: 0,
  };
}

export function flatOnWall([x, y, wallZ]: Triple, elbowTo: Triple): HalfChange {
  return {
    plant: { at: [x, y, wallZ - PALM_HOLLOW], palm: [0, 0, 1], fingers: [0, 1, 0.04], elbowTo },
    grip: 0,
  };
}

export function onChairBack(x: number, z: number, fingers: Triple, elbowTo: Triple): HalfChange {
  return {
    plant: { at: [x, CHAIR.backHeight + 0.007, z], palm: [0, -1, 0], fingers, elbowTo },
    grip: 0.55,
  };
}
