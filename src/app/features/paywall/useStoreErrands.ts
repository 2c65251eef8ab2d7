import { useSetAtom } from 'jotai';
import { useState } from 'react';
import { purchaseAtom, restoreAtom } from '#app/state/account/access.ts';
import { usePorts } from '#app/state/services.ts';
import { useSlowAction } from '#app/state/useAction.ts';
import type { ProPlan } from '#core/access/products.ts';
import { copy, type Setback } from './copy.ts';

type Errand = ProPlan | 'restore';

export interface StoreErrands {
  /** Buys a plan or restores. One runs at a time. */
  run: (errand: Errand) => void;
  running: Errand | null;
  setback: Setback | null;
}

export function useStoreErrands(
  onActive: () => void,
  onSetback?: (setback: Setback) => void,
): StoreErrands {
  const { haptics } = usePorts();
  const purchase = useSetAtom(purchaseAtom);
  const restore = useSetAtom(restoreAtom);
  const [latest, setLatest] = useState<Errand | null>(null);
  const [setback, setSetback] = useState<Setback | null>(null);

  const { run, isRunning } = useSlowAction(
    async (errand: Errand) => {
      setLatest(errand);
      setSetback(null);
      const outcome = await (errand === 'restore' ? restore() : purchase(errand));
      if (outcome === 'active') {
        haptics.play('success');
        onActive();
      } else if (outcome !== 'cancelled') {
        setSetback(outcome);
        onSetback?.(outcome);
      }
    },
    { problem: copy.setbacks.unreachable.title },
  );

  return { run, running: isRunning ? latest : null, setback };
}
