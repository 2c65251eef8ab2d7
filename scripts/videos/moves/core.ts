import type { Change, HalfChange, Moves } from '../animation/move.ts';
import { alternate, flow, inTurn, repetition } from '../animation/timing.ts';
import { GOBLET_DUMBBELL, LEFT_DUMBBELL } from '../poses/gear.ts';
import {
  CROSSED_ON_CHEST,
  flatOnMat,
  flatOnWall,
  GOBLET,
  ON_HIP,
  WEIGHT_AT_SIDE,
} from '../poses/hands.ts';
import {
  HIP_WIDTH,
  KNEE_OVER_HIP,
  KNEE_UP,
  liftLeft,
  liftRight,
  SEATED_HEEL_FORWARD,
} from '../poses/legs.ts';
import {
  ALL_FOURS,
  INCLINED_ON_CHAIR,
  PERCHED,
  SEATED,
  STANDING,
  straightBody,
  SUPINE,
} from '../poses/stances.ts';

const PLANK_BREATH = flow({ curl: -1, nod: -6, both: { squeeze: -2 }, expect: { hip: [-8, 10] } });

const LEG_REACHED_BACK: Change = {
  left: { leg: { forward: -6, out: 1, turn: 0, knee: 8, point: 40 } },
  expect: { hip: [-12, 10], knee: [0, 20] },
};

const BESIDE_EAR: HalfChange = {
  carry: {
    at: [0.155, 1.51, 0.03],
    palm: [-0.8, -0.5, 0],
    fingers: [-0.4, 0.6, -0.15],
    elbowTo: [1, -0.3, 0.5],
  },
  grip: 0.25,
};

const HOLDING_SUITCASE: Change = { both: { foot: HIP_WIDTH }, left: WEIGHT_AT_SIDE, right: ON_HIP };

export const CORE: Moves = {
  'seated-opposite-reach': {
    stance: PERCHED,
    keys: alternate(
      repetition({
        left: { foot: SEATED_HEEL_FORWARD },
        right: { arm: { forward: 78, out: 5, elbow: 8, palmTurn: 40 } },
        expect: { knee: [10, 40] },
      }),
    ),
    camera: { yaw: 52 },
  },
  'seated-side-bend': {
    stance: SEATED,
    start: { both: { arm: { out: 16, elbow: 6 }, grip: 0.1 } },
    keys: alternate(
      repetition({
        sideBend: -24,
        tilt: -2,
        left: { arm: { out: 28 } },
        right: { arm: { out: 10 } },
        expect: { elbow: [0, 15] },
      }),
    ),
    camera: { yaw: 12 },
  },
  'seated-lean-back': {
    stance: PERCHED,
    start: CROSSED_ON_CHEST,
    keys: repetition({ lean: -20, nod: 8, expect: { hip: [50, 70] } }),
    camera: { yaw: 72 },
  },
  'seated-dumbbell-reach': {
    stance: PERCHED,
    equipment: GOBLET_DUMBBELL,
    start: { both: GOBLET },
    keys: repetition({
      both: { carry: { at: [0.05, 1.2, 0.52], fingers: [-0.1, 0.1, 0.5] } },
      expect: { elbow: [10, 50], shoulder: [40, 85] },
    }),
    camera: { yaw: 62 },
  },
  'seated-cross-crunch': {
    stance: PERCHED,
    start: { both: BESIDE_EAR },
    keys: alternate(
      repetition({
        twist: 38,
        curl: 22,
        nod: -4,
        left: { foot: { at: [0.1, 0.13, 0.15], heelLift: 15 } },
        expect: { hip: [100, 125] },
      }),
    ),
    camera: { yaw: -6, pitch: 10 },
  },
  'standing-cross-crunch': {
    stance: STANDING,
    start: {
      both: {
        foot: HIP_WIDTH,
        reach: { at: [0.22, 1.3, 0.27], palm: [-0.7, -0.3, 0.6], elbowTo: [0.6, -1, 0] },
      },
    },
    keys: alternate(
      liftLeft({
        twist: 24,
        curl: 16,
        left: { foot: { at: [0.02, 0.34, 0.26], heelLift: 22 }, reach: { at: [0.24, 1.28, 0.22] } },
        right: {
          reach: {
            at: [-0.02, 0.95, 0.35],
            palm: [0, -1, 0],
            fingers: [-0.4, 0, 0.4],
            elbowTo: [1, -0.3, 0.2],
          },
        },
        expect: { hip: [75, 100] },
      }),
    ),
    camera: { yaw: -52 },
  },
  'suitcase-hold': {
    stance: STANDING,
    equipment: LEFT_DUMBBELL,
    start: HOLDING_SUITCASE,
    keys: flow({ curl: -2, both: { squeeze: 3 }, expect: { elbow: [0, 15] } }),
    camera: { yaw: 24 },
  },
  'suitcase-march': {
    stance: STANDING,
    equipment: LEFT_DUMBBELL,
    start: HOLDING_SUITCASE,
    keys: inTurn(
      liftLeft({ left: KNEE_UP, expect: { hip: [60, 90] } }),
      liftRight({ right: KNEE_UP }),
    ),
    camera: { yaw: 30 },
  },
  'wall-plank': {
    stance: {
      pivot: 'ankles',
      furniture: [{ kind: 'wall', z: 0.68 }],
      pose: straightBody(0, 0, flatOnWall([0.16, 1.49, 0.68], [0, -1, 0.6])),
    },
    start: { lean: 17.5, nod: -4 },
    keys: PLANK_BREATH,
    camera: { yaw: 104 },
  },
  'chair-plank': {
    stance: INCLINED_ON_CHAIR,
    start: { lean: 48.8, nod: -4 },
    keys: PLANK_BREATH,
    camera: { yaw: 100 },
  },
  'side-plank': {
    stance: {
      pivot: 'leftSide',
      furniture: [{ kind: 'mat', x: 0.15, z: -0.08, turn: 90 }],
      pose: {
        at: [-0.289, 0.88, 0],
        tilt: 24.4,
        both: { leg: { out: 0, turn: 0, knee: 100, point: 36 } },
        left: {
          plant: {
            at: [-0.002, 1.35, 0.275],
            palm: [1, 0, 0],
            fingers: [0.05, 0, 1],
            elbowTo: [1, 0, -1],
          },
          grip: 0,
        },
        right: { ...ON_HIP, leg: { out: -8, turn: 0 } },
      },
    },
    keys: flow({
      curl: -1,
      nod: -2,
      right: { shrug: 3 },
      expect: { hip: [-8, 10], elbow: [75, 105] },
    }),
    camera: { yaw: -36, pitch: 14 },
  },
  'forearm-plank': {
    stance: {
      pivot: 'ankles',
      furniture: [{ kind: 'mat', z: 0.06 }],
      pose: straightBody(-0.86, 72, flatOnMat(0.13, 0.81, [0.1, -1, -0.6])),
    },
    start: { lean: 82.8, nod: -4 },
    keys: PLANK_BREATH,
    camera: { yaw: 74, pitch: 12 },
  },
  'all-fours-leg-reach': {
    stance: ALL_FOURS,
    keys: repetition(LEG_REACHED_BACK),
    camera: { yaw: 74, pitch: 12 },
  },
  'lying-heel-slide': {
    stance: SUPINE,
    keys: alternate(
      repetition({
        left: { foot: { at: [0.125, 0.001, 0.88], toeLift: 64 } },
        expect: { knee: [10, 45] },
      }),
    ),
    camera: { yaw: 76, pitch: 16 },
  },
  'lying-march': {
    stance: SUPINE,
    keys: alternate(repetition({ left: { leg: KNEE_OVER_HIP }, expect: { hip: [80, 95] } })),
    camera: { yaw: 76, pitch: 16 },
  },
  'dead-bug': {
    stance: SUPINE,
    start: {
      both: {
        leg: KNEE_OVER_HIP,
        arm: { forward: 88, out: 4, elbow: 6 },
        grip: 0.1,
      },
    },
    keys: alternate(
      repetition({
        left: { leg: { forward: 23, knee: 56, point: 0 } },
        right: { arm: { forward: 160, out: 14 } },
        expect: { hip: [10, 40] },
      }),
    ),
    camera: { yaw: 72, pitch: 18 },
  },
  'bird-dog': {
    stance: ALL_FOURS,
    keys: alternate(
      repetition({
        ...LEG_REACHED_BACK,
        right: { arm: { forward: 165, out: 14, elbow: 6, palmTurn: 50 } },
      }),
    ),
    camera: { yaw: 74, pitch: 12 },
  },
};
