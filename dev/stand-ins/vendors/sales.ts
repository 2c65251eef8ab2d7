import { randomInt } from 'node:crypto';
import { DateTime } from 'luxon';
import type { ProPlan } from '#core/access/products.ts';
import { DAY_MS } from '#core/time/day.ts';
import type { SaleEvent } from '../saleEvents.ts';

const PERIODS = { monthly: { months: 1 }, yearly: { years: 1 } };
const GRACE_MS = 3 * DAY_MS;

/** One subscription in a stand-in store's own books. */
export interface Sale {
  plan: ProPlan;
  state: 'pending' | 'active' | 'grace' | 'onHold' | 'expired' | 'refunded';
  paidUntilMs: number;
  willRenew: boolean;
  /** What the phone named its account by. */
  buyer: string | null;
  isAcknowledged: boolean;
  replaces?: string;
  /** The expired sale that this one resumes, when it was made in the store's own app. */
  resumes?: string;
  productId?: string;
}

/** Where sales are kept. A `Map` will do. */
export interface Shelf {
  get(id: string): Sale | undefined | Promise<Sale | undefined>;
  set(id: string, sale: Sale): unknown;
}

export interface Sales {
  sell: (plan: ProPlan, details?: Partial<Sale>) => Promise<string>;
  find: (id: string) => Promise<Sale | undefined>;
  befall: (id: string, event: SaleEvent | 'acknowledge') => Promise<void>;
}

function periodAfter(startMs: number, plan: ProPlan): number {
  return DateTime.fromMillis(startMs, { zone: 'utc' }).plus(PERIODS[plan]).toMillis();
}

/** Renews or ends a sale by the clock, as a store does without being asked. */
function caughtUp(sale: Sale, nowMs: number): Sale {
  if (sale.paidUntilMs > nowMs) return sale;
  if (sale.state === 'grace') return { ...sale, state: 'onHold' };
  if (sale.state !== 'active') return sale;
  if (!sale.willRenew) return { ...sale, state: 'expired' };
  return caughtUp({ ...sale, paidUntilMs: periodAfter(sale.paidUntilMs, sale.plan) }, nowMs);
}

export function keepSales(now: () => number, shelf: Shelf = new Map<string, Sale>()): Sales {
  async function find(id: string) {
    const sale = await shelf.get(id);
    return sale && caughtUp(sale, now());
  }

  return {
    find,
    async sell(plan, details) {
      const id = String(randomInt(10 ** 13, 10 ** 14));
      const paidUntilMs = periodAfter(now(), plan);
      await shelf.set(id, {
        plan,
        state: 'active',
        paidUntilMs,
        willRenew: true,
        buyer: null,
        isAcknowledged: false,
        ...details,
      });
      return id;
    },
    async befall(id, event) {
      const sale = await find(id);
      if (!sale) throw new Error('The stand-in store made no such sale');
      const changes: Record<typeof event, Partial<Sale>> = {
        acknowledge: { isAcknowledged: true },
        pay: { state: 'active', paidUntilMs: periodAfter(now(), sale.plan), willRenew: true },
        cancel: { willRenew: false },
        decline: { state: 'grace', paidUntilMs: now() + GRACE_MS },
        expire: { state: 'expired', paidUntilMs: now(), willRenew: false },
        refund: { state: 'refunded', paidUntilMs: now(), willRenew: false },
      };
      await shelf.set(id, { ...sale, ...changes[event] });
    },
  };
}
