import { expect, test } from 'vitest';
import { yearlySaving } from './yearlySaving.ts';

test.each([
  [12.99, 79.99, 48],
  [10, 96, 20],
  [10, 120, null],
  [10, 150, null],
  [null, 80, null],
])('%s a month against %s a year saves %s percent', (monthly, yearly, percent) => {
  const offers = [
    { plan: 'monthly', price: '', amount: monthly },
    { plan: 'yearly', price: '', amount: yearly },
  ];
  expect(yearlySaving(offers)).toBe(percent);
});
