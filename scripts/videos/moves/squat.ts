import type { Change, HalfChange, Key, Moves, Stance } from '../animation/move.ts';
import { alternate, andBack, flow, repetition, START, timed } from '../animation/timing.ts';
import {
  BAND_ROUND_LEFT_SOLE,
  BAND_UNDER_FEET,
  GOBLET_DUMBBELL,
  TWO_DUMBBELLS,
} from '../poses/gear.ts';
import { FIST_AT_SHOULDER, GOBLET, ON_THIGH } from '../poses/hands.ts';
import { BEHIND_CHAIR, SEATED, STANDING } from '../poses/stances.ts';

const READY_TO_RISE: Stance = {
  pivot: 'standing',
  furniture: [{ kind: 'chair', z: -0.11 }],
  pose: { at: [0, 0.545, -0.27], lean: 2, both: { foot: { at: [0.14, 0, 0] } } },
};

const SHOULDER_WIDTH = { at: [0.17, 0, 0], toeOut: 14 } as const;

const CHAIR_HEIGHT: Change = {
  at: [0, 0.59, -0.2],
  lean: 38,
  nod: -20,
  expect: { knee: [85, 110] },
};

/** The arms may differ between leaning over the feet and standing tall. */
function sitToStand(leaning: HalfChange = {}, tall: HalfChange = {}): Key[] {
  return andBack(
    timed(
      [0.03, START],
      [0.17, { at: [0, 0.547, -0.25], lean: 41, nod: -24, both: leaning }],
      [
        0.28,
        { at: [0, 0.67, -0.16], lean: 39, nod: -24, both: leaning, expect: { hip: [75, 110] } },
      ],
      [
        0.46,
        { at: [0, 0.878, 0.015], lean: 0, both: tall, expect: { knee: [0, 15], hip: [-5, 12] } },
      ],
    ),
  );
}

export const SQUAT: Moves = {
  'seated-knee-extension': {
    stance: { ...SEATED, furniture: [{ kind: 'chair', z: 0.02 }] },
    keys: alternate(
      repetition({
        left: { leg: { forward: 86, out: 6, knee: 8, point: -10 } },
        expect: { knee: [0, 15] },
      }),
    ),
    camera: { yaw: 58 },
  },
  'seated-band-leg-press': {
    stance: SEATED,
    equipment: BAND_ROUND_LEFT_SOLE,
    start: {
      both: { grip: 1 },
      left: {
        carry: { at: [0.24, 1.08, 0.2] },
        foot: { at: [0.11, 0.14, 0.3], toeOut: 2, kneeOut: 0, toeLift: 25 },
      },
      right: { carry: { at: [0.15, 1.08, 0.22] } },
    },
    keys: repetition({
      left: { foot: { at: [0.11, 0.19, 0.64], toeLift: 65 } },
      expect: { knee: [5, 30] },
    }),
    camera: { yaw: 65 },
  },
  'assisted-sit-to-stand': {
    stance: READY_TO_RISE,
    start: { both: ON_THIGH },
    keys: sitToStand({}, { lap: { at: [0.17, 0.78, 0.094], palm: [-0.5, 0, -1] } }),
    camera: { yaw: 56 },
  },
  'chair-sit-to-stand': {
    stance: READY_TO_RISE,
    start: { both: { arm: { forward: 80, out: 6, elbow: 8, palmTurn: 75 }, grip: 0.08 } },
    keys: sitToStand({ arm: { forward: 108 } }),
    camera: { yaw: 56 },
  },
  'dumbbell-sit-to-stand': {
    stance: READY_TO_RISE,
    equipment: GOBLET_DUMBBELL,
    start: { both: GOBLET },
    keys: sitToStand(),
    camera: { yaw: 50 },
  },
  'supported-mini-squat': {
    stance: BEHIND_CHAIR,
    start: { both: { foot: { at: [0.125, 0, 0], toeOut: 7 } } },
    keys: repetition({ at: [0, 0.77, -0.11], lean: 24, nod: -14, expect: { knee: [40, 65] } }),
    camera: { yaw: 72 },
  },
  'bodyweight-squat': {
    stance: STANDING,
    start: { both: { foot: SHOULDER_WIDTH } },
    keys: repetition({
      ...CHAIR_HEIGHT,
      both: { arm: { forward: 115, out: 10, elbow: 8, palmTurn: 70 }, grip: 0.08 },
    }),
    camera: { yaw: 56 },
  },
  'wall-sit': {
    stance: {
      pivot: 'hips',
      furniture: [{ kind: 'wall', z: -0.3, turn: 180 }],
      pose: { both: ON_THIGH },
    },
    start: {
      at: [0, 0.74, -0.165],
      lean: -3,
      nod: 7,
      both: { foot: { at: [0.125, 0, 0.15] }, lap: { at: [0.15, 0.73, 0.102] } },
    },
    keys: flow({
      curl: -1,
      nod: 9,
      both: { shrug: 2.5 },
      expect: { knee: [40, 60], ankle: [-8, 8] },
    }),
    camera: { yaw: 80 },
  },
  'band-squat': {
    stance: { ...STANDING, pose: { both: FIST_AT_SHOULDER } },
    equipment: BAND_UNDER_FEET,
    start: {
      both: { foot: { at: [0.19, 0, 0], toeOut: 9, kneeOut: 3 }, carry: { at: [0.3, 1.34, 0.19] } },
    },
    keys: repetition(CHAIR_HEIGHT),
    camera: { yaw: 48 },
  },
  'goblet-squat': {
    stance: STANDING,
    equipment: GOBLET_DUMBBELL,
    start: { both: { ...GOBLET, foot: SHOULDER_WIDTH } },
    keys: repetition(CHAIR_HEIGHT),
    camera: { yaw: 48 },
  },
  'sumo-squat': {
    stance: STANDING,
    start: {
      at: [0, 0.85, 0.02],
      both: {
        foot: { at: [0.33, 0, 0], toeOut: 35, kneeOut: 10 },
        carry: { at: [0.002, 1.25, 0.24], fingers: [0, 0.9, 0.5], elbowTo: [1, -1, 0] },
        grip: 0,
      },
    },
    keys: andBack(
      timed(
        [0.04, START],
        [0.4, { at: [0, 0.64, -0.07], lean: 15, nod: -10, expect: { knee: [70, 100] } }],
      ),
    ),
    camera: { yaw: 20 },
  },
  'dumbbell-front-squat': {
    stance: STANDING,
    equipment: TWO_DUMBBELLS,
    start: { both: { ...FIST_AT_SHOULDER, foot: SHOULDER_WIDTH } },
    keys: repetition({ ...CHAIR_HEIGHT, both: { carry: { at: [0.24, 1.44, 0.17] } } }),
    camera: { yaw: 48 },
  },
};
