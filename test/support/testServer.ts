import { randomBytes } from 'node:crypto';
import { registerGuestContract } from '#core/api/account.ts';
import type { Contract } from '#core/api/contract.ts';
import { type DevServerOptions, startDevServer } from '#dev/server.ts';
import { throwawayDatabase } from './throwawayDatabase.ts';

/** Plain HTTP calls, with none of the app's client in between. */
export function callsTo(url: string, transport = fetch) {
  async function call(
    { method, path }: Pick<Contract, 'method' | 'path'>,
    { token, body, headers }: { token?: string; body?: unknown; headers?: object } = {},
  ) {
    const response = await transport(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers, body: await response.json() };
  }

  async function guest({ secret = randomBytes(32).toString('hex'), onboardedMsAgo = 0 } = {}) {
    const { status, body } = await call(registerGuestContract, {
      body: { secret, onboardedMsAgo },
    });
    if (status !== 200) throw new Error(`Registration gave ${status}`);
    return { ...body, secret };
  }

  return { call, guest };
}

export type TestServer = Awaited<ReturnType<typeof testServer>>;

/** The dev server on a throwaway database, or as one more instance on a given one. */
export async function testServer(options: Partial<DevServerOptions> = {}) {
  const database = options.databaseUrl ? null : await throwawayDatabase();
  const databaseUrl = options.databaseUrl ?? database.url;
  const logLines: string[] = [];

  const server = await startDevServer({
    publicUrl: 'https://coach.example.com',
    logStream: { write: (line) => logLines.push(line) },
    ...options,
    databaseUrl,
    settings: { LOG_LEVEL: 'info', ...options.settings },
  });

  return {
    ...server,
    ...callsTo(server.url),
    db: server.services.db,
    databaseUrl,
    logLines,
    async close() {
      await server.close();
      await database?.drop();
    },
  };
}
