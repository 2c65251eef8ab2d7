import type { Change } from '#app/data/store/applyChanges.ts';
import { INJECTION_SITES } from '#core/records/kinds/injection.ts';
import { type ClockTime, type Day, instantAt, weekdayOf } from '#core/time/day.ts';
import { epochAt } from '#core/time/epochAt.ts';
import type { Proposal } from '#server/coach/programming/request.ts';
import { movesDoneIn } from './movesDoneIn.ts';

export const SAMPLE_SLOT = { weekday: 5, time: '19:00' } as const;
const WORKOUT_WEEKDAYS = [1, 3, 5];
const STEP_GOAL = 6000;

export interface SampleDay {
  date: Day;
  daysAgo: number;
  zone: string;
}

/** From -1 to 1, and the same for the same day. */
function wobble(daysAgo: number): number {
  return (Math.sin(daysAgo * 2.4) + Math.sin(daysAgo * 0.9)) / 2;
}

function toTenths(amount: number): number {
  return Math.round(amount * 10) / 10;
}

function instantOf({ date, zone }: SampleDay, time: ClockTime): string {
  return instantAt(epochAt(date, time, zone));
}

function dailyLogs(day: SampleDay, id: string): Change[] {
  const { date, daysAgo } = day;
  const createdAt = instantOf(day, '07:30');
  const kg = toTenths(122 - 24 * Math.exp(-daysAgo / 280) + wobble(daysAgo) / 2);
  const steps = Math.round(STEP_GOAL + 2500 * wobble(daysAgo));
  return [
    { kind: 'weight', id, values: { date, time: '07:30', kg, typedIn: 'kg', createdAt } },
    { kind: 'stepDay', id, values: { date, steps, source: 'health', goal: STEP_GOAL } },
    {
      kind: 'checkIn',
      id: date,
      values: { date, energy: weekdayOf(date) > SAMPLE_SLOT.weekday ? 2 : 4, minutesAvailable: 20 },
    },
    ...[1, 2, 3, 4, 5, 6, 7].map((glass): Change => ({
      kind: 'waterGlass',
      id: `${id}-${glass}`,
      values: { date, createdAt },
    })),
  ];
}

function weeklyLogs(day: SampleDay, id: string): Change[] {
  const { date, daysAgo } = day;
  const { time } = SAMPLE_SLOT;
  const createdAt = instantOf(day, time);
  const weeksAgo = Math.floor(daysAgo / 7);
  const site = INJECTION_SITES[weeksAgo % INJECTION_SITES.length];
  const side = weeksAgo % 2 === 0 ? 'left' : 'right';
  const cm = toTenths(124 - 18 * Math.exp(-daysAgo / 280));
  const count = Math.max(8, 14 - Math.floor(weeksAgo / 2));
  return [
    {
      kind: 'injection',
      id,
      values: {
        taken: { at: createdAt, date, time },
        site,
        side,
        dose: null,
        note: null,
        createdAt,
      },
    },
    { kind: 'measurement', id, values: { date, kind: 'waist', cm, createdAt } },
    ...(weeksAgo % 4 === 0
      ? [{ kind: 'chairStand', id, values: { date, count, createdAt } } as const]
      : []),
  ];
}

export function isWorkoutDay(date: Day): boolean {
  return WORKOUT_WEEKDAYS.includes(weekdayOf(date));
}

export function workoutLogs(day: SampleDay, id: string, { workout, reason }: Proposal): Change[] {
  const { date } = day;
  const createdAt = instantOf(day, '17:00');
  const completedAt = instantOf(day, '17:30');
  const moves = movesDoneIn(workout);
  const completion = { completedAt, date, secondsDone: workout.totalMinutes * 60, moves };
  const message = { date, understood: null, answers: [], offer: null };
  return [
    {
      kind: 'plan',
      id,
      values: {
        source: 'chat',
        status: 'completed',
        workout,
        wishes: {},
        reason,
        date,
        createdAt,
        completion,
      },
    },
    {
      kind: 'feedback',
      id,
      values: { rating: 'right', note: null, loadsKg: {}, date, createdAt: completedAt },
    },
    {
      kind: 'chatMessage',
      id: `${id}-1`,
      values: {
        ...message,
        role: 'user',
        text: 'What shall we do today?',
        kind: null,
        planId: null,
        createdAt,
      },
    },
    {
      kind: 'chatMessage',
      id: `${id}-2`,
      values: { ...message, role: 'coach', text: reason, kind: 'plan', planId: id, createdAt },
    },
  ];
}

/** All that a diligent member tracks on one day. */
export function trackerLogs(day: SampleDay, id: string): Change[] {
  const weekday = weekdayOf(day.date);
  return [...dailyLogs(day, id), ...(weekday === SAMPLE_SLOT.weekday ? weeklyLogs(day, id) : [])];
}
