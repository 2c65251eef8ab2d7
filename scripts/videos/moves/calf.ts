import type { Change, Moves } from '../animation/move.ts';
import { repetition } from '../animation/timing.ts';
import { TWO_DUMBBELLS } from '../poses/gear.ts';
import { WEIGHT_AT_SIDE } from '../poses/hands.ts';
import { BEHIND_CHAIR, SEATED, STANDING } from '../poses/stances.ts';

/** The heels can lift only once her weight is over the balls of her feet. */
const WEIGHT_FORWARD: Change = { at: [0, 0.88, 0.105], lean: 4, nod: -3 };

const ON_TIPTOE: Change = {
  at: [0, 0.946, 0.125],
  both: { foot: { heelLift: 36 } },
  expect: { ankle: [-40, -20], knee: [0, 15] },
};

export const CALF: Moves = {
  'seated-heel-raise': {
    stance: SEATED,
    start: { both: { foot: { at: [0.135, 0, 0.12] } } },
    keys: repetition({ both: { foot: { heelLift: 42 } }, expect: { ankle: [-45, -20] } }),
    camera: { yaw: 68 },
  },
  'supported-calf-raise': {
    stance: BEHIND_CHAIR,
    start: WEIGHT_FORWARD,
    keys: repetition(ON_TIPTOE),
    camera: { yaw: 80 },
  },
  'single-leg-calf-raise': {
    stance: BEHIND_CHAIR,
    start: { at: [0.105, 0.88, 0.122], right: { leg: { forward: 4, knee: 75, point: 15 } } },
    keys: repetition({
      at: [0.105, 0.946, 0.135],
      left: { foot: { heelLift: 36 } },
      expect: ON_TIPTOE.expect,
    }),
    camera: { yaw: 80 },
  },
  'dumbbell-calf-raise': {
    stance: STANDING,
    equipment: TWO_DUMBBELLS,
    start: { ...WEIGHT_FORWARD, both: WEIGHT_AT_SIDE },
    keys: repetition(ON_TIPTOE),
    camera: { yaw: 66 },
  },
};
