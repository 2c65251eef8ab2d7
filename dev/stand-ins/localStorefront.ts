import type { Offer } from '#app/ports/Entitlements.ts';
import type { Http } from '#app/ports/Http.ts';
import type { Sql, SqlValue } from '#app/ports/Sql.ts';
import { buyerTag } from '#core/access/buyerTag.ts';
import { createListeners } from '#core/listeners.ts';
import type { Storefront, StorePurchase } from '#native/account/Storefront.ts';
import { askDevServer } from './askDevServer.ts';
import { once } from './once.ts';
import type { SaleEvent } from './saleEvents.ts';

const OFFERS: Offer[] = [
  { plan: 'monthly', price: '$12.99', amount: 12.99 },
  { plan: 'yearly', price: '$79.99', amount: 79.99 },
];

const CREATE_TABLE = `CREATE TABLE IF NOT EXISTS test_purchases (
  token TEXT PRIMARY KEY,
  plan TEXT NOT NULL,
  entitlement TEXT,
  is_finished INTEGER NOT NULL
)`;

export const TEST_CHECKOUTS = ['paid', 'pending', 'refused', 'cancelled'] as const;
export type TestCheckout = (typeof TEST_CHECKOUTS)[number];

export interface LocalStorefront extends Storefront {
  /** Sets how purchases end from now on. */
  endCheckoutsAs(checkout: TestCheckout): void;
  /** Makes something happen to the subscription in the store, which then notifies the server. */
  befall(event: SaleEvent): Promise<void>;
}

export interface LocalStoreParts {
  http: Http;
  /** A database of its own, since a store remembers purchases after the app's data is gone. */
  openSql: () => Promise<Sql>;
}

/** A store that charges nothing. The dev server's stand-in for Google Play vouches for its receipts. */
export function localStorefront({ http, openSql }: LocalStoreParts): LocalStorefront {
  const listeners = createListeners();
  let checkout: TestCheckout = 'paid';

  const open = once(async () => {
    const sql = await openSql();
    await sql.execute(CREATE_TABLE);
    return sql;
  });

  async function run<Row>(statement: string, ...parameters: SqlValue[]) {
    return (await open()).execute<Row>(statement, parameters);
  }

  function purchaseOf({ token }: { token: string }): StorePurchase {
    async function finish() {
      await run('UPDATE test_purchases SET is_finished = 1 WHERE token = ?', token);
    }
    return { id: token, token, finish };
  }

  async function purchasesWhere(condition: string) {
    return (
      await run<{ token: string }>(`SELECT token FROM test_purchases WHERE ${condition}`)
    ).map(purchaseOf);
  }

  const held = () => purchasesWhere(`entitlement = 'pro'`);

  return {
    store: 'google',
    offers: () => Promise.resolve(OFFERS),
    async buy(plan, uid) {
      if (checkout === 'refused' || checkout === 'cancelled') return checkout;
      const sale = { plan, buyer: buyerTag(uid), isPending: checkout === 'pending' };
      const sold = await askDevServer<{ token: string }>(http, 'store/sales', sale);
      await run(`INSERT INTO test_purchases VALUES (?, ?, 'pro', 0)`, sold.token, plan);
      return purchaseOf(sold);
    },
    held,
    unfinished: () => purchasesWhere(`entitlement = 'pro' AND NOT is_finished`),
    reload: () => Promise.resolve('reloaded'),
    subscribe: listeners.subscribe,
    manage() {
      console.info("A phone opens the store's own page here. The test store has none.");
      return Promise.resolve();
    },

    endCheckoutsAs(next) {
      checkout = next;
    },
    async befall(event) {
      for (const { token } of await held()) {
        await askDevServer(http, 'store/events', { token, event });
      }
      if (event === 'expire' || event === 'refund') {
        await run('UPDATE test_purchases SET entitlement = NULL');
      }
      listeners.notify();
    },
  };
}
