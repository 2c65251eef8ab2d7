// How the skinned body meets the floor and the furniture.
import type { Vector3 } from 'three';
import type { Figure } from '../figure/buildFigure.ts';
import type { Pose } from '../rig/pose.ts';
import {
  BIND,
  type Bone,
  HEEL,
  type Landmark,
  locate,
  MID_PALM,
  onSide,
  type Side,
  SIDES,
} from '../rig/skeleton.ts';
import { solveUpright } from '../rig/solve.ts';
import { offBalance } from './balance.ts';
import type { Frame, Reading } from './fault.ts';
import type { Clearance } from './room.ts';

const TOUCHING = 0.005;

const isHandPlanted = (pose: Pose, side: Side) => pose[side].plant?.weight === 1;

function isFootPlanted(pose: Pose, side: Side): boolean {
  const { foot } = pose[side];
  return foot?.weight === 1 && foot.value.at[1] === 0 && Number.isInteger(foot.value.stride);
}

function gapUnder(figure: Figure, clearance: Clearance, side: Side, bones: Bone[]): number {
  let gap = Infinity;
  for (const { skin } of figure) {
    for (const { position, influences } of skin.surface.vertices) {
      const owner = influences[0];
      if (owner?.side === side && bones.includes(owner.bone)) {
        gap = Math.min(gap, clearance(position));
      }
    }
  }
  return gap;
}

export function* contacts(
  figure: Figure,
  clearance: Clearance,
  { pose, skeleton, seconds }: Frame,
): Generator<Reading> {
  const supports: Vector3[] = [];
  for (const { piece, skin } of figure) {
    skin.pose(skeleton);
    let deepest = 0;
    for (const { position } of skin.surface.vertices) {
      const gap = clearance(position);
      deepest = Math.max(deepest, -gap);
      if (gap < TOUCHING) supports.push(position);
    }
    yield {
      check: piece.contact === 'soft' ? 'softSink' : 'firmSink',
      value: deepest,
      subject: piece.name,
      seconds,
    };
  }
  const isMidHop = supports.length === 0;
  if (!isMidHop) {
    yield {
      check: 'balance',
      value: offBalance(skeleton, supports),
      subject: 'centre of mass',
      seconds,
    };
  }

  for (const side of SIDES) {
    if (isHandPlanted(pose, side)) {
      yield {
        check: 'hover',
        value: gapUnder(figure, clearance, side, ['hand', 'knuckles', 'fingers']),
        subject: `${side} hand`,
        seconds,
      };
    }
    if (isFootPlanted(pose, side)) {
      yield {
        check: 'hover',
        value: gapUnder(figure, clearance, side, ['foot', 'toes']),
        subject: `${side} foot`,
        seconds,
      };
    }
  }
}

/** Whether planted hands reach their marks, and whether hands and feet stay put until `later`. */
export function* grounding(now: Frame, later: Frame): Generator<Reading> {
  const { pose, seconds } = now;
  const travel = (landmark: Landmark) =>
    locate(now.skeleton, landmark).distanceTo(locate(later.skeleton, landmark));

  for (const side of SIDES) {
    const palm: Landmark = { side, bone: 'hand', at: MID_PALM };
    const { plant } = pose[side];
    if (plant?.weight === 1) {
      const miss = locate(solveUpright(pose), palm).distanceTo(onSide(side, plant.value.at));
      yield { check: 'reach', value: miss, subject: `${side} hand`, seconds };
    }
    if (isHandPlanted(pose, side) && isHandPlanted(later.pose, side)) {
      yield { check: 'slide', value: travel(palm), subject: `${side} hand`, seconds };
    }
    if (isFootPlanted(pose, side) && isFootPlanted(later.pose, side)) {
      // A foot may roll about its heel or its ball, so only one of them has to stay.
      const slide = Math.min(
        travel({ side, bone: 'foot', at: HEEL }),
        travel({ side, bone: 'toes', at: BIND.toes }),
      );
      yield { check: 'slide', value: slide, subject: `${side} foot`, seconds };
    }
  }
}
