import type { Change, Moves } from '../animation/move.ts';
import { andBack, repetition, START, timed } from '../animation/timing.ts';
import { BAND_ROUND_BACK, BAND_UNDER_FEET, TWO_DUMBBELLS } from '../poses/gear.ts';
import {
  FIST_AT_SHOULDER,
  FIST_OVERHEAD,
  flatOnMat,
  flatOnWall,
  WEIGHT_AT_SIDE,
  WEIGHT_BESIDE_SEAT,
} from '../poses/hands.ts';
import {
  ALL_FOURS,
  INCLINED_ON_CHAIR,
  SEATED,
  STANDING,
  straightBody,
  SUPINE,
} from '../poses/stances.ts';

/** Halfway up, the hands pass over the elbows. */
const HALF_PRESSED: Change = {
  both: { carry: { at: [0.31, 1.65, 0.195], elbowTo: [0.55, -0.8, 0.6] } },
};

const PRESSED_OVERHEAD: Change = {
  both: FIST_OVERHEAD,
  expect: { elbow: [5, 40], shoulder: [140, 175] },
};

export const PUSH: Moves = {
  'seated-forward-press': {
    stance: SEATED,
    start: { both: { carry: { at: [0.22, 1.13, 0.17] }, grip: 0.95 } },
    keys: repetition({
      both: { carry: { at: [0.16, 1.22, 0.555] } },
      expect: { elbow: [5, 35], shoulder: [55, 88] },
    }),
    camera: { yaw: 56 },
  },
  'seated-palm-press': {
    stance: SEATED,
    start: {
      both: {
        carry: { at: [0.002, 1.21, 0.27], fingers: [0, 0.15, 1], elbowTo: [1, -0.7, 0] },
        grip: 0,
      },
    },
    keys: repetition({ both: { carry: { at: [0.002, 1.23, 0.53] } }, expect: { elbow: [10, 45] } }),
    camera: { yaw: 44, pitch: 10 },
  },
  'seated-band-chest-press': {
    stance: SEATED,
    equipment: BAND_ROUND_BACK,
    start: { both: { carry: { at: [0.23, 1.2, 0.19], elbowTo: [0.7, -1, -0.6] }, grip: 1 } },
    keys: repetition({
      both: { carry: { at: [0.2, 1.3, 0.56] } },
      expect: { elbow: [5, 35], wrist: [0, 10] },
    }),
    camera: { yaw: 100, pitch: 10 },
  },
  'dumbbell-floor-press': {
    stance: SUPINE,
    equipment: TWO_DUMBBELLS,
    start: {
      both: {
        reach: { at: [0.385, 0.34, -0.27], palm: [-1, 0, 0.25], elbowTo: [0.8, -0.5, 0.6] },
        grip: 1,
      },
    },
    keys: repetition({ both: { reach: { at: [0.18, 0.665, -0.38] } }, expect: { elbow: [5, 35] } }),
    camera: { yaw: 72, pitch: 24 },
  },
  'wall-push-up': {
    stance: {
      pivot: 'ankles',
      furniture: [{ kind: 'wall', z: 0.74 }],
      pose: straightBody(0, 0, flatOnWall([0.25, 1.33, 0.74], [0.55, -1, -0.3])),
    },
    start: { lean: 10.6, nod: -3 },
    keys: repetition({ lean: 21, nod: -4, expect: { elbow: [85, 125], hip: [-8, 10] } }),
    camera: { yaw: 104 },
  },
  'narrow-wall-push-up': {
    stance: {
      pivot: 'ankles',
      furniture: [{ kind: 'wall', z: 0.76 }],
      pose: straightBody(0, 0, flatOnWall([0.1, 1.27, 0.76], [0.15, -1, -0.1])),
    },
    start: { lean: 11.8, nod: -3 },
    keys: repetition({ lean: 22, nod: -4, expect: { elbow: [85, 125], hip: [-8, 10] } }),
    camera: { yaw: 108 },
  },
  'knee-push-up': {
    stance: { ...ALL_FOURS, pivot: 'knees' },
    start: {
      at: [0, 0.055, -0.25],
      lean: 57.5,
      both: { ...flatOnMat(0.25, 0.52, [0.6, 0.2, -1]), foot: { at: [0.11, 0, -0.82] } },
    },
    keys: repetition({ lean: 75, expect: { elbow: [85, 125], hip: [-8, 10] } }),
    camera: { yaw: 70, pitch: 12 },
  },
  'chair-push-up': {
    stance: INCLINED_ON_CHAIR,
    start: { lean: 48.8, nod: -10 },
    keys: repetition({ lean: 57.5, expect: { elbow: [80, 120], hip: [-8, 10] } }),
    camera: { yaw: 100 },
  },
  'full-push-up': {
    stance: {
      pivot: 'ankles',
      furniture: [{ kind: 'mat' }],
      pose: straightBody(-0.86, 68, flatOnMat(0.26, 0.51, [0.6, 0.2, -1])),
    },
    start: { lean: 73.2, nod: -6 },
    keys: repetition({ lean: 84.5, expect: { elbow: [85, 125], hip: [-8, 10] } }),
    camera: { yaw: 70, pitch: 12 },
  },
  'seated-dumbbell-side-raise': {
    stance: SEATED,
    equipment: TWO_DUMBBELLS,
    start: { both: WEIGHT_BESIDE_SEAT },
    keys: repetition({
      both: { arm: { forward: 16, out: 78, elbow: 16 } },
      expect: { shoulder: [70, 88] },
    }),
    camera: { yaw: 20 },
  },
  'band-overhead-press': {
    stance: STANDING,
    equipment: BAND_UNDER_FEET,
    start: { both: { ...FIST_AT_SHOULDER, foot: { at: [0.15, 0, 0] } } },
    keys: repetition(HALF_PRESSED, {
      ...PRESSED_OVERHEAD,
      both: { carry: { ...FIST_OVERHEAD.carry, at: [0.26, 1.9, 0.17] } },
    }),
    camera: { yaw: 32 },
  },
  'seated-dumbbell-shoulder-press': {
    stance: SEATED,
    equipment: TWO_DUMBBELLS,
    start: { both: FIST_AT_SHOULDER },
    keys: repetition(HALF_PRESSED, PRESSED_OVERHEAD),
    camera: { yaw: 28 },
  },
  'dumbbell-curl-and-press': {
    stance: STANDING,
    equipment: TWO_DUMBBELLS,
    start: { both: WEIGHT_AT_SIDE },
    keys: andBack(
      timed(
        [0.03, START],
        [0.25, { both: { arm: { forward: 24, out: 18, elbow: 132, turn: 12 } } }],
        [
          0.47,
          {
            both: { arm: { forward: 138, out: 78, elbow: 14, turn: 48 } },
            expect: { elbow: [0, 20] },
          },
        ],
      ),
    ),
    camera: { yaw: 28 },
  },
};
