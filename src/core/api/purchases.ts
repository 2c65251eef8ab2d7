import { z } from 'zod';
import { entitlementSchema } from '#core/access/entitlement.ts';
import type { StoreName } from '#core/access/products.ts';
import { RECEIPT_VERDICTS, receiptSchema } from '#core/access/receipts.ts';
import { defineContract, DONE, NO_BODY } from './contract.ts';

export const entitlementContract = defineContract({
  method: 'GET',
  path: '/v1/entitlement',
  summary: "The account's trial and Pro, by the server's clock",
  audience: 'member',
  body: NO_BODY,
  response: entitlementSchema,
});

export const redeemReceiptContract = defineContract({
  method: 'POST',
  path: '/v1/receipts',
  summary: 'Validate a receipt with its store, and claim the subscription for this account',
  audience: 'member',
  body: receiptSchema,
  response: z.object({ verdict: z.enum(RECEIPT_VERDICTS) }),
});

function notificationContract(store: StoreName, summary: string) {
  const path = `/v1/store-notifications/${store}` as const;
  return defineContract({
    method: 'POST',
    path,
    summary,
    audience: 'public',
    body: z.looseObject({}),
    response: DONE,
  });
}

export const notificationContracts = {
  apple: notificationContract('apple', 'App Store Server Notifications, version 2'),
  google: notificationContract(
    'google',
    "Google Play's developer notifications, pushed by Pub/Sub",
  ),
};
