// A plain chair that faces +Z, with the front edge of its seat at Z = 0.
import { Box3, BoxGeometry, CylinderGeometry, PlaneGeometry, Vector3 } from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';
import { type Triple, vector } from '../geometry/space.ts';
import { paintGeometry } from '../geometry/surface.ts';
import type { Model } from './model.ts';

export const CHAIR = {
  width: 0.46,
  depth: 0.42,
  seatHeight: 0.44,
  backHeight: 0.905,
  backZ: -0.392,
};

const WOOD = { seat: '#e2b888', slat: '#d0a273', leg: '#bd8d5e', rail: '#a87b50' };
const SIDE_XS = [-0.195, 0.195];
const SEAT_Z = -CHAIR.depth / 2;
const SLAT_THICKNESS = 0.024;
const SLATS = [
  { y: CHAIR.backHeight - 0.055, height: 0.11 },
  { y: 0.67, height: 0.05 },
];
const LEGS = SIDE_XS.flatMap((x) => [
  { x, z: -0.04, height: CHAIR.seatHeight - 0.02 },
  { x, z: -0.41, height: CHAIR.backHeight - 0.015 },
]);

const box = (centre: Triple, size: Triple) =>
  new Box3().setFromCenterAndSize(vector(centre), vector(size));

export function chairModel(): Model {
  const { width, depth, seatHeight, backZ } = CHAIR;
  const seat = new RoundedBoxGeometry(width, 0.04, depth, 3, 0.018).translate(
    0,
    seatHeight - 0.02,
    SEAT_Z,
  );
  const seatTop = new PlaneGeometry(width - 0.03, depth - 0.03, 20, 20)
    .rotateX(-Math.PI / 2)
    .translate(0, seatHeight + 0.001, SEAT_Z);
  const legs = LEGS.map(({ x, z, height }) =>
    new CylinderGeometry(0.019, 0.013, height, 16).translate(x, height / 2, z),
  );
  const rails = SIDE_XS.map((x) =>
    new BoxGeometry(0.018, 0.04, 0.37).translate(x, seatHeight - 0.06, -0.225),
  );
  const slats = SLATS.map(({ y, height }) =>
    new RoundedBoxGeometry(width, height, SLAT_THICKNESS, 3, 0.011).translate(0, y, backZ),
  );

  return {
    lit: [
      ...[seat, ...slats].map((part) => paintGeometry(part, WOOD.slat)),
      ...legs.map((leg) => paintGeometry(leg, WOOD.leg)),
      ...rails.map((rail) => paintGeometry(rail, WOOD.rail)),
    ],
    shaded: [paintGeometry(seatTop, WOOD.seat)],
    shadows: [
      { centre: new Vector3(0, seatHeight - 0.05, SEAT_Z), radius: 0.19 },
      ...LEGS.flatMap(({ x, z }) =>
        [0.02, 0.06].map((y) => ({ centre: new Vector3(x, y, z), radius: 0.022 })),
      ),
    ],
    framed: LEGS.flatMap(({ x, z, height }) => [new Vector3(x, 0, z), new Vector3(x, height, z)]),
    solids: [
      box([0, seatHeight - 0.04, SEAT_Z], [width, 0.08, depth]),
      ...SLATS.map(({ y, height }) => box([0, y, backZ], [width, height, SLAT_THICKNESS])),
      ...LEGS.map(({ x, z, height }) => box([x, height / 2, z], [0.03, height, 0.03])),
    ],
  };
}
