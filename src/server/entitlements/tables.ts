import type { ProPlan, StoreName } from '#core/access/products.ts';
import type { SubscriptionState } from '#server/ports/Receipts.ts';

export interface SubscriptionId {
  store: StoreName;
  key: string;
}

export interface SubscriptionRow extends SubscriptionId {
  /** Its one owner. */
  uid: string;
  plan: ProPlan;
  state: SubscriptionState;
  expires_at: Date | null;
  will_renew: boolean;
  buyer_tag: string | null;
  /** Set once this subscription has been paid for, which ends the one it names. */
  replaces: string | null;
  checked_at: Date;
  /** Drawn before the store was asked, so that a slow answer cannot overwrite a newer one. */
  ticket: number;
}

export interface EntitlementTables {
  subscriptions: SubscriptionRow;
  /** When to ask the store about each subscription next. */
  store_checks: SubscriptionId & { ticket: number; due_at: Date; failures: number };
  /** A view: each span of Pro that an account holds. Authentication reads it on every request. */
  pro_access: SubscriptionId & { uid: string; until: Date };
}
