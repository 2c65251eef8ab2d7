import { z } from 'zod';
import { readProfile } from '#app/data/profile.ts';
import { defineSlot } from '#app/data/store/deviceState.ts';
import type { Store } from '#app/data/store/openStore.ts';
import { constraintsFor } from '#core/plan/constraints.ts';
import { fitted } from '#core/session/fitted.ts';
import {
  changeWorkout,
  newPlayback,
  pause,
  type Playback,
  playbackSchema,
} from '#core/session/playback.ts';
import type { Plan } from './plans.ts';

const savedSchema = z.object({ planId: z.string(), playback: playbackSchema }).nullable();
export const playbackSlot = defineSlot('playback', savedSchema, null);

export const isVoiceMutedSlot = defineSlot('isVoiceMuted', z.boolean(), false);

/** It is saved paused, so no time passes in a workout while the app is closed. */
export function savePlayback(
  { database }: Store,
  planId: string,
  playback: Playback,
): Promise<void> {
  return playbackSlot.write(database, { planId, playback: pause(playback) });
}

/**
 * Where this phone left the plan, or else its start, within the limits as they are now. Null when
 * those leave too little of it.
 */
export async function readPlayback(
  { database, records }: Store,
  plan: Plan,
): Promise<Playback | null> {
  const [saved, profile] = await Promise.all([playbackSlot.read(database), readProfile(records)]);
  const playback = saved?.planId === plan.id ? saved.playback : newPlayback(plan.workout);
  const workout = fitted(playback.workout, constraintsFor(profile, plan.wishes));
  return workout && changeWorkout(playback, workout);
}
