import type { ServerOptions } from 'node:https';
import Fastify, { type FastifyInstance, type FastifyServerOptions, LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { MINUTE_MS } from '#core/time/day.ts';
import { accountRoutes } from './account/routes.ts';
import { authRoutes } from './auth/routes.ts';
import { coachRoutes } from './coach/routes.ts';
import { connect } from './db/connect.ts';
import { migrate } from './db/migrate.ts';
import { ENTITLEMENT_JOBS } from './entitlements/jobs.ts';
import { entitlementRoutes } from './entitlements/routes.ts';
import { createApi } from './http/api.ts';
import { handleErrors, sendRefusal } from './http/errors.ts';
import { healthRoutes } from './http/health.ts';
import { createLimiter } from './http/limiter.ts';
import { loggerOptions, logRequests, type LogStream } from './http/logging.ts';
import { serveOpenApi } from './http/openApi.ts';
import { HOUSEKEEPING_JOBS } from './jobs/housekeeping.ts';
import { type JobRunner, runJobs } from './jobs/runJobs.ts';
import { createKeys } from './keys.ts';
import { appLinkRoutes } from './pages/appLinks.ts';
import { pageRoutes } from './pages/routes.ts';
import type { Ports, Services } from './services.ts';
import type { Settings } from './settings.ts';
import { SIGN_IN_JOBS } from './signIn/jobs.ts';
import { signInRoutes } from './signIn/routes.ts';
import { syncRoutes } from './sync/routes.ts';
import { videoRoutes } from './videos/routes.ts';

const MAX_BODY_BYTES = 256 * 1024;

const API_ROUTES = [
  authRoutes,
  signInRoutes,
  accountRoutes,
  entitlementRoutes,
  syncRoutes,
  coachRoutes,
];
const JOBS = [...HOUSEKEEPING_JOBS, ...SIGN_IN_JOBS, ...ENTITLEMENT_JOBS];

export interface Server {
  app: FastifyInstance;
  services: Services;
  jobs: JobRunner;
}

export interface Hosting extends Pick<
  FastifyServerOptions,
  'serverFactory' | 'trustProxy' | 'forceCloseConnections'
> {
  https?: ServerOptions | null;
  /** Standard output, unless given. */
  logStream?: LogStream;
}

/** Migrates the database and gives a server that is ready to listen. Closing `app` stops it all. */
export async function createServer(
  settings: Settings,
  ports: Ports,
  { logStream, ...hosting }: Hosting = {},
): Promise<Server> {
  const app = Fastify({
    https: null,
    ...hosting,
    logger: loggerOptions(settings, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: MINUTE_MS,
    frameworkErrors: (error, _request, reply) => sendRefusal(reply, error),
  });
  const { log } = app;

  const { db, pool } = connect(settings, (error) =>
    log.warn({ err: error }, 'database connection lost'),
  );
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }

  const keys = createKeys(settings.SERVER_SECRET);
  const services: Services = {
    ...ports,
    settings,
    db,
    keys,
    log,
    limiter: createLimiter(pool, keys),
  };

  app.setValidatorCompiler(validatorCompiler);
  // Types hold a handler to its contract and the app checks each response, so zod is spared here.
  app.setSerializerCompiler(() => JSON.stringify);
  handleErrors(app);
  logRequests(app);

  await serveOpenApi(app, settings.PUBLIC_URL);
  const api = createApi(app, services);
  for (const addRoutes of API_ROUTES) addRoutes(api, services);
  await videoRoutes(app, settings);
  await pageRoutes(app, services);
  appLinkRoutes(app, settings);
  healthRoutes(app, services);

  const jobs = runJobs(JOBS, services);
  app.addHook('onClose', async () => {
    await jobs.stop();
    await db.destroy();
  });

  return { app, services, jobs };
}
