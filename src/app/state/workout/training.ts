import { atom } from 'jotai';
import { readTrainingHistory } from '#app/data/workout/trainingHistory.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import { profileAtom } from '#app/state/profile.ts';
import { todayAtom } from '#app/state/time.ts';
import type { TrainingDay } from '#core/training/readiness.ts';
import { weekPlan } from '#core/training/week.ts';

// Steps arrive all day and no screen takes them from here, so they do not cause a new read.
const historyAtom = liveAtom(
  ['completedPlans', 'feedback', 'checkIn', 'injection'],
  (records, get) => readTrainingHistory(records, get(todayAtom)),
);

/** Undefined while first loading. */
export const trainingDayAtom = atom((get): TrainingDay | undefined => {
  const history = get(historyAtom);
  return history && { today: get(todayAtom), preferences: get(profileAtom), history };
});

export const weekAtom = atom((get) => {
  const member = get(trainingDayAtom);
  return member && weekPlan(member);
});
