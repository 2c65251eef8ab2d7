import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import { REFUSALS } from '#core/api/refusals.ts';
import { SECOND_MS } from '#core/time/day.ts';
import { Refusal } from './Refusal.ts';

const MAX_ISSUES_NAMED = 5;

function refusalFor(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;

  if (error.validation) {
    const issues = error.validation
      .slice(0, MAX_ISSUES_NAMED)
      .map(({ instancePath, message = '' }) => `${instancePath} ${message}`);
    return new Refusal('invalid_request', { detail: issues.join('; ') });
  }

  // Only Fastify's own errors speak of this request: a vendor's may carry a status too.
  const isFastifys = error.name === 'FastifyError';
  const { statusCode = REFUSALS.server_error[0] } = error;
  if (!isFastifys || statusCode >= REFUSALS.server_error[0]) return new Refusal('server_error');
  if (statusCode === REFUSALS.too_large[0]) return new Refusal('too_large');
  return new Refusal('invalid_request', { detail: error.message });
}

/** Sets the status and headers. The detail of our own faults goes to the log, not to the caller. */
export function refuse(reply: FastifyReply, error: FastifyError | Refusal): Refusal {
  // A phone that loses its signal while sending must not set off an alert.
  const wasCutOff = error === reply.request.raw.errored;
  const refusal = wasCutOff ? new Refusal('invalid_request') : refusalFor(error);
  if (refusal.code === 'server_error') reply.log.error({ err: error }, 'request failed');
  if (refusal.code === 'unauthenticated') reply.header('www-authenticate', 'Bearer');
  if (refusal.retryAfterMs) {
    reply.header('retry-after', Math.ceil(refusal.retryAfterMs / SECOND_MS));
  }
  reply.code(refusal.status);
  return refusal;
}

export function sendRefusal(reply: FastifyReply, error: FastifyError | Refusal): void {
  const { code, message } = refuse(reply, error);
  reply.send({ code, message });
}

export function handleErrors(app: FastifyInstance): void {
  app.setErrorHandler<FastifyError | Refusal>((error, _request, reply) =>
    sendRefusal(reply, error),
  );
  app.setNotFoundHandler((_request, reply) => sendRefusal(reply, new Refusal('not_found')));
}
