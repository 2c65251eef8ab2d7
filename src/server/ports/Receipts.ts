import type { ProPlan } from '#core/access/products.ts';

/** `grace` and `onHold` both follow a renewal that could not be charged. Only `grace` keeps Pro. */
export type SubscriptionState = 'pending' | 'active' | 'grace' | 'onHold' | 'ended';

export interface StoreSubscription {
  plan: ProPlan;
  state: SubscriptionState;
  expiresAtMs: number | null;
  willRenew: boolean;
  /** The tag of the account that made the latest purchase, where the store has one. */
  buyerTag: string | null;
  /** The key of the subscription that this one follows, after a change of plan or a return. */
  replaces: string | null;
  /** Present while the store waits to hear that the purchase was delivered, or else refunds it. */
  acknowledge?: () => Promise<void>;
}

export interface StoreNotification {
  body: unknown;
  authorization: string | undefined;
}

/**
 * One store. A receipt or a notification only names a subscription, by its key: one saved before
 * a refund still verifies, so the state always comes from `lookUp`. Each call rejects if the store is away.
 */
export interface Receipts {
  /** Null for a receipt that the store did not issue for this app. */
  keyOfReceipt(token: string): Promise<string | null>;
  /** Null when the store did not send it. One that is about no subscription has a null key. */
  readNotification(notification: StoreNotification): Promise<{ key: string | null } | null>;
  /** Null when the store knows of no subscription to Pro by that key. */
  lookUp(key: string): Promise<StoreSubscription | null>;
}
