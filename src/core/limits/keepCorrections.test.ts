import { expect, test } from 'vitest';
import { keepCorrections } from './keepCorrections.ts';
import { NO_LIMITS } from './limits.ts';

const limits = (some) => ({ ...NO_LIMITS, ...some });

test('editing the text keeps a chip that was added, and leaves off one that was removed', () => {
  const corrections = {
    read: limits({ protect: ['knee', 'hip'] }),
    chosen: limits({ protect: ['hip', 'neck'] }),
  };
  const fresh = limits({ protect: ['knee', 'back'], lowImpact: true });
  expect(keepCorrections(fresh, corrections)).toEqual(
    limits({ protect: ['back', 'neck'], lowImpact: true }),
  );
});

test('the stricter position wins between a chip and a new text', () => {
  const corrections = { read: NO_LIMITS, chosen: limits({ position: 'no_floor' }) };
  expect(keepCorrections(limits({ position: 'seated' }), corrections).position).toBe('seated');
  expect(keepCorrections(NO_LIMITS, corrections).position).toBe('no_floor');
});
