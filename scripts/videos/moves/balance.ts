import type { Change, Moves } from '../animation/move.ts';
import { alternate, flow, linger, repetition, START, timed } from '../animation/timing.ts';
import { ON_HIP } from '../poses/hands.ts';
import { KNEE_UP, ON_LEFT_FOOT, SEATED_WIDE, WIDE } from '../poses/legs.ts';
import { BEHIND_CHAIR, BESIDE_CHAIR, PERCHED } from '../poses/stances.ts';

/** The small corrections of standing on her left leg. */
const SWAY: Change = { at: [0.09, 0.874, 0.025], sideBend: 1.5, expect: { knee: [5, 25] } };

function toeTap(x: number, z: number, stride: number): Change {
  return { left: { foot: { at: [x, 0, z], heelLift: 24, stride } } };
}

const TAP_AHEAD = toeTap(0.06, 0.3, 1);
const TAP_ASIDE: Change = { ...toeTap(0.38, -0.06, 0), expect: { knee: [0, 45] } };
const TAP_BEHIND = toeTap(0.08, -0.42, 1);

export const BALANCE: Moves = {
  'seated-side-reach': {
    stance: PERCHED,
    start: { both: { foot: SEATED_WIDE } },
    keys: alternate(
      repetition({
        at: [0.015, 0.554, -0.2],
        tilt: -8,
        sideBend: -4,
        headTilt: 8,
        headTurn: 20,
        left: { arm: { forward: 10, out: 70, elbow: 8 } },
        expect: { elbow: [0, 20] },
      }),
    ),
    camera: { yaw: 12 },
  },
  'supported-weight-shift': {
    stance: BEHIND_CHAIR,
    start: { at: [0, 0.866, 0.02], both: { foot: WIDE } },
    keys: alternate(linger({ at: [0.12, 0.84, 0], expect: { knee: [5, 45] } })),
    camera: { yaw: 36, pitch: 14 },
  },
  'heel-to-toe-stand': {
    stance: BESIDE_CHAIR,
    start: {
      at: [-0.005, 0.866, 0.02],
      left: { foot: { at: [0.005, 0, 0.14] } },
      right: { foot: { at: [0.005, 0, -0.14] } },
    },
    keys: flow({
      at: [0.005, 0.866, 0.024],
      sideBend: 1.2,
      left: { arm: { out: 19 } },
      expect: { knee: [0, 25] },
    }),
    camera: { yaw: 48, pitch: 12 },
  },
  'supported-one-leg-stand': {
    stance: BEHIND_CHAIR,
    start: { ...ON_LEFT_FOOT, right: { leg: { forward: 14, knee: 66, point: -8 } } },
    keys: flow(SWAY),
    camera: { yaw: -72 },
  },
  'clock-tap': {
    stance: BESIDE_CHAIR,
    start: { at: [-0.09, 0.83, -0.02], lean: 12, nod: -8, left: ON_HIP },
    keys: timed(
      [0.02, START],
      [0.22, TAP_AHEAD],
      [0.27, TAP_AHEAD],
      [0.47, TAP_ASIDE],
      [0.52, TAP_ASIDE],
      [0.72, TAP_BEHIND],
      [0.77, TAP_BEHIND],
      [0.97, START],
    ),
    camera: { yaw: 48, pitch: 18 },
  },
  'one-leg-stand': {
    stance: BESIDE_CHAIR,
    start: { ...ON_LEFT_FOOT, both: { arm: { out: 50, forward: 6 }, grip: 0.15 }, right: KNEE_UP },
    keys: flow({ ...SWAY, both: { arm: { out: 53 } } }),
    camera: { yaw: 44 },
  },
};
