import type { FastifyBaseLogger } from 'fastify';
import type { Db } from './db/tables.ts';
import type { Limiter } from './http/limiter.ts';
import type { Keys } from './keys.ts';
import type { Clock } from './ports/Clock.ts';
import type { Coach } from './ports/Coach.ts';
import type { Vendors } from './ports/Vendors.ts';
import type { Settings } from './settings.ts';

/** What an entry point hands to `createServer`. */
export interface Ports extends Vendors {
  clock: Clock;
  coach: Coach;
}

export interface Services extends Ports {
  settings: Settings;
  db: Db;
  keys: Keys;
  limiter: Limiter;
  log: FastifyBaseLogger;
}
