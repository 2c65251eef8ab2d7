import type { Clock } from '#app/ports/Clock.ts';
import { setting } from './setting.ts';

export interface MovableClock extends Clock {
  moveTo(epochMs: number): Promise<void>;
  travelTo(zone: string): void;
}

const SERVER_CLOCK = '/dev/clock';

/** A running clock that can be moved, together with the dev server's. */
export async function movableClock(): Promise<MovableClock> {
  const shift = setting<{ offsetMs: number; zone: string | null }>('clock', {
    offsetMs: 0,
    zone: null,
  });

  async function setOffset(offsetMs: number) {
    await fetch(SERVER_CLOCK, {
      method: 'PUT',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ offsetMs }),
    });
    shift.set({ ...shift.get(), offsetMs });
  }

  // A restarted server takes this phone's time; a second phone takes the server's.
  async function agreeWithServer() {
    const server = (await (await fetch(SERVER_CLOCK)).json()) as { offsetMs: number };
    const { offsetMs } = shift.get();
    if (server.offsetMs !== offsetMs) await setOffset(server.offsetMs || offsetMs);
  }
  await agreeWithServer().catch(() =>
    console.warn('The dev server is away: its clock is not set.'),
  );

  return {
    now: () => Date.now() + shift.get().offsetMs,
    zone: () => shift.get().zone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
    subscribe: shift.subscribe,
    moveTo: (epochMs) => setOffset(epochMs - Date.now()),
    travelTo: (zone) => shift.set({ ...shift.get(), zone }),
  };
}
