import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isStrength } from '#core/catalog/groups.ts';
import { allowedMoves, constraintsFor } from '#core/plan/constraints.ts';
import { lighten } from '#core/plan/lighten.ts';
import { plannedMoves } from '#core/plan/plannedMoves.ts';
import { refit } from '#core/plan/refit.ts';
import { starterWorkout } from '#core/plan/starter.ts';
import { swapChoices, swapMove } from '#core/plan/swap.ts';
import { totalSeconds } from '#core/plan/timeline.ts';
import { validateWorkout } from '#core/plan/validate.ts';
import { type Workout, workoutSchema } from '#core/plan/workout.ts';
import { addDays } from '#core/time/day.ts';
import { NO_HISTORY } from '#core/training/history.ts';
import { planWorkout } from '#server/coach/programming/planWorkout.ts';
import type { PlanRequest } from '#server/coach/programming/request.ts';
import { anyPreferences, anyWishes } from './arbitraries.ts';
import { brokenLimits, floorTrips, isHarder } from './audit.ts';
import { member, MONDAY, propose } from './requests.ts';

const RUNS = { numRuns: Number(process.env.PROPERTY_RUNS ?? 200), seed: 7 };

const anyRequest: fc.Arbitrary<PlanRequest> = fc.record({
  today: fc.nat(27).map((days) => addDays(MONDAY, days)),
  preferences: anyPreferences,
  history: fc.constant(NO_HISTORY),
  wishes: anyWishes,
  current: fc.constant(null),
});

const anyPlan = anyRequest
  .filter((request) => planWorkout(request) !== null)
  .map((request) => ({
    request,
    workout: propose(request).workout,
    constraints: constraintsFor(request.preferences, request.wishes),
  }));

function expectSound(
  workout: Workout,
  { preferences, wishes }: Pick<PlanRequest, 'preferences' | 'wishes'>,
) {
  expect(brokenLimits(workout, preferences, wishes)).toEqual([]);
  expect(validateWorkout(workoutSchema.parse(workout))).toEqual(workout);
  expect(new Set(workout.items.map(({ exerciseId }) => exerciseId)).size).toBe(
    workout.items.length,
  );
  expect(floorTrips(workout)).toBeLessThanOrEqual(1);
}

test('a proposal keeps to the limits, and is only missing when hardly a move is left', () => {
  fc.assert(
    fc.property(anyRequest, (request) => {
      const proposal = planWorkout(request);
      const gentleMoves = allowedMoves(constraintsFor(request.preferences, request.wishes)).filter(
        (move) => move.level === 1 && !isStrength(move) && !move.cautions.includes('reflux'),
      );
      if (proposal) expectSound(proposal.workout, request);
      else expect(gentleMoves.length).toBeLessThan(4);
    }),
    RUNS,
  );
});

test('adjusting or replacing any plan keeps to the new limits', () => {
  fc.assert(
    fc.property(
      anyPlan,
      anyRequest,
      fc.constantFrom('adjust', 'replace'),
      ({ workout }, request, change) => {
        const proposal = planWorkout({ ...request, current: { workout, change } });
        fc.pre(proposal !== null);
        expectSound(proposal.workout, request);
      },
    ),
    RUNS,
  );
});

test('repeating an older plan keeps to the new limits', () => {
  fc.assert(
    fc.property(anyPlan, anyRequest, ({ workout }, request) => {
      const repeat = refit(workout, constraintsFor(request.preferences, request.wishes));
      fc.pre(repeat !== null);
      expectSound(repeat, request);
    }),
    RUNS,
  );
});

test('each Lighter keeps to the limits and is lighter, until three gentle minutes', () => {
  fc.assert(
    fc.property(anyPlan, ({ request, workout, constraints }) => {
      let last = workout;
      for (let next = lighten(last, constraints); next; next = lighten(last, constraints)) {
        expectSound(next, request);
        expect(isHarder(last, next) || totalSeconds(next) < totalSeconds(last)).toBe(true);
        expect(next.totalMinutes).toBeLessThanOrEqual(last.totalMinutes);
        last = next;
      }
      expect(last).toMatchObject({ difficulty: 1, rounds: 1, totalMinutes: 3 });
    }),
    RUNS,
  );
});

test('every swap on offer keeps to the limits', () => {
  fc.assert(
    fc.property(anyPlan, fc.nat(), ({ request, workout, constraints }, place) => {
      const itemIndex = place % workout.items.length;
      for (const choice of swapChoices(workout, itemIndex, constraints)) {
        expectSound(swapMove(workout, itemIndex, choice, constraints), request);
      }
    }),
    RUNS,
  );
});

test('the starter plan keeps to the limits', () => {
  fc.assert(
    fc.property(anyPreferences, (preferences) => {
      expect(brokenLimits(starterWorkout(preferences), preferences)).toEqual([]);
      const newcomer = { ...preferences, hiddenMoves: [] };
      expectSound(starterWorkout(newcomer), { preferences: newcomer, wishes: {} });
    }),
    RUNS,
  );
});

test('with only a chair, 100 plans with every move swapped need no other equipment', () => {
  const preferences = member({ activityLevel: 'regular' }, { position: 'seated' });
  const constraints = constraintsFor(preferences, {});
  const equipment = new Set<string>();

  for (let count = 0; count < 100; count++) {
    const { workout } = propose({
      preferences,
      today: addDays(MONDAY, count),
      wishes: { minutes: 3 + (count % 28) },
    });
    const offered = workout.items.flatMap((_, index) => swapChoices(workout, index, constraints));
    const planned = plannedMoves(workout.items).map(({ exercise }) => exercise);
    expect(offered).not.toEqual([]);
    for (const item of [...planned, ...offered].flatMap((move) => move.equipment)) {
      equipment.add(item);
    }
  }
  expect([...equipment]).toEqual(['chair']);
});
