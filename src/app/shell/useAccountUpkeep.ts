import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { useSignInUpkeep } from '#app/features/account/index.ts';
import { missedChecksAtom, refreshEntitlementAtom } from '#app/state/account/access.ts';
import { accountAtom } from '#app/state/account/account.ts';
import { usePorts } from '#app/state/services.ts';
import { useRetry } from '#app/state/useRetry.ts';
import { HOUR_MS } from '#core/time/day.ts';

/** Asks about Pro at the start, whenever the account changes, on foreground, and hourly while open. */
function useEntitlementUpkeep(): void {
  const { clock } = usePorts();
  const account = useAtomValue(accountAtom);
  const missedChecks = useAtomValue(missedChecksAtom);
  const refresh = useSetAtom(refreshEntitlementAtom);

  useEffect(() => {
    if (!account) return;
    const check = () => void refresh();
    check();

    const timer = setInterval(check, HOUR_MS);
    const unsubscribe = clock.subscribe(check);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [account, clock, refresh]);

  useRetry(account ? missedChecks : 0, () => void refresh());
}

export function useAccountUpkeep(): void {
  useEntitlementUpkeep();
  useSignInUpkeep();
}
