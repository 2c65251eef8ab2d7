import type { Change } from '#app/data/store/applyChanges.ts';
import { openStore } from '#app/data/store/openStore.ts';
import type { Ports } from '#app/ports/Ports.ts';
import { setting } from '#dev/stand-ins/setting.ts';

interface Seed {
  /** How many days of sample history to make. */
  sampleDays: number;
  changes: Change[];
}

const pendingSeed = setting<Seed | null>('seed', null);

/** A seed is stored at the next start, while the app does not yet hold the database. */
export function restartWith(seed: Seed): void {
  pendingSeed.set(seed);
  location.assign('/');
}

export async function plantPendingSeed(ports: Ports): Promise<void> {
  const seed = pendingSeed.get();
  if (!seed) return;
  pendingSeed.set(null);
  const { records } = await openStore(ports);
  await records.apply(seed.changes);
  if (seed.sampleDays === 0) return;

  // Loaded on demand, since it brings the server's planner with it.
  const { addSampleHistory } = await import('./sampleHistory.ts');
  await addSampleHistory(records, ports.clock, seed.sampleDays);
}
