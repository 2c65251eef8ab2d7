import { openStore } from '#app/data/store/openStore.ts';
import { randomIds } from '#native/randomIds.ts';
import { memorySql } from './memorySql.ts';

/** A clock that stands still until a test moves it. */
export function testClock(start = '2026-06-01T09:00:00Z', startZone = 'Europe/London') {
  const listeners = new Set<() => void>();
  let now = Date.parse(start);
  let zone = startZone;
  const jump = () => listeners.forEach((onJump) => onJump());
  return {
    now: () => now,
    zone: () => zone,
    subscribe(onJump) {
      listeners.add(onJump);
      return () => listeners.delete(onJump);
    },
    advance(ms) {
      now += ms;
      jump();
    },
    travelTo(newZone) {
      zone = newZone;
      jump();
    },
  };
}

export async function testStore({ clock = testClock(), sql = memorySql() } = {}) {
  const store = await openStore({ openSql: async () => sql, clock, ids: randomIds() });
  return { ...store, clock, sql };
}
