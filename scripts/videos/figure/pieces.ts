// Each garment or feature is a mesh of its own, so hems stay crisp.
import type { Field } from '../geometry/fields.ts';
import { ramp } from '../geometry/space.ts';
import type { Grid } from '../geometry/surfaceNets.ts';
import { toArmSpace } from '../rig/skeleton.ts';
import { arms, leggings, neckline, shirt } from './body.ts';
import { eye, hair, hairTie, head, lips } from './head.ts';
import { ankle, laces, shoe, sole } from './shoe.ts';

export interface Piece {
  name: string;
  field: Field;
  /** A grid that lies wholly on her left yields a mirrored pair. */
  grid: Grid;
  triangles: number;
  color: string;
  tint?: { color: string; amount: Field };
  shine: number;
  /** How it meets the floor and the furniture. Details that never do have none. */
  contact?: 'soft' | 'firm';
}

const SKIN = '#c98f6b';
const ACCENT = '#f08566';
const MATT = 0.1;
const SATIN = 0.3;
const GLOSS = 0.6;

const cheeks: Field = (x, y, z) =>
  0.45 * ramp(0.028, 0, Math.hypot(Math.abs(x) - 0.045, y - 1.535, z - 0.072));

const trim: Field = (x, y, z) => {
  const isSleeve = y > 1.15 && Math.abs(x) > 0.2;
  return isSleeve
    ? ramp(0.129, 0.134, toArmSpace(x, y, z)[1])
    : ramp(0.016, 0.011, neckline(x, y, z));
};

export const PIECES: readonly Piece[] = [
  {
    name: 'shirt',
    field: shirt,
    grid: { min: [-0.36, 0.91, -0.17], max: [0.36, 1.45, 0.18], cell: 0.004 },
    triangles: 16000,
    color: '#2f9c95',
    tint: { color: '#1f7773', amount: trim },
    shine: MATT,
    contact: 'soft',
  },
  {
    name: 'leggings',
    field: leggings,
    grid: { min: [-0.25, 0.11, -0.17], max: [0.25, 1.0, 0.16], cell: 0.006 },
    triangles: 10000,
    color: '#3d4668',
    shine: SATIN,
    contact: 'soft',
  },
  {
    name: 'arms',
    field: arms,
    grid: { min: [0.2, 1.0, -0.09], max: [0.83, 1.36, 0.08], cell: 0.0028 },
    triangles: 3000,
    color: SKIN,
    shine: SATIN,
    contact: 'firm',
  },
  {
    name: 'head',
    field: head,
    grid: { min: [-0.12, 1.32, -0.11], max: [0.12, 1.69, 0.12], cell: 0.003 },
    triangles: 4000,
    color: SKIN,
    tint: { color: '#d4705f', amount: cheeks },
    shine: SATIN,
    contact: 'firm',
  },
  {
    name: 'hair',
    field: hair,
    grid: { min: [-0.1, 1.48, -0.13], max: [0.1, 1.75, 0.11], cell: 0.0025 },
    triangles: 4500,
    color: '#3d2a22',
    shine: GLOSS,
    contact: 'soft',
  },
  {
    name: 'hair tie',
    field: hairTie,
    grid: { min: [-0.06, 1.63, -0.11], max: [0.06, 1.72, 0.02], cell: 0.002 },
    triangles: 400,
    color: ACCENT,
    shine: MATT,
  },
  {
    name: 'eyes',
    field: eye,
    grid: { min: [0.01, 1.55, 0.05], max: [0.06, 1.6, 0.1], cell: 0.0007 },
    triangles: 300,
    color: '#2a1b16',
    shine: GLOSS,
  },
  {
    name: 'lips',
    field: lips,
    grid: { min: [-0.03, 1.495, 0.06], max: [0.03, 1.525, 0.1], cell: 0.0007 },
    triangles: 300,
    color: '#a8504a',
    shine: MATT,
  },
  {
    name: 'ankles',
    field: ankle,
    grid: { min: [0.14, 0.03, -0.05], max: [0.24, 0.2, 0.05], cell: 0.004 },
    triangles: 400,
    color: SKIN,
    shine: SATIN,
  },
  {
    name: 'shoes',
    field: shoe,
    grid: { min: [0.13, 0, -0.08], max: [0.26, 0.13, 0.21], cell: 0.003 },
    triangles: 900,
    color: ACCENT,
    shine: MATT,
    contact: 'firm',
  },
  {
    name: 'laces',
    field: laces,
    grid: { min: [0.16, 0.05, 0], max: [0.22, 0.11, 0.16], cell: 0.0012 },
    triangles: 200,
    color: '#ffffff',
    shine: MATT,
  },
  {
    name: 'soles',
    field: sole,
    grid: { min: [0.13, -0.01, -0.09], max: [0.26, 0.05, 0.21], cell: 0.002 },
    triangles: 1400,
    color: '#ffffff',
    shine: MATT,
    contact: 'firm',
  },
];
