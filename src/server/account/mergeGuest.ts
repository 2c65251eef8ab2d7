import { sql } from 'kysely';
import { mergeGuestRecord } from '#core/sync/merge.ts';
import type { Db } from '#server/db/tables.ts';
import { movePurchases } from '#server/entitlements/movePurchases.ts';
import type { Services } from '#server/services.ts';
import { readPage } from '#server/sync/readPage.ts';
import { storeRecords } from '#server/sync/storeRecords.ts';
import { lockAccount, type LockedAccount } from './lockAccount.ts';

/** In the order of their ids, so that two merges cannot wait for each other. */
export async function lockBoth(transaction: Db, uid: string, otherUid: string): Promise<void> {
  for (const id of [uid, otherUid].sort()) await lockAccount(transaction, id);
}

/** Moves all that a guest has into an account, and removes the guest. Both are already locked. */
export async function mergeGuest(
  services: Services,
  guest: LockedAccount,
  accountUid: string,
): Promise<void> {
  const { db } = services;

  let page = { cursor: 0, hasMore: true };
  while (page.hasMore) {
    const { records, ...next } = await readPage(db, {
      uid: guest.id,
      cursor: page.cursor,
      mark: null,
    });
    await storeRecords(services, await lockAccount(db, accountUid), records, mergeGuestRecord);
    page = next;
  }

  await movePurchases(services, guest.id, accountUid);
  await db
    .updateTable('accounts')
    .set({ onboarded_at: sql`least(onboarded_at, ${guest.onboarded_at})` })
    .where('id', '=', accountUid)
    .execute();
  await db.deleteFrom('accounts').where('id', '=', guest.id).execute();
}
