import { expect, test } from 'vitest';
import { addDays } from '#core/time/day.ts';
import { smoothedTrend } from './trend.ts';

const on = (day, value) => ({ date: addDays('2026-01-01', day), value });
const daily = (count, valueOn) => Array.from({ length: count }, (_, day) => on(day, valueOn(day)));

test('the trend follows a steady change with no lag, through a daily swing of two kilograms', () => {
  const steady = (day) => 110 - day * 0.1;
  const trend = smoothedTrend(daily(30, (day) => steady(day) + (day % 2 ? 1 : -1)));

  expect(trend).toHaveLength(30);
  trend.forEach(({ value }, day) => expect(Math.abs(value - steady(day))).toBeLessThan(0.3));
});

test('many readings on a few days make no trend', () => {
  expect(smoothedTrend([0, 0, 1, 1, 2, 2, 3].map((day) => on(day, 100)))).toEqual([]);
});

test('an entry years before the rest keeps its own value', () => {
  const [first] = smoothedTrend([on(-3000, 130), ...daily(90, () => 100)]);
  expect(first.value).toBeCloseTo(130);
});
