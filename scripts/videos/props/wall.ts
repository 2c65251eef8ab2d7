// A stretch of wall whose face is the plane Z = 0, seen from -Z.
import { Box3, BoxGeometry, PlaneGeometry, Vector3 } from 'three';
import { pointsBetween } from '../geometry/space.ts';
import { paintGeometry } from '../geometry/surface.ts';
import type { Model } from './model.ts';

const WIDTH = 1.2;
const HEIGHT = 1.9;
const THICKNESS = 0.08;

export function wallModel(): Model {
  const face = new PlaneGeometry(WIDTH, HEIGHT, 60, 90)
    .rotateY(Math.PI)
    .translate(0, HEIGHT / 2, 0);
  const slab = new BoxGeometry(WIDTH, HEIGHT, THICKNESS).translate(
    0,
    HEIGHT / 2,
    THICKNESS / 2 + 0.001,
  );
  const skirting = pointsBetween(
    new Vector3(-WIDTH / 2, 0.07, THICKNESS / 2),
    new Vector3(WIDTH / 2, 0.07, THICKNESS / 2),
    12,
  );

  return {
    lit: [paintGeometry(slab, '#c3cbb9')],
    shaded: [paintGeometry(face, '#dfe3d6')],
    shadows: skirting.map((centre) => ({ centre, radius: 0.055 })),
    framed: [-WIDTH / 2, WIDTH / 2].flatMap((x) => [
      new Vector3(x, 0, THICKNESS),
      new Vector3(x, HEIGHT - 0.05, THICKNESS),
    ]),
    solids: [new Box3(new Vector3(-4, 0, 0), new Vector3(4, 4, 0.5))],
  };
}
