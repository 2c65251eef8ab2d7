import { STORES } from '#core/access/products.ts';
import {
  entitlementContract,
  notificationContracts,
  redeemReceiptContract,
} from '#core/api/purchases.ts';
import { HOUR_MS } from '#core/time/day.ts';
import type { Api } from '#server/http/api.ts';
import { askVendor } from '#server/http/askVendor.ts';
import { Refusal } from '#server/http/Refusal.ts';
import type { Services } from '#server/services.ts';
import { runDueChecks } from './checkSubscription.ts';
import { readEntitlement } from './readEntitlement.ts';
import { redeemReceipt } from './redeemReceipt.ts';
import { drawTicket, scheduleCheck } from './storeChecks.ts';

/** Each one spends some of our quota with the store. */
const RECEIPTS_PER_ACCOUNT = { name: 'receipts by account', max: 120, perMs: HOUR_MS };
const RECEIPTS_PER_NETWORK = { name: 'receipts by network', max: 1000, perMs: HOUR_MS };

export function entitlementRoutes(api: Api, services: Services): void {
  const { db, clock, limiter, receipts } = services;

  api.serve(entitlementContract, async ({ caller }) => {
    await runDueChecks(services, caller.uid);
    return readEntitlement(services, caller);
  });

  api.serve(redeemReceiptContract, async ({ body, caller, ip }) => {
    await limiter.consume(RECEIPTS_PER_ACCOUNT, caller.uid);
    await limiter.consume(RECEIPTS_PER_NETWORK, ip);
    return { verdict: await redeemReceipt(services, caller.uid, body) };
  });

  for (const store of STORES) {
    // The store gets its reply as soon as the news is safe. A job then asks it for the details.
    api.serve(notificationContracts[store], async ({ body, headers: { authorization } }) => {
      const news = await askVendor(services, receipts[store], (sender) =>
        sender.readNotification({ body, authorization }),
      );
      if (!news) throw new Refusal('unknown_sender');
      if (news.key !== null) {
        await scheduleCheck(db, { store, key: news.key }, await drawTicket(db), clock.now());
      }
      return {};
    });
  }
}
