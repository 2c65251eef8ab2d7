import { expect, test } from 'vitest';
import { timed } from '#core/plan/timeline.ts';
import { addDays } from '#core/time/day.ts';
import { completed, MONDAY } from '#test/simulation/requests.ts';
import { gainsIn } from './gains.ts';

function squatsOn(day: number, reps: number, loadKg: number) {
  const items = [{ exerciseId: 'goblet-squat', phase: 'main' as const, reps, loadKg }];
  return completed(
    timed({ rounds: 3, difficulty: 2, eased: false, items }),
    addDays(MONDAY, day),
    'right',
  );
}

test.each([
  ['more reps', 12, 6, 1],
  ['fewer reps with a heavier dumbbell', 8, 8, 1],
  ['the same set', 10, 6, 0],
  ['more reps with a lighter dumbbell', 12, 4, 0],
])('after 10 reps with 6 kg, %s', (_, reps, loadKg, gains) => {
  expect(gainsIn([squatsOn(0, 10, 6), squatsOn(7, reps, loadKg)])).toHaveLength(gains);
});
