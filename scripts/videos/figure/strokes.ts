// Small details drawn onto the front of a shape.
import { blend, cone, type Field } from '../geometry/fields.ts';
import type { Triple } from '../geometry/space.ts';

const RAY_START = 0.25;
const RAY_STEPS = 60;
const STROKE_SEGMENTS = 8;

export function join(...fields: Field[]): Field {
  return blend(1e-4, ...fields);
}

/** Where a ray along -Z meets a surface. */
export function onFront(field: Field, x: number, y: number, lift: number): Triple {
  let z = RAY_START;
  for (let step = 0; step < RAY_STEPS; step++) z -= field(x, y, z) * 0.7;
  return [x, y, z + lift];
}

/** A tapered line. `path` is read from -1 to 1. */
export function stroke(
  field: Field,
  path: (t: number) => [x: number, y: number, radius: number],
  lift = 0,
): Field {
  const segments = Array.from({ length: STROKE_SEGMENTS }, (_, i) => {
    const [fromX, fromY, fromRadius] = path((2 * i) / STROKE_SEGMENTS - 1);
    const [toX, toY, toRadius] = path((2 * (i + 1)) / STROKE_SEGMENTS - 1);
    return cone(
      onFront(field, fromX, fromY, lift),
      onFront(field, toX, toY, lift),
      fromRadius,
      toRadius,
    );
  });
  return join(...segments);
}
