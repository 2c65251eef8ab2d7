import { releasePurchases } from '#server/entitlements/releasePurchases.ts';
import type { Services } from '#server/services.ts';
import { journal } from './journal.ts';

/**
 * Not a deletion that the member asked for, so no phone is wiped: one that returns registers again
 * and resends. `services.db` is a transaction. Gives false if there is no such guest.
 */
export async function purgeGuest(services: Services, uid: string): Promise<boolean> {
  const guest = await services.db
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', uid)
    .where('guest_secret_hash', 'is not', null)
    .forUpdate()
    .executeTakeFirst();
  if (!guest) return false;

  await releasePurchases(services, uid);
  await services.db.deleteFrom('accounts').where('id', '=', uid).execute();
  journal(services.log, 'retirement', uid);
  return true;
}
