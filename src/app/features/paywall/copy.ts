import type { Offer, PurchaseOutcome, RestoreOutcome } from '#app/ports/Entitlements.ts';
import type { ProPlan, StoreName } from '#core/access/products.ts';
import { capitalised, counted } from '#core/words.ts';

const PERIODS: Record<ProPlan, string> = { monthly: 'month', yearly: 'year' };
const STORES: Record<StoreName, string> = { apple: 'the App Store', google: 'Google Play' };

const CANCELLING: Record<StoreName, string> = {
  apple:
    'Pro is charged to your Apple Account. Cancel in your App Store subscriptions, at least 24 hours before it renews.',
  google:
    'Pro is charged to your Google Play account. Cancel at any time in Google Play, under Subscriptions.',
};

const perPeriod = ({ price, plan }: Offer) => `${price} a ${PERIODS[plan]}`;

/** The outcomes that leave the member on the paywall with something to read. */
export type Setback = Exclude<PurchaseOutcome | RestoreOutcome, 'active' | 'cancelled'>;

const setbacks: Record<Setback, { title: string; message: string }> = {
  refused: {
    title: "The purchase didn't go through",
    message: 'Check your payment method in the store, then try again.',
  },
  unreachable: {
    title: "Couldn't connect",
    message: 'Nothing was charged. Check your connection, then try again.',
  },
  pending: {
    title: 'Your payment is pending',
    message: "Pro starts as soon as the store confirms it. You don't need to buy again.",
  },
  unconfirmed: {
    title: "We're still confirming your purchase",
    message: "Pro starts as soon as that is done. You won't be charged twice.",
  },
  ownedElsewhere: {
    title: 'This subscription belongs to another account',
    message: 'Sign in to that account to use Pro on this phone.',
  },
  nothing: {
    title: 'No subscription found',
    message:
      'The store has none for this phone. If you have Pro on another account, sign in to that one.',
  },
};

export const copy = {
  title: 'Carry on with Pro',
  trialLeft: (days: number) => `${counted(days, 'day')} left in your free trial`,
  trialEnded: 'Your free trial has ended',
  proEnded: 'Your Pro subscription has ended',
  benefits: {
    plans: "Plans that fit today's energy",
    week: 'Paced to your injection week',
    chat: 'Chat, swap a move or go lighter',
  },
  choosePlan: 'Choose a plan',
  planNames: { monthly: 'Monthly', yearly: 'Yearly' } satisfies Record<ProPlan, string>,
  perPeriod,
  period: (plan: ProPlan) => `a ${PERIODS[plan]}`,
  saving: (percent: number) => `save ${percent}%`,
  subscribe: (offer: Offer) => `Subscribe for ${perPeriod(offer)}`,
  terms: ({ price, plan }: Offer) =>
    `Billing starts today. Pro renews at ${price} each ${PERIODS[plan]} until you cancel.`,
  cancelling: CANCELLING,
  staysFree: 'Logging, charts, reminders and past plans stay free.',
  warningSigns:
    'For chest pain, fainting or any other warning sign, contact a health professional or emergency services.',
  restore: 'Restore purchases',
  restoreBriefly: 'Restore',
  restoring: 'Asking the store',
  restored: 'Pro is active on this phone',
  termsLink: 'Terms of use',
  privacyLink: 'Privacy policy',
  noPrices: {
    title: "Prices couldn't be loaded",
    message: 'Check your connection, and that you are signed in to the store.',
  },
  tryAgain: 'Try again',
  openStore: 'Open the store',
  signIn: 'Sign in',
  signOutFirst: 'Sign out in Settings first.',
  setbacks,
  overdue: {
    title: "The store couldn't renew Pro",
    message: 'Update your payment method in the store to keep it.',
  },

  active: {
    title: 'Pro is active',
    message: 'Your coach is ready when you are.',
    done: 'Continue',
  },
  unconfirmed: {
    title: 'Waiting to check your subscription',
    message: 'The coach opens once we have checked it, which needs a connection.',
    signInMessage: 'Your sign-in has expired. Sign in again, so that we can check it.',
    check: 'Check now',
  },

  afterTrial: 'After that, the coach needs Pro.',
  seePlans: 'See plans',

  section: 'Subscription',
  renews: (plan: string, date: string) => `${plan}, renews on ${date}`,
  ends: (plan: string, date: string) => `${plan}, ends on ${date}`,
  manage: 'Manage subscription',
  manageIn: (store: StoreName) => `Change or cancel in ${STORES[store]}`,
  managedElsewhere: (store: StoreName) =>
    `${capitalised(STORES[store])} bills it, so change or cancel it there`,
};
