import type { Change, HalfChange, Moves } from '../animation/move.ts';
import { repetition } from '../animation/timing.ts';
import {
  BAND_IN_HANDS,
  BAND_ROUND_SOLES,
  BAND_UNDER_FEET,
  LEFT_DUMBBELL,
  TWO_DUMBBELLS,
} from '../poses/gear.ts';
import { ELBOW_BACK, WEIGHT_BESIDE_SEAT } from '../poses/hands.ts';
import { HINGED, SEATED_HEEL_FORWARD, SEATED_TOGETHER, WIDE } from '../poses/legs.ts';
import {
  BEHIND_CHAIR,
  PERCHED,
  PRONE,
  SEATED,
  STANDING,
  straightBody,
  SUPINE,
} from '../poses/stances.ts';

/** Straight down from a trunk that is tipped forward. */
const HANGING: HalfChange = { arm: { forward: 50, out: 8, elbow: 6 }, squeeze: -4, grip: 1 };

const ROWED: HalfChange = { arm: { forward: -24, out: 19, turn: 6, elbow: 88 }, squeeze: 12 };

const BOTH_ROWED: Change = { both: ROWED, expect: { elbow: [80, 110] } };

const REACHING_FORWARD: HalfChange = { carry: { at: [0.18, 1.17, 0.545] }, grip: 1 };

const EMPTY_HANDED_ROW = repetition({
  both: { carry: { at: [0.235, 1.11, 0.12] }, squeeze: 12 },
  expect: { elbow: [100, 130] },
});

export const PULL: Moves = {
  'seated-elbow-row': {
    stance: PERCHED,
    start: { both: REACHING_FORWARD },
    keys: EMPTY_HANDED_ROW,
    camera: { yaw: 64 },
  },
  'standing-elbow-row': {
    stance: STANDING,
    start: { at: [0, 0.865, 0.01], lean: 4, both: { ...REACHING_FORWARD, foot: WIDE } },
    keys: EMPTY_HANDED_ROW,
    camera: { yaw: 64 },
  },
  'wall-row': {
    stance: {
      pivot: 'ankles',
      furniture: [{ kind: 'wall', z: -0.32, turn: 180 }],
      pose: straightBody(0, 0, { arm: { forward: -18, out: 28, turn: 5, elbow: 95 }, grip: 0.95 }),
    },
    start: { lean: -10, nod: 15 },
    keys: repetition({
      lean: -3.5,
      nod: 4,
      both: { arm: { forward: -38, out: 25, elbow: 115 }, squeeze: 12 },
      expect: { hip: [-8, 10] },
    }),
    camera: { yaw: 84 },
  },
  'seated-band-row': {
    stance: PERCHED,
    equipment: BAND_ROUND_SOLES,
    start: {
      both: {
        foot: { ...SEATED_HEEL_FORWARD, toeLift: 45 },
        arm: { forward: 42, out: 8, elbow: 10 },
        grip: 1,
      },
    },
    keys: repetition({ both: ELBOW_BACK, expect: { elbow: [90, 115] } }),
    camera: { yaw: 64 },
  },
  'seated-dumbbell-row': {
    stance: PERCHED,
    equipment: TWO_DUMBBELLS,
    start: {
      lean: 36,
      nod: -8,
      both: { foot: SEATED_TOGETHER, arm: { forward: 34, out: 13, elbow: 6 }, grip: 1 },
    },
    keys: repetition({
      ...BOTH_ROWED,
      both: { ...ROWED, arm: { ...ROWED.arm, forward: -34, elbow: 98 } },
    }),
    camera: { yaw: 64 },
  },
  'supported-dumbbell-row': {
    stance: BEHIND_CHAIR,
    equipment: LEFT_DUMBBELL,
    start: {
      at: [0, 0.825, -0.38],
      lean: 50,
      nod: -10,
      left: { ...HANGING, foot: { at: [0.12, 0, -0.64] } },
      right: { foot: { at: [0.12, 0, -0.2] } },
    },
    keys: repetition({ left: ROWED, expect: { elbow: [80, 110] } }),
    camera: { yaw: 76 },
  },
  'band-bent-over-row': {
    stance: STANDING,
    equipment: BAND_UNDER_FEET,
    start: { ...HINGED, both: HANGING },
    keys: repetition(BOTH_ROWED),
    camera: { yaw: 62 },
  },
  'dumbbell-bent-over-row': {
    stance: STANDING,
    equipment: TWO_DUMBBELLS,
    start: { ...HINGED, both: HANGING },
    keys: repetition(BOTH_ROWED),
    camera: { yaw: 62 },
  },
  'seated-arm-opener': {
    stance: SEATED,
    start: {
      both: { arm: { forward: 4, out: 13, turn: -4, elbow: 88, palmTurn: -80 }, grip: 0.1 },
    },
    keys: repetition({
      both: { arm: { forward: 0, turn: 58, elbow: 80 }, squeeze: 10 },
      expect: { shoulder: [0, 20] },
    }),
    camera: { yaw: 20, pitch: 12 },
  },
  'seated-pull-down': {
    stance: SEATED,
    start: { both: { arm: { forward: 26, out: 142, turn: 88, elbow: 12, palmTurn: 70 } } },
    keys: repetition(
      {
        both: { arm: { forward: 14, out: 88, elbow: 72 }, grip: 0.95, squeeze: 4 },
        expect: { elbow: [60, 90] },
      },
      {
        both: { arm: { forward: 2, out: 30, turn: 75, elbow: 128 }, grip: 0.95, squeeze: 10 },
        expect: { shoulder: [15, 40] },
      },
    ),
    camera: { yaw: 20 },
  },
  'seated-band-pull-apart': {
    stance: SEATED,
    equipment: BAND_IN_HANDS,
    start: { both: { arm: { forward: 80, out: 4, elbow: 10, turn: -70, palmTurn: 15 }, grip: 1 } },
    keys: repetition(
      { both: { arm: { forward: 62, out: 52, turn: -38 }, squeeze: 4 } },
      {
        both: { arm: { forward: 24, out: 77, turn: -6 }, squeeze: 10 },
        expect: { elbow: [0, 20], shoulder: [70, 90] },
      },
    ),
    camera: { yaw: 22, pitch: 12 },
  },
  'hinged-reverse-fly': {
    stance: STANDING,
    start: { ...HINGED, both: { ...HANGING, grip: 0.2 } },
    keys: repetition({
      both: { arm: { forward: 6, out: 82, elbow: 14 }, squeeze: 12 },
      expect: { shoulder: [75, 95] },
    }),
    camera: { yaw: 38 },
  },
  'prone-w-lift': {
    stance: PRONE,
    start: {
      both: { arm: { forward: 22, out: 52, turn: 84, elbow: 122, palmTurn: 80 }, grip: 0.05 },
    },
    keys: repetition({
      curl: -5,
      both: { arm: { forward: -6, out: 52, turn: 96 }, squeeze: 14 },
      expect: { elbow: [100, 125], neck: [-5, 10] },
    }),
    camera: { yaw: 58, pitch: 26 },
  },
  'dumbbell-pullover': {
    stance: SUPINE,
    equipment: TWO_DUMBBELLS,
    start: { both: { arm: { forward: 88, out: 2, elbow: 14 }, grip: 1 } },
    keys: repetition({
      both: { arm: { forward: 152, out: 6 } },
      expect: { shoulder: [140, 165], elbow: [8, 25] },
    }),
    camera: { yaw: 76, pitch: 16 },
  },
  'band-curl': {
    stance: STANDING,
    equipment: BAND_UNDER_FEET,
    start: { both: { arm: { forward: 4, out: 12, turn: 8, elbow: 14, palmTurn: -80 }, grip: 1 } },
    keys: repetition({
      both: { arm: { forward: 10, elbow: 128 } },
      expect: { elbow: [115, 140], shoulder: [0, 20] },
    }),
    camera: { yaw: 42 },
  },
  'seated-dumbbell-curl': {
    stance: SEATED,
    equipment: TWO_DUMBBELLS,
    start: { both: WEIGHT_BESIDE_SEAT },
    keys: repetition({
      both: { arm: { forward: 10, out: 14, turn: 10, elbow: 126 } },
      expect: { elbow: [115, 140], wrist: [0, 10] },
    }),
    camera: { yaw: 42 },
  },
};
