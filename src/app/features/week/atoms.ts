import { atom } from 'jotai';
import { z } from 'zod';
import { defineSlot } from '#app/data/store/deviceState.ts';
import { slotAtom } from '#app/state/liveAtom.ts';
import { trainingDayAtom } from '#app/state/workout/training.ts';
import { weekdaySchema } from '#core/time/day.ts';
import { lowDaysToOffer } from '#core/training/lowDays.ts';

/** The learned low days that the member has been offered and has answered, either way. */
export const answeredLowDaysSlot = defineSlot('answeredLowDays', z.array(weekdaySchema), []);
const answeredLowDaysAtom = slotAtom(answeredLowDaysSlot);

export const offeredLowDaysAtom = atom((get) => {
  const member = get(trainingDayAtom);
  const answered = get(answeredLowDaysAtom);
  if (!member || !answered) return [];
  return lowDaysToOffer(member.history.learnedLowDays, member.preferences.lowDays, answered);
});
