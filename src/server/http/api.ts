import type { IncomingHttpHeaders } from 'node:http';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import { API_VERSION_HEADER, type Contract, NO_BODY, type ResponseOf } from '#core/api/contract.ts';
import { refusalSchema } from '#core/api/refusals.ts';
import { isNestedDeeperThan } from '#core/sync/nesting.ts';
import { authenticate, type Caller } from '#server/auth/authenticate.ts';
import type { Services } from '#server/services.ts';
import { Refusal } from './Refusal.ts';

const MAX_BODY_DEPTH = 32;

export interface Call<C extends Contract> {
  body: z.output<C['body']>;
  caller: C['audience'] extends 'public' ? null : Caller;
  ip: string;
  headers: IncomingHttpHeaders;
}

export interface Api {
  /** The handler's result is sent as it is, so it must hold only what the contract names. */
  serve<C extends Contract>(contract: C, handle: (call: Call<C>) => Promise<ResponseOf<C>>): void;
}

function schemaOf({ summary, audience, body, response }: Contract): FastifySchema {
  return {
    summary,
    security: audience === 'public' ? [] : [{ bearer: [] }],
    ...(body !== NO_BODY && { body: z.compile(body) }),
    response: { 200: response, default: refusalSchema },
  };
}

export function createApi(app: FastifyInstance, services: Services): Api {
  app.decorateRequest('caller', null);

  /** Runs before the body is read, so that a stranger cannot make us parse one. */
  async function admit(request: FastifyRequest, { audience }: Contract): Promise<void> {
    const version = Number(request.headers[API_VERSION_HEADER]);
    if (version < services.settings.MIN_API_VERSION) throw new Refusal('upgrade_required');
    if (audience === 'public') return;
    request.setDecorator('caller', await authenticate(services, request.headers.authorization));
  }

  return {
    serve<C extends Contract>(contract: C, handle: (call: Call<C>) => Promise<unknown>) {
      app.route({
        method: contract.method,
        url: contract.path,
        schema: schemaOf(contract),
        bodyLimit: contract.maxBodyBytes,
        onRequest(request, reply) {
          reply.header('cache-control', 'no-store');
          return admit(request, contract);
        },
        preValidation({ body }, _reply, done) {
          done(isNestedDeeperThan(MAX_BODY_DEPTH, body) ? new Refusal('too_deep') : undefined);
        },
        handler: (request) =>
          handle({
            body: request.body as Call<C>['body'],
            caller: request.getDecorator('caller'),
            ip: request.ip,
            headers: request.headers,
          }),
      });
    },
  };
}
