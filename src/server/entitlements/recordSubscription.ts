import { sql } from 'kysely';
import type { Db } from '#server/db/tables.ts';
import type { StoreSubscription } from '#server/ports/Receipts.ts';
import { chooseOwner, type Claimant, isPaidUp } from './ownership.ts';
import type { SubscriptionId, SubscriptionRow } from './tables.ts';

export interface StoreAnswer {
  id: SubscriptionId;
  found: StoreSubscription;
  ticket: number;
  nowMs: number;
}

function findOne(db: Db, match: Partial<SubscriptionRow>): Promise<SubscriptionRow | undefined> {
  return db
    .selectFrom('subscriptions')
    .selectAll()
    .where((is) => is.and(match))
    .executeTakeFirst();
}

function factsOf(
  { id, found, ticket, nowMs }: StoreAnswer,
  stored: SubscriptionRow | undefined,
  isReplaced: boolean,
) {
  const facts = {
    ...id,
    plan: found.plan,
    state: isReplaced ? 'ended' : found.state,
    expires_at: found.expiresAtMs === null ? null : new Date(found.expiresAtMs),
    will_renew: found.willRenew,
    buyer_tag: found.buyerTag ?? stored?.buyer_tag ?? null,
    replaces: stored?.replaces ?? null,
    checked_at: new Date(nowMs),
    ticket,
  };
  // A change of plan that is still unpaid must leave the old plan running.
  return isPaidUp(facts, nowMs) && found.replaces ? { ...facts, replaces: found.replaces } : facts;
}

/** Stores the store's answer under its one owner. Gives null, and stores nothing, if it has none. */
export async function recordSubscription(
  transaction: Db,
  answer: StoreAnswer,
  claimant?: Claimant,
): Promise<SubscriptionRow | null> {
  const { id, found, ticket, nowMs } = answer;
  const { store, key } = id;
  // The first two claims have no row to lock yet.
  await sql`SELECT pg_advisory_xact_lock(hashtext(${store}), hashtext(${key}))`.execute(
    transaction,
  );

  const stored = await findOne(transaction, id);
  const isReplaced = (await findOne(transaction, { store, replaces: key })) !== undefined;
  const facts = stored && stored.ticket > ticket ? stored : factsOf(answer, stored, isReplaced);

  const earlier =
    stored ??
    (found.replaces ? await findOne(transaction, { store, key: found.replaces }) : undefined);
  const uid = await chooseOwner(transaction, { facts, earlier, claimant, nowMs });
  if (uid === undefined) return null;

  const row = { ...facts, uid };
  await transaction
    .insertInto('subscriptions')
    .values(row)
    .onConflict((conflict) => conflict.columns(['store', 'key']).doUpdateSet(row))
    .execute();

  if (row.replaces !== null) {
    await transaction
      .updateTable('subscriptions')
      .set({ state: 'ended' })
      .where('store', '=', store)
      .where('key', '=', row.replaces)
      .execute();
  }
  return row;
}
