import { describe, expect, test } from 'vitest';
import { CATALOG } from '#core/catalog/catalog.ts';
import { FOCUSES, GEAR } from '#core/catalog/exercise.ts';
import { groupOf, isOnFloor, isStrength, STRENGTH_GROUPS } from '#core/catalog/groups.ts';
import type { Wishes } from '#core/plan/wishes.ts';
import { MAX_MINUTES, MIN_MINUTES, type Workout } from '#core/plan/workout.ts';
import { brokenLimits, isHarder, isOnTime, mainExercises } from '#test/simulation/audit.ts';
import { member, MONDAY, propose } from '#test/simulation/requests.ts';
import { NO_HISTORY } from '#core/training/history.ts';
import { planWorkout } from './planWorkout.ts';

const LENGTHS = [3, 5, 10, 15, 20, 30, 45, 60];
const OTHER_WISHES: Wishes[] = [
  { effort: 'lighter' },
  { effort: 'harder' },
  { position: 'seated' },
  { energy: 1 },
];
const mainIds = (workout: Workout) => mainExercises(workout).map(({ id }) => id);

describe.each([
  ['a newcomer', member()],
  [
    'a regular with gear',
    member({
      activityLevel: 'regular',
      sessionMinutes: 30,
      gear: [...GEAR],
      dumbbellsKg: [3, 5, 8],
    }),
  ],
  [
    'someone with sore knees',
    member({ sessionMinutes: 20 }, { protect: ['knee'], position: 'no_floor' }),
  ],
])('%s', (_, preferences) => {
  const plan = (wishes: Wishes) => propose({ preferences, wishes }).workout;

  test('gets any length from 3 to 60 minutes, with a warm-up and a cool-down', () => {
    for (let minutes = MIN_MINUTES; minutes <= MAX_MINUTES; minutes++) {
      for (const wishes of [{}, OTHER_WISHES[minutes % OTHER_WISHES.length]]) {
        const workout = plan({ ...wishes, minutes });
        expect(isOnTime(workout, minutes), `${minutes} ${JSON.stringify(wishes)}`).toBe(true);
        expect([workout.items[0]?.phase, workout.items.at(-1)?.phase]).toEqual([
          'warmup',
          'cooldown',
        ]);
      }
    }
  });

  test.each(FOCUSES)('gets mostly %s moves when asking for them', (focus) => {
    for (const minutes of LENGTHS) {
      for (const effort of [undefined, 'lighter', 'harder'] as const) {
        const workout = plan({ focus, minutes, effort });
        const moves = mainExercises(workout);
        const share = moves.filter((move) => move.focus.includes(focus)).length / moves.length;
        expect(share, `${minutes} ${effort}`).toBeGreaterThan(0.5);
        expect(isOnTime(workout, minutes), `${minutes} ${effort}`).toBe(true);
      }
    }
  });

  test.each(GEAR)('uses the %s when asked to, and nothing else', (gear) => {
    for (const focus of [undefined, ...FOCUSES]) {
      for (const other of [
        {},
        { minutes: 3 },
        { effort: 'lighter' },
        { effort: 'harder' },
        { position: 'seated' },
        { position: 'floor' },
        { extra: true },
      ] as const) {
        const wishes = { ...other, focus, equipment: [gear] };
        const workout = plan(wishes);
        expect(
          mainExercises(workout).flatMap(({ equipment }) => equipment),
          JSON.stringify(wishes),
        ).toContain(gear);
        expect(brokenLimits(workout, preferences, wishes)).toEqual([]);
      }
    }
  });

  test('gets a harder plan and a lighter one than usual', () => {
    for (const minutes of [undefined, ...LENGTHS.slice(1)]) {
      const usual = plan({ minutes });
      expect(isHarder(plan({ minutes, effort: 'harder' }), usual), `harder ${minutes}`).toBe(true);
      expect(isHarder(usual, plan({ minutes, effort: 'lighter' })), `lighter ${minutes}`).toBe(
        true,
      );
    }
  });

  test('does the large moves first, with legs, push, pull and core in five minutes or more', () => {
    for (const minutes of LENGTHS.slice(1)) {
      const moves = mainExercises(plan({ minutes }));
      expect(moves.slice(0, 3).map(groupOf)).toEqual(['legs', 'push', 'pull']);
      expect(moves.map(groupOf)).toContain('core');
    }
  });
});

test('asking for the floor puts every main move there', () => {
  expect(mainExercises(propose({ wishes: { position: 'floor' } }).workout).every(isOnFloor)).toBe(
    true,
  );
});

test('stretching on the floor is done there', () => {
  const moves = mainExercises(
    propose({ wishes: { position: 'floor', focus: 'mobility' } }).workout,
  );
  expect(moves.filter((move) => !isOnFloor(move) || isStrength(move))).toEqual([]);
});

test.each(FOCUSES)('a newcomer who asks for %s stays upright, with Gentle moves', (focus) => {
  for (const minutes of LENGTHS) {
    const moves = mainExercises(propose({ wishes: { focus, minutes } }).workout);
    expect(
      moves.filter((move) => move.level > 1 || isOnFloor(move)),
      `${minutes}`,
    ).toEqual([]);
  }
});

test.each(['cardio', 'mobility'] as const)(
  'up to half an hour of %s holds nothing else',
  (focus) => {
    for (const minutes of LENGTHS.filter((length) => length <= 30)) {
      const moves = mainExercises(propose({ wishes: { focus, minutes } }).workout);
      expect(
        moves.filter(({ pattern }) => pattern !== focus),
        `${minutes}`,
      ).toEqual([]);
    }
  },
);

test('a full-length Steady workout rests 20 seconds or more between sets', () => {
  const preferences = member({ activityLevel: 'regular', gear: ['dumbbells'] });
  for (let minutes = 20; minutes <= MAX_MINUTES; minutes++) {
    expect(
      propose({ preferences, wishes: { minutes } }).workout.restSeconds,
    ).toBeGreaterThanOrEqual(20);
  }
});

test('there is no plan when every move is hidden', () => {
  const preferences = member({ hiddenMoves: CATALOG.map(({ id }) => id) });
  expect(
    planWorkout({ today: MONDAY, preferences, history: NO_HISTORY, wishes: {}, current: null }),
  ).toBeNull();
});

describe('with a plan on the table', () => {
  const preferences = member({ sessionMinutes: 20, activityLevel: 'regular' });
  const onTable = propose({ preferences }).workout;
  const adjust = (wishes: Wishes, workout = onTable) =>
    propose({ preferences, wishes, current: { workout, change: 'adjust' } }).workout;

  test('shorter keeps to its moves and stays balanced', () => {
    const shorter = adjust({ minutes: 10 });
    expect(shorter.totalMinutes).toBe(10);
    expect(mainIds(onTable)).toEqual(expect.arrayContaining(mainIds(shorter)));
    expect(mainExercises(shorter).map(groupOf)).toEqual(STRENGTH_GROUPS);
  });

  test('leaving out one kind of move changes only that move', () => {
    const changed = mainIds(adjust({ without: ['push-up'] })).filter(
      (id) => !mainIds(onTable).includes(id),
    );
    expect(changed).toHaveLength(1);
  });

  test('the same but seated keeps the length and the groups', () => {
    const seated = adjust({ position: 'seated' });
    expect(seated.totalMinutes).toBe(20);
    expect(mainExercises(seated).map(groupOf)).toEqual(
      expect.arrayContaining([...STRENGTH_GROUPS]),
    );
  });

  test('lighter and harder go a step further each time', () => {
    const lighter = adjust({ effort: 'lighter' });
    const harder = adjust({ effort: 'harder' });
    expect([lighter.difficulty, harder.difficulty]).toEqual([1, 3]);
    expect(adjust({ effort: 'lighter' }, lighter).rounds).toBe(lighter.rounds - 1);
    expect(adjust({ effort: 'harder' }, harder).rounds).toBe(harder.rounds + 1);
  });

  test('a new focus or being drained starts again, at the same length', () => {
    expect(mainExercises(adjust({ focus: 'mobility' })).some(isStrength)).toBe(false);
    for (const workout of [onTable, adjust({ effort: 'lighter' })]) {
      expect(mainExercises(adjust({ energy: 1 }, workout)).some(isStrength)).toBe(false);
    }
    expect(adjust({ focus: 'upper' }, adjust({ minutes: 12 })).totalMinutes).toBe(12);
  });

  test('a replacement has mostly different moves', () => {
    const { workout } = propose({ preferences, current: { workout: onTable, change: 'replace' } });
    expect(
      mainIds(workout).filter((id) => mainIds(onTable).includes(id)).length,
    ).toBeLessThanOrEqual(1);
  });
});
