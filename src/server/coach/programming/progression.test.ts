import { describe, expect, test } from 'vitest';
import { groupOf, isStrength } from '#core/catalog/groups.ts';
import type { Preferences } from '#core/plan/preferences.ts';
import type { Energy } from '#core/plan/wishes.ts';
import type { Workout } from '#core/plan/workout.ts';
import type { Rating } from '#core/records/kinds/feedback.ts';
import { addDays } from '#core/time/day.ts';
import { type MoveRecord, NO_HISTORY, type TrainingHistory } from '#core/training/history.ts';
import type { Session } from '#core/training/sessions.ts';
import { summariseTraining } from '#core/training/summarise.ts';
import { isHarder, mainExercises } from '#test/simulation/audit.ts';
import { completed, member, MONDAY, propose } from '#test/simulation/requests.ts';

const REGULAR = member({
  activityLevel: 'regular',
  sessionMinutes: 20,
  gear: ['dumbbells'],
  dumbbellsKg: [4, 6, 10, 12],
});

const historyOf = (sessions: Session[], today: string) =>
  summariseTraining({ sessions, checkIns: [], steps: [], injectionDays: [] }, today);
const hasStrength = (workout: Workout) => mainExercises(workout).some(isStrength);

/** The plan that follows these ratings, each given to the coach's own plan. */
function planAfter(
  ratings: string,
  preferences: Preferences,
  { daysApart = 3, sessionsRead = 40 } = {},
) {
  const sessions: Session[] = [];
  const next = () => {
    const today = addDays(MONDAY, sessions.length * daysApart);
    return {
      today,
      ...propose({ today, preferences, history: historyOf(sessions.slice(-sessionsRead), today) }),
    };
  };
  for (const rating of ratings.split(' ') as Rating[]) {
    const { workout, today } = next();
    sessions.push(completed(workout, today, rating));
  }
  return { ...next(), before: sessions[sessions.length - 1].workout, sessions };
}

describe('three ratings in a row', () => {
  test.each([
    ['easy easy', 2],
    ['easy easy easy', 3],
    ['easy easy right easy', 2],
    ['hard hard', 2],
    ['hard hard hard', 1],
    ['easy hard hard easy', 2],
    ['easy easy easy hard hard hard hard hard', 2],
    ['hard hard hard easy easy easy easy', 2],
  ])('"%s" takes Steady to difficulty %i', (ratings, difficulty) => {
    expect(planAfter(ratings, REGULAR).workout.difficulty).toBe(difficulty);
  });

  test('at Strong, too easy adds a round', () => {
    const { workout, before, reason } = planAfter('easy easy easy easy easy easy', REGULAR);
    expect(workout).toMatchObject({ difficulty: 3, rounds: before.rounds + 1 });
    expect(reason).toContain('adds a round');
  });

  test('added rounds leave a half-hour plan its two leg moves', () => {
    const { workout } = planAfter(Array(12).fill('easy').join(' '), {
      ...REGULAR,
      sessionMinutes: 30,
    });
    expect(workout.rounds).toBe(5);
    expect(mainExercises(workout).filter((move) => groupOf(move) === 'legs')).toHaveLength(2);
  });

  test('at Gentle, too hard gives less work', () => {
    const { workout, before } = planAfter('hard hard hard', member());
    expect(isHarder(before, workout)).toBe(true);
  });

  test('the run counts ratings however old, and ones no longer read', () => {
    expect(planAfter('easy easy easy', member(), { daysApart: 13 }).workout.difficulty).toBe(2);
    expect(planAfter('easy easy easy', member(), { sessionsRead: 1 }).workout.difficulty).toBe(2);
  });

  test('repeating an old plan does not undo a change of level', () => {
    const { sessions, today } = planAfter('easy easy easy right', member());
    const repeated = [...sessions, completed(sessions[0].workout, today, 'right')];
    expect(historyOf(repeated, today).stage?.difficulty).toBe(2);
  });
});

describe('a move', () => {
  const after = (record: Partial<MoveRecord>) => {
    const last = {
      exerciseId: 'goblet-squat',
      date: addDays(MONDAY, -3),
      difficulty: 2,
      amount: 8,
      rating: 'right',
      repeated: false,
      ...record,
    } as const;
    const { workout } = propose({
      preferences: REGULAR,
      history: { ...NO_HISTORY, moves: [last] },
      wishes: { without: ['sit-to-stand'] },
    });
    const { exerciseId, reps, loadKg } = workout.items.filter(({ phase }) => phase === 'main')[0];
    return [exerciseId, reps, loadKg];
  };

  test.each<[string, Partial<MoveRecord>, unknown[]]>([
    ['gains a rep when it felt right', { loadKg: 10 }, ['goblet-squat', 9, 10]],
    ['gains two when it was too easy', { loadKg: 10, rating: 'easy' }, ['goblet-squat', 10, 10]],
    ['stays when sets were skipped', { loadKg: 10, rating: null }, ['goblet-squat', 8, 10]],
    [
      'loses two when it was too hard',
      { loadKg: 10, amount: 11, rating: 'hard' },
      ['goblet-squat', 9, 10],
    ],
    ['then loses weight', { loadKg: 12, rating: 'hard' }, ['goblet-squat', 8, 10]],
    ['is repeated once at the top', { loadKg: 10, amount: 12 }, ['goblet-squat', 12, 10]],
    [
      'then climbs a rung',
      { exerciseId: 'bodyweight-squat', amount: 12, repeated: true },
      ['goblet-squat', 8, 10],
    ],
    [
      'climbs at once if it was at the top before the level went up',
      { exerciseId: 'supported-mini-squat', difficulty: 1, amount: 14 },
      ['bodyweight-squat', 8, undefined],
    ],
    [
      'or takes the next dumbbell',
      { loadKg: 10, amount: 12, repeated: true },
      ['goblet-squat', 8, 12],
    ],
    [
      'needs more reps before a big jump',
      { loadKg: 6, amount: 12, repeated: true },
      ['goblet-squat', 13, 6],
    ],
    [
      'starts lighter after months away',
      { loadKg: 12, amount: 12, date: '2025-09-01' },
      ['goblet-squat', 8, 10],
    ],
  ])('%s', (_, record, next) => expect(after(record)).toEqual(next));
});

test.each([
  [{ exerciseId: 'goblet-squat', amount: 8, loadKg: 10 }, 'Goblet squat goes from 8 to 10 reps.'],
  [{ exerciseId: 'goblet-squat', amount: 12, loadKg: 10 }, 'Goblet squat has reached the top'],
  [
    { exerciseId: 'bodyweight-squat', amount: 12 },
    'Goblet squat is new today, a step up from squat.',
  ],
])('the reason names what follows %j', (done, words) => {
  const date = addDays(MONDAY, -3);
  const last = { ...done, date, difficulty: 2, rating: 'easy', repeated: false } as const;
  const history = { ...NO_HISTORY, lastWorkoutOn: date, moves: [last] };
  expect(propose({ preferences: REGULAR, history }).reason).toContain(words);
});

test('a light dumbbell gives way to one three times as heavy, once the reps have run out', () => {
  const exerciseId = 'seated-dumbbell-row';
  const last = {
    exerciseId,
    date: addDays(MONDAY, -3),
    difficulty: 1,
    rating: 'easy',
    repeated: true,
  } as const;
  const after = (amount: number, dumbbellsKg: number[]) =>
    propose({
      preferences: member({ gear: ['dumbbells'], dumbbellsKg }),
      history: { ...NO_HISTORY, moves: [{ ...last, amount, loadKg: dumbbellsKg[0] }] },
    }).workout.items.find((item) => item.exerciseId === exerciseId);

  expect(after(16, [1, 3])).toMatchObject({ reps: 18, loadKg: 1 });
  expect(after(20, [1, 3])).toMatchObject({ reps: 6, loadKg: 3 });
  expect(after(20, [3, 9])).toMatchObject({ reps: 20, loadKg: 3 });
});

test('a newcomer who reaches Strong in six workouts still has to earn its moves', () => {
  const levelsAfter = (workouts: number) => {
    const ratings = Array(workouts).fill('easy').join(' ');
    const { workout } = planAfter(ratings, member({ sessionMinutes: 20 }));
    const moves = mainExercises(workout).filter(isStrength);
    return { plan: workout.difficulty, hardestMove: Math.max(...moves.map(({ level }) => level)) };
  };
  expect(levelsAfter(6)).toEqual({ plan: 3, hardestMove: 2 });
  expect(levelsAfter(14)).toEqual({ plan: 3, hardestMove: 3 });
});

test('a ten-minute plan whose sets have grown long still gains its second round', () => {
  const { workout } = planAfter(
    Array(30).fill('easy').join(' '),
    member({}, { position: 'seated' }),
  );
  expect(workout.rounds).toBe(2);
});

test('outgrowing the chair push-up and plank brings a whole workout on the floor', () => {
  const done = {
    date: addDays(MONDAY, -3),
    difficulty: 3,
    rating: 'right',
    repeated: false,
  } as const;
  const history = {
    ...NO_HISTORY,
    stage: planAfter('easy easy easy right', REGULAR).workout.stage,
    moves: [
      { ...done, exerciseId: 'chair-push-up', amount: 14 },
      { ...done, exerciseId: 'chair-plank', amount: 50 },
    ],
  };
  const ids = (preferences: Preferences) =>
    mainExercises(propose({ preferences, history }).workout).map(({ id }) => id);

  expect(ids(member({ sessionMinutes: 20 }))).toContain('full-push-up');
  expect(ids(member({ sessionMinutes: 20 }, { protect: ['hip'] }))).not.toContain('full-push-up');
});

describe('the day', () => {
  const lowMonday = member({ lowDays: [1], activityLevel: 'regular' });
  const checkedIn = (energy: Energy, more: Partial<TrainingHistory> = {}) => ({
    ...NO_HISTORY,
    checkIns: [{ date: MONDAY, energy, minutesAvailable: 15 }],
    ...more,
  });

  test('a marked low day is gentle, unless the check-in or the member says otherwise', () => {
    expect(hasStrength(propose({ preferences: lowMonday }).workout)).toBe(false);
    expect(hasStrength(propose({ preferences: lowMonday, history: checkedIn(4) }).workout)).toBe(
      true,
    );
    expect(
      hasStrength(propose({ preferences: lowMonday, wishes: { focus: 'upper' } }).workout),
    ).toBe(true);
  });

  test('a drained check-in gets seated movement for the minutes available', () => {
    const { workout } = propose({ preferences: REGULAR, history: checkedIn(1) });
    expect(workout).toMatchObject({ difficulty: 1, totalMinutes: 15 });
    expect(
      mainExercises(workout).filter((move) => move.position !== 'seated' || isStrength(move)),
    ).toEqual([]);
  });

  test('low energy gets lighter strength, and none just after an injection', () => {
    const { workout } = propose({ preferences: REGULAR, history: checkedIn(2) });
    expect([workout.difficulty, hasStrength(workout)]).toEqual([1, true]);

    const history = checkedIn(2, { injectionDays: [addDays(MONDAY, -1)] });
    expect(hasStrength(propose({ preferences: REGULAR, history }).workout)).toBe(false);
  });

  test('an extra workout is short and easy', () => {
    const { workout } = propose({
      preferences: REGULAR,
      history: checkedIn(5),
      wishes: { extra: true },
    });
    expect([workout.totalMinutes, workout.difficulty, hasStrength(workout)]).toEqual([
      10,
      1,
      false,
    ]);
  });

  test("yesterday's muscles rest while the others work", () => {
    const arms = propose({ preferences: REGULAR, wishes: { focus: 'upper' } }).workout;
    const today = addDays(MONDAY, 1);
    const history = historyOf([completed(arms, MONDAY, 'right')], today);
    const groups = mainExercises(propose({ today, preferences: REGULAR, history }).workout).flatMap(
      (move) => groupOf(move) ?? [],
    );
    expect(new Set(groups)).toEqual(new Set(['legs', 'core']));
  });

  test('a long walk spares the legs, and a quiet week adds cardio', () => {
    const movesAfter = (...counts: number[]) => {
      const steps = counts.map((count, index) => ({
        date: addDays(MONDAY, index - counts.length),
        steps: count,
        goal: 6000,
      }));
      return mainExercises(
        propose({ preferences: REGULAR, history: { ...NO_HISTORY, steps } }).workout,
      );
    };
    const legMoves = (...counts: number[]) =>
      movesAfter(...counts).filter((move) => groupOf(move) === 'legs').length;

    expect(legMoves(5000, 5000, 16_000)).toBeLessThan(legMoves(15_000, 15_000, 16_000));
    expect(movesAfter(900, 1200, 1500).map(({ pattern }) => pattern)).toContain('cardio');
  });
});
