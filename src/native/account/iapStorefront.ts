import type * as Iap from 'react-native-iap';
import type { Offer } from '#app/ports/Entitlements.ts';
import type { Unsubscribe } from '#app/ports/Watched.ts';
import { buyerTag } from '#core/access/buyerTag.ts';
import {
  APP_ID,
  planOfProduct,
  PRO_PLANS,
  PRODUCT_IDS,
  type ProPlan,
  type StoreName,
} from '#core/access/products.ts';
import { codeOf } from './codeOf.ts';
import type { Checkout, Storefront, StorePurchase } from './Storefront.ts';

export type IapApi = Pick<
  typeof Iap,
  | 'ErrorCode'
  | 'initConnection'
  | 'fetchProducts'
  | 'requestPurchase'
  | 'purchaseUpdatedListener'
  | 'purchaseErrorListener'
  | 'finishTransaction'
  | 'getAvailablePurchases'
  | 'getPendingTransactionsIOS'
  | 'restorePurchases'
  | 'deepLinkToSubscriptions'
>;

interface Listing extends Offer {
  /** Google Play sells by offer, not by product. */
  offerToken: string | null;
}

function listingOf(plan: ProPlan, product: Iap.Product | Iap.ProductSubscription): Listing | null {
  if (product.platform === 'ios') {
    return { plan, price: product.displayPrice, amount: product.price ?? null, offerToken: null };
  }
  // The base plan has one pricing phase. An offer with more would cost other than we show.
  const base = product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  if (!base?.offerTokenAndroid) return null;
  return { plan, price: base.displayPrice, amount: base.price, offerToken: base.offerTokenAndroid };
}

function requestFor({ plan, offerToken }: Listing, uid: string): Iap.RequestPurchaseProps {
  const sku = PRODUCT_IDS[plan];
  const subscriptionOffers = offerToken === null ? [] : [{ sku, offerToken }];
  return {
    type: 'subs',
    request: {
      apple: { sku, appAccountToken: uid, andDangerouslyFinishTransactionAutomatically: false },
      google: { skus: [sku], obfuscatedAccountId: buyerTag(uid), subscriptionOffers },
    },
  };
}

function isAcknowledged(purchase: Iap.Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}

/** StoreKit 2 or Google Play Billing, through react-native-iap. */
export function iapStorefront(iap: IapApi, store: StoreName): Storefront {
  const endings = new Map<unknown, Checkout>([
    [iap.ErrorCode.UserCancelled, 'cancelled'],
    [iap.ErrorCode.DeferredPayment, 'pending'],
    [iap.ErrorCode.Pending, 'pending'],
    [iap.ErrorCode.AlreadyOwned, 'alreadyOwned'],
    [iap.ErrorCode.DuplicatePurchase, 'alreadyOwned'],
  ]);

  let connection: Promise<boolean> | null = null;

  /** Connects once, and again after a call that went wrong, since Google Play can drop the link. */
  async function connected<T>(call: () => Promise<T>): Promise<T> {
    try {
      connection ??= iap.initConnection();
      if (!(await connection)) throw new Error('The store is not available');
      return await call();
    } catch (error) {
      connection = null;
      throw error;
    }
  }

  function ours(purchase: Iap.Purchase): StorePurchase[] {
    const { id, productId, purchaseToken: token } = purchase;
    if (!token || !planOfProduct(productId)) return [];
    return [{ id, token, finish: () => iap.finishTransaction({ purchase, isConsumable: false }) }];
  }

  async function listings(): Promise<Listing[]> {
    const skus = Object.values(PRODUCT_IDS);
    const products = await connected(() => iap.fetchProducts({ skus, type: 'subs' }));
    return PRO_PLANS.flatMap((plan) => {
      const product = products?.find(({ id }) => id === PRODUCT_IDS[plan]);
      return (product && listingOf(plan, product)) ?? [];
    });
  }

  function listen(
    onPurchase: (purchase: Iap.Purchase) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe {
    const listeners = [
      // StoreKit answers a repeated purchase with the old transaction, which the library would drop.
      iap.purchaseUpdatedListener(onPurchase, { dedupeTransactionIOS: false }),
      iap.purchaseErrorListener(onError),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }

  /** The outcome comes as an event, not as the answer to the request. */
  function checkOut(request: Iap.RequestPurchaseProps): Promise<Checkout> {
    let stopListening: Unsubscribe;
    return new Promise<Checkout>((resolve) => {
      const onError = (error: unknown) => resolve(endings.get(codeOf(error)) ?? 'refused');
      const onPurchase = (purchase: Iap.Purchase) => ours(purchase).forEach(resolve);
      stopListening = listen(onPurchase, onError);
      iap.requestPurchase(request).catch(onError);
    }).finally(() => stopListening());
  }

  const available = () => connected(() => iap.getAvailablePurchases());

  return {
    store,
    offers: async () => (await listings()).map(({ offerToken, ...offer }) => offer),
    async buy(plan, uid) {
      const listing = (await listings()).find((candidate) => candidate.plan === plan);
      if (!listing) throw new Error('The store does not sell this plan');
      return checkOut(requestFor(listing, uid));
    },
    held: async () => (await available()).flatMap(ours),
    async unfinished() {
      const purchases =
        store === 'apple'
          ? await connected(() => iap.getPendingTransactionsIOS())
          : (await available()).filter((purchase) => !isAcknowledged(purchase));
      return purchases.flatMap(ours);
    },
    async reload() {
      try {
        await connected(() => iap.restorePurchases());
        return 'reloaded';
      } catch (error) {
        if (codeOf(error) === iap.ErrorCode.UserCancelled) return 'cancelled';
        throw error;
      }
    },
    // The library keeps each event that nobody hears, and a later checkout would take it for its
    // own outcome. So this hears all that a checkout does, errors too.
    subscribe: (onPurchase) => listen(onPurchase, () => undefined),
    manage(plan) {
      const page = { packageNameAndroid: APP_ID, skuAndroid: plan && PRODUCT_IDS[plan] };
      return connected(() => iap.deepLinkToSubscriptions(page));
    },
  };
}
