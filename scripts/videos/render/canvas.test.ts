import { expect, test } from 'vitest';
import { type Canvas, createCanvas } from './canvas.ts';

const PIXELS = 4;

const grey = (level: number, nearness: number) => (x: number, y: number) => ({
  x,
  y,
  nearness,
  red: level,
  green: level,
  blue: level,
});

/** Two triangles that share a diagonal and overhang the picture. */
function cover(canvas: Canvas, at: ReturnType<typeof grey>): void {
  canvas.fill(at(-1, -1), at(-1, 2), at(2, 2));
  canvas.fill(at(-1, -1), at(2, 2), at(2, -1));
}

const levelsOf = (canvas: Canvas) => [...new Set(canvas.toRgb())];

test('triangles that share an edge leave no gap', () => {
  const canvas = createCanvas(PIXELS);
  cover(canvas, grey(200, 1));
  expect(levelsOf(canvas)).toEqual([200]);
});

test('the nearest surface wins, in whatever order they are drawn', () => {
  const canvas = createCanvas(PIXELS);
  cover(canvas, grey(10, 1));
  cover(canvas, grey(20, 3));
  cover(canvas, grey(30, 2));
  expect(levelsOf(canvas)).toEqual([20]);
});

test('a triangle that faces away is not drawn', () => {
  const canvas = createCanvas(PIXELS);
  const at = grey(200, 1);
  canvas.fill(at(0, 0), at(1, 1), at(0, 1));
  expect(levelsOf(canvas)).toEqual([0]);
});

test('a pixel that is one third covered takes one third of the colour', () => {
  const canvas = createCanvas(1);
  const at = grey(210, 1);
  canvas.fill(at(1 / 3, -9), at(-9, 0), at(1 / 3, 9));
  expect(levelsOf(canvas)).toEqual([70]);
});
