// The left shoe and ankle.
import { blend, cone, egg, type Field, smoothMax } from '../geometry/fields.ts';
import { ramp } from '../geometry/space.ts';
import { BIND } from '../rig/skeleton.ts';
import { join, stroke } from './strokes.ts';

const [MIDLINE] = BIND.foot;

const toeBox = egg([MIDLINE, 0.03, 0.105], [0.045, 0.033, 0.083]);
const heel = egg([MIDLINE, 0.045, -0.012], [0.039, 0.06, 0.049]);
const instep = cone([MIDLINE, 0.07, 0.012], [MIDLINE, 0.035, 0.1], 0.036, 0.028);
const upper = blend(0.035, toeBox, heel, instep);
const footprint = blend(
  0.05,
  cone([MIDLINE, 0, -0.026], [MIDLINE, 0, 0.06], 0.042, 0.038),
  egg([MIDLINE, 0, 0.11], [0.05, 0.05, 0.084]),
);

export const shoe: Field = (x, y, z) =>
  smoothMax(upper(x, y, z), Math.max(0.016 - y, y - 0.094 - 0.12 * z), 0.008);

export const sole: Field = (x, y, z) => {
  const toeSpring = 0.007 * ramp(0.13, 0.21, z);
  return smoothMax(footprint(x, 0, z), Math.abs(y - 0.013 - toeSpring) - 0.013, 0.02);
};

export const laces = join(
  ...[0.07, 0.079, 0.088].map((y) =>
    stroke(shoe, (t) => [MIDLINE + 0.012 * t, y - 0.0025 * t * t, 0.003]),
  ),
);

export const ankle = cone([MIDLINE, 0.07, -0.002], [0.184, 0.155, -0.001], 0.03, 0.03);
