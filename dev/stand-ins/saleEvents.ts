/** What can happen to a subscription inside a store. `decline` is a renewal that could not be charged. */
export const SALE_EVENTS = ['pay', 'cancel', 'decline', 'expire', 'refund'] as const;
export type SaleEvent = (typeof SALE_EVENTS)[number];
