// A mat that runs along Z. Its top is at Y = 0, and the floor is drawn lower to make room.
import { BoxGeometry, PlaneGeometry, Vector3 } from 'three';
import { paintGeometry } from '../geometry/surface.ts';
import type { Model } from './model.ts';

export const MAT_THICKNESS = 0.012;

const WIDTH = 0.78;
const LENGTH = 1.75;

export function matModel(): Model {
  const top = new PlaneGeometry(WIDTH, LENGTH, 48, 108).rotateX(-Math.PI / 2);
  const slab = new BoxGeometry(WIDTH, MAT_THICKNESS, LENGTH).translate(
    0,
    -MAT_THICKNESS / 2 - 0.001,
    0,
  );

  return {
    lit: [paintGeometry(slab, '#a595ba')],
    shaded: [paintGeometry(top, '#cdbfdc')],
    shadows: [],
    framed: [-0.5, 0.5].flatMap((x) =>
      [-0.46, 0.46].map((z) => new Vector3(x * WIDTH, 0, z * LENGTH)),
    ),
    solids: [],
  };
}
