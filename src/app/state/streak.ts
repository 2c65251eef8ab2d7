import { readStreak } from '#app/data/streak.ts';
import { liveAtom } from './liveAtom.ts';
import { todayAtom } from './time.ts';

export const streakAtom = liveAtom(['plan', 'stepDay'], (records, get) =>
  readStreak(records, get(todayAtom)),
);
