import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { keepInSync } from '#app/data/sync/keepInSync.ts';
import { accountAtom } from '#app/state/account/account.ts';
import { syncAtom, syncStatusAtom } from '#app/state/account/sync.ts';
import { servicesAtom } from '#app/state/services.ts';

export function useSyncUpkeep(): void {
  const { database, ports } = useAtomValue(servicesAtom);
  const sync = useAtomValue(syncAtom);
  const setStatus = useSetAtom(syncStatusAtom);
  const account = useAtomValue(accountAtom);
  const pseudonym = account && account.pseudonym;

  useEffect(() => sync.status.subscribe(() => setStatus(sync.status.get())), [sync, setStatus]);
  useEffect(() => keepInSync(sync, database, ports), [sync, database, ports]);
  useEffect(() => {
    if (pseudonym !== undefined) ports.crashes.identify(pseudonym);
  }, [ports, pseudonym]);
}
