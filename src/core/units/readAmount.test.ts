import fc from 'fast-check';
import { expect, test } from 'vitest';
import { amountParts, formatAmount, formatChange } from './formatAmount.ts';
import { isFirstPartFull, readAmount } from './readAmount.ts';
import { WEIGHT_UNITS } from './units.ts';

const SEEDED = { seed: 5, numRuns: 500 };

const read = (quantity, unit, first, second = '') => readAmount({ first, second }, quantity, unit);
const thousandths = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((count) => String(count / 1000));

test.each([
  ['weight', 'kg', 30, 350],
  ['weight', 'lb', 67, 771],
  ['measurement', 'cm', 20, 250],
  ['measurement', 'in', 8, 98],
])('a %s typed in %s is shown as typed, with a dot or a comma', (quantity, unit, min, max) => {
  const property = fc.property(thousandths(min, max), fc.constantFrom('.', ','), (typed, mark) => {
    const { value } = read(quantity, unit, typed.replace('.', mark));
    expect(formatAmount(JSON.parse(JSON.stringify(value)), unit)).toBe(`${typed} ${unit}`);
  });
  fc.assert(property, SEEDED);
});

test('stones and pounds are shown as typed', () => {
  const property = fc.property(
    fc.integer({ min: 5, max: 54 }),
    thousandths(0, 13.999),
    (stones, pounds) => {
      const { value } = read('weight', 'st', String(stones), pounds);
      expect(formatAmount(value, 'st')).toBe(`${stones} st ${pounds} lb`);
    },
  );
  fc.assert(property, SEEDED);
});

test('any weight, shown in any unit, can be typed back in to within 50 grams', () => {
  const property = fc.property(
    fc.double({ min: 31, max: 349, noNaN: true }),
    fc.constantFrom(...WEIGHT_UNITS),
    (kg, unit) => {
      const { value } = readAmount(amountParts(kg, unit), 'weight', unit);
      expect(Math.abs(value - kg)).toBeLessThanOrEqual(0.05);
    },
  );
  fc.assert(property, SEEDED);
});

test('an untouched weight is saved exactly as it was, in whichever unit it is shown', () => {
  const { value: kg } = read('weight', 'lb', '247.3');
  for (const unit of WEIGHT_UNITS) expect(readAmount(kg, 'weight', unit)).toEqual({ value: kg });
});

test('19 st 9 lb is 124.738 kg', () => {
  expect(read('weight', 'st', '19', '9').value).toBeCloseTo(124.738, 3);
});

test('pounds that round to 14 carry into the stones', () => {
  expect(formatAmount(126.99, 'st')).toBe('20 st 0 lb');
});

test("a pasted unit is accepted only when it is the field's own", () => {
  expect(read('weight', 'kg', '104.6 KG')).toEqual({ value: 104.6 });
  expect(read('weight', 'lb', '230lbs').value).toBeCloseTo(104.326, 3);
  expect(read('weight', 'kg', '230 lb').value).toBeUndefined();
});

test.each([
  [['weight', 'kg', '400'], 'Enter a weight from 30 to 350 kg.'],
  [['weight', 'kg', '29.9'], 'Enter a weight from 30 to 350 kg.'],
  [['weight', 'lb', '66.1'], 'Enter a weight from 66.2 to 771.6 lb.'],
  [['weight', 'st', '56'], 'Enter a weight from 4 st 11 lb to 55 st 1 lb.'],
  [['weight', 'st', '19.9'], 'Enter a weight from 4 st 11 lb to 55 st 1 lb.'],
  [['weight', 'st', '19', '14'], 'Enter the pounds as a number below 14.'],
  [['measurement', 'cm', '251'], 'Enter a measurement from 20 to 250 cm.'],
  [['measurement', 'in', '7'], 'Enter a measurement from 7.9 to 98.4 in.'],
  [['height', 'ft', '9'], 'Enter a height from 3 ft 0 in to 8 ft 2 in.'],
])('%j is refused in its own unit', (typed, problem) =>
  expect(read(...typed)).toEqual({ problem }),
);

test.each([
  ['1', false],
  ['5', false],
  ['9', true],
  ['19', true],
])('after typing %s stones, moving on to the pounds is %s', (typed, isFull) => {
  expect(isFirstPartFull(typed, 'weight', 'st')).toBe(isFull);
});

test.each([
  [0.4, 'kg', 'Up 0.4 kg'],
  [-0.04, 'kg', 'No change'],
  [-1, 'st', 'Down 2.2 lb'],
  [-10, 'st', 'Down 1 st 8 lb'],
])('a change of %d kg in %s reads %j', (kg, unit, words) =>
  expect(formatChange(kg, unit)).toBe(words),
);
