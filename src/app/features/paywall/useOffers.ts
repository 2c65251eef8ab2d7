import { useEffect, useState } from 'react';
import type { Offer } from '#app/ports/Entitlements.ts';
import { usePorts } from '#app/state/services.ts';
import { useIsOnline } from '#app/state/useIsOnline.ts';

/** The store's prices: undefined while loading, and empty when it gave none. */
export function useOffers(): { offers: Offer[] | undefined; retry: () => void } {
  const { entitlements } = usePorts();
  const isOnline = useIsOnline();
  const [offers, setOffers] = useState<Offer[]>();
  const [tries, setTries] = useState(0);

  useEffect(() => {
    entitlements.offers().then(setOffers, () => setOffers((shown) => shown ?? []));
  }, [entitlements, isOnline, tries]);

  function retry() {
    setOffers(undefined);
    setTries(tries + 1);
  }
  return { offers, retry };
}
