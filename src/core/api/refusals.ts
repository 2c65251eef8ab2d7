import { z } from 'zod';
import { BILLING_REFUSALS } from './billingRefusals.ts';

/** Every way in which the server says no, as [HTTP status, message]. */
export const REFUSALS = {
  invalid_request: [400, 'The request is not valid'],
  too_deep: [400, 'The body is nested too deeply'],
  unauthenticated: [401, 'The Bearer token is missing, expired or revoked'],
  pro_required: [402, 'The trial has ended, and this needs Pro'],
  https_required: [403, 'Use HTTPS'],
  not_found: [404, 'There is nothing at this address'],
  wrong_account: [409, 'These records belong to another account'],
  already_signed_in: [409, 'Sign out before signing in to another account'],
  history_changed: [409, 'The server does not know this sync mark: start again from cursor 0'],
  account_deleted: [410, 'This account was deleted'],
  too_large: [413, 'The body is too large'],
  upgrade_required: [426, 'This release of the app is too old'],
  rate_limited: [429, 'Too many requests'],
  server_error: [500, 'Something went wrong on the server'],
  unavailable: [503, 'The server cannot answer just now'],
  ...BILLING_REFUSALS,
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type RefusalCode = keyof typeof REFUSALS;

export function isRefusalCode(code: string): code is RefusalCode {
  return Object.hasOwn(REFUSALS, code);
}

export const refusalSchema = z.object({ code: z.string(), message: z.string() });
