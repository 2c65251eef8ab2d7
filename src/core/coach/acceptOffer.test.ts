import { expect, test } from 'vitest';
import { NO_LIMITS } from '../limits/limits.ts';
import { DEFAULT_PREFERENCES } from '../plan/preferences.ts';
import { acceptOffer } from './acceptOffer.ts';

const saved = {
  ...DEFAULT_PREFERENCES,
  limits: { ...NO_LIMITS, protect: ['back'], position: 'seated', needsClearance: ['surgery'] },
  hiddenMoves: ['wall-push-up'],
  lowDays: [6],
};

test.each([
  [
    { limits: { ...NO_LIMITS, protect: ['knee'] } },
    { limits: { ...saved.limits, protect: ['back', 'knee'] } },
  ],
  [{ limits: { ...NO_LIMITS, position: 'no_floor' } }, { limits: saved.limits }],
  [{ hiddenMoves: ['plank'] }, { hiddenMoves: ['wall-push-up', 'plank'] }],
  [{ lowDays: [7] }, { lowDays: [6, 7] }],
  [{ sessionMinutes: 15 }, { sessionMinutes: 15 }],
])('an offer undoes nothing that was saved after it was made (%#)', (change, expected) => {
  expect(acceptOffer({ label: '', change }, saved)).toEqual(expected);
});
