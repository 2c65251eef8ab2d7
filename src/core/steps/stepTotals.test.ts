import { expect, test } from 'vitest';
import { stepSummary } from './stepSummary.ts';
import { isGoalMet, stepTotals } from './stepTotals.ts';

const reading = (steps, more = {}) => ({
  date: '2026-06-02',
  steps,
  source: 'health',
  goal: 6000,
  ...more,
});

test('readings of one day are never added together', () => {
  const totals = stepTotals([reading(3900), reading(4200), reading(4100)]);
  expect(totals).toEqual([reading(4200)]);
  expect(isGoalMet(totals[0])).toBe(false);
});

test("another phone's partial reading does not replace a full day", () => {
  expect(stepTotals([reading(7200), reading(300)])).toEqual([reading(7200)]);
});

test('a manual count wins even when it is lower, in either order', () => {
  const manual = reading(2000, { source: 'manual' });
  expect(stepTotals([reading(7200), manual])).toEqual([manual]);
  expect(stepTotals([manual, reading(7200)])).toEqual([manual]);
});

test('a summary judges each day by its own goal, and averages only finished days', () => {
  const totals = stepTotals([
    reading(100, { date: '2026-06-05' }),
    reading(5000),
    reading(4000, { date: '2026-06-01', goal: 4000 }),
  ]);
  expect(totals.map(({ steps }) => steps)).toEqual([4000, 5000, 100]);
  expect(stepSummary(totals, '2026-06-05')).toEqual({ average: 4500, daysMet: 1 });
});
