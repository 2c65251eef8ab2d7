import type { OutgoingHttpHeaders } from 'node:http';
import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import { DAY_MS } from '#core/time/day.ts';
import type { Settings } from '#server/settings.ts';

const CACHE_MS = 365 * DAY_MS;

/** A range or a condition that the file cannot meet arrives as an error, with its status and headers. */
function passOnVerdict(
  error: FastifyError & { expose?: boolean; headers?: OutgoingHttpHeaders },
  _request: unknown,
  reply: FastifyReply,
): void {
  if (!error.expose || !error.statusCode) throw error;
  reply
    .code(error.statusCode)
    .headers(error.headers ?? {})
    .send();
}

/**
 * A clip's address changes whenever it is rendered anew, so it can be cached for good. Any version
 * gives the current clip: an older release of the app still asks by the version it shipped with.
 */
export async function videoRoutes(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(fastifyStatic, {
    root: resolve(settings.VIDEOS_FOLDER),
    serve: false,
    immutable: true,
    maxAge: CACHE_MS,
  });

  app.get<{ Params: { id: string } }>(
    '/videos/:version/:id(^[a-z0-9-]+).mp4',
    { errorHandler: passOnVerdict },
    ({ params }, reply) => reply.sendFile(`${params.id}.mp4`),
  );
}
