import { expect, test } from 'vitest';
import { formatLoad, likelyLoad, readLoad } from './dumbbells.ts';

test.each([
  ['2,5', 'kg', '2.5 kg'],
  [' 4 KG ', 'kg', '4 kg'],
  ['12.5', 'lb', '12.5 lb'],
  ['15lbs', 'st', '15 lb'],
])('"%s" typed by someone who weighs in %s reads back as %s', (text, unit, shown) => {
  expect(formatLoad(readLoad(text, unit).value, unit)).toBe(shown);
});

test.each(['0', '101', 'heavy', '5 lb'])(
  '"%s" is refused where kilograms are asked for',
  (text) => {
    expect(readLoad(text, 'kg')).toEqual({ problem: 'Enter a weight from 0.25 to 100 kg.' });
  },
);

test.each([
  ["last time's when the plan names none", undefined, 6, false, 6],
  ["the plan's the first time", 4, undefined, false, 4],
  ["last time's when that was heavier", 4, 6, false, 6],
  ["the plan's when it steps up", 8, 6, false, 8],
  ["the plan's when it was made lighter", 4, 6, true, 4],
])('the likely dumbbell is %s', (_, loadKg, lastKg, eased, likely) => {
  expect(likelyLoad({ exerciseId: 'row', loadKg }, { row: lastKg }, { eased })).toBe(likely);
});
