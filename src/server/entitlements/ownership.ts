import { sql } from 'kysely';
import type { Receipt } from '#core/access/receipts.ts';
import type { Db } from '#server/db/tables.ts';
import type { SubscriptionRow } from './tables.ts';

/** The account that has shown a receipt. */
export interface Claimant extends Pick<Receipt, 'claim'> {
  uid: string;
}

type Facts = Omit<SubscriptionRow, 'uid'>;

export function isPaidUp({ state, expires_at: expiresAt }: Facts, nowMs: number): boolean {
  return (state === 'active' || state === 'grace') && nowMs < (expiresAt?.getTime() ?? 0);
}

export function isLive(subscription: Facts, nowMs: number): boolean {
  return subscription.state === 'pending' || isPaidUp(subscription, nowMs);
}

async function accountWithTag(db: Db, buyerTag: string): Promise<string | undefined> {
  const account = await db
    .selectFrom('accounts')
    .select('id')
    .where(sql`encode(sha256(uuid_send(id)), 'hex')`, '=', buyerTag)
    .executeTakeFirst();
  return account?.id;
}

async function isSignedIn(db: Db, uid: string): Promise<boolean> {
  const account = await db
    .selectFrom('accounts')
    .select('guest_secret_hash')
    .where('id', '=', uid)
    .executeTakeFirst();
  return account?.guest_secret_hash === null;
}

interface Case {
  facts: Facts;
  /** This subscription as we last stored it, or the one that it replaces. */
  earlier: SubscriptionRow | undefined;
  claimant: Claimant | undefined;
  nowMs: number;
}

/** Undefined when nobody has a right to it, as after the owner deleted their account. */
export async function chooseOwner(
  db: Db,
  { facts, earlier, claimant, nowMs }: Case,
): Promise<string | undefined> {
  // Apple keeps a subscription's id when it is bought again, perhaps from another of our accounts.
  const newTag = facts.buyer_tag === earlier?.buyer_tag ? null : facts.buyer_tag;
  const buyer = newTag === null ? undefined : await accountWithTag(db, newTag);

  const owner = buyer ?? earlier?.uid;
  if (owner === undefined) return claimant?.uid;
  if (claimant?.claim !== 'asked' || !isLive(facts, nowMs)) return owner;
  // A guest who reinstalls has no other way back to it. A member can sign in.
  return (await isSignedIn(db, owner)) ? owner : claimant.uid;
}
