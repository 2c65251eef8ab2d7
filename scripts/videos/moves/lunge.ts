import type { HalfChange, Key, Moves } from '../animation/move.ts';
import { alternate, andBack, repetition, START, timed } from '../animation/timing.ts';
import { BAND_ROUND_THIGHS, TWO_DUMBBELLS } from '../poses/gear.ts';
import { ON_HIP, WEIGHT_AT_SIDE } from '../poses/hands.ts';
import { HIP_WIDTH, ON_RIGHT_FOOT, SEATED_STEP_OUT, SEATED_TOGETHER } from '../poses/legs.ts';
import { BEHIND_CHAIR, BESIDE_CHAIR, PERCHED, STANDING } from '../poses/stances.ts';

const LONG_STEP_BACK: HalfChange = { foot: { at: [0.095, 0, -0.72], heelLift: 60, stride: 1 } };

/** `arms` gives their pose for each forward lean of the trunk. */
function reverseLunges(arms: (lean: number) => HalfChange): Key[] {
  return alternate(
    andBack(
      timed(
        [0, START],
        [0.09, ON_RIGHT_FOOT],
        [
          0.3,
          { at: [-0.07, 0.745, -0.11], lean: 19, both: arms(19), nod: -10, left: LONG_STEP_BACK },
        ],
        [
          0.48,
          {
            at: [-0.02, 0.6, -0.27],
            lean: 6,
            both: arms(6),
            nod: -4,
            left: LONG_STEP_BACK,
            expect: { knee: [80, 105] },
          },
        ],
      ),
    ),
  );
}

export const LUNGE: Moves = {
  'seated-step-out': {
    stance: PERCHED,
    start: { both: { ...ON_HIP, foot: SEATED_TOGETHER } },
    keys: alternate(repetition({ left: { foot: SEATED_STEP_OUT }, expect: { knee: [70, 100] } })),
    camera: { yaw: 16, pitch: 10 },
  },
  'supported-step-back': {
    stance: BEHIND_CHAIR,
    keys: alternate(
      andBack(
        timed(
          [0, START],
          [0.13, ON_RIGHT_FOOT],
          [
            0.43,
            {
              at: [-0.07, 0.84, -0.03],
              lean: 9,
              nod: -6,
              left: { foot: { at: [0.1, 0, -0.44], heelLift: 40, stride: 1 } },
              expect: { knee: [15, 50] },
            },
          ],
        ),
      ),
    ),
    camera: { yaw: 76 },
  },
  'band-side-step': {
    stance: STANDING,
    equipment: BAND_ROUND_THIGHS,
    start: {
      at: [0, 0.83, -0.04],
      lean: 14,
      nod: -10,
      both: { ...ON_HIP, foot: { at: [0.11, 0, 0], toeOut: 3 } },
    },
    keys: alternate(
      andBack(
        timed(
          [0, START],
          [0.13, { at: [-0.08, 0.825, -0.04] }],
          [0.36, { at: [-0.092, 0.782, -0.04], left: { foot: { at: [0.35, 0, 0], stride: 1 } } }],
          [
            0.5,
            {
              at: [0.02, 0.78, -0.05],
              left: { foot: { at: [0.35, 0, 0], kneeOut: 12, stride: 1 } },
              expect: { knee: [20, 60] },
            },
          ],
        ),
      ),
    ),
    camera: { yaw: 16 },
  },
  'supported-split-squat': {
    stance: BESIDE_CHAIR,
    start: {
      at: [0, 0.82, 0],
      lean: 5,
      left: { ...ON_HIP, foot: { at: [0.1, 0, 0.27] } },
      right: { foot: { at: [0.1, 0, -0.47], heelLift: 42 } },
    },
    keys: repetition({
      at: [0, 0.65, -0.01],
      right: { foot: { heelLift: 58 } },
      expect: { knee: [65, 90] },
    }),
    camera: { yaw: 66 },
  },
  'reverse-lunge': {
    stance: STANDING,
    start: { both: { ...ON_HIP, foot: HIP_WIDTH } },
    keys: reverseLunges(() => ON_HIP),
    camera: { yaw: 68 },
  },
  'dumbbell-reverse-lunge': {
    stance: STANDING,
    equipment: TWO_DUMBBELLS,
    start: { both: { ...WEIGHT_AT_SIDE, foot: HIP_WIDTH } },
    keys: reverseLunges((lean) => ({ arm: { forward: lean } })),
    camera: { yaw: 68 },
  },
};
