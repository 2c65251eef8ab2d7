import type { Entitlement } from '#core/access/entitlement.ts';
import type { ProPlan, StoreName } from '#core/access/products.ts';
import type { Receipt, ReceiptVerdict } from '#core/access/receipts.ts';

export interface Offer {
  plan: ProPlan;
  /** What each period costs, as the store writes it for this member. */
  price: string;
  /** The same as a number, to compare the plans by. */
  amount: number | null;
}

/** Our server, which has the last word on Pro. Both calls reject when it cannot be reached. */
export interface Ledger {
  entitlement(): Promise<Entitlement>;
  redeem(receipt: Receipt): Promise<ReceiptVerdict>;
}

type SharedOutcome =
  | 'active'
  /** The store is waiting for a payment, or for a parent's approval. */
  | 'pending'
  /** The subscription belongs to an account that the member has to sign in to. */
  | 'ownedElsewhere'
  | 'cancelled'
  /** Paid for, but not yet validated. A later check completes it. */
  | 'unconfirmed'
  /** The store or our server could not be reached, and nothing was charged. */
  | 'unreachable';

export type PurchaseOutcome = SharedOutcome | 'refused';
export type RestoreOutcome = SharedOutcome | 'nothing';

export interface Entitlements {
  store: StoreName;
  /** Starts under the id that the server gave this phone. Nobody has to sign in to buy. */
  launch(uid: string, ledger: Ledger): void;
  /** Hands in any purchase that the server has not seen, and gives the server's word. */
  checkEntitlements(): Promise<Entitlement>;
  purchase(plan: ProPlan): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  /** Called after sign-in, so that Pro follows the account. It takes nothing from another one. */
  link(uid: string): Promise<Entitlement>;
  offers(): Promise<Offer[]>;
  /** Opens the store's own page for changing or cancelling a subscription. */
  manage(plan: ProPlan | null): Promise<void>;
}
