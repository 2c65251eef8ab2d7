import type { Services } from '#server/services.ts';

/** Part of a guest merge: `services.db` is its transaction, and the guest is removed afterwards. */
export async function movePurchases(
  { db }: Services,
  guestUid: string,
  accountUid: string,
): Promise<void> {
  await db
    .updateTable('subscriptions')
    .set({ uid: accountUid })
    .where('uid', '=', guestUid)
    .execute();
}
