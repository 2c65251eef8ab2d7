import { expect, test } from 'vitest';
import { NO_LIMITS } from '#core/limits/limits.ts';
import { bothLimitations } from './bothLimitations.ts';

const said = (limitations: string, limits = {}) => ({
  limitations,
  limits: { ...NO_LIMITS, ...limits },
});

test('keeps every chip of both, once', () => {
  const knees = said('Sore knees', { protect: ['knee'], without: ['plank'] });
  const heart = said('Heart condition', {
    protect: ['knee', 'back'],
    lowImpact: true,
    needsClearance: ['heart'],
  });
  expect(bothLimitations(knees, heart)).toEqual(
    said('Sore knees\nHeart condition', {
      protect: ['knee', 'back'],
      lowImpact: true,
      without: ['plank'],
      needsClearance: ['heart'],
    }),
  );
});

test.each([
  ['no_floor', 'seated', 'seated'],
  ['seated', 'no_floor', 'seated'],
  [null, 'no_floor', 'no_floor'],
  ['no_floor', null, 'no_floor'],
])('of %s and %s, keeps the stricter position', (one, other, position) => {
  expect(
    bothLimitations(said('', { position: one }), said('', { position: other })).limits.position,
  ).toBe(position);
});

test('gives a text that the profile can hold', () => {
  expect(bothLimitations(said('a'.repeat(200)), said('b'.repeat(200))).limitations).toHaveLength(
    300,
  );
});
