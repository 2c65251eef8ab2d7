import { planOfProduct, PRODUCT_IDS } from '#core/access/products.ts';

const ErrorCode = {
  UserCancelled: 'user-cancelled',
  DeferredPayment: 'deferred-payment',
  Pending: 'pending',
  AlreadyOwned: 'already-owned',
  DuplicatePurchase: 'duplicate-purchase',
};
const PRICES = { [PRODUCT_IDS.monthly]: 12.99, [PRODUCT_IDS.yearly]: 79.99 };

function productOf(id: string, isApple: boolean) {
  const priced = { displayPrice: `$${PRICES[id]}`, price: PRICES[id] };
  if (isApple) return { id, platform: 'ios', type: 'subs', ...priced };

  const free = { displayPrice: 'Free', price: 0 };
  const subscriptionOffers = [
    {
      ...free,
      offerTokenAndroid: 'promotion',
      pricingPhasesAndroid: { pricingPhaseList: [{}, {}] },
    },
    {
      ...priced,
      offerTokenAndroid: `base of ${id}`,
      pricingPhasesAndroid: { pricingPhaseList: [{}] },
    },
  ];
  return { id, platform: 'android', type: 'subs', ...free, subscriptionOffers };
}

/** An event that nobody hears is kept for the next listener. */
function events() {
  const listeners = new Set<(event: unknown) => void>();
  const unheard: unknown[] = [];
  return {
    emit(event) {
      if (listeners.size === 0) unheard.push(event);
      for (const listener of [...listeners]) listener(event);
    },
    listen(listener) {
      listeners.add(listener);
      for (const event of unheard.splice(0)) listener(event);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

/** On iOS, listeners that want repeated transactions have a queue of their own. */
function purchaseEvents(isApple: boolean) {
  const [once, repeated] = [events(), events()];
  return {
    emit(purchase) {
      once.emit(purchase);
      repeated.emit(purchase);
    },
    listen: (listener, options) =>
      (isApple && options?.dedupeTransactionIOS === false ? repeated : once).listen(listener),
  };
}

/** react-native-iap as its source describes it, selling from a store's stand-in. */
export function fakeIap(store: 'apple' | 'google', sales) {
  const isApple = store === 'apple';
  const [updates, errors] = [purchaseEvents(isApple), events()];
  const ids: string[] = [];
  const finished = new Set<string>();
  const phone = { checkout: 'paid', isStoreAvailable: true, isConnected: false, openedPages: [] };

  async function purchaseOf(id: string) {
    const sale = await sales.find(id);
    const isLive = sale.state === 'active' || (!isApple && sale.state === 'pending');
    const own = isApple
      ? { purchaseToken: await sales.receiptOf(id) }
      : { purchaseToken: id, isAcknowledgedAndroid: sale.isAcknowledged };
    return { id, productId: PRODUCT_IDS[sale.plan], isLive, ...own };
  }
  const livePurchases = async () =>
    (await Promise.all(ids.map(purchaseOf))).filter(({ isLive }) => isLive);
  const unfinished = async () => (await livePurchases()).filter(({ id }) => !finished.has(id));

  async function showSheet({ apple, google }) {
    const sku = isApple ? apple.sku : google.skus[0];
    const isBasePlan = isApple || google.subscriptionOffers[0]?.offerToken === `base of ${sku}`;
    if (phone.checkout === 'cancelled') return errors.emit({ code: ErrorCode.UserCancelled });
    if (phone.checkout === 'refused' || !isBasePlan) return errors.emit({ code: 'purchase-error' });

    const isPending = phone.checkout === 'pending';
    const buyer = isApple ? apple.appAccountToken : google.obfuscatedAccountId;
    ids.push(
      await sales.sell(planOfProduct(sku), { buyer, state: isPending ? 'pending' : 'active' }),
    );
    if (isPending && isApple) return errors.emit({ code: ErrorCode.DeferredPayment });
    return updates.emit(await purchaseOf(ids.at(-1)));
  }

  const onceConnected = (call) => async (argument) => {
    if (!phone.isConnected || !phone.isStoreAvailable) {
      throw Object.assign(new Error(), { code: 'not-prepared' });
    }
    return call(argument);
  };

  const library = {
    ErrorCode,
    async initConnection() {
      phone.isConnected = phone.isStoreAvailable;
      if (!phone.isConnected) errors.emit({ code: 'init-connection' });
      return phone.isConnected;
    },
    purchaseUpdatedListener: updates.listen,
    purchaseErrorListener: errors.listen,
    fetchProducts: onceConnected(({ skus }) =>
      skus.toReversed().map((id) => productOf(id, isApple)),
    ),
    requestPurchase: onceConnected(({ request }) => void showSheet(request)),
    getAvailablePurchases: onceConnected(livePurchases),
    getPendingTransactionsIOS: onceConnected(unfinished),
    finishTransaction: onceConnected(({ purchase }) => void finished.add(purchase.id)),
    restorePurchases: onceConnected(() => undefined),
    deepLinkToSubscriptions: onceConnected((page) => void phone.openedPages.push(page)),
  };

  async function befall(event: string) {
    await sales.befall(ids.at(-1), event);
    updates.emit(await purchaseOf(ids.at(-1)));
  }

  return { library, phone, befall, endCheckoutsAs: (checkout) => (phone.checkout = checkout) };
}
