import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { DEV_SETTINGS } from '#dev/serverSettings.ts';

const ROOT = join(import.meta.dirname, '../..');
const BUNDLE = join(ROOT, 'dist/server.js');

/** Nothing here sends mail, so nothing listens at the mail server's address. */
const SETTINGS = {
  ...DEV_SETTINGS,
  PUBLIC_URL: 'https://coach.example.com',
  PORT: '0',
  TRUSTED_PROXIES: '127.0.0.1',
  SMTP_URL: 'smtp://127.0.0.1:9',
  MAIL_FROM: 'coach@example.com',
  LOG_LEVEL: 'info',
};

/** What a proxy adds to a request that reached it over HTTPS. */
export const PROXIED = { 'x-forwarded-proto': 'https' };

export function fetchAsProxy(url: string, init: RequestInit = {}): Promise<Response> {
  return fetch(url, { ...init, headers: { ...init.headers, ...PROXIED } });
}

/** As `npm run build` does. */
export async function buildServer(): Promise<void> {
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/buildServer.ts'], {
    cwd: ROOT,
  });
}

export function runBuiltServer(settings: object, args: string[] = []) {
  const child = spawn(process.execPath, [BUNDLE, ...args], {
    cwd: ROOT,
    env: { ...process.env, ...SETTINGS, ...settings },
  });
  const output = { log: '', errors: '' };
  child.stdout.on('data', (chunk) => (output.log += chunk));
  child.stderr.on('data', (chunk) => (output.errors += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);
  return { child, output, exitCode };
}

/** As `npm start` does, in a process of its own. */
export async function startBuiltServer(settings: object) {
  const { child, output, exitCode } = runBuiltServer(settings);
  const address = () => /listening at ([^"]+)"/.exec(output.log)?.[1];

  while (!address()) {
    await Promise.race([once(child.stdout, 'data'), exitCode]);
    if (child.exitCode !== null) throw new Error(output.errors);
  }

  return {
    url: address(),
    pid: child.pid,
    output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
