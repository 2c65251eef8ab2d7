import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import type { Settings } from '#server/settings.ts';

export interface LogStream {
  write(line: string): void;
}

/** An error's message and properties can quote a weight or an address, so only its kind and place are kept. */
function withoutValues(error: unknown): { type: string; message: string; stack: string } {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };

  const { code, status } = error as { code?: unknown; status?: unknown };
  const frames = (error.stack ?? '').replace(error.message, '').match(/^ +at .*/gm) ?? [];
  const cause = error.cause === undefined ? null : withoutValues(error.cause);
  const labels = [code, status, cause && `caused by ${cause.type} ${cause.message}`];

  return {
    type: error.constructor.name,
    message: labels
      .filter((label) => typeof label === 'string' || typeof label === 'number')
      .join(' '),
    stack: frames.join('\n'),
  };
}

export function loggerOptions(
  settings: Settings,
  stream?: LogStream,
): FastifyServerOptions['logger'] {
  return {
    level: settings.LOG_LEVEL,
    serializers: { err: withoutValues },
    ...(stream && { stream }),
  };
}

/** One line a request, with its route's pattern: never the address, a header or the body. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.info(
      { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) },
      'request',
    );
    done();
  });
}
