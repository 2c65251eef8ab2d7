// The coach's trunk and limbs, sculpted in the bind pose.
import {
  blend,
  cone,
  egg,
  type Field,
  loft,
  pair,
  type Section,
  smoothMax,
  smoothMin,
} from '../geometry/fields.ts';
import { ramp } from '../geometry/space.ts';
import { ALONG_ARM, toArmSpace } from '../rig/skeleton.ts';

function inArmSpace(field: Field): Field {
  return (x, y, z) => {
    const point = toArmSpace(x, y, z);
    return field(point[0], point[1], point[2]);
  };
}

/** A section centred on the leg, which slants outward from the hip. */
function legSection(y: number, halfWidth: number, back: number, front: number): Section {
  return [y, halfWidth, back, front, 0.092 + (0.88 - y) * 0.1266 + 0.011 * ramp(0.5, 0.78, y)];
}

export const leg = loft(0.008, [
  legSection(0.135, 0.033, -0.036, 0.034),
  legSection(0.2, 0.039, -0.046, 0.037),
  legSection(0.29, 0.054, -0.07, 0.043),
  legSection(0.37, 0.061, -0.079, 0.048),
  legSection(0.44, 0.056, -0.062, 0.051),
  legSection(0.495, 0.062, -0.06, 0.065),
  legSection(0.57, 0.077, -0.075, 0.08),
  legSection(0.68, 0.095, -0.095, 0.1),
  legSection(0.79, 0.105, -0.107, 0.108),
  legSection(0.88, 0.104, -0.105, 0.1),
  legSection(1.0, 0.082, -0.07, 0.075),
]);

const hips = blend(
  0.05,
  egg([0, 0.93, 0.012], [0.17, 0.14, 0.12]),
  pair(0.07, egg([0.075, 0.885, -0.046], [0.1, 0.1, 0.094])),
);

export const leggings = blend(0.04, pair(0.01, leg), hips);

const torso = loft(0.015, [
  [0.94, 0.21, -0.144, 0.146, 0],
  [1.0, 0.198, -0.127, 0.153, 0],
  [1.08, 0.176, -0.108, 0.143, 0],
  [1.16, 0.167, -0.111, 0.13, 0],
  [1.26, 0.162, -0.118, 0.106, 0],
  [1.33, 0.14, -0.11, 0.068, 0],
  [1.385, 0.085, -0.088, 0.028, 0],
  [1.41, 0.055, -0.075, 0.012, 0],
]);
const bust = pair(0.09, egg([0.064, 1.213, 0.072], [0.066, 0.064, 0.066]));
const shoulders = pair(0.01, cone([0.04, 1.368, -0.03], [0.15, 1.335, -0.022], 0.042, 0.042));

export const trunk = blend(0.075, torso, bust, shoulders);

const sleeveTube = cone([-0.005, 0.01, 0], [-0.003, 0.14, 0], 0.052, 0.06);
export const sleeves = inArmSpace((x, y, z) => smoothMax(sleeveTube(x, y, z), y - 0.15, 0.01));

export const neckline = egg([0, 1.43, 0.004], [0.066, 0.078, 0.084]);

export const shirt: Field = (x, y, z) =>
  smoothMax(smoothMin(trunk(x, y, z), sleeves(x, y, z), 0.03), -neckline(x, y, z), 0.012);

function finger(z: number, length: number, radius: number): Field {
  const { knuckles } = ALONG_ARM;
  return cone([0, knuckles - 0.008, z], [-0.003, knuckles + length, z * 1.3], radius, radius * 0.8);
}

const palm = loft(0.012, [
  [0.51, 0.018, -0.025, 0.025, 0],
  [0.555, 0.0165, -0.036, 0.035, -0.001],
  [0.6, 0.013, -0.04, 0.04, 0],
  [0.626, 0.01, -0.037, 0.039, 0],
]);
const fingers = blend(
  0.002,
  finger(0.028, 0.066, 0.0095),
  finger(0.009, 0.074, 0.0097),
  finger(-0.01, 0.068, 0.0093),
  finger(-0.028, 0.05, 0.0085),
);
const thumbRoot = cone([-0.004, 0.548, 0.018], [-0.006, 0.58, 0.05], 0.014, 0.0105);
const thumbTip = cone([-0.006, 0.585, 0.053], [-0.006, 0.614, 0.069], 0.0095, 0.0085);
const hand = blend(0.016, palm, fingers, thumbRoot, thumbTip);
const arm = loft(0.01, [
  [0.11, 0.052, -0.052, 0.052, -0.003],
  [0.18, 0.052, -0.053, 0.053, -0.003],
  [0.275, 0.042, -0.043, 0.041, 0],
  [0.34, 0.04, -0.042, 0.043, 0],
  [0.44, 0.026, -0.031, 0.031, 0],
  [0.505, 0.0185, -0.025, 0.025, 0],
  [0.535, 0.015, -0.023, 0.023, 0],
]);

export const arms = inArmSpace(blend(0.008, hand, arm));
