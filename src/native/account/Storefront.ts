import type { Entitlements } from '#app/ports/Entitlements.ts';
import type { Unsubscribe } from '#app/ports/Watched.ts';
import type { ProPlan } from '#core/access/products.ts';

export interface StorePurchase {
  id: string;
  token: string;
  /** Tells the store that the purchase was delivered. Until then it keeps handing it back. */
  finish(): Promise<void>;
}

export type Checkout = StorePurchase | 'pending' | 'cancelled' | 'refused' | 'alreadyOwned';

/** A store as the phone sees it, knowing nothing of our server. */
export interface Storefront extends Pick<Entitlements, 'store' | 'offers' | 'manage'> {
  buy(plan: ProPlan, uid: string): Promise<Checkout>;
  /** The current subscriptions of whoever is signed in to the store. */
  held(): Promise<StorePurchase[]>;
  unfinished(): Promise<StorePurchase[]>;
  /** Fetches the purchase history afresh, which may ask for the store's password. */
  reload(): Promise<'reloaded' | 'cancelled'>;
  /** Purchases that arrive by themselves, such as renewals and late payments. */
  subscribe(onPurchase: () => void): Unsubscribe;
}
