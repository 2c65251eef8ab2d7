import { atom, useAtomValue } from 'jotai';
import type { Store } from '#app/data/store/openStore.ts';
import type { Records } from '#app/data/store/records.ts';
import type { Ports } from '#app/ports/Ports.ts';

export interface Services extends Store {
  ports: Ports;
}

const handedInAtom = atom<Services | null>(null);

/** Set once at start-up, before any screen mounts. */
export const servicesAtom = atom(
  (get) => {
    const services = get(handedInAtom);
    if (!services) throw new Error('The app has not started');
    return services;
  },
  (_get, set, services: Services) => set(handedInAtom, services),
);

export function usePorts(): Ports {
  return useAtomValue(servicesAtom).ports;
}

export function useRecords(): Records {
  return useAtomValue(servicesAtom).records;
}
