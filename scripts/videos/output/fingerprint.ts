// A clip's fingerprint covers what the picture shows, not the source text that produced it. So
// tidying the code or adding a channel to the rig leaves finished clips fresh.
import { createHash } from 'node:crypto';
import { Vector3 } from 'three';
import { animate, framePhases } from '../animation/animate.ts';
import type { Clip } from '../animation/move.ts';
import { PIECES } from '../figure/pieces.ts';
import { influencesAt } from '../figure/weights.ts';
import { vector } from '../geometry/space.ts';
import { RODS, rodsOf } from '../props/equipment.ts';
import { MODELS } from '../props/furniture.ts';
import { CLIP_FORMAT, CLIP_PIXELS, POSTER_FORMAT } from '../render/ffmpeg.ts';
import { LOOK } from '../render/look.ts';
import { BONES, carried, SIDES, type Skeleton } from '../rig/skeleton.ts';
import { solve } from '../rig/solve.ts';
import { posterPhase } from './posterPhase.ts';

const HEX_DIGITS = 10;
const FRAMES_PER_SAMPLE = 6;
const PROBES_PER_PIECE = 500;
const STEPS_PER_METRE = 10_000;

/**
 * Sines differ in their last bits between engines and processors. Rounding hides that unless a
 * value sits on a rounding boundary, as round numbers do, so the boundaries are moved off them.
 */
const BOUNDARY_SHIFT = 1 / Math.PI;

const BONE_MARKS = [new Vector3(0.1, 0, 0), new Vector3(0, 0.1, 0), new Vector3(0, 0, 0.1)];

const rounded = (value: number) => Math.floor(value * STEPS_PER_METRE + BOUNDARY_SHIFT);
const sha256 = (data: string | Int32Array) => createHash('sha256').update(data).digest('hex');

function digest(data: unknown): string {
  return sha256(
    JSON.stringify(data, (_, value: unknown) =>
      typeof value === 'number' ? rounded(value) : value,
    ),
  );
}

/** Equal for skeletons that look the same. */
export function skeletonDigest(skeleton: Skeleton): string {
  const coordinates: number[] = [];
  for (const joint of SIDES.flatMap((side) => BONES.map((bone) => skeleton[side][bone]))) {
    for (const mark of BONE_MARKS) coordinates.push(...carried(joint, mark).toArray());
  }
  return sha256(new Int32Array(coordinates.map(rounded)));
}

/** Reads each piece's shape, tint and weights at scattered points, which takes no meshing. */
const FIGURE_DIGEST = digest(
  PIECES.map(({ field, tint, grid, color, shine, triangles }) => {
    const size = vector(grid.max).sub(vector(grid.min));
    const probes = Array.from({ length: PROBES_PER_PIECE }, (_, i) => {
      const point = new Vector3((i * Math.SQRT2) % 1, (i * Math.E) % 1, (i * Math.LN10) % 1)
        .multiply(size)
        .add(vector(grid.min));
      const { x, y, z } = point;
      return [field(x, y, z), tint?.amount(x, y, z), influencesAt(point)[0]?.weight];
    });
    return [color, tint?.color, shine, triangles, grid.cell, probes];
  }),
);

const MODEL_DIGESTS = new Map(
  Object.entries(MODELS).map(([kind, { lit, shaded }]) => {
    const vertices = [...lit, ...shaded].flatMap((surface) => surface.vertices);
    return [kind, digest(vertices.map(({ position, color }) => [...position, ...color]))];
  }),
);

export function fingerprint(clip: Clip): string {
  const poseAt = animate(clip);
  const samples = framePhases(clip).filter((_, i) => i % FRAMES_PER_SAMPLE === 0);
  const movement = samples.map((phase) => {
    const skeleton = solve(poseAt(phase));
    const rods = rodsOf(clip.equipment, skeleton).map(({ kind, from, to }) => [
      RODS[kind],
      ...from,
      ...to,
    ]);
    return [skeletonDigest(skeleton), rods];
  });
  const room = clip.stance.furniture.map(({ kind, x = 0, z = 0, turn = 0 }) => [
    MODEL_DIGESTS.get(kind),
    x,
    z,
    turn,
  ]);
  const shot = [clip.seconds, clip.camera.yaw, clip.camera.pitch, posterPhase(clip)];
  const studio = [FIGURE_DIGEST, LOOK, CLIP_PIXELS, CLIP_FORMAT, POSTER_FORMAT];
  return digest([shot, movement, room, studio]).slice(0, HEX_DIGITS);
}
