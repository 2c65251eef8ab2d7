import { type RefusalCode, REFUSALS } from '#core/api/refusals.ts';

interface Particulars {
  /** Added to the code's message. It is sent to the caller, and never logged. */
  detail?: string;
  retryAfterMs?: number;
}

/** Thrown anywhere in a request to say no. The error handler turns it into the response. */
export class Refusal extends Error {
  readonly status: number;
  readonly retryAfterMs: number | undefined;

  constructor(
    readonly code: RefusalCode,
    { detail, retryAfterMs }: Particulars = {},
  ) {
    const [status, message] = REFUSALS[code];
    super(detail ? `${message}: ${detail}` : message);
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}
