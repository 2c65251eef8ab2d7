import { z } from 'zod';
import { planOfProduct } from '#core/access/products.ts';
import type { StoreSubscription, SubscriptionState } from '#server/ports/Receipts.ts';

const STATES: Partial<Record<string, SubscriptionState>> = {
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // Cancelling only stops the renewal: the period that was paid for runs on.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_ON_HOLD: 'onHold',
};

const buyerSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

/** Google's SubscriptionPurchaseV2. It leaves out whatever is empty or false. */
export const playPurchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: buyerSchema,
  /** Sent for a return made in the Play Store itself, until that purchase is acknowledged. */
  outOfAppPurchaseContext: z
    .object({
      expiredExternalAccountIdentifiers: buyerSchema,
      expiredPurchaseToken: z.string().optional(),
    })
    .optional(),
  lineItems: z
    .array(
      z.object({
        productId: z.string(),
        expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).optional(),
        autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
      }),
    )
    .default([]),
});
export type PlayPurchase = z.infer<typeof playPurchaseSchema>;

export function readPlayPurchase(purchase: PlayPurchase): StoreSubscription | null {
  // A deferred change of plan lists both products, and the one in force expires last.
  const items = purchase.lineItems
    .filter(({ productId }) => planOfProduct(productId))
    .toSorted((a, b) => (b.expiryTime ?? 0) - (a.expiryTime ?? 0));
  const plan = planOfProduct(items[0]?.productId);
  if (!plan) return null;

  const earlier = purchase.outOfAppPurchaseContext;
  const buyer = purchase.externalAccountIdentifiers ?? earlier?.expiredExternalAccountIdentifiers;
  return {
    plan,
    state: STATES[purchase.subscriptionState] ?? 'ended',
    expiresAtMs: items[0]?.expiryTime ?? null,
    willRenew: items.some(({ autoRenewingPlan }) => autoRenewingPlan?.autoRenewEnabled),
    buyerTag: buyer?.obfuscatedExternalAccountId ?? null,
    replaces: purchase.linkedPurchaseToken ?? earlier?.expiredPurchaseToken ?? null,
  };
}
