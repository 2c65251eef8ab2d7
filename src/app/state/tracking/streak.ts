import { readStreak } from '#app/data/tracking/streak.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import { todayAtom } from '#app/state/time.ts';

export const streakAtom = liveAtom(['completedPlans', 'stepDay'], (records, get) =>
  readStreak(records, get(todayAtom)),
);
