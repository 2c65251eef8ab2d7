// Dumbbells and bands, built from rods that follow the skeleton.
import { LatheGeometry, Path, Quaternion, Vector3 } from 'three';
import { cyclic } from '../geometry/cyclic.ts';
import { paintGeometry, type Surface } from '../geometry/surface.ts';
import { INSIDE_FIST, type Landmark, locate, type Side, type Skeleton } from '../rig/skeleton.ts';

export type Equipment =
  | { kind: 'dumbbells'; hands: readonly Side[] }
  /** One upright dumbbell in both hands. */
  | { kind: 'goblet' }
  /** A band stretched from each landmark to the next. */
  | { kind: 'band'; path: Landmark[] };

export interface Rod {
  kind: keyof typeof RODS;
  from: Vector3;
  to: Vector3;
}

export const RODS = {
  handle: { radius: 0.014, color: '#e9b44c' },
  weight: { radius: 0.038, color: '#e9b44c' },
  band: { radius: 0.009, color: '#ee5f86' },
};

/** Where each weight starts and ends, measured from the middle of the handle. */
const WEIGHT = { inner: 0.063, outer: 0.103 };
const RIM = 0.008;
const ROD_SIDES = 20;
const UP = new Vector3(0, 1, 0);
const THUMBWARD = new Vector3(0, 0, 1);

export function fist(side: Side): Landmark {
  return { side, bone: 'hand', at: INSIDE_FIST };
}

function dumbbell(centre: Vector3, axis: Vector3): Rod[] {
  const at = (distance: number) => centre.clone().addScaledVector(axis, distance);
  return [
    { kind: 'handle', from: at(-WEIGHT.inner), to: at(WEIGHT.inner) },
    { kind: 'weight', from: at(WEIGHT.inner), to: at(WEIGHT.outer) },
    { kind: 'weight', from: at(-WEIGHT.outer), to: at(-WEIGHT.inner) },
  ];
}

function goblet(skeleton: Skeleton): Rod[] {
  const betweenHands = locate(skeleton, fist('left')).lerp(locate(skeleton, fist('right')), 0.5);
  const up = UP.clone().applyQuaternion(skeleton.left.chest.rotation);
  return dumbbell(betweenHands.addScaledVector(up, -WEIGHT.inner / 2), up);
}

export function rodsOf(equipment: Equipment | undefined, skeleton: Skeleton): Rod[] {
  switch (equipment?.kind) {
    case undefined:
      return [];
    case 'dumbbells':
      return equipment.hands.flatMap((side) =>
        dumbbell(
          locate(skeleton, fist(side)),
          THUMBWARD.clone().applyQuaternion(skeleton[side].hand.rotation),
        ),
      );
    case 'goblet':
      return goblet(skeleton);
    case 'band': {
      const points = equipment.path.map((landmark) => locate(skeleton, landmark));
      return points.slice(1).map((to, i) => ({ kind: 'band', from: cyclic(points, i), to }));
    }
  }
}

/**
 * A rod along +Y with rounded rims. It overhangs both ends a little, so that rods join without a
 * gap.
 */
function roundedRod(radius: number, length: number): LatheGeometry {
  const outline = new Path()
    .moveTo(0, -RIM)
    .lineTo(radius - RIM, -RIM)
    .absarc(radius - RIM, 0, RIM, -Math.PI / 2, 0)
    .absarc(radius - RIM, length, RIM, 0, Math.PI / 2)
    .lineTo(0, length + RIM);
  const rod = new LatheGeometry(outline.getPoints(2), ROD_SIDES);
  rod.normalizeNormals();
  return rod;
}

export function rodSurface({ kind, from, to }: Rod): Surface {
  const { radius, color } = RODS[kind];
  const along = to.clone().sub(from);
  const geometry = roundedRod(radius, along.length())
    .applyQuaternion(new Quaternion().setFromUnitVectors(UP, along.normalize()))
    .translate(from.x, from.y, from.z);
  return paintGeometry(geometry, color);
}
