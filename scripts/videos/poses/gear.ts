// The ways she holds dumbbells and a band.
import { type Equipment, fist } from '../props/equipment.ts';
import { type Bone, type Landmark, SIDES } from '../rig/skeleton.ts';

/** A band whose right half mirrors the given left half. */
function band(leftHalf: Landmark[]): Equipment & { kind: 'band' } {
  const rightHalf = leftHalf.map((landmark): Landmark => ({ ...landmark, side: 'right' }));
  return { kind: 'band', path: [...leftHalf, ...rightHalf.toReversed()] };
}

function on(bone: Bone, ...points: Landmark['at'][]): Landmark[] {
  return points.map((at) => ({ side: 'left', bone, at }));
}

export const TWO_DUMBBELLS: Equipment = { kind: 'dumbbells', hands: SIDES };
export const LEFT_DUMBBELL: Equipment = { kind: 'dumbbells', hands: ['left'] };
export const GOBLET_DUMBBELL: Equipment = { kind: 'goblet' };

const OUTSIDE_OF_SOLE = on('foot', [0.246, 0.01, 0.07]);

export const BAND_IN_HANDS = band([fist('left')]);

export const BAND_UNDER_FEET = band([fist('left'), ...OUTSIDE_OF_SOLE]);

export const BAND_ROUND_SOLES = band([
  fist('left'),
  ...OUTSIDE_OF_SOLE,
  ...on('foot', [0.23, -0.005, 0.07]),
]);

export const BAND_ROUND_LEFT_SOLE: Equipment = {
  kind: 'band',
  path: [
    fist('left'),
    ...OUTSIDE_OF_SOLE,
    ...on('foot', [0.23, -0.005, 0.07], [0.154, -0.005, 0.07], [0.138, 0.01, 0.07]),
    fist('right'),
  ],
};

export const BAND_ROUND_BACK = band([
  fist('left'),
  ...on('chest', [0.174, 1.16, 0.01], [0.15, 1.145, -0.056], [0.08, 1.135, -0.103]),
]);

const roundThighs = band(
  on(
    'thigh',
    [0.135, 0.57, 0.084],
    [0.175, 0.57, 0.072],
    [0.204, 0.57, 0.043],
    [0.214, 0.57, 0.002],
    [0.204, 0.57, -0.038],
    [0.175, 0.57, -0.067],
    [0.135, 0.57, -0.079],
  ),
);

export const BAND_ROUND_THIGHS: Equipment = {
  kind: 'band',
  path: [...roundThighs.path, ...roundThighs.path.slice(0, 1)],
};
