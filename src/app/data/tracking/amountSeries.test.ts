import { expect, test } from 'vitest';
import { addDays } from '#core/time/day.ts';
import { testStore } from '#test/support/testStore.ts';
import { readAmountSeries } from './amountSeries.ts';

const today = '2026-06-01';

async function seriesOf(span, daysAgo) {
  const { records } = await testStore();
  const weights = daysAgo.map((ago, index) => ({
    kind: 'weight',
    id: `weight-${index}`,
    values: {
      date: addDays(today, -ago),
      time: null,
      kg: 100 + ago / 100,
      createdAt: '2026-06-01T09:00:00.000Z',
    },
  }));
  await records.apply(weights);
  return readAmountSeries(records, { kind: 'weight', span, today });
}

test('a span holds its days in date order, with every reading of a day', async () => {
  const { points } = await seriesOf(7, [0, 7, 6, 3, 3]);
  expect(points.map(({ value }) => value)).toEqual([100.06, 100.03, 100.03, 100]);
});

test('an entry dated tomorrow, after a flight west, stays on the chart', async () => {
  const { days, points } = await seriesOf(7, [-1]);
  expect(points).toHaveLength(1);
  expect(days.to).toBe('2026-06-02');
});

test('All shows a short history whole, however long ago it began', async () => {
  expect((await seriesOf('all', [3000, 2, 1, 0])).points).toHaveLength(4);
});

test('All samples ten years from the first entry to the last', async () => {
  const { points } = await seriesOf(
    'all',
    Array.from({ length: 3651 }, (_, ago) => ago),
  );
  expect(points).toHaveLength(100);
  expect([points[0].value, points.at(-1).value]).toEqual([136.5, 100]);
});
