import { z } from 'zod';
import { ruleBasedCoach } from '#server/coach/ruleBasedCoach.ts';
import { createServer, type Server } from '#server/createServer.ts';
import type { LogStream } from '#server/http/logging.ts';
import type { Clock } from '#server/ports/Clock.ts';
import type { Ports } from '#server/services.ts';
import { type Environment, readSettings, settingsSchema } from '#server/settings.ts';
import { type AccountServices, createAccountServices } from './accountServices.ts';
import { DEV_SETTINGS } from './serverSettings.ts';

/** Runs at the pace of real time, some way ahead of it or behind. */
export interface ShiftedClock extends Clock {
  offsetMs: number;
  advance(ms: number): void;
}

export interface DevServer extends Server {
  url: string;
  clock: ShiftedClock;
  accountServices: AccountServices;
  close(): Promise<void>;
}

export interface DevServerOptions {
  databaseUrl: string;
  publicUrl: string;
  /** Any free one, unless given. */
  port?: number;
  settings?: Environment;
  /** In place of the stand-ins, or of the rule-based coach. */
  ports?: Partial<Omit<Ports, 'clock'>>;
  logStream?: LogStream;
}

const offsetSchema = z.object({ offsetMs: z.number() });

function shiftedClock(): ShiftedClock {
  const clock: ShiftedClock = {
    offsetMs: 0,
    now: () => Date.now() + clock.offsetMs,
    advance: (ms) => (clock.offsetMs += ms),
  };
  return clock;
}

function addClockRoutes({ app }: Server, clock: ShiftedClock): void {
  app.get('/dev/clock', () => ({ offsetMs: clock.offsetMs }));
  app.put<{ Body: z.infer<typeof offsetSchema> }>(
    '/dev/clock',
    { schema: { body: offsetSchema } },
    ({ body }) => {
      clock.offsetMs = body.offsetMs;
      return body;
    },
  );
}

/** The real server on loopback, with stand-ins for every outside service and a clock that moves. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const settings = readSettings(settingsSchema, {
    ...DEV_SETTINGS,
    DATABASE_URL: options.databaseUrl,
    PUBLIC_URL: options.publicUrl,
    ...options.settings,
  });
  const clock = shiftedClock();
  const accountServices = createAccountServices(clock);

  const server = await createServer(
    settings,
    { ...accountServices.vendors, clock, coach: ruleBasedCoach(), ...options.ports },
    { forceCloseConnections: true, logStream: options.logStream },
  );
  addClockRoutes(server, clock);
  accountServices.addRoutes(server);

  return {
    ...server,
    url: await server.app.listen({ host: '127.0.0.1', port: options.port ?? 0 }),
    clock,
    accountServices,
    async close() {
      await server.app.close();
      await accountServices.close();
    },
  };
}
