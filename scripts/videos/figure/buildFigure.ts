import { MeshoptSimplifier } from 'meshoptimizer';
import { Color, Vector3 } from 'three';
import { type Field, normalAt } from '../geometry/fields.ts';
import { indexedSurface, mapSurface, type Surface, type Vertex } from '../geometry/surface.ts';
import { surfaceNets } from '../geometry/surfaceNets.ts';
import { type BoundVertex, createSkin, type Skin } from '../rig/skin.ts';
import { arms, leggings, shirt } from './body.ts';
import { hair, head } from './head.ts';
import { type Piece, PIECES } from './pieces.ts';
import { shoe } from './shoe.ts';
import { influencesAt } from './weights.ts';

export type Figure = { piece: Piece; skin: Skin }[];

const CREASE_PROBES = [0.008, 0.018, 0.035];
const SOLE_HEIGHT = 0.03;
const NORMAL_IMPORTANCE = 0.3;

/** A head a little over life size, set low on the neck, looks friendlier on a small screen. */
const HEAD_GROWTH = 0.09;
const HEAD_CENTRE = new Vector3(0, 1.6, 0);

const COARSE = { cells: 2.5, triangles: 0.15 };

await MeshoptSimplifier.ready;

const wholeBody: Field = (x, y, z) =>
  Math.min(
    shirt(x, y, z),
    head(x, y, z),
    hair(x, y, z),
    leggings(x, y, z),
    arms(x, y, z),
    shoe(Math.abs(x), y, z),
  );

/** Darkens creases and the strip under each hem, by probing the body along the normal. */
function openness(position: Vector3, normal: Vector3): number {
  if (position.y < SOLE_HEIGHT) return 1;
  let blocked = 0;
  for (const distance of CREASE_PROBES) {
    const { x, y, z } = position.clone().addScaledVector(normal, distance);
    blocked += Math.min(1, Math.max(0, 0.85 - wholeBody(x, y, z) / distance));
  }
  return 1 - 0.17 * blocked;
}

function paint({ field, grid, tint, ...piece }: Piece, position: Vector3): Vertex {
  const normal = normalAt(field, position, grid.cell * 0.7);
  const color = new Color(piece.color);
  if (tint) color.lerp(new Color(tint.color), tint.amount(position.x, position.y, position.z));
  return { position, normal, color: color.multiplyScalar(openness(position, normal)) };
}

/** Meshes a piece within its triangle budget, keeping detail where the normal or colour changes. */
function mesh(piece: Piece): Surface {
  const { points, corners } = surfaceNets(piece.field, piece.grid);
  const vertices = points.map((point) => paint(piece, point));
  const importance = [NORMAL_IMPORTANCE, NORMAL_IMPORTANCE, NORMAL_IMPORTANCE, 1, 1, 1];
  const [kept] = MeshoptSimplifier.simplifyWithAttributes(
    new Uint32Array(corners),
    new Float32Array(points.flatMap((point) => point.toArray())),
    3,
    new Float32Array(vertices.flatMap(({ normal, color }) => [...normal, ...color])),
    importance.length,
    importance,
    null,
    Math.min(corners.length, Math.round(piece.triangles) * 3),
    1,
    ['Regularize'],
  );
  return indexedSurface(vertices, kept);
}

function withMirrorImage(left: Surface): Surface {
  const flip = (vector: Vector3) => vector.clone().setX(-vector.x);
  const right = mapSurface(left, ({ position, normal, color }) => ({
    position: flip(position),
    normal: flip(normal),
    color,
  }));
  return {
    vertices: [...left.vertices, ...right.vertices],
    triangles: [...left.triangles, ...right.triangles.map(([a, b, c]) => [c, b, a] as const)],
  };
}

function bindToBones({ position, normal, color }: Vertex): BoundVertex {
  const influences = influencesAt(position);
  const headShare = influences.find(({ bone }) => bone === 'head')?.weight ?? 0;
  return {
    position: position.clone().lerp(HEAD_CENTRE, -HEAD_GROWTH * headShare),
    normal,
    color,
    influences,
  };
}

function build(pieces: readonly Piece[]): Figure {
  return pieces.map((piece) => {
    const surface = piece.grid.min[0] > 0 ? withMirrorImage(mesh(piece)) : mesh(piece);
    return { piece, skin: createSkin(mapSurface(surface, bindToBones)) };
  });
}

export function buildFigure(): Figure {
  return build(PIECES);
}

/**
 * The same shapes in fewer triangles and without the small details, which is all the checks need.
 */
export function buildCoarseFigure(): Figure {
  return build(
    PIECES.filter(({ contact }) => contact).map((piece) => ({
      ...piece,
      grid: { ...piece.grid, cell: piece.grid.cell * COARSE.cells },
      triangles: piece.triangles * COARSE.triangles,
    })),
  );
}
