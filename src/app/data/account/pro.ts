import { ApiError } from '#app/data/api/ApiError.ts';
import type { Api } from '#app/data/api/createApi.ts';
import { defineSlot } from '#app/data/store/deviceState.ts';
import { takeTurns } from '#app/data/takeTurns.ts';
import type {
  Entitlements,
  Ledger,
  PurchaseOutcome,
  RestoreOutcome,
} from '#app/ports/Entitlements.ts';
import { cachedEntitlementSchema } from '#core/access/access.ts';
import type { Entitlement } from '#core/access/entitlement.ts';
import type { ProPlan } from '#core/access/products.ts';
import { entitlementContract, redeemReceiptContract } from '#core/api/purchases.ts';
import type { Device } from './device.ts';
import { type Owner, ownerSlot } from './owner.ts';
import { sessionFor } from './sessions.ts';

/** It only opens screens: the server checks each request to the coach by its own clock. */
export const entitlementSlot = defineSlot('entitlement', cachedEntitlementSchema.nullable(), null);

function createLedger({ database, clock }: Device, api: Api): Ledger {
  // One at a time, so that a slow "no" from before a purchase cannot land after its "yes".
  const inTurn = takeTurns();

  async function fetchAndKeep(): Promise<Entitlement> {
    const asker = await ownerSlot.read(database);
    const entitlement = await api.call(entitlementContract);
    await database.transaction(async (transaction) => {
      const isSameAccount = asker && asker.uid === (await ownerSlot.read(transaction))?.uid;
      if (isSameAccount) {
        await entitlementSlot.write(transaction, { entitlement, receivedAtMs: clock.now() });
      }
    });
    return entitlement;
  }

  return {
    entitlement: () => inTurn(fetchAndKeep),
    redeem: async (receipt) => (await api.call(redeemReceiptContract, receipt)).verdict,
  };
}

/** `Entitlements`, kept in step with whichever account the phone belongs to. */
export interface Pro {
  /** Throws `ApiError` when the server cannot be reached. */
  check(): Promise<Entitlement>;
  purchase(plan: ProPlan): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
}

export function createPro(device: Device, api: Api, entitlements: Entitlements): Pro {
  const ledger = createLedger(device, api);
  let launchedFor: Owner | null = null;

  /** Gives the server's word where it had to be fetched on the way. */
  async function followOwner(): Promise<Entitlement | undefined> {
    const { uid } = await device.inTurn(() => sessionFor(device, 'member'));
    const owner = await ownerSlot.read(device.database);
    const before = launchedFor;
    launchedFor = owner;

    if (before && !before.signedInAs && owner?.signedInAs) return entitlements.link(uid);
    if (before?.uid !== uid) entitlements.launch(uid, ledger);
    return undefined;
  }

  function unreachable(error: unknown) {
    if (error instanceof ApiError) return 'unreachable' as const;
    throw error;
  }

  return {
    check: async () => (await followOwner()) ?? entitlements.checkEntitlements(),
    purchase: (plan) => followOwner().then(() => entitlements.purchase(plan), unreachable),
    restore: () => followOwner().then(() => entitlements.restore(), unreachable),
  };
}
