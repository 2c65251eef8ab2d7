import type { Box3, Vector3 } from 'three';
import type { Surface } from '../geometry/surface.ts';

/** Balls stand in for whatever casts a soft shadow. */
export interface Ball {
  centre: Vector3;
  radius: number;
}

/** A piece of furniture, in its own space. */
export interface Model {
  /** Drawn under the lights. */
  lit: Surface[];
  /** Flat grids that are drawn unlit and catch the soft shadow. */
  shaded: Surface[];
  shadows: Ball[];
  /** Points that the camera keeps in view. */
  framed: Vector3[];
  /**
   * What she may touch but not enter. Thick where she bears on it, since a thin box hides how deep
   * she sinks.
   */
  solids: Box3[];
}
