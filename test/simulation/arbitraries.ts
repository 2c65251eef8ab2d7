import fc from 'fast-check';
import { CATALOG } from '#core/catalog/catalog.ts';
import { CAUTIONS, FOCUSES, GEAR, JOINTS } from '#core/catalog/exercise.ts';
import {
  ACTIVITY_LEVELS,
  DEFAULT_PREFERENCES,
  type Preferences,
  SESSION_LENGTHS,
} from '#core/plan/preferences.ts';
import { ENERGIES, type Wishes } from '#core/plan/wishes.ts';
import { MAX_MINUTES, MIN_MINUTES } from '#core/plan/workout.ts';
import { type Weekday, WEEKDAYS } from '#core/time/day.ts';

const DISLIKES = ['squat', 'lunge', 'push-up', 'plank', 'jump', 'crunch', 'overhead', 'twist'];
const DUMBBELL_SETS = [[], [2], [1, 2, 3], [2.27, 3.63, 4.54, 6.8], [4, 6, 8, 10, 12], [12]];
const MOVE_IDS = CATALOG.map(({ id }) => id);

function some<T>(values: readonly T[], maxLength: number): fc.Arbitrary<T[]> {
  return fc.subarray([...values], { maxLength });
}

/** `usual` in all but one case out of `oneIn`. */
export function mostly<T>(usual: T, oneIn: number, otherwise: fc.Arbitrary<T>): fc.Arbitrary<T> {
  return fc.oneof(
    { arbitrary: fc.constant(usual), weight: oneIn - 1 },
    { arbitrary: otherwise, weight: 1 },
  );
}

const daysInARow = fc
  .tuple(fc.nat(6), fc.nat(2))
  .map(([first, count]): Weekday[] => [...WEEKDAYS, ...WEEKDAYS].slice(first, first + count));

function preferencesWith(most: {
  joints: number;
  cautions: number;
  hidden: number;
}): fc.Arbitrary<Preferences> {
  return fc
    .record({
      sessionMinutes: fc.constantFrom(...SESSION_LENGTHS),
      activityLevel: fc.constantFrom(...ACTIVITY_LEVELS),
      limits: fc.record({
        protect: some(JOINTS, most.joints),
        position: fc.constantFrom(null, null, 'no_floor' as const, 'seated' as const),
        lowImpact: fc.boolean(),
        cautions: mostly([], 2, some(CAUTIONS, most.cautions)),
        without: mostly([], 3, some(DISLIKES, 2)),
        needsClearance: fc.constant([]),
      }),
      gear: some(GEAR, GEAR.length),
      dumbbellsKg: fc.constantFrom(...DUMBBELL_SETS),
      hiddenMoves: some(MOVE_IDS, most.hidden),
      lowDays: daysInARow,
      busyDays: some(WEEKDAYS, 2),
      weeklyWorkoutGoal: fc.integer({ min: 2, max: 6 }),
    })
    .map((chosen) => ({ ...DEFAULT_PREFERENCES, ...chosen }));
}

export const typicalPreferences = preferencesWith({ joints: 2, cautions: 2, hidden: 4 });

export const anyPreferences = fc.oneof(
  typicalPreferences,
  preferencesWith({ joints: JOINTS.length, cautions: CAUTIONS.length, hidden: 60 }),
);

const WISHES = {
  minutes: fc.integer({ min: MIN_MINUTES, max: MAX_MINUTES }),
  energy: fc.constantFrom(...ENERGIES),
  effort: fc.constantFrom('lighter', 'harder'),
  extra: fc.constant(true),
  focus: fc.constantFrom(...FOCUSES),
  position: fc.constantFrom('seated', 'standing', 'no_floor', 'floor'),
  equipment: some(GEAR, GEAR.length),
  protect: some(JOINTS, 2),
  without: some(DISLIKES, 3),
  lowImpact: fc.constant(true),
};

/** Up to three wishes at once. */
export const anyWishes: fc.Arbitrary<Wishes> = some(Object.entries(WISHES), 3).chain((stated) =>
  fc.record(Object.fromEntries(stated)),
);
