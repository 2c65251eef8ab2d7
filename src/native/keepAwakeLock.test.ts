import { expect, test } from 'vitest';
import { keepAwakeLock } from './keepAwakeLock.ts';

test('the screen stays lit until the last holder lets go', () => {
  let isLit = false;
  const lock = keepAwakeLock({
    activateKeepAwake: () => (isLit = true),
    deactivateKeepAwake: () => (isLit = false),
  });
  const [releaseFirst, releaseSecond] = [lock.keepAwake(), lock.keepAwake()];

  releaseFirst();
  releaseFirst();
  expect(isLit).toBe(true);

  releaseSecond();
  expect(isLit).toBe(false);
});
