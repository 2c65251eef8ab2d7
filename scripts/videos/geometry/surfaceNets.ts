import { Vector3 } from 'three';
import type { Field } from './fields.ts';
import { type Triple, vector } from './space.ts';

export interface Grid {
  min: Triple;
  max: Triple;
  cell: number;
}

const LONGEST_RUN = 8;
const NEAR_SURFACE_CELLS = 6;
const X = new Vector3(1, 0, 0);
const Y = new Vector3(0, 1, 0);
const Z = new Vector3(0, 0, 1);

/** Each axis, with the two that span the faces across it. */
const AXES = [
  [X, Y, Z],
  [Y, Z, X],
  [Z, X, Y],
] as const;

function sampleField(field: Field, { min, cell }: Grid, counts: Vector3): Float32Array {
  const samples = new Float32Array(counts.x * counts.y * counts.z);
  for (let k = 0, offset = 0; k < counts.z; k++) {
    for (let j = 0; j < counts.y; j++) {
      for (let i = 0; i < counts.x;) {
        // Far from the surface, one sample stands for a short run of cells.
        const distance = field(min[0] + i * cell, min[1] + j * cell, min[2] + k * cell);
        const run = Math.max(
          1,
          Math.min(LONGEST_RUN, counts.x - i, Math.floor(Math.abs(distance) / cell / 3)),
        );
        samples.fill(distance, offset, offset + run);
        offset += run;
        i += run;
      }
    }
  }
  return samples;
}

/** One point for each cell that the surface crosses, and one quad for each crossed grid edge. */
export function surfaceNets(field: Field, grid: Grid): { points: Vector3[]; corners: number[] } {
  const origin = vector(grid.min);
  const counts = vector(grid.max).sub(origin).divideScalar(grid.cell).ceil().addScalar(1);
  const strides = new Vector3(1, counts.x, counts.x * counts.y);
  const samples = sampleField(field, grid, counts);
  const sample = (offset: number) => samples[offset] ?? Infinity;
  const edges = AXES.flatMap(([along, u, v]) =>
    [new Vector3(), u, v, u.clone().add(v)].map((start) => ({
      start,
      along,
      offset: start.dot(strides),
      stride: along.dot(strides),
    })),
  );
  const points: Vector3[] = [];
  const corners: number[] = [];
  const pointOfCell = new Map<number, number>();

  function meanCrossing(cell: number): Vector3 | undefined {
    const sum = new Vector3();
    let crossings = 0;
    for (const { start, along, offset, stride } of edges) {
      const from = sample(cell + offset);
      const to = sample(cell + offset + stride);
      if (from < 0 === to < 0) continue;
      sum.add(start).addScaledVector(along, from / (from - to));
      crossings++;
    }
    return crossings > 0 ? sum.divideScalar(crossings) : undefined;
  }

  function addQuads(cell: number): void {
    for (const [along, first, second] of AXES) {
      const isInside = sample(cell) < 0;
      if (isInside === sample(cell + along.dot(strides)) < 0) continue;
      const u = (isInside ? first : second).dot(strides);
      const v = (isInside ? second : first).dot(strides);
      const quad = [0, u, u + v, 0, u + v, v].map((back) => pointOfCell.get(cell - back));
      if (quad.every((corner) => corner !== undefined)) corners.push(...quad);
    }
  }

  for (let k = 0; k < counts.z - 1; k++) {
    for (let j = 0; j < counts.y - 1; j++) {
      for (let i = 0; i < counts.x - 1; i++) {
        const cell = i + j * strides.y + k * strides.z;
        if (Math.abs(sample(cell)) > grid.cell * NEAR_SURFACE_CELLS) continue;
        const point = meanCrossing(cell);
        if (!point) continue;
        pointOfCell.set(cell, points.length);
        points.push(point.add({ x: i, y: j, z: k }).multiplyScalar(grid.cell).add(origin));
        addQuads(cell);
      }
    }
  }
  return { points, corners };
}
