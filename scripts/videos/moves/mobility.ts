import type { Moves } from '../animation/move.ts';
import { alternate, circle, flow, inTurn, repetition } from '../animation/timing.ts';
import { CROSSED_ON_CHEST, flatOnWall, ON_HIP } from '../poses/hands.ts';
import { KNEE_OVER_HIP, SEATED_HEEL_FORWARD, WIDE } from '../poses/legs.ts';
import { ALL_FOURS, BESIDE_CHAIR, PERCHED, SEATED, STANDING, SUPINE } from '../poses/stances.ts';

export const MOBILITY: Moves = {
  'seated-shoulder-roll': {
    stance: SEATED,
    keys: circle((cos, sin) => ({
      curl: 2 * sin,
      both: { shrug: 10 - 12 * cos, squeeze: -16 * sin },
      ...(cos === -1 && { expect: { neck: [-5, 5] } }),
    })),
    camera: { yaw: 42 },
  },
  'seated-neck-turn': {
    stance: SEATED,
    keys: alternate(repetition({ headTurn: 58, expect: { neck: [-5, 5] } })),
    camera: { yaw: 10 },
  },
  'seated-twist': {
    stance: SEATED,
    start: CROSSED_ON_CHEST,
    // Mirroring the whole pose would swap which arm is on top.
    keys: inTurn(
      repetition({ twist: 38, headTurn: 12, expect: { hip: [75, 95] } }),
      repetition({ twist: -38, headTurn: -12 }),
    ),
    camera: { yaw: 10 },
  },
  'seated-cat-cow': {
    stance: PERCHED,
    keys: inTurn(
      flow({ lean: 12, curl: -24, nod: -6, both: { squeeze: 10 } }),
      flow({ lean: -12, curl: 38, nod: 14, both: { squeeze: -10 }, expect: { neck: [5, 25] } }),
    ),
    camera: { yaw: 76 },
  },
  'seated-breathing': {
    stance: SEATED,
    start: {
      curl: 3,
      both: {
        carry: {
          at: [0.15, 1.02, 0.27],
          palm: [0, 1, 0],
          fingers: [-0.15, 0, 0.4],
          elbowTo: [0.6, -1, -0.3],
        },
        grip: 0.15,
      },
    },
    keys: flow({
      curl: -4,
      both: { carry: { at: [0.17, 1.16, 0.3] }, shrug: 2 },
      expect: { elbow: [85, 130] },
    }),
    camera: { yaw: 32, pitch: 10 },
  },
  'seated-hamstring-stretch': {
    stance: PERCHED,
    start: {
      at: [0, 0.548, -0.17],
      lean: 19,
      nod: -6,
      left: {
        foot: { ...SEATED_HEEL_FORWARD, at: [0.135, 0, 0.57], toeLift: 55 },
      },
    },
    keys: flow({ lean: 24, expect: { knee: [0, 20] } }),
    camera: { yaw: 62 },
  },
  'seated-chest-stretch': {
    stance: PERCHED,
    start: {
      lean: 3,
      curl: -5,
      both: { arm: { forward: -10, out: 46, turn: 65, elbow: 8, palmTurn: -20 }, squeeze: 8 },
    },
    keys: flow({
      curl: -9,
      both: { arm: { forward: -15, out: 50 }, squeeze: 13 },
      expect: { shoulder: [35, 65] },
    }),
    camera: { yaw: 26 },
  },
  'seated-upper-back-stretch': {
    stance: SEATED,
    start: {
      curl: 6,
      nod: 5,
      both: {
        carry: { at: [0.002, 1.22, 0.545], fingers: [0, 0, 1], elbowTo: [1, -0.6, 0] },
        squeeze: -10,
        grip: 0,
      },
    },
    keys: flow({
      lean: -2,
      curl: 11,
      nod: 8,
      both: { carry: { at: [0.002, 1.24, 0.57] }, squeeze: -17 },
      expect: { elbow: [5, 40] },
    }),
    camera: { yaw: 58 },
  },
  'standing-hip-circle': {
    stance: STANDING,
    start: { both: { ...ON_HIP, foot: WIDE } },
    keys: circle((cos, sin) => ({
      at: [0.07 * cos, 0.85, 0.02 - 0.06 * sin],
      tilt: 9 * cos,
      sideBend: -5 * cos,
      headTilt: -4 * cos,
      lean: 2 + 8 * sin,
      curl: -4 * sin,
      nod: -4 * sin,
      expect: { knee: [0, 45] },
    })),
    camera: { yaw: 26 },
  },
  'standing-arm-circle': {
    stance: STANDING,
    start: { both: { grip: 0.1 } },
    keys: circle((cos, sin) => ({
      both: { arm: { forward: 16 + 18 * cos, out: 62 + 16 * sin } },
      expect: { shoulder: [30, 90] },
    })),
    camera: { yaw: 34 },
  },
  'standing-arm-sweep': {
    stance: STANDING,
    keys: flow({
      curl: -3,
      both: { arm: { forward: 12, out: 76, wristBend: 10 }, grip: 0.1 },
      expect: { shoulder: [65, 88] },
    }),
    camera: { yaw: 18 },
  },
  'wall-calf-stretch': {
    stance: {
      pivot: 'standing',
      furniture: [{ kind: 'wall', z: 0.62 }],
      pose: { both: flatOnWall([0.2, 1.3, 0.62], [0.4, -1, -0.2]) },
    },
    start: {
      at: [0, 0.84, 0.02],
      lean: 16,
      nod: -10,
      left: { foot: { at: [0.11, 0, -0.28], toeOut: 0 } },
      right: { foot: { at: [0.11, 0, 0.24], toeOut: 0 } },
    },
    keys: flow({ at: [0, 0.83, 0.045], expect: { knee: [0, 12], ankle: [18, 30] } }),
    camera: { yaw: 100 },
  },
  'standing-side-stretch': {
    stance: STANDING,
    start: {
      at: [0.02, 0.878, 0.02],
      tilt: 2,
      sideBend: 18,
      left: { arm: { forward: 20, out: 160, turn: 88, elbow: 22 }, grip: 0.1 },
      right: ON_HIP,
    },
    keys: flow({ at: [0.03, 0.878, 0.02], sideBend: 25, expect: { shoulder: [150, 175] } }),
    camera: { yaw: 10 },
  },
  'standing-hip-stretch': {
    stance: BESIDE_CHAIR,
    start: {
      at: [0, 0.85, 0],
      lean: 2,
      left: { ...ON_HIP, foot: { at: [0.1, 0, -0.38], heelLift: 28 } },
      right: { foot: { at: [0.1, 0, 0.2] } },
    },
    keys: flow({ at: [0, 0.835, 0.025], lean: 0, expect: { hip: [-20, -8] } }),
    camera: { yaw: 72 },
  },
  'all-fours-cat-cow': {
    stance: ALL_FOURS,
    keys: inTurn(
      flow({ lean: 93, curl: -22, nod: -12 }),
      flow({ lean: 58.5, curl: 37, nod: 22, expect: { neck: [10, 35] } }),
    ),
    camera: { yaw: 82, pitch: 10 },
  },
  'lying-overhead-reach': {
    stance: SUPINE,
    start: { both: { arm: { forward: 25, out: 10, elbow: 8 }, grip: 0.1 } },
    keys: flow({ both: { arm: { forward: 166, out: 12 } }, expect: { shoulder: [155, 175] } }),
    camera: { yaw: 76, pitch: 18 },
  },
  'lying-hamstring-stretch': {
    stance: SUPINE,
    start: { left: { leg: KNEE_OVER_HIP } },
    keys: repetition({
      left: { leg: { forward: 80, knee: 15, point: -5 } },
      expect: { knee: [5, 25] },
    }),
    camera: { yaw: 76, pitch: 14 },
  },
  'lying-knee-hug': {
    stance: SUPINE,
    start: {
      both: { grip: 0.45, squeeze: -10 },
      left: {
        leg: { forward: 116, out: 0, turn: 0, knee: 105, point: 15 },
        reach: {
          at: [0.172, 0.39, -0.11],
          palm: [-1, 0, -0.4],
          fingers: [-0.3, 0.3, 0.6],
          elbowTo: [1, -0.5, 0],
        },
      },
      right: {
        reach: {
          at: [-0.012, 0.39, -0.11],
          palm: [-1, 0, -0.4],
          fingers: [-0.3, 0.3, 0.6],
          elbowTo: [1, 0, 0],
        },
      },
    },
    keys: flow({
      left: { leg: { forward: 121 }, reach: { at: [0.172, 0.38, -0.135] } },
      right: { reach: { at: [-0.012, 0.38, -0.135] } },
      expect: { hip: [110, 130] },
    }),
    camera: { yaw: 76, pitch: 18 },
  },
};
