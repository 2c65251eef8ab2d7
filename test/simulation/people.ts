import fc from 'fast-check';
import { NO_LIMITS } from '#core/limits/limits.ts';
import { DEFAULT_PREFERENCES, type Preferences } from '#core/plan/preferences.ts';
import { mostly, typicalPreferences } from './arbitraries.ts';

export interface Person {
  seed: number;
  preferences: Preferences;
  /** On the scale of a move's level: how much feels right in the first week. */
  capacity: number;
  /** What each strength workout adds to it. */
  gain: number;
  /** `strip` trains on the days that the week strip suggests. `whim` trains on any day. */
  habit: 'strip' | 'whim';
  /** Counted from 0. */
  weeksAway: number[];
}

const anyPerson: fc.Arbitrary<Person> = fc.record({
  seed: fc.nat(),
  preferences: typicalPreferences,
  capacity: fc.constantFrom(0.3, 0.8, 1.2, 1.6, 2.2, 3),
  gain: fc.constantFrom(0.02, 0.04, 0.06),
  habit: fc.constantFrom('strip', 'whim'),
  weeksAway: mostly([], 4, fc.constantFrom([4], [4, 5], [3, 4, 5, 6, 7])),
});

export function variedPeople(count: number, seed: number): Person[] {
  return fc.sample(anyPerson, { numRuns: count, seed, unbiased: true });
}

/** Arthritic knees, cannot get on the floor, and queasy for two days a week. */
export const SORE_KNEES: Person = {
  seed: 58,
  preferences: {
    ...DEFAULT_PREFERENCES,
    limits: { ...NO_LIMITS, protect: ['knee'], position: 'no_floor' },
    lowDays: [6, 7],
  },
  capacity: 1,
  gain: 0.03,
  habit: 'strip',
  weeksAway: [],
};

/** Trains three times a week with dumbbells, and leaves if the plans stop getting harder. */
export const LIFTER: Person = {
  seed: 35,
  preferences: {
    ...DEFAULT_PREFERENCES,
    activityLevel: 'regular',
    sessionMinutes: 30,
    gear: ['dumbbells'],
    dumbbellsKg: [2, 4, 6, 8, 10, 12, 14, 16],
  },
  capacity: 3,
  gain: 0.06,
  habit: 'strip',
  weeksAway: [],
};

/** Trains whenever the shifts allow, and loses two weeks to travel. */
export const SHIFT_WORKER: Person = {
  seed: 44,
  preferences: {
    ...DEFAULT_PREFERENCES,
    activityLevel: 'some',
    sessionMinutes: 20,
    gear: ['band'],
  },
  capacity: 1.6,
  gain: 0.04,
  habit: 'whim',
  weeksAway: [5, 6],
};
