import { createInterface } from 'node:readline';
import closeWithGrace from 'close-with-grace';
import { SECOND_MS } from '#core/time/day.ts';
import { realVendors } from './adapters/realVendors.ts';
import { vendorSettingsSchema } from './adapters/vendorSettings.ts';
import { ruleBasedCoach } from './coach/ruleBasedCoach.ts';
import { createServer, type Server } from './createServer.ts';
import {
  hostingOf,
  type ProductionSettings,
  productionSettingsSchema,
  requireHttps,
} from './production/hosting.ts';
import { replayDeletions } from './production/replayDeletions.ts';
import { readSettings } from './settings.ts';

/** Longer than a phone waits for an answer, and shorter than the usual 30 s before SIGKILL. */
const GRACE_MS = 25 * SECOND_MS;
const IDLE_SWEEP_MS = 100;

async function serve({ app }: Server, { HOST, PORT }: ProductionSettings): Promise<void> {
  requireHttps(app);

  // Its own logger would print an uncaught error whole, with whatever values that quotes.
  closeWithGrace({ delay: GRACE_MS, logger: false }, async ({ err, signal }) => {
    app.log[err ? 'error' : 'info']({ ...(err && { err }), signal }, 'closing');
    // A connection that is in use now would be kept alive after its response, and hold the exit up.
    setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS).unref();
    await app.close();
  });
  await app.listen({ host: HOST, port: PORT });
}

async function replay({ app, services }: Server): Promise<void> {
  // Line by line, because a day's log can be longer than the longest string.
  const { named, removed } = await replayDeletions(services, createInterface(process.stdin));
  process.stderr.write(`Accounts named: ${named}. Removed again: ${removed}.\n`);
  await app.close();
}

const COMMANDS = new Map([
  ['serve', serve],
  ['replay-deletions', replay],
]);

async function main([name = 'serve']: string[]): Promise<void> {
  const command = COMMANDS.get(name);
  if (!command) throw new Error(`Usage: server.js [${[...COMMANDS.keys()].join(' | ')}]`);

  const settings = readSettings(productionSettingsSchema.and(vendorSettingsSchema), process.env);
  const clock = { now: () => Date.now() };
  const ports = { ...realVendors(settings, clock), clock, coach: ruleBasedCoach() };
  await command(await createServer(settings, ports, hostingOf(settings)), settings);
}

function describe(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error instanceof AggregateError) return error.errors.map(describe).join('; ');
  return error.cause ? `${error.message}: ${describe(error.cause)}` : error.message;
}

try {
  await main(process.argv.slice(2));
} catch (error) {
  process.stderr.write(`${describe(error)}\n`);
  process.exit(1);
}
