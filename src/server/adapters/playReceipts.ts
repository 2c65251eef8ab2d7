import { z } from 'zod';
import { APP_ID, PRODUCT_IDS, type ProPlan } from '#core/access/products.ts';
import type { Receipts } from '#server/ports/Receipts.ts';
import { googleAccessTokens, type ServiceAccount } from './googleAccessTokens.ts';
import { joseIdTokens } from './joseIdTokens.ts';
import { playPurchaseSchema, readPlayPurchase } from './playPurchase.ts';
import { VendorError, vendorFetch } from './vendorFetch.ts';

/** A token that is malformed, unknown, or more than 60 days past its expiry. */
const NO_SUCH_PURCHASE = [400, 404, 410];

/** The token becomes part of a path, where a leading dot could name another resource. */
const tokenSchema = z.string().regex(/^[\w-][!-~]{0,1999}$/);

const aboutPurchaseSchema = z.object({ purchaseToken: tokenSchema }).optional();
const pushSchema = z.object({ message: z.object({ data: z.base64() }) });
const notificationSchema = z.object({
  packageName: z.literal(APP_ID),
  subscriptionNotification: aboutPurchaseSchema,
  voidedPurchaseNotification: aboutPurchaseSchema,
});

/** Pub/Sub would send a refused message for days, so one that we cannot read names no purchase. */
function tokenInPush(body: unknown): string | null {
  try {
    const json = Buffer.from(pushSchema.parse(body).message.data, 'base64').toString();
    const { subscriptionNotification, voidedPurchaseNotification } = notificationSchema.parse(
      JSON.parse(json),
    );
    return (subscriptionNotification ?? voidedPurchaseNotification)?.purchaseToken ?? null;
  } catch {
    return null;
  }
}

export interface PlaySettings {
  url: string;
  serviceAccount: ServiceAccount;
  /** How Pub/Sub signs its pushes: Google's key set, the audience, and the account it acts as. */
  push: { keysUrl: string; audience: string; email: string };
  now: () => number;
}

export function playReceipts({ url, serviceAccount, push, now }: PlaySettings): Receipts {
  const purchasesUrl = `${url}/androidpublisher/v3/applications/${APP_ID}/purchases`;
  const accessToken = googleAccessTokens(serviceAccount, now);
  const pushTokens = joseIdTokens({
    provider: 'google',
    keysUrl: push.keysUrl,
    audiences: [push.audience],
    now,
  });

  const authorized = async () => ({ authorization: `Bearer ${await accessToken()}` });

  async function acknowledge(token: string, plan: ProPlan) {
    // Only the older resource has this call.
    const path = `/subscriptions/${PRODUCT_IDS[plan]}/tokens/${encodeURIComponent(token)}:acknowledge`;
    const headers = { ...(await authorized()), 'content-type': 'application/json' };
    const response = await vendorFetch(purchasesUrl + path, {
      method: 'POST',
      headers,
      body: '{}',
    });
    if (!response.ok) throw new VendorError('Google Play', response);
  }

  return {
    keyOfReceipt: (token) => Promise.resolve(tokenSchema.safeParse(token).data ?? null),

    async readNotification({ body, authorization = '' }) {
      const sender = await pushTokens.verify(authorization.replace(/^Bearer /i, ''));
      // Any customer of Google can have a token made for our audience, but not under our account.
      return sender?.email === push.email ? { key: tokenInPush(body) } : null;
    },

    async lookUp(token) {
      const path = `/subscriptionsv2/tokens/${encodeURIComponent(token)}`;
      const response = await vendorFetch(purchasesUrl + path, { headers: await authorized() });
      if (NO_SUCH_PURCHASE.includes(response.status)) return null;
      if (!response.ok) throw new VendorError('Google Play', response);

      const purchase = playPurchaseSchema.parse(await response.json());
      const subscription = readPlayPurchase(purchase);
      const isPaid = subscription?.state === 'active' || subscription?.state === 'grace';
      if (!isPaid || purchase.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING') {
        return subscription;
      }
      return { ...subscription, acknowledge: () => acknowledge(token, subscription.plan) };
    },
  };
}
