import manifest from '#assets/videos/manifest.json' with { type: 'json' };
import type { Exercise } from './exercise.ts';
import { LADDERS } from './ladders.ts';
import { type Move, MOVE_DEFAULTS } from './move.ts';
import { BALANCE_MOVES } from './moves/balance.ts';
import { CALF_MOVES } from './moves/calf.ts';
import { CARDIO_MOVES } from './moves/cardio.ts';
import { CORE_MOVES } from './moves/core.ts';
import { HINGE_MOVES } from './moves/hinge.ts';
import { LUNGE_MOVES } from './moves/lunge.ts';
import { MOBILITY_MOVES } from './moves/mobility.ts';
import { PULL_MOVES } from './moves/pull.ts';
import { PUSH_MOVES } from './moves/push.ts';
import { SQUAT_MOVES } from './moves/squat.ts';

const CLIP_VERSIONS: Readonly<Record<string, string>> = manifest;

function toExercise({ id, name, ...move }: Move): Exercise {
  const ladder = LADDERS.find((ids) => ids.includes(id)) ?? [id];
  const rung = ladder.indexOf(id);
  // The video tool reads this catalog, so a new move has to load before its clip exists.
  const version = CLIP_VERSIONS[id] ?? 'unrendered';

  return {
    id,
    name,
    videoUrl: `/videos/${version}/${id}.mp4`,
    rightVideoUrl: move.sides === 'each' ? `/videos/${version}/${id}-right.mp4` : null,
    easierId: ladder[rung - 1] ?? null,
    harderId: ladder[rung + 1] ?? null,
    ...MOVE_DEFAULTS,
    ...move,
  };
}

export const CATALOG: readonly Exercise[] = [
  ...SQUAT_MOVES,
  ...HINGE_MOVES,
  ...LUNGE_MOVES,
  ...PUSH_MOVES,
  ...PULL_MOVES,
  ...CORE_MOVES,
  ...CALF_MOVES,
  ...CARDIO_MOVES,
  ...BALANCE_MOVES,
  ...MOBILITY_MOVES,
].map(toExercise);

const BY_ID = new Map(CATALOG.map((exercise) => [exercise.id, exercise]));

export function findExercise(id: string): Exercise | undefined {
  return BY_ID.get(id);
}
