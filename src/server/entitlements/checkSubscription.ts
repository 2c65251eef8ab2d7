import { DAY_MS, HOUR_MS, MINUTE_MS } from '#core/time/day.ts';
import { askVendor } from '#server/http/askVendor.ts';
import type { Services } from '#server/services.ts';
import type { Claimant } from './ownership.ts';
import { recordSubscription } from './recordSubscription.ts';
import { drawTicket, dueChecks, postponeCheck, scheduleCheck } from './storeChecks.ts';
import type { SubscriptionId, SubscriptionRow } from './tables.ts';

const ACKNOWLEDGE_RETRY_MS = 5 * MINUTE_MS;

/** Asking daily, and when a period ends, makes up for a lost notification or a restored backup. */
function nextCheckAt(row: SubscriptionRow | null, nowMs: number): number | null {
  if (!row || row.state === 'ended') return null;
  if (row.state === 'onHold') return nowMs + DAY_MS;
  const leftMs = (row.expires_at?.getTime() ?? nowMs) - nowMs;
  return nowMs + (leftMs > 0 ? Math.min(leftMs, DAY_MS) : HOUR_MS);
}

/** Stores forget old subscriptions. Time that was paid for is kept, should one forget by mistake. */
async function closeForgotten(
  { db, clock }: Services,
  id: SubscriptionId,
  ticket: number,
): Promise<void> {
  await db
    .updateTable('subscriptions')
    .set({ state: 'ended' })
    .where((is) => is.and(id))
    .where((is) => is('expires_at', 'is', null).or('expires_at', '<=', new Date(clock.now())))
    .execute();
  await scheduleCheck(db, id, ticket, null);
}

/**
 * Asks the store how a subscription stands now, and stores that. Receipts and notifications all
 * come down to this, so their order and their number cannot matter.
 */
export async function checkSubscription(
  services: Services,
  id: SubscriptionId,
  claimant?: Claimant,
): Promise<SubscriptionRow | null> {
  const { db, clock, receipts, log } = services;
  const ticket = await drawTicket(db);
  const nowMs = clock.now();

  const found = await askVendor(services, receipts[id.store], (store) => store.lookUp(id.key));
  if (!found) {
    await closeForgotten(services, id, ticket);
    return null;
  }

  const row = await db.transaction().execute(async (transaction) => {
    const recorded = await recordSubscription(transaction, { id, found, ticket, nowMs }, claimant);
    // Committed with the grant, so that a crash before the acknowledgement only delays it.
    const dueAtMs =
      recorded && found.acknowledge ? nowMs + ACKNOWLEDGE_RETRY_MS : nextCheckAt(recorded, nowMs);
    await scheduleCheck(transaction, id, ticket, dueAtMs);
    return recorded;
  });

  // A purchase that reached nobody stays unacknowledged, and the store refunds it.
  if (row) {
    await found
      .acknowledge?.()
      .catch((error: unknown) => log.warn({ err: error }, 'a purchase was not acknowledged'));
  }
  return row;
}

export async function runDueChecks(services: Services, uid?: string): Promise<void> {
  const { db, clock, log } = services;
  const checks = await dueChecks(db, clock.now(), uid);

  await Promise.all(
    checks.map(async (check) => {
      try {
        await checkSubscription(services, { store: check.store, key: check.key });
      } catch (error) {
        log.warn({ err: error, store: check.store }, 'a subscription was not checked');
        await postponeCheck(db, check, clock.now());
      }
    }),
  );
}
