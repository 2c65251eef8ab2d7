import type { RefusalCode } from '#core/api/refusals.ts';

/** `busy` is a timeout, a 429 or a 5xx. `unreadable` is an answer that breaks its contract. */
export type ApiErrorReason = 'offline' | 'busy' | 'refused' | 'unreadable';

/** `no_consent` is the app's own refusal to send anything before the disclaimer is accepted. */
export type ApiErrorCode = RefusalCode | 'no_consent';

/** Holds nothing from the request or the response but its code, so it is safe in a crash report. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly reason: ApiErrorReason,
    readonly code: ApiErrorCode | null = null,
    /** Null when no answer came. */
    readonly status: number | null = null,
  ) {
    super(code ? `${reason}: ${code}` : reason);
  }
}

export function isRefusal(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && error.code !== null && codes.includes(error.code);
}
