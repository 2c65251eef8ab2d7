import { expect, test } from 'vitest';
import { netInfoOnline } from './netInfoOnline.ts';

test('tells only of real changes, and polls no outside address', () => {
  const library = {};
  const isOnline = netInfoOnline({
    configure: (settings) => Object.assign(library, settings),
    addEventListener: (emit) => Object.assign(library, { emit }),
  });
  const seen = [];
  isOnline.subscribe(() => seen.push(isOnline.get()));

  for (const isConnected of [null, true, false, false, true]) library.emit({ isConnected });

  expect(seen).toEqual([false, true]);
  expect(library.reachabilityShouldRun()).toBe(false);
});
