import { SECOND_MS } from '#core/time/day.ts';

/** Short enough that two calls in a row still answer the phone before it gives up. */
export const VENDOR_TIMEOUT_MS = 8 * SECOND_MS;

/** Holds the status alone, since a vendor's addresses and answers can carry tokens. */
export class VendorError extends Error {
  override name = 'VendorError';

  constructor(vendor: string, { status }: Response) {
    super(`${vendor} answered ${status}`);
  }
}

export function vendorFetch(url: string, init: RequestInit): Promise<Response> {
  return fetch(url, { ...init, redirect: 'error', signal: AbortSignal.timeout(VENDOR_TIMEOUT_MS) });
}

export function postForm(url: string, fields: Record<string, string>): Promise<Response> {
  return vendorFetch(url, { method: 'POST', body: new URLSearchParams(fields) });
}
