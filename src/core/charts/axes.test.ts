import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayScale, gridlinesAround, gridlinesFromZero, spreadDays } from './axes.ts';

test('gridlines are whole and even, hold every value, and span the minimum without wasting the plot', () => {
  const values = fc.array(fc.double({ min: 30, max: 770, noNaN: true }), {
    minLength: 1,
    maxLength: 4,
  });
  const property = fc.property(values, fc.constantFrom(2.4, 4, 8.8), (values, minSpan) => {
    const [low, middle, high] = gridlinesAround(values, minSpan);
    const needed = Math.max(minSpan, Math.max(...values) - Math.min(...values));

    expect([low, middle, high].every(Number.isInteger)).toBe(true);
    expect(middle - low).toBe(high - middle);
    expect(values.every((value) => value >= low && value <= high)).toBe(true);
    expect(high - low).toBeGreaterThanOrEqual(needed);
    expect(high - low).toBeLessThanOrEqual(2 * needed);
  });
  fc.assert(property, { seed: 3, numRuns: 500 });
});

test('bars start from zero', () => {
  expect(gridlinesFromZero([4200, 7900])).toEqual([0, 4000, 8000]);
  expect(gridlinesFromZero([0])).toEqual([0, 1, 2]);
});

test('days stand where their dates put them, and a lone day is centred', () => {
  const xOf = dayScale({ from: '2026-03-25', to: '2026-04-04' }, [0, 100]);
  expect(['2026-03-25', '2026-03-26', '2026-04-03'].map(xOf)).toEqual([0, 10, 90]);
  expect(dayScale({ from: '2026-03-25', to: '2026-03-25' }, [0, 100])('2026-03-25')).toBe(50);
});

test('spread days include both ends and never repeat', () => {
  expect(spreadDays({ from: '2026-06-01', to: '2026-06-07' }, 3)).toEqual([
    '2026-06-01',
    '2026-06-04',
    '2026-06-07',
  ]);
  expect(spreadDays({ from: '2026-06-01', to: '2026-06-02' }, 9)).toEqual([
    '2026-06-01',
    '2026-06-02',
  ]);
});
