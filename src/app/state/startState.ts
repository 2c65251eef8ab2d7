import { createStore } from 'jotai';
import { openStore } from '#app/data/store/openStore.ts';
import type { Ports } from '#app/ports/Ports.ts';
import { refreshAtom } from './liveAtom.ts';
import { wipeCountAtom } from './memberAtom.ts';
import { servicesAtom } from './services.ts';

export type AtomStore = ReturnType<typeof createStore>;

/** Opens the database and gives atoms that follow it. */
export async function startState(ports: Ports): Promise<AtomStore> {
  const store = await openStore(ports);
  const state = createStore();
  state.set(servicesAtom, { ...store, ports });
  store.database.subscribe((topics) => {
    if (topics.has('everything')) state.set(wipeCountAtom, (count) => count + 1);
    state.set(refreshAtom, topics);
  });
  return state;
}
