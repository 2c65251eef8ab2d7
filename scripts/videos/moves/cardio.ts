import type { Change, HalfChange, Moves } from '../animation/move.ts';
import { alternate, andBack, flow, inTurn, START, timed } from '../animation/timing.ts';
import { ON_HIP } from '../poses/hands.ts';
import {
  HIP_WIDTH,
  KNEE_UP,
  SEATED_HEEL_FORWARD,
  SEATED_STEP_OUT,
  SEATED_TOGETHER,
  TOGETHER,
  WIDE,
} from '../poses/legs.ts';
import { BESIDE_CHAIR, PERCHED, SEATED, STANDING } from '../poses/stances.ts';

const KNEES_SOFT: Change = { at: [0, 0.865, 0.01], lean: 3 };

const READY_TO_SWING: HalfChange = { arm: { forward: 6, out: 17, elbow: 85 }, grip: 0.95 };
const SWUNG_FORWARD: HalfChange = { arm: { forward: 34, out: 13 } };
const SWUNG_BACK: HalfChange = { arm: { forward: -24, elbow: 98 } };

const HEEL_DIG: HalfChange = { foot: { at: [0.07, 0, 0.3], toeLift: 33, stride: 1 } };

const GUARD: HalfChange = {
  carry: { at: [0.11, 1.36, 0.24], palm: [-1, 0, -0.3], elbowTo: [0.4, -1, 0] },
  grip: 1,
};
const PUNCH: Change = {
  twist: -12,
  headTurn: 10,
  left: { carry: { at: [0.2, 1.28, 0.548], palm: [-0.3, -1, 0], elbowTo: [1, -0.8, 0] } },
  expect: { elbow: [10, 40] },
};

/** An arm on its way out and up to the side. The palm turns forward as it rises. */
function swept(out: number): HalfChange {
  return { arm: { forward: out * 0.15, out, turn: out * 0.6, elbow: 14 }, grip: 0.1 };
}

/** One moment of a jumping jack. */
function jack(hipHeight: number, footOut: number, stride: number, armsOut: number): Change {
  return {
    at: [0, hipHeight, 0.02],
    both: { ...swept(armsOut), foot: { at: [footOut, 0, 0], toeOut: 4 + 10 * stride, stride } },
  };
}

export const CARDIO: Moves = {
  'seated-march': {
    stance: SEATED,
    start: { both: READY_TO_SWING },
    keys: alternate(
      flow({
        left: { ...SWUNG_BACK, foot: { at: [0.125, 0.1, 0.17], heelLift: 10 } },
        right: SWUNG_FORWARD,
        expect: { hip: [92, 115] },
      }),
    ),
    camera: { yaw: 52 },
  },
  'seated-heel-tap': {
    stance: PERCHED,
    keys: alternate(
      flow({
        left: { foot: { ...SEATED_HEEL_FORWARD, at: [0.135, 0, 0.42], stride: 1 } },
        expect: { knee: [25, 55] },
      }),
    ),
    camera: { yaw: 50 },
  },
  'seated-arm-swing': {
    stance: SEATED,
    start: { both: READY_TO_SWING },
    keys: alternate(
      flow({
        left: { arm: { forward: 48, out: 13 } },
        right: SWUNG_BACK,
        expect: { elbow: [75, 100] },
      }),
    ),
    camera: { yaw: 62 },
  },
  'seated-punch': {
    stance: SEATED,
    start: { both: GUARD },
    keys: alternate(flow(PUNCH)),
    camera: { yaw: 50 },
  },
  'seated-jack': {
    stance: PERCHED,
    start: { both: { ...swept(27), foot: SEATED_TOGETHER } },
    keys: alternate(
      flow({ both: swept(125), left: { foot: SEATED_STEP_OUT }, expect: { shoulder: [120, 150] } }),
    ),
    camera: { yaw: 16 },
  },
  'standing-march': {
    stance: STANDING,
    start: { ...KNEES_SOFT, both: { ...READY_TO_SWING, foot: TOGETHER } },
    keys: alternate(
      flow({
        at: [-0.055, 0.872, 0],
        left: { ...KNEE_UP, ...SWUNG_BACK },
        right: SWUNG_FORWARD,
        expect: { hip: [60, 90] },
      }),
    ),
    camera: { yaw: 60 },
  },
  'standing-heel-dig': {
    stance: BESIDE_CHAIR,
    start: { ...KNEES_SOFT, both: { foot: TOGETHER }, left: ON_HIP },
    keys: inTurn(
      flow({ at: [-0.06, 0.85, -0.035], lean: 5, left: HEEL_DIG, expect: { knee: [0, 35] } }),
      flow({ at: [0.06, 0.85, -0.035], lean: 5, right: HEEL_DIG }),
    ),
    camera: { yaw: 70 },
  },
  'side-step-touch': {
    stance: STANDING,
    start: { ...KNEES_SOFT, both: { foot: TOGETHER } },
    keys: alternate(
      flow({
        at: [-0.07, 0.83, 0],
        lean: 6,
        both: { arm: { out: 42 } },
        left: { foot: { at: [0.32, 0, -0.02], heelLift: 22, stride: 1 } },
        expect: { knee: [0, 35] },
      }),
    ),
    camera: { yaw: 14 },
  },
  'back-tap-and-reach': {
    stance: STANDING,
    start: { ...KNEES_SOFT, both: { arm: { elbow: 40 }, foot: TOGETHER } },
    keys: alternate(
      flow({
        at: [-0.045, 0.84, -0.02],
        lean: 12,
        nod: -8,
        both: { arm: { forward: 72, out: 10, elbow: 16 } },
        left: { foot: { at: [0.08, 0, -0.42], heelLift: 38, stride: 1 } },
        expect: { shoulder: [55, 88] },
      }),
    ),
    camera: { yaw: 66 },
  },
  'sway-and-swing': {
    stance: STANDING,
    start: { at: [0, 0.835, 0], lean: 4, both: { arm: { forward: 30, elbow: 30 }, foot: WIDE } },
    keys: alternate(
      flow({
        at: [0.11, 0.85, 0.01],
        left: { arm: { forward: 24, out: 62 } },
        right: { arm: { forward: 56, out: -26, turn: -60, elbow: 45 }, foot: { heelLift: 20 } },
        expect: { shoulder: [45, 85] },
      }),
    ),
    camera: { yaw: 12 },
  },
  'standing-punch': {
    stance: STANDING,
    start: { at: [0, 0.85, 0], lean: 4, both: { ...GUARD, foot: WIDE } },
    keys: alternate(flow({ ...PUNCH, twist: -26, headTurn: 18 })),
    camera: { yaw: 42 },
  },
  'step-jack': {
    stance: STANDING,
    start: { at: [0, 0.872, 0.02], both: { ...swept(27), foot: TOGETHER } },
    keys: alternate(
      flow({
        at: [-0.07, 0.825, 0.01],
        both: swept(128),
        left: { foot: { at: [0.31, 0, 0], heelLift: 14, stride: 1 } },
        expect: { shoulder: [125, 155] },
      }),
    ),
    camera: { yaw: 14 },
  },
  'knee-drive': {
    stance: STANDING,
    start: {
      at: [-0.08, 0.85, 0],
      lean: 12,
      nod: -8,
      both: { foot: HIP_WIDTH, arm: { forward: 118, out: 14, elbow: 18 }, grip: 0.15 },
      left: { foot: { at: [0.08, 0, -0.42], heelLift: 42 } },
    },
    keys: flow(
      {
        at: [-0.08, 0.86, 0],
        lean: 8,
        both: { arm: { forward: 85, elbow: 55, turn: -10 } },
        left: { foot: { at: [0.06, 0.1, -0.1], heelLift: 38 } },
      },
      {
        at: [-0.08, 0.868, 0],
        lean: 4,
        nod: 0,
        both: { arm: { forward: 24, out: 12, elbow: 55, turn: -20 } },
        left: { foot: { at: [0.04, 0.3, 0.2], heelLift: 28 } },
        expect: { hip: [75, 100] },
      },
    ),
    camera: { yaw: 62 },
  },
  'jumping-jack': {
    stance: STANDING,
    start: jack(0.872, 0.07, 0, 16),
    keys: andBack(
      timed(
        [0, START],
        [0.11, jack(0.825, 0.07, 0, 28)],
        [0.185, jack(0.872, 0.07, 0, 56)],
        [0.25, jack(0.912, 0.15, 0.5, 84)],
        [0.315, jack(0.862, 0.23, 1, 112)],
        [0.39, jack(0.815, 0.23, 1, 138)],
        [0.5, { ...jack(0.85, 0.23, 1, 150), expect: { shoulder: [140, 165] } }],
      ),
    ),
    camera: { yaw: 14 },
  },
};
