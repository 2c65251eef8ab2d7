import { type Camera, Color, Vector3 } from 'three';
import { mapSurface, type Surface, type Vertex } from '../geometry/surface.ts';
import { HALF_VIEW } from './camera.ts';
import type { Canvas, ScreenVertex } from './canvas.ts';
import type { Shader } from './shading.ts';

type Projection = Surface<ScreenVertex & { source: Vertex }>;

const FULL_CHANNEL = 255;

// Kept between frames, since a surface's vertices move but its triangles stay the same.
const projections = new WeakMap<Surface, Projection>();
const seen = new Vector3();
const color = new Color();

function projectionOf(surface: Surface): Projection {
  const projection =
    projections.get(surface) ??
    mapSurface(surface, (source) => ({
      source,
      x: NaN,
      y: NaN,
      nearness: NaN,
      red: NaN,
      green: NaN,
      blue: NaN,
    }));
  projections.set(surface, projection);
  return projection;
}

/**
 * Shades each vertex and blends between them. Curved triangles are only a few pixels wide, so no
 * facet shows.
 */
export function paint(canvas: Canvas, camera: Camera, surface: Surface, shade: Shader): void {
  const { vertices, triangles } = projectionOf(surface);
  for (const vertex of vertices) {
    seen.copy(vertex.source.position).applyMatrix4(camera.matrixWorldInverse);
    vertex.nearness = -1 / seen.z;
    vertex.x = (1 + (seen.x * vertex.nearness) / HALF_VIEW) / 2;
    vertex.y = (1 - (seen.y * vertex.nearness) / HALF_VIEW) / 2;
    shade(vertex.source, color);
    color.convertLinearToSRGB();
    vertex.red = Math.min(1, color.r) * FULL_CHANNEL;
    vertex.green = Math.min(1, color.g) * FULL_CHANNEL;
    vertex.blue = Math.min(1, color.b) * FULL_CHANNEL;
  }
  for (const triangle of triangles) canvas.fill(triangle[0], triangle[1], triangle[2]);
}
