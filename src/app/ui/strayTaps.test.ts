import { expect, test } from 'vitest';
import { watchForStrayTaps } from './strayTaps.ts';

const first = { controlId: 'repeat', atMs: 1000, x: 200, y: 700 };
const second = { controlId: 'approve', atMs: 1150, x: 204, y: 697 };

test.each([
  ['at once, on what took the place of the first control', {}, true],
  ['on the same control', { controlId: 'repeat' }, false],
  ['after a look at the screen', { atMs: 1500 }, false],
  ['elsewhere', { x: 260 }, false],
  ['from a screen reader, with no place', { x: undefined, y: undefined }, false],
  ['that is a click of its own', { count: 1 }, false],
  ['that ends a double click', { count: 2, atMs: 1450 }, true],
])('whether a second tap %s is a stray', (_, difference, expected) => {
  const isStray = watchForStrayTaps();
  expect([isStray(first), isStray({ ...second, ...difference })]).toEqual([false, expected]);
});
