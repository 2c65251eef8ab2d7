import { z } from 'zod';
import { groupBy, sumOf } from '#core/lists.ts';
import { MINUTE_SECONDS, type Segment } from '#core/plan/timeline.ts';
import { planItemSchema } from '#core/plan/workout.ts';
import type { Completion } from '#core/records/kinds/plan.ts';
import { SECOND_MS } from '#core/time/day.ts';

/** Someone who moves a little faster than the clip, and then skips, has still done the set. */
const SHARE_THAT_COUNTS = 0.75;

const stretchSchema = z.object({
  item: planItemSchema,
  round: z.int().nullable(),
  playedMs: z.number().nonnegative(),
  /** How much of its set this stretch covered. Null for a pause. */
  share: z.number().nullable(),
});
type Stretch = z.infer<typeof stretchSchema>;

/** How far each segment was played. It names its own moves, so a swap rewrites none of it. */
export const workLogSchema = z.record(z.string(), stretchSchema);
export type WorkLog = z.infer<typeof workLogSchema>;

export type WorkDone = Pick<Completion, 'secondsDone' | 'moves'>;

/** Keeps the furthest point reached, so that going back or resting longer adds nothing. */
export function logPlayed(log: WorkLog, segment: Segment, elapsedMs: number): WorkLog {
  const { kind, round, item, itemIndex, side, seconds } = segment;
  const key = [round, itemIndex, item.exerciseId, kind, side].join('/');
  const plannedMs = seconds * SECOND_MS;
  const playedMs = Math.min(plannedMs, elapsedMs);
  if (playedMs <= (log[key]?.playedMs ?? 0)) return log;

  const setMs = side ? 2 * plannedMs : plannedMs;
  const share = kind === 'work' ? playedMs / setMs : null;
  return { ...log, [key]: { item, round, playedMs, share } };
}

function isDone(set: Stretch[]): boolean {
  return sumOf(set, ({ share }) => share ?? 0) >= SHARE_THAT_COUNTS;
}

/** Every second of work counts. A pause counts only when it led into a set that was done. */
export function workDone(log: WorkLog): WorkDone {
  const moves: WorkDone['moves'] = [];
  const counted: Stretch[] = [];

  const byMove = groupBy(Object.values(log), ({ item }) => `${item.phase}/${item.exerciseId}`);
  for (const move of byMove) {
    const sets = groupBy(move, ({ round }) => round).filter(isDone);
    const inDoneSets = sets.flat();
    counted.push(
      ...move.filter((stretch) => stretch.share !== null || inDoneSets.includes(stretch)),
    );
    if (inDoneSets[0]) moves.push({ ...inDoneSets[0].item, sets: sets.length });
  }

  const doneMs = sumOf(counted, ({ playedMs }) => playedMs);
  return { secondsDone: Math.round(doneMs / SECOND_MS), moves };
}

export function minutesDone({ secondsDone }: Pick<Completion, 'secondsDone'>): number {
  return Math.round(secondsDone / MINUTE_SECONDS);
}

/** Adds whole minutes, so that a total agrees with the list of workouts beside it. */
export function minutesDoneIn(plans: readonly { completion: Completion | null }[]): number {
  return sumOf(plans, ({ completion }) => (completion ? minutesDone(completion) : 0));
}
