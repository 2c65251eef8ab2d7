import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Services } from '#server/services.ts';
import { Refusal } from './Refusal.ts';

export const PROBE_PATHS = { health: '/health', readiness: '/ready' } as const;

/** Health leaves the database out, so that an outage there does not get every instance restarted. */
export function healthRoutes(app: FastifyInstance, { db }: Pick<Services, 'db'>): void {
  app.get(PROBE_PATHS.health, { logLevel: 'warn' }, () => ({ status: 'ok' }));

  app.get(PROBE_PATHS.readiness, { logLevel: 'warn' }, async ({ log }) => {
    try {
      await sql`SELECT 1`.execute(db);
    } catch (error) {
      log.warn({ err: error }, 'database unreachable');
      throw new Refusal('unavailable');
    }
    return { status: 'ok' };
  });
}
