import type { FastifyBaseLogger } from 'fastify';

/**
 * The events that must outlive a restore, because each ends an account that a backup may still
 * hold. A guest retires by signing in, or by being purged.
 */
export const JOURNAL = { deletion: 'account deleted', retirement: 'guest retired' } as const;

/**
 * Written at any log level, and before the commit: a crash in between then repeats something that
 * was asked for, rather than forgetting it.
 */
export function journal(log: FastifyBaseLogger, event: keyof typeof JOURNAL, uid: string): void {
  log.child({}, { level: 'info' }).info({ journal: true, uid }, JOURNAL[event]);
}
