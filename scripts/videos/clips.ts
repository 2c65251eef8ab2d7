// Joins each exercise of the catalog to its animation.
import { CATALOG, findExercise } from '#core/catalog/catalog.ts';
import type { Clip, Moves } from './animation/move.ts';
import { BALANCE } from './moves/balance.ts';
import { CALF } from './moves/calf.ts';
import { CARDIO } from './moves/cardio.ts';
import { CORE } from './moves/core.ts';
import { HINGE } from './moves/hinge.ts';
import { LUNGE } from './moves/lunge.ts';
import { MOBILITY } from './moves/mobility.ts';
import { PULL } from './moves/pull.ts';
import { PUSH } from './moves/push.ts';
import { SQUAT } from './moves/squat.ts';

export const MOVES: Moves = {
  ...SQUAT,
  ...HINGE,
  ...LUNGE,
  ...PUSH,
  ...PULL,
  ...CORE,
  ...CALF,
  ...CARDIO,
  ...BALANCE,
  ...MOBILITY,
};

export const CLIP_IDS = CATALOG.map(({ id }) => id);

export function clipFor(id: string): Clip {
  const exercise = findExercise(id);
  const move = MOVES[id];
  if (!exercise) throw new Error(`"${id}" is not in the exercise catalog`);
  if (!move) throw new Error(`"${id}" has no animation in scripts/videos/moves/`);
  return { ...move, id, seconds: exercise.durationSec, isOneSided: exercise.sides === 'each' };
}
