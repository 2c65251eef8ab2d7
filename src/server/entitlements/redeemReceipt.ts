import type { Receipt, ReceiptVerdict } from '#core/access/receipts.ts';
import { askVendor } from '#server/http/askVendor.ts';
import type { Services } from '#server/services.ts';
import { checkSubscription } from './checkSubscription.ts';
import { isLive } from './ownership.ts';

/** A receipt can bring Pro, and nothing else: it never opens its owner's account or history. */
export async function redeemReceipt(
  services: Services,
  uid: string,
  { store, token, claim }: Receipt,
): Promise<ReceiptVerdict> {
  const key = await askVendor(services, services.receipts[store], (receipts) =>
    receipts.keyOfReceipt(token),
  );
  if (key === null) return 'invalid';

  const subscription = await checkSubscription(services, { store, key }, { uid, claim });
  if (!subscription) return 'invalid';
  if (!isLive(subscription, services.clock.now())) return 'lapsed';
  if (subscription.uid !== uid) return 'ownedElsewhere';
  return subscription.state === 'pending' ? 'pending' : 'active';
}
