import { Matrix4 } from 'three';
import { degToRad } from '../geometry/space.ts';
import { mapSurface, type Surface } from '../geometry/surface.ts';
import { chairModel } from './chair.ts';
import { matModel } from './mat.ts';
import type { Model } from './model.ts';
import { wallModel } from './wall.ts';

export const MODELS = { chair: chairModel(), wall: wallModel(), mat: matModel() };

export interface Furniture {
  kind: keyof typeof MODELS;
  x?: number;
  z?: number;
  /** Quarter turns only, so that its solids stay square to the room. */
  turn?: 0 | 90 | 180 | -90;
}

function placement({ x = 0, z = 0, turn = 0 }: Furniture): Matrix4 {
  return new Matrix4().makeRotationY(degToRad(turn)).setPosition(x, 0, z);
}

export function solidsOf(furniture: Furniture): Model['solids'] {
  return MODELS[furniture.kind].solids.map((solid) =>
    solid.clone().applyMatrix4(placement(furniture)),
  );
}

/** A piece of furniture as it is seen in the room. */
export function sceneryOf(furniture: Furniture): Omit<Model, 'solids'> {
  const { lit, shaded, shadows, framed } = MODELS[furniture.kind];
  const matrix = placement(furniture);
  const place = (surface: Surface) =>
    mapSurface(surface, ({ position, normal, color }) => ({
      position: position.clone().applyMatrix4(matrix),
      normal: normal.clone().transformDirection(matrix),
      color,
    }));
  return {
    lit: lit.map(place),
    shaded: shaded.map(place),
    shadows: shadows.map(({ centre, radius }) => ({
      centre: centre.clone().applyMatrix4(matrix),
      radius,
    })),
    framed: framed.map((point) => point.clone().applyMatrix4(matrix)),
  };
}
