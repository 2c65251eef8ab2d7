import { type Entitlement, NO_SUBSCRIPTION, TRIAL_MS } from '#core/access/entitlement.ts';
import { instantAt } from '#core/time/day.ts';
import type { Caller } from '#server/auth/authenticate.ts';
import type { SubscriptionState } from '#server/ports/Receipts.ts';
import type { Services } from '#server/services.ts';

const PAYMENTS: Record<SubscriptionState, Entitlement['payment']> = {
  pending: 'pending',
  active: null,
  grace: 'overdue',
  onHold: 'overdue',
  ended: null,
};

export async function readEntitlement(
  { db, clock }: Services,
  caller: Caller,
): Promise<Entitlement> {
  const nowMs = clock.now();
  const trial = {
    trialEndsAt: instantAt(caller.trialStartedAt.getTime() + TRIAL_MS),
    checkedAt: instantAt(nowMs),
  };

  const rows = await db
    .selectFrom('subscriptions')
    .leftJoin('pro_access', (join) =>
      join
        .onRef('pro_access.store', '=', 'subscriptions.store')
        .onRef('pro_access.key', '=', 'subscriptions.key'),
    )
    .select(['subscriptions.store', 'plan', 'state', 'expires_at', 'will_renew', 'until'])
    .where('subscriptions.uid', '=', caller.uid)
    .orderBy('expires_at', 'desc')
    .execute();

  const paidUp = rows.find(({ until }) => until !== null && nowMs < until.getTime());
  const shown =
    paidUp ?? rows.find(({ state }) => PAYMENTS[state]) ?? rows.find((row) => row.expires_at);
  if (!shown) return { ...NO_SUBSCRIPTION, ...trial };

  return {
    ...trial,
    pro: shown === paidUp,
    plan: shown.plan,
    store: shown.store,
    expiresAt: shown.expires_at?.toISOString() ?? null,
    // In a grace period the phone must not assume a renewal, since one has just been declined.
    willRenew: shown === paidUp && shown.state === 'active' && shown.will_renew,
    payment: PAYMENTS[shown.state],
  };
}
