// Metres and degrees. +Y is up, the coach faces +Z, and her left is +X.
import { Euler, MathUtils, Matrix4, Quaternion, Vector3 } from 'three';

export type Triple = readonly [x: number, y: number, z: number];

export const { degToRad, radToDeg } = MathUtils;

export function vector([x, y, z]: Triple): Vector3 {
  return new Vector3(x, y, z);
}

/** Rises smoothly from 0 at `from` to 1 at `to`, in either direction. */
export function ramp(from: number, to: number, value: number): number {
  const t = Math.min(1, Math.max(0, (value - from) / (to - from)));
  return t * t * (3 - 2 * t);
}

/** Rolls about Z, then pitches about X, then turns about Y. */
export function rotation(pitch: number, yaw = 0, roll = 0): Quaternion {
  const angles = new Euler(degToRad(pitch), degToRad(yaw), degToRad(roll), 'YXZ');
  return new Quaternion().setFromEuler(angles);
}

export function about(axis: Vector3, degrees: number): Quaternion {
  return new Quaternion().setFromAxisAngle(axis.clone().normalize(), degToRad(degrees));
}

/** Chains rotations from parent to child. */
export function compose(...rotations: Quaternion[]): Quaternion {
  return rotations.reduce((product, next) => product.multiply(next), new Quaternion());
}

/** A direction, and a second one that fixes the roll about it. */
export type Heading = readonly [along: Vector3, hint: Vector3];

function basis([along, hint]: Heading): Quaternion {
  const first = along.clone().normalize();
  const third = first.clone().cross(hint).normalize();
  const second = third.clone().cross(first);
  return new Quaternion().setFromRotationMatrix(new Matrix4().makeBasis(first, second, third));
}

export function align(from: Heading, to: Heading): Quaternion {
  return basis(to).multiply(basis(from).invert());
}

/** The unit vector at a compass bearing from +Z and an angle above the horizon. */
export function toward(azimuth: number, elevation: number): Vector3 {
  return new Vector3().setFromSphericalCoords(1, degToRad(90 - elevation), degToRad(azimuth));
}

/** Points at the middles of `count` equal parts of a line. */
export function pointsBetween(from: Vector3, to: Vector3, count: number): Vector3[] {
  return Array.from({ length: count }, (_, i) => from.clone().lerp(to, (i + 0.5) / count));
}
