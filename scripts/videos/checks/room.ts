import type { Vector3 } from 'three';
import { type Furniture, solidsOf } from '../props/furniture.ts';

/** The distance from a point to the floor or the nearest furniture, negative inside them. */
export type Clearance = (point: Vector3) => number;

export function clearanceIn(furniture: Furniture[]): Clearance {
  const solids = furniture.flatMap(solidsOf);
  return ({ x, y, z }) => {
    let nearest = y;
    for (const { min, max } of solids) {
      nearest = Math.min(
        nearest,
        Math.max(min.x - x, x - max.x, min.y - y, y - max.y, min.z - z, z - max.z),
      );
    }
    return nearest;
  };
}
