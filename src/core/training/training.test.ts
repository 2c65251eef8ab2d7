import { describe, expect, test } from 'vitest';
import type { Limits } from '#core/limits/limits.ts';
import type { Preferences } from '#core/plan/preferences.ts';
import { timed } from '#core/plan/timeline.ts';
import type { Energy } from '#core/plan/wishes.ts';
import { addDays, weekdayOf } from '#core/time/day.ts';
import { completed, member, MONDAY } from '#test/simulation/requests.ts';
import { isChairStandDue, mayCountChairStands } from './chairStand.ts';
import { NO_HISTORY, type TrainingHistory } from './history.ts';
import { learnLowDays, lowDaysToOffer } from './lowDays.ts';
import type { Session } from './sessions.ts';
import { strengthTrends } from './strengthTrends.ts';
import { summariseTraining } from './summarise.ts';
import { weekPlan } from './week.ts';

const day = (index: number) => addDays(MONDAY, index);
const squats = (reps: number, eased = false) =>
  timed({
    rounds: 3,
    difficulty: 2,
    eased,
    items: [{ exerciseId: 'goblet-squat', phase: 'main', reps, loadKg: 6 }],
  });
const historyOf = (sessions: Session[], today: string) =>
  summariseTraining({ sessions, checkIns: [], steps: [], injectionDays: [] }, today);

describe('weekPlan', () => {
  /** A letter a day: strength, gentle or rest, in capitals once done. */
  function strip(
    preferences: Partial<Preferences>,
    todayIndex = 0,
    doneOn: number[] = [],
    more: Partial<TrainingHistory> = {},
  ) {
    const today = day(todayIndex);
    const sessions = doneOn.map((index) => completed(squats(8), day(index), 'right'));
    const { days } = weekPlan({
      today,
      preferences: member(preferences),
      history: { ...historyOf(sessions, today), ...more },
    });
    const letters = { strength: 's', gentle: 'g', rest: '.' };
    return days
      .map(({ activity, isDone }) => (isDone ? letters[activity].toUpperCase() : letters[activity]))
      .join('');
  }

  test('puts strength 48 hours apart, round low and busy days', () => {
    expect(strip({})).toBe('s.s.s..');
    expect(strip({ weeklyWorkoutGoal: 2 })).toBe('s.s....');
    expect(strip({ weeklyWorkoutGoal: 5 })).toBe('sgsgs..');
    expect(strip({ lowDays: [1, 2], busyDays: [5] })).toBe('ggs..s.');
  });

  test('moves strength along after a missed day, and counts last Sunday', () => {
    expect(strip({}, 3, [0])).toBe('S..s.s.');
    expect(strip({}, 0, [-1])).toBe('.s.s.s.');
  });

  test("follows today's check-in over the pattern", () => {
    const feeling = (energy: Energy) => ({
      checkIns: [{ date: MONDAY, energy, minutesAvailable: 10 }],
    });
    expect(strip({ lowDays: [1] }, 0, [], feeling(5))).toBe('s.s.s..');
    expect(strip({}, 0, [], feeling(1))).toBe('gs.s.s.');
  });

  test('counts only this week, and only the minutes really done', () => {
    const history = historyOf(
      [completed(squats(20), day(-1), 'right'), completed(squats(20), day(1), 'right', 1)],
      day(2),
    );
    expect(weekPlan({ today: day(2), preferences: member(), history })).toMatchObject({
      workoutsDone: 1,
      minutesDone: 2,
    });
  });
});

describe('low days', () => {
  const checkIns = (days: number, isLow: (weekday: number, index: number) => boolean) =>
    Array.from({ length: days }, (_, index) => ({
      date: day(index),
      energy: isLow(weekdayOf(day(index)), index) ? (2 as const) : (4 as const),
      minutesAvailable: 10,
    }));

  test('are learned from three weeks of check-ins, past a stray low day', () => {
    expect(learnLowDays(checkIns(20, (weekday) => weekday >= 6))).toEqual([]);
    expect(learnLowDays(checkIns(21, (weekday, index) => weekday >= 6 || index === 2))).toEqual([
      6, 7,
    ]);
  });

  test('are not found in someone who is low most days', () => {
    expect(learnLowDays(checkIns(28, (weekday) => weekday > 2))).toEqual([]);
  });

  test('are not offered once marked or answered', () => {
    expect(lowDaysToOffer([5, 6, 7], [5], [7])).toEqual([6]);
  });
});

describe('the chair-stand count', () => {
  test.each<Partial<Limits>>([
    { position: 'seated' },
    { protect: ['knee'] },
    { protect: ['hip'] },
    { cautions: ['balance'] },
    { without: ['squat'] },
    { needsClearance: ['heart'] },
  ])('is not offered with %j', (limits) =>
    expect(mayCountChairStands(member({}, limits))).toBe(false),
  );

  test('is due after a first workout, then every four weeks, but not on a low day', () => {
    const training = {
      today: MONDAY,
      preferences: member(),
      history: { ...NO_HISTORY, lastWorkoutOn: day(-2) },
    };
    expect(isChairStandDue({ ...training, history: NO_HISTORY }, null)).toBe(false);
    expect(isChairStandDue(training, null)).toBe(true);
    expect(isChairStandDue(training, day(-27))).toBe(false);
    expect(isChairStandDue(training, day(-28))).toBe(true);
    expect(isChairStandDue({ ...training, preferences: member({ lowDays: [1] }) }, null)).toBe(
      false,
    );
  });
});

describe('what was really done', () => {
  const heavier = completed(squats(10), day(2), 'right');
  const sessions = [
    completed(squats(8), day(0), 'easy'),
    { ...heavier, feedback: { ...heavier.feedback, loadsKg: { 'goblet-squat': 8 } } },
    completed(squats(5, true), day(4), 'right'),
  ];

  test('a record keeps the dumbbell really used, and passes over a lighter workout', () => {
    expect(historyOf(sessions, day(6)).moves).toMatchObject([
      { amount: 10, loadKg: 8, rating: 'right' },
    ]);
  });

  test('skipped sets do not count as too easy', () => {
    expect(historyOf([completed(squats(8), day(0), 'easy', 1)], day(2)).moves).toMatchObject([
      { rating: null },
    ]);
  });

  test('a trend runs from the first full workout to the latest', () => {
    expect(strengthTrends(sessions)).toMatchObject([
      { first: { amount: 8, loadKg: 6 }, latest: { amount: 10, loadKg: 8 } },
    ]);
  });
});
