import Fastify, { type FastifyInstance } from 'fastify';

export interface Loopback {
  url: string;
  /** Requests whose path matches get a 503, as in an outage. Null ends it. */
  breakDown: (paths: RegExp | null) => void;
  close: () => Promise<void>;
}

/** A vendor's HTTP service, on a free port of this machine. */
export async function serveOnLoopback(
  addRoutes: (app: FastifyInstance) => void,
): Promise<Loopback> {
  const app = Fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 2000 } });
  let broken: RegExp | null = null;

  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body.toString()))),
  );
  app.addHook('onRequest', async (request, reply) => {
    if (broken?.test(request.url)) await reply.code(503).send();
  });
  addRoutes(app);

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    breakDown: (paths) => (broken = paths),
    close: () => app.close(),
  };
}
