import { expect, test } from 'vitest';
import { clipSecondsAt, hasDrifted } from './clipTime.ts';

test('ten seconds into a set, a four-second clip is halfway through its third loop', () => {
  expect(clipSecondsAt(10_000, 4)).toBe(2);
});

test.each([
  ['a little behind', 1.8, 2, false],
  ['a second behind', 1, 2, true],
  ['just short of a new loop', 3.9, 0.1, false],
  ['a second short of a new loop', 3.1, 0.1, true],
])('a clip that is %s', (_, shown, due, isMended) => {
  expect(hasDrifted(shown, due, 4)).toBe(isMended);
});
