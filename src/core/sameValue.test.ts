import { expect, test } from 'vitest';
import { changedFields } from './sameValue.ts';

test('a form saves only the fields whose content changed', () => {
  const opened = { kg: 90, slot: { weekday: 5, time: '09:00' }, note: 'fine' };
  const edited = { kg: 89, slot: { time: '09:00', weekday: 5 }, note: null };

  expect(changedFields(opened, edited)).toStrictEqual({ kg: 89, note: null });
});
