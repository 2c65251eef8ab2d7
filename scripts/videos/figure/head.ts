import { blend, cone, egg, type Field, pair, smoothMax, smoothMin } from '../geometry/fields.ts';
import { ramp } from '../geometry/space.ts';
import { join, onFront, stroke } from './strokes.ts';

const cranium = egg([0, 1.585, -0.002], [0.075, 0.087, 0.09]);
const jaw = egg([0, 1.53, 0.026], [0.061, 0.064, 0.063]);
const chin = egg([0, 1.485, 0.058], [0.024, 0.018, 0.02]);
const nose = cone([0, 1.565, 0.083], [0, 1.538, 0.097], 0.004, 0.008);
const nostrils = egg([0, 1.534, 0.09], [0.015, 0.0065, 0.009]);
const ears = pair(0.01, egg([0.075, 1.553, -0.002], [0.008, 0.021, 0.013]));
const face = blend(0.014, blend(0.04, cranium, jaw, chin), nose, nostrils, ears);
const neck = blend(
  0.05,
  cone([0, 1.39, -0.024], [0, 1.51, -0.008], 0.051, 0.044),
  egg([0, 1.348, -0.018], [0.105, 0.055, 0.074]),
);

export const head = blend(0.02, face, neck);

const scalp = egg([0, 1.592, -0.008], [0.085, 0.094, 0.101]);

/** Worn on top, so that she can lie on her back. */
const bun = egg([0, 1.69, -0.05], [0.047, 0.04, 0.045]);

export const hair: Field = (x, y, z) => {
  const parting = 0.066 - 0.058 * ramp(-0.01, 0.095, Math.abs(x - 0.018));
  const hairline = 1.505 + 0.07 * ramp(-0.05, 0.005, z) + ramp(0.01, 0.06, z) * parting;
  const strands = 0.0007 * Math.sin(Math.atan2(x, (z + 0.05) * 0.9 + (y - 1.69) * 0.42) * 22);
  const cap = smoothMax(scalp(x, y, z), (hairline - y) * 0.7, 0.014);
  return smoothMin(cap, bun(x, y, z), 0.01) + strands;
};

export const hairTie: Field = (x, y, z) => {
  const along = (y - 1.675) * 0.92 - (z + 0.044) * 0.39;
  const across = (y - 1.675) * 0.39 + (z + 0.044) * 0.92;
  return Math.hypot(Math.hypot(x, across) - 0.041, along) - 0.007;
};

const brow = stroke(face, (t) => [
  0.033 + 0.014 * t,
  1.59 - 0.0035 * t * t - 0.001 * t,
  0.0023 - 0.0006 * t,
]);

export const eye = join(egg(onFront(face, 0.031, 1.565, -0.001), [0.0062, 0.008, 0.004]), brow);

export const lips = stroke(
  face,
  (t) => [0.02 * t, 1.508 + 0.007 * t * t, 0.0042 - 0.0022 * t * t],
  -0.0008,
);
