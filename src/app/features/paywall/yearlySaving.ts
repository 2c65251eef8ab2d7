import type { Offer } from '#app/ports/Entitlements.ts';
import type { ProPlan } from '#core/access/products.ts';

const MONTHS = 12;

/** In whole percent against twelve monthly payments, rounded down so that it never overstates. */
export function yearlySaving(offers: readonly Offer[]): number | null {
  const amountOf = (plan: ProPlan) => offers.find((offer) => offer.plan === plan)?.amount;
  const [monthly, yearly] = [amountOf('monthly'), amountOf('yearly')];
  if (!monthly || !yearly) return null;

  const percent = Math.floor(100 - (100 * yearly) / (MONTHS * monthly));
  return percent > 0 ? percent : null;
}
