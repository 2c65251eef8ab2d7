import type { Change, HalfChange, Key, Moves } from '../animation/move.ts';
import { alternate, andBack, repetition, START, timed } from '../animation/timing.ts';
import { BAND_ROUND_THIGHS, BAND_UNDER_FEET, TWO_DUMBBELLS } from '../poses/gear.ts';
import { CROSSED_ON_CHEST, ON_HIP, WEIGHT_AT_SIDE } from '../poses/hands.ts';
import {
  HINGED,
  HIP_WIDTH,
  liftLeft,
  ON_RIGHT_FOOT,
  SEATED_HEEL_FORWARD,
  SEATED_WIDE,
} from '../poses/legs.ts';
import { BEHIND_CHAIR, BESIDE_CHAIR, PERCHED, SEATED, STANDING, SUPINE } from '../poses/stances.ts';

const BEFORE_THIGH: HalfChange = {
  arm: { forward: 15, out: 5, elbow: 6, turn: -30, palmTurn: 58 },
  grip: 1,
};

const HANDS_AT_KNEES: Change = {
  at: [0, 0.825, -0.16],
  lean: 62,
  nod: -12,
  expect: { hip: [75, 105], knee: [15, 45] },
};

const TRAILING_LEG = { forward: 0, out: 0, turn: 0, knee: 5, point: 10 };

const BRIDGED: Change = {
  lean: -116,
  curl: 3,
  nod: 24,
  expect: { hip: [-8, 12], knee: [80, 110] },
};

function bridge(atTheTop: Change = {}): Key[] {
  return andBack(timed([0.05, START], [0.4, { ...BRIDGED, ...atTheTop }]));
}

export const HINGE: Moves = {
  'seated-heel-drag': {
    stance: PERCHED,
    keys: alternate(
      repetition({ left: { foot: SEATED_HEEL_FORWARD }, expect: { knee: [10, 40] } }),
    ),
    camera: { yaw: 62 },
  },
  'seated-hip-hinge': {
    stance: PERCHED,
    start: { ...CROSSED_ON_CHEST, both: { foot: SEATED_WIDE } },
    keys: repetition({ lean: 34, nod: -6, expect: { hip: [105, 125] } }),
    camera: { yaw: 62 },
  },
  'seated-band-knee-opener': {
    stance: SEATED,
    equipment: BAND_ROUND_THIGHS,
    start: { both: { ...ON_HIP, foot: { at: [0.125, 0, 0.14], toeOut: 6, kneeOut: -2 } } },
    keys: repetition({ both: { foot: { kneeOut: 29 } }, expect: { knee: [75, 100] } }),
    camera: { yaw: 10, pitch: 14 },
  },
  'standing-leg-kickback': {
    stance: BEHIND_CHAIR,
    start: ON_RIGHT_FOOT,
    keys: repetition({
      lean: 8,
      nod: -5,
      left: { leg: { forward: -18, out: 5, knee: 5, point: -14 } },
      expect: { hip: [-20, -12], knee: [0, 10] },
    }),
    camera: { yaw: 78 },
  },
  'standing-hamstring-curl': {
    stance: BEHIND_CHAIR,
    keys: alternate(
      liftLeft(
        { left: { foot: { at: [0.08, 0.025, -0.3], heelLift: 42 } } },
        {
          left: { leg: { forward: 4, out: 4, knee: 90, point: 10 } },
          expect: { knee: [80, 100], hip: [-5, 10] },
        },
      ),
    ),
    camera: { yaw: 78 },
  },
  'standing-side-leg-lift': {
    stance: BEHIND_CHAIR,
    start: ON_RIGHT_FOOT,
    keys: repetition({
      at: [-0.095, 0.88, 0.02],
      tilt: 4,
      sideBend: -4,
      left: { leg: { out: 25, turn: 0 } },
      expect: { knee: [0, 10] },
    }),
    camera: { yaw: 28 },
  },
  'standing-hip-hinge': {
    stance: STANDING,
    start: CROSSED_ON_CHEST,
    keys: repetition({ ...HINGED, expect: { hip: [65, 95], knee: [10, 40] } }),
    camera: { yaw: 70 },
  },
  'band-deadlift': {
    stance: STANDING,
    equipment: BAND_UNDER_FEET,
    start: { both: { arm: { forward: 8, out: 11, elbow: 5 }, grip: 1 } },
    keys: repetition({ ...HANDS_AT_KNEES, both: { arm: { forward: 48, out: 8 } } }),
    camera: { yaw: 62 },
  },
  'dumbbell-deadlift': {
    stance: STANDING,
    equipment: TWO_DUMBBELLS,
    start: { both: BEFORE_THIGH },
    keys: repetition({ ...HANDS_AT_KNEES, both: { arm: { forward: 52 } } }),
    camera: { yaw: 62 },
  },
  'supported-single-leg-hinge': {
    stance: BESIDE_CHAIR,
    start: {
      at: [-0.02, 0.872, -0.06],
      left: { foot: { at: [0, 0, -0.08] } },
      right: { leg: { ...TRAILING_LEG, forward: 8, knee: 48, point: -14 } },
    },
    keys: repetition(
      {
        at: [-0.015, 0.868, -0.1],
        lean: 28,
        nod: -5,
        left: { arm: { forward: 26, out: 12 } },
        right: { leg: { ...TRAILING_LEG, knee: 24, point: 0 } },
      },
      {
        at: [-0.01, 0.86, -0.14],
        lean: 54,
        nod: -10,
        left: { arm: { forward: 54, out: 8 } },
        right: { leg: TRAILING_LEG },
        expect: { hip: [60, 90], knee: [10, 35] },
      },
    ),
    camera: { yaw: 70 },
  },
  'kickstand-deadlift': {
    stance: STANDING,
    equipment: TWO_DUMBBELLS,
    start: {
      at: [0.03, 0.872, 0],
      both: { ...WEIGHT_AT_SIDE, foot: HIP_WIDTH },
      right: { foot: { at: [0.1, 0, -0.3], heelLift: 42 } },
    },
    keys: repetition({
      ...HANDS_AT_KNEES,
      at: [0.03, 0.825, -0.16],
      both: { arm: { forward: 56, out: 7 } },
    }),
    camera: { yaw: 68 },
  },
  'glute-bridge': {
    stance: SUPINE,
    keys: bridge(),
    camera: { yaw: 76, pitch: 16 },
  },
  'dumbbell-bridge': {
    stance: SUPINE,
    equipment: TWO_DUMBBELLS,
    start: {
      both: { rest: { at: [0.13, 1.01, 0.175], palm: [0, 0, -1], elbowTo: [1, 0, -0.3] }, grip: 1 },
    },
    keys: bridge({ both: { rest: { at: [0.13, 0.96, 0.165] } } }),
    camera: { yaw: 70, pitch: 20 },
  },
  'single-leg-bridge': {
    stance: SUPINE,
    start: { right: { leg: { forward: 52, turn: 0, point: 10 } } },
    keys: repetition({ ...BRIDGED, right: { leg: { forward: 2 } } }),
    camera: { yaw: 76, pitch: 16 },
  },
  clamshell: {
    stance: {
      pivot: 'rightSide',
      furniture: [{ kind: 'mat', x: -0.14, z: 0.1, turn: 90 }],
      pose: {
        at: [0.192, 0.88, 0],
        tilt: -2,
        headTilt: 30,
        both: { foot: { toeOut: 0, kneeOut: 0, heelLift: 45 } },
        left: { ...ON_HIP, foot: { at: [0.136, 0.16, -0.1] } },
        right: {
          arm: { forward: 165, out: 0, elbow: 45, palmTurn: 0 },
          foot: { at: [-0.052, 0.16, -0.1] },
        },
      },
    },
    keys: repetition({ left: { foot: { toeOut: 10, kneeOut: 36 } }, expect: { knee: [75, 105] } }),
    camera: { yaw: 12, pitch: 18 },
  },
};
