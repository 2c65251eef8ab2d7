import { openStore } from '#app/data/store/openStore.ts';
import { createListeners } from '#core/listeners.ts';
import { randomIds } from '#native/randomIds.ts';
import { memorySql } from './memorySql.ts';

/** A clock that stands still until a test moves it. */
export function testClock(start = '2026-06-01T09:00:00Z', startZone = 'Europe/London') {
  const listeners = createListeners();
  let now = Date.parse(start);
  let zone = startZone;
  return {
    now: () => now,
    zone: () => zone,
    subscribe: listeners.subscribe,
    advance(ms) {
      now += ms;
      listeners.notify();
    },
    travelTo(newZone) {
      zone = newZone;
      listeners.notify();
    },
  };
}

export async function testStore({ clock = testClock(), sql = memorySql() } = {}) {
  const store = await openStore({ openSql: async () => sql, clock, ids: randomIds() });
  return { ...store, clock, sql };
}
