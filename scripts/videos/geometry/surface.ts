import { type BufferGeometry, Color, Vector3 } from 'three';
import { cyclic } from './cyclic.ts';

export interface Vertex {
  position: Vector3;
  normal: Vector3;
  color: Color;
}

/** A triangle mesh. Triangles share their vertex objects, so moving a vertex moves them all. */
export interface Surface<V = Vertex> {
  vertices: V[];
  triangles: (readonly [V, V, V])[];
}

/** Joins vertices by a flat list of corners, and drops those that no triangle uses. */
export function indexedSurface<V>(vertices: V[], corners: ArrayLike<number>): Surface<V> {
  const corner = (i: number) => cyclic(vertices, cyclic(corners, i));
  const triangles = Array.from(
    { length: corners.length / 3 },
    (_, i) => [corner(3 * i), corner(3 * i + 1), corner(3 * i + 2)] as const,
  );
  return { vertices: [...new Set(triangles.flat())], triangles };
}

export function mapSurface<A, B>(surface: Surface<A>, convert: (vertex: A) => B): Surface<B> {
  const converted = new Map<A, B>();
  const once = (vertex: A) => {
    const result = converted.get(vertex) ?? convert(vertex);
    converted.set(vertex, result);
    return result;
  };
  return {
    vertices: surface.vertices.map(once),
    triangles: surface.triangles.map(([a, b, c]) => [once(a), once(b), once(c)]),
  };
}

export function paintGeometry(geometry: BufferGeometry, color: string): Surface {
  const positions = geometry.getAttribute('position');
  const normals = geometry.getAttribute('normal');
  const vertices = Array.from({ length: positions.count }, (_, i) => ({
    position: new Vector3().fromBufferAttribute(positions, i),
    normal: new Vector3().fromBufferAttribute(normals, i),
    color: new Color(color),
  }));
  return indexedSurface(vertices, geometry.index?.array ?? [...vertices.keys()]);
}
