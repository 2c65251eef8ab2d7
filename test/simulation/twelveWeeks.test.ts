import { beforeAll, describe, expect, test } from 'vitest';
import { groupOf, isOnFloor, isStrength, STRENGTH_GROUPS } from '#core/catalog/groups.ts';
import { allowedMoves, constraintsFor } from '#core/plan/constraints.ts';
import { type Workout, workoutSchema } from '#core/plan/workout.ts';
import { daysBetween, weekdayOf } from '#core/time/day.ts';
import { trainingHistorySchema } from '#core/training/history.ts';
import { brokenLimits, floorTrips, isHarder, isOnTime, mainExercises } from './audit.ts';
import { LIFTER, SHIFT_WORKER, SORE_KNEES, variedPeople } from './people.ts';
import { propose } from './requests.ts';
import { demandOf, simulate, type Visit, WEEKS } from './simulate.ts';

const PEOPLE = 200;
const SEED = Number(process.env.SIMULATION_SEED ?? 1);

const groupsIn = (workout: Workout) =>
  mainExercises(workout).flatMap((move) => groupOf(move) ?? []);
const label = ({ person, date, wishes }: Visit) =>
  `${person.seed} ${date} ${JSON.stringify(wishes)}`;
const isLowDay = ({ person, date }: Visit) => person.preferences.lowDays.includes(weekdayOf(date));

function asksForStrength({ wishes }: Visit): boolean {
  const hasMuscleFocus = ['upper', 'lower', 'core'].includes(wishes.focus ?? '');
  return hasMuscleFocus || wishes.effort === 'harder' || Boolean(wishes.equipment?.length);
}

function isOrdinary(visit: Visit): boolean {
  return Object.keys(visit.wishes).length === 0 && !isLowDay(visit) && (visit.energy ?? 3) >= 3;
}

function meanDemand(visits: Visit[], weeks: number[]): number {
  const demands = visits
    .filter(({ week, proposed }) => weeks.includes(week) && !proposed.eased)
    .flatMap(({ proposed }) => demandOf(proposed) ?? []);
  return demands.reduce((sum, demand) => sum + demand) / demands.length;
}

describe(`${PEOPLE} people over ${WEEKS} weeks`, () => {
  let runs: Visit[][];
  let visits: Visit[];
  const where = (isFault: (visit: Visit) => boolean) => visits.filter(isFault).map(label);

  beforeAll(() => {
    runs = variedPeople(PEOPLE, SEED).map(simulate);
    visits = runs.flat();
  });

  test('no plan breaks a limit or needs missing equipment, before or after a swap or Lighter', async ({
    annotate,
  }) => {
    const changed = visits.filter(({ proposed, done }) => done !== proposed);
    await annotate(`${visits.length} plans, ${changed.length} swapped or lightened`);
    const faults = visits.flatMap(({ proposed, done, person, wishes }) =>
      [proposed, done].flatMap((workout) => brokenLimits(workout, person.preferences, wishes)),
    );
    expect(changed.length).toBeGreaterThan(1000);
    expect(faults).toEqual([]);
  });

  test('every load is a dumbbell that the person owns', () => {
    const lacksDumbbell = ({ done, person }: Visit) =>
      done.items.some(({ loadKg }) => loadKg && !person.preferences.dumbbellsKg.includes(loadKg));
    expect(where(lacksDumbbell)).toEqual([]);
  });

  test('every plan has three different moves or more, and at most one trip to the floor', () => {
    const isUnsound = (workout: Workout) =>
      new Set(workout.items.map(({ exerciseId }) => exerciseId)).size <
        Math.max(3, workout.items.length) ||
      floorTrips(workout) > 1 ||
      !workoutSchema.safeParse(workout).success;
    expect(where(({ proposed, done }) => isUnsound(proposed) || isUnsound(done))).toEqual([]);
  });

  test('95% of plans are within 10% or one minute of the time asked', async ({ annotate }) => {
    const timed = visits.filter(({ askedMinutes }) => askedMinutes);
    const onTime = timed.filter(({ proposed, askedMinutes = 0 }) =>
      isOnTime(proposed, askedMinutes),
    );
    await annotate(`${onTime.length} of ${timed.length} on time`);
    expect(onTime.length / timed.length).toBeGreaterThanOrEqual(0.95);
  });

  test('three ordinary workouts in a week train legs, push, pull and core twice', async ({
    annotate,
  }) => {
    const fullWeeks = runs
      .flatMap((run) =>
        Array.from({ length: WEEKS }, (_, index) => run.filter(({ week }) => week === index)),
      )
      .filter((week) => week.filter(isOrdinary).length >= 3);

    const gaps = fullWeeks.flatMap((week) => {
      const [first] = week;
      const possible = allowedMoves(constraintsFor(first.person.preferences, {}))
        .filter((move) => !isOnFloor(move) && move.level < 3)
        .map(groupOf);
      return STRENGTH_GROUPS.filter((group) => possible.includes(group))
        .filter(
          (group) => week.filter(({ proposed }) => groupsIn(proposed).includes(group)).length < 2,
        )
        .map((group) => `${label(first)} ${group}`);
    });
    await annotate(`${fullWeeks.length} such weeks`);
    expect(fullWeeks.length).toBeGreaterThan(300);
    expect(gaps).toEqual([]);
  });

  test('an ordinary workout never leaves the back to a biceps curl', () => {
    const onlyCurls = (visit: Visit) => {
      const pulls = mainExercises(visit.proposed).filter((move) => groupOf(move) === 'pull');
      return (
        isOrdinary(visit) && pulls.length > 0 && pulls.every(({ tags }) => tags.includes('biceps'))
      );
    };
    expect(where(onlyCurls)).toEqual([]);
  });

  test('a marked low day has no strength unless the person asks or checks in feeling good', () => {
    const isUnasked = (visit: Visit) =>
      isLowDay(visit) && !asksForStrength(visit) && (visit.energy ?? 3) < 4;
    expect(visits.filter(isUnasked).length).toBeGreaterThan(1000);
    expect(
      where((visit) => isUnasked(visit) && mainExercises(visit.done).some(isStrength)),
    ).toEqual([]);
  });

  test('no group works hard two days running unless the person asks for harder', () => {
    const tooSoon = runs.flatMap((run) =>
      run.slice(1).filter(({ date, proposed, wishes }, index) => {
        const before = run[index];
        const repeats = groupsIn(proposed).some((group) => groupsIn(before.done).includes(group));
        return (
          daysBetween(before.date, date) < 2 &&
          repeats &&
          !proposed.eased &&
          wishes.effort !== 'harder'
        );
      }),
    );
    expect(tooSoon.map(label)).toEqual([]);
  });

  test('after week 12 there is still a harder plan, or the coach says what gear would give one', async ({
    annotate,
  }) => {
    const atTheTop = runs
      .flatMap((run) => run.slice(-1))
      .flatMap(({ person, history, date }) => {
        const preferences = { ...person.preferences, lowDays: [] };
        const rested = { ...history, checkIns: [], workouts: [] };
        const [usual, harder] = [{}, { effort: 'harder' } as const].map((wishes) =>
          propose({ today: date, preferences, history: rested, wishes }),
        );
        return isHarder(harder.workout, usual.workout) ? [] : [usual.reason];
      });
    await annotate(`${atTheTop.length} at the top`);
    expect(atTheTop.length).toBeLessThan(PEOPLE / 50);
    expect(atTheTop.filter((reason) => !reason.includes('heavier dumbbells'))).toEqual([]);
  });

  test('the history that the coach is sent fits its contract', () => {
    for (const run of runs) {
      expect(trainingHistorySchema.safeParse(run.at(-1)?.history).error).toBeUndefined();
    }
  });
});

describe('three people', () => {
  test('the lifter gets harder plans every month, and heavier dumbbells', () => {
    const run = simulate(LIFTER);
    const months = [0, 4, 8].map((first) =>
      meanDemand(run, [first, first + 1, first + 2, first + 3]),
    );
    const heaviestIn = (week: number) =>
      Math.max(
        ...run
          .filter((visit) => visit.week === week)
          .flatMap(({ done }) => done.items.map(({ loadKg = 0 }) => loadKg)),
      );

    expect(months[1]).toBeGreaterThan(months[0]);
    expect(months[2]).toBeGreaterThan(months[1]);
    expect(heaviestIn(WEEKS - 1)).toBeGreaterThan(heaviestIn(0));
  });

  test('the person with sore knees builds up without lunging, kneeling or reaching Strong', () => {
    const run = simulate(SORE_KNEES);
    const tags = run.flatMap(({ done }) => mainExercises(done).flatMap((move) => move.tags));

    expect(tags).toContain('sit-to-stand');
    expect(tags.filter((tag) => ['lunge', 'kneeling', 'jump'].includes(tag))).toEqual([]);
    expect(meanDemand(run, [9, 10, 11])).toBeGreaterThan(meanDemand(run, [0, 1, 2]));
    expect(run.filter(({ history }) => history.stage?.difficulty === 3)).toEqual([]);
  });

  test('the shift worker is eased back in after two weeks away', () => {
    const back = simulate(SHIFT_WORKER).find(
      ({ week }) => week > Math.max(...SHIFT_WORKER.weeksAway),
    );
    expect(back?.proposed.eased).toBe(true);
    expect(back?.reason).toContain('eases you back in');
  });
});
