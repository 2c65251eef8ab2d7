// Forearms, hands, lower legs and equipment against the rest of the body.
import type { Vector3 } from 'three';
import { leg, leggings, trunk } from '../figure/body.ts';
import { hair, head } from '../figure/head.ts';
import type { Field } from '../geometry/fields.ts';
import { pointsBetween } from '../geometry/space.ts';
import { type Equipment, RODS, rodsOf } from '../props/equipment.ts';
import { BIND, type Bone, onSide, type Side, SIDES, type Skeleton } from '../rig/skeleton.ts';
import type { Frame, Reading } from './fault.ts';
import type { Clearance } from './room.ts';

/** A slice of the sculpted body between two heights, taken to move rigidly with one bone. */
interface Chunk {
  side: Side;
  bone: Bone;
  field: Field;
  bottom: number;
  top: number;
}

const PROBE_SPACING = 0.04;

const TRUNK: Chunk[] = [
  { side: 'left', bone: 'pelvis', field: leggings, bottom: 0.82, top: 0.95 },
  { side: 'left', bone: 'lumbar', field: trunk, bottom: 0.95, top: 1.16 },
  { side: 'left', bone: 'chest', field: trunk, bottom: 1.16, top: 1.41 },
  { side: 'left', bone: 'head', field: head, bottom: 1.46, top: 1.7 },
  { side: 'left', bone: 'head', field: hair, bottom: 1.5, top: 1.75 },
];

const legOf = (side: Side): Chunk[] => [
  { side, bone: 'thigh', field: leg, bottom: BIND.shin[1], top: 0.84 },
  { side, bone: 'shin', field: leg, bottom: 0.135, top: BIND.shin[1] },
];

const BODY = [...TRUNK, ...SIDES.flatMap(legOf)];

function distanceTo(
  { side, bone, field, bottom, top }: Chunk,
  skeleton: Skeleton,
  point: Vector3,
): number {
  const { position, rotation } = skeleton[side][bone];
  const { x, y, z } = point
    .clone()
    .sub(position)
    .applyQuaternion(rotation.clone().invert())
    .add(onSide(side, BIND[bone]));
  return y < bottom || y > top ? Infinity : field(side === 'left' ? x : -x, y, z);
}

function probesAlong(from: Vector3, to: Vector3): Vector3[] {
  return pointsBetween(from, to, Math.ceil(from.distanceTo(to) / PROBE_SPACING));
}

export function* collisions(
  equipment: Equipment | undefined,
  clearance: Clearance,
  { skeleton, seconds }: Frame,
): Generator<Reading> {
  const against = (
    chunks: Chunk[],
    subject: string,
    probes: Vector3[],
    radius: number,
  ): Reading => {
    const distances = probes.flatMap((probe) =>
      chunks.map((chunk) => distanceTo(chunk, skeleton, probe)),
    );
    return { check: 'throughBody', value: radius - Math.min(...distances), subject, seconds };
  };

  for (const side of SIDES) {
    const { forearm, hand, fingers, shin, foot } = skeleton[side];
    const otherLeg = legOf(side === 'left' ? 'right' : 'left');
    yield against(BODY, `${side} forearm`, probesAlong(forearm.position, hand.position), 0.025);
    yield against(BODY, `${side} hand`, probesAlong(hand.position, fingers.position), 0.015);
    yield against(otherLeg, `${side} shin`, probesAlong(shin.position, foot.position), 0.035);
  }
  for (const { kind, from, to } of rodsOf(equipment, skeleton)) {
    const probes = probesAlong(from, to);
    const { radius } = RODS[kind];
    yield against(BODY, kind, probes, radius);
    yield {
      check: 'firmSink',
      value: radius - Math.min(...probes.map(clearance)),
      subject: kind,
      seconds,
    };
  }
}
