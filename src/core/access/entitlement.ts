import { z } from 'zod';
import { DAY_MS, instantSchema } from '#core/time/day.ts';
import { PRO_PLANS, STORES } from './products.ts';

export const TRIAL_DAYS = 7;
export const TRIAL_MS = TRIAL_DAYS * DAY_MS;

/** The server's word on what an account may use. */
export const entitlementSchema = z.object({
  pro: z.boolean(),
  /** The subscription that gives Pro or, without Pro, the one that gave it last. */
  plan: z.enum(PRO_PLANS).nullable(),
  store: z.enum(STORES).nullable(),
  expiresAt: instantSchema.nullable(),
  willRenew: z.boolean(),
  /** A first payment that has yet to complete, or a renewal that the store could not charge. */
  payment: z.enum(['pending', 'overdue']).nullable(),
  trialEndsAt: instantSchema,
  /** The server's clock when it answered. */
  checkedAt: instantSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_SUBSCRIPTION = {
  pro: false,
  plan: null,
  store: null,
  expiresAt: null,
  willRenew: false,
  payment: null,
} satisfies Partial<Entitlement>;
