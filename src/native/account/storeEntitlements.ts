import type {
  Entitlements,
  Ledger,
  PurchaseOutcome,
  RestoreOutcome,
} from '#app/ports/Entitlements.ts';
import type { Entitlement } from '#core/access/entitlement.ts';
import type { ProPlan } from '#core/access/products.ts';
import { type Receipt, RECEIPT_VERDICTS, type ReceiptVerdict } from '#core/access/receipts.ts';
import type { Storefront, StorePurchase } from './Storefront.ts';

interface Buyer {
  uid: string;
  ledger: Ledger;
  /** Purchases on which the server has ruled for this uid, and which need not be sent again. */
  ruledOn: Set<string>;
}

type LiveVerdict = Exclude<ReceiptVerdict, 'lapsed' | 'invalid'>;

function isLive(verdict: ReceiptVerdict): verdict is LiveVerdict {
  return verdict !== 'lapsed' && verdict !== 'invalid';
}

/** Joins a store to our server. A purchase is finished only once the server has validated it. */
export function storeEntitlements(storefront: Storefront): Entitlements {
  let buyer: Buyer | null = null;
  let isCheckingOut = false;

  function currentBuyer(): Buyer {
    if (!buyer) throw new Error('Entitlements have not been launched');
    return buyer;
  }

  async function handIn(
    purchases: StorePurchase[],
    claim: Receipt['claim'],
  ): Promise<LiveVerdict | undefined> {
    const { ledger, ruledOn } = currentBuyer();
    const verdicts = new Set<ReceiptVerdict>();

    for (const purchase of purchases) {
      const verdict = await ledger.redeem({
        store: storefront.store,
        token: purchase.token,
        claim,
      });
      verdicts.add(verdict);
      if (verdict === 'pending' || verdict === 'invalid') continue;
      // If finishing goes wrong Pro is still on, and the next check tries it again.
      await purchase.finish().then(
        () => ruledOn.add(purchase.id),
        () => undefined,
      );
    }
    return RECEIPT_VERDICTS.filter(isLive).find((verdict) => verdicts.has(verdict));
  }

  async function unseenPurchases({ pro }: Entitlement): Promise<StorePurchase[]> {
    const purchases = [...(await storefront.unfinished()), ...(pro ? [] : await storefront.held())];
    const byId = new Map(purchases.map((purchase) => [purchase.id, purchase]));
    return [...byId.values()].filter(({ id }) => !currentBuyer().ruledOn.has(id));
  }

  async function checkEntitlements(): Promise<Entitlement> {
    const { ledger } = currentBuyer();
    const entitlement = await ledger.entitlement();
    // Pro bought on another phone must work on one whose store is missing or signed out.
    const unseen = await unseenPurchases(entitlement).catch(() => []);
    if (unseen.length === 0) return entitlement;
    await handIn(unseen, 'automatic');
    return ledger.entitlement();
  }

  /** The ledger is read afterwards, so that the app knows of Pro by the time it hears the outcome. */
  async function claimAll(purchases: StorePurchase[]): Promise<LiveVerdict | undefined> {
    const verdict = await handIn(purchases, 'asked');
    if (verdict) await currentBuyer().ledger.entitlement();
    return verdict;
  }

  const claimHeld = async () => claimAll(await storefront.held());

  async function purchase(plan: ProPlan): Promise<PurchaseOutcome> {
    // Asking the server and the store first means that nobody pays twice, also after a reinstall.
    if ((await checkEntitlements()).pro) return 'active';
    const earlier = await claimHeld();
    if (earlier) return earlier;

    const checkout = await storefront.buy(plan, currentBuyer().uid);
    if (checkout === 'alreadyOwned') return (await claimHeld()) ?? 'refused';
    if (typeof checkout === 'string') return checkout;
    // Money may have moved by now, so whatever goes wrong must not read as "nothing was charged".
    return (await claimAll([checkout]).catch(() => undefined)) ?? 'unconfirmed';
  }

  async function restore(): Promise<RestoreOutcome> {
    if ((await checkEntitlements()).pro) return 'active';
    const known = await claimHeld();
    if (known) return known;
    if ((await storefront.reload()) === 'cancelled') return 'cancelled';
    return (await claimHeld()) ?? 'nothing';
  }

  async function outcomeWhenCutOff() {
    const waiting = await storefront.unfinished().catch(() => []);
    return waiting.length > 0 ? 'unconfirmed' : 'unreachable';
  }

  function onPurchaseArrived() {
    // With the server away the purchase stays unfinished, so a later check finds it.
    if (!isCheckingOut) checkEntitlements().catch(() => undefined);
  }

  return {
    store: storefront.store,
    launch(uid, ledger) {
      const isFirstLaunch = buyer === null;
      buyer = { uid, ledger, ruledOn: new Set() };
      if (isFirstLaunch) storefront.subscribe(onPurchaseArrived);
    },
    checkEntitlements,
    purchase(plan) {
      isCheckingOut = true;
      return purchase(plan)
        .catch(outcomeWhenCutOff)
        .finally(() => (isCheckingOut = false));
    },
    restore: () => restore().catch(outcomeWhenCutOff),
    async link(uid) {
      buyer = { ...currentBuyer(), uid, ruledOn: new Set() };
      return checkEntitlements();
    },
    offers: () => storefront.offers(),
    manage: (plan) => storefront.manage(plan),
  };
}
