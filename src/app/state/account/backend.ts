import { atom } from 'jotai';
import { createDevice } from '#app/data/account/device.ts';
import { createApi } from '#app/data/api/createApi.ts';
import { servicesAtom } from '#app/state/services.ts';

export const deviceAtom = atom((get) => {
  const { ports, ...store } = get(servicesAtom);
  return createDevice(store, ports);
});

export const apiAtom = atom((get) => createApi(get(deviceAtom)));
