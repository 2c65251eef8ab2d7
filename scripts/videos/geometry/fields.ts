// Shapes as signed distance fields: negative inside, zero on the surface.
import { Vector3 } from 'three';
import { type Cubic, cubicAt } from './cubic.ts';
import { cyclic } from './cyclic.ts';
import type { Triple } from './space.ts';

export type Field = (x: number, y: number, z: number) => number;

// Math.hypot is several times slower, and meshing calls this some hundred million times.
const length = (x: number, y: number, z = 0) => Math.sqrt(x * x + y * y + z * z);

/** The union of two distances, with the crease rounded over `radius`. */
export function smoothMin(a: number, b: number, radius: number): number {
  const overlap = Math.max(radius - Math.abs(a - b), 0) / radius;
  return Math.min(a, b) - (overlap * overlap * overlap * radius) / 6;
}

/** The intersection of two distances, with the edge rounded over `radius`. */
export function smoothMax(a: number, b: number, radius: number): number {
  return -smoothMin(-a, -b, radius);
}

export function blend(radius: number, ...fields: Field[]): Field {
  return fields.reduce((a, b) => (x, y, z) => smoothMin(a(x, y, z), b(x, y, z), radius));
}

/** A shape blended with its mirror image. */
export function pair(radius: number, field: Field): Field {
  return (x, y, z) => smoothMin(field(x, y, z), field(-x, y, z), radius);
}

export function egg([centreX, centreY, centreZ]: Triple, [a, b, c]: Triple): Field {
  return (x, y, z) => {
    const u = (x - centreX) / a;
    const v = (y - centreY) / b;
    const w = (z - centreZ) / c;
    const scale = length(u, v, w);
    return scale < 1e-6 ? -Math.min(a, b, c) : (scale * (scale - 1)) / length(u / a, v / b, w / c);
  };
}

/** A tapered rod with round ends. */
export function cone(from: Triple, to: Triple, fromRadius: number, toRadius: number): Field {
  const [fromX, fromY, fromZ] = from;
  const [dx, dy, dz] = [to[0] - fromX, to[1] - fromY, to[2] - fromZ];
  const lengthSquared = dx * dx + dy * dy + dz * dz;
  return (x, y, z) => {
    const along = ((x - fromX) * dx + (y - fromY) * dy + (z - fromZ) * dz) / lengthSquared;
    const t = Math.min(1, Math.max(0, along));
    const radius = fromRadius + (toRadius - fromRadius) * t;
    return length(x - fromX - dx * t, y - fromY - dy * t, z - fromZ - dz * t) - radius;
  };
}

export type Section = readonly [
  y: number,
  halfWidth: number,
  back: number,
  front: number,
  centreX: number,
];

/** The Catmull-Rom curves that lead from section `i` to the next. */
function loftSpan(sections: readonly Section[], i: number) {
  const from = cyclic(sections, i);
  const to = cyclic(sections, i + 1);
  const before = sections[i - 1] ?? from;
  const after = sections[i + 2] ?? to;
  const height = to[0] - from[0];
  const curve = (column: 1 | 2 | 3 | 4): Cubic => ({
    from: from[column],
    to: to[column],
    leaving: (height * (to[column] - before[column])) / (to[0] - before[0]),
    arriving: (height * (after[column] - from[column])) / (after[0] - from[0]),
  });
  return {
    bottom: from[0],
    height,
    halfWidth: curve(1),
    back: curve(2),
    front: curve(3),
    centreX: curve(4),
  };
}

/** Elliptical cross-sections, in rising order, joined smoothly along Y. */
export function loft(capRadius: number, sections: readonly Section[]): Field {
  const spans = sections.slice(1).map((_, i) => loftSpan(sections, i));
  const lowest = cyclic(spans, 0);
  const [top] = cyclic(sections, -1);
  return (x, y, z) => {
    let span = lowest;
    for (const candidate of spans) if (y > candidate.bottom) span = candidate;
    const t = Math.min(1, Math.max(0, (y - span.bottom) / span.height));
    const halfWidth = cubicAt(span.halfWidth, t);
    const back = cubicAt(span.back, t);
    const halfDepth = (cubicAt(span.front, t) - back) / 2;
    const u = (x - cubicAt(span.centreX, t)) / halfWidth;
    const v = (z - back - halfDepth) / halfDepth;
    const scale = length(u, v);
    const side =
      scale < 1e-6
        ? -Math.min(halfWidth, halfDepth)
        : (scale * (scale - 1)) / length(u / halfWidth, v / halfDepth);
    return smoothMax(side, Math.max(lowest.bottom - y, y - top), capRadius);
  };
}

export function normalAt(field: Field, { x, y, z }: Vector3, step: number): Vector3 {
  return new Vector3(
    field(x + step, y, z) - field(x - step, y, z),
    field(x, y + step, z) - field(x, y - step, z),
    field(x, y, z + step) - field(x, y, z - step),
  ).normalize();
}
