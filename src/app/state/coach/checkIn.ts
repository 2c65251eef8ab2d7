import { liveAtom } from '#app/state/liveAtom.ts';
import { todayAtom } from '#app/state/time.ts';

/** Undefined while loading, and null until today's is answered. */
export const checkInAtom = liveAtom(['checkIn'], (records, get) =>
  records.get('checkIn', get(todayAtom)),
);
