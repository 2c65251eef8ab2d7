import { z } from 'zod';
import type { Database } from '#app/data/store/database.ts';
import { defineSlot } from '#app/data/store/deviceState.ts';
import { signedInAsSchema } from '#core/api/account.ts';

const ownerSchema = z.object({
  uid: z.string(),
  pseudonym: z.string(),
  /** Null for a guest. */
  signedInAs: signedInAsSchema.nullable(),
  /** The server no longer takes this member's token. Their data stays, and waits for a sign-in. */
  hasLapsed: z.boolean(),
  isTrialReported: z.boolean(),
});
export type Owner = z.infer<typeof ownerSchema>;

/** The account whose records this database holds. Null until the phone has registered. */
export const ownerSlot = defineSlot('owner', ownerSchema.nullable(), null);

/** Does nothing if the phone has changed hands meanwhile. */
export function updateOwner(
  database: Database,
  uid: string,
  changes: Partial<Owner>,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const owner = await ownerSlot.read(transaction);
    if (owner?.uid === uid) await ownerSlot.write(transaction, { ...owner, ...changes });
  });
}
