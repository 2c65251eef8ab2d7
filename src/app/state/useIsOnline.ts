import { useSyncExternalStore } from 'react';
import { usePorts } from './services.ts';

export function useIsOnline(): boolean {
  const { isOnline } = usePorts();
  return useSyncExternalStore(isOnline.subscribe, isOnline.get);
}
