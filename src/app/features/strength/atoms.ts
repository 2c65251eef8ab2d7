import { atom } from 'jotai';
import { defineSlot } from '#app/data/store/deviceState.ts';
import { readSessions } from '#app/data/workout/trainingHistory.ts';
import { safetyHoldAtom } from '#app/state/coach/safety.ts';
import { liveAtom, slotAtom } from '#app/state/liveAtom.ts';
import { profileAtom } from '#app/state/profile.ts';
import { trainingDayAtom } from '#app/state/workout/training.ts';
import { daySchema } from '#core/time/day.ts';
import { isChairStandDue, mayCountChairStands } from '#core/training/chairStand.ts';
import { strengthTrends } from '#core/training/strengthTrends.ts';

/** Two years of counts, at one every four weeks. */
const COUNTS_SHOWN = 26;

/** Newest first. */
export const chairStandsAtom = liveAtom(['chairStand'], (records) =>
  records.latest('chairStand', COUNTS_SHOWN),
);

export const trendsAtom = liveAtom(['completedPlans', 'feedback'], async (records) =>
  strengthTrends(await readSessions(records)),
);

export const mayCountAtom = atom((get) => mayCountChairStands(get(profileAtom)));

export const putOffOnSlot = defineSlot('chairStandPutOffOn', daySchema.nullable(), null);
const putOffOnAtom = slotAtom(putOffOnSlot);

export const isCountDueAtom = atom((get) => {
  const member = get(trainingDayAtom);
  const counts = get(chairStandsAtom);
  const putOffOn = get(putOffOnAtom);
  if (!member || !counts || putOffOn === undefined || get(safetyHoldAtom) !== false) return false;
  return [counts[0]?.date ?? null, putOffOn].every((day) => isChairStandDue(member, day));
});
