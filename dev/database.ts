import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { SECOND_MS } from '#core/time/day.ts';

const DEFAULT_NAME = 'glp1_coach';
const DEFAULT_PORT = '5432';
/** Where Debian's and Homebrew's PostgreSQL let a local user in without a password. */
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;

const ADDRESS = /^(postgres(?:ql)?:\/\/[^/?]*)(?:\/[^?]*)?(\?.*)?$/;
const EXAMPLE = 'postgres://user:password@host:5432/glp1_coach';

const UNKNOWN_DATABASE = '3D000';
const DUPLICATE_DATABASE = '42P04';
const NOT_ALLOWED = '42501';
const UNKNOWN_ROLE = '28000';

/** DATABASE_URL, or else a database on this machine's own PostgreSQL. */
export function databaseUrl({ DATABASE_URL, PGHOST, PGPORT, PGUSER } = process.env): string {
  if (DATABASE_URL) return DATABASE_URL;

  const port = PGPORT ?? DEFAULT_PORT;
  const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${port}`));
  const host = encodeURIComponent(PGHOST ?? socket ?? '127.0.0.1');
  const user = encodeURIComponent(PGUSER ?? userInfo().username);
  return `postgres://${user}@${host}:${port}/${DEFAULT_NAME}`;
}

/** Another database on the same server. */
export function withDatabase(url: string, name: string): string {
  return url.replace(ADDRESS, `$1/${name}$2`);
}

function adviceOn(error: unknown, { host, port, user = '' }: pg.Client): string {
  const { code, syscall, message } = error as NodeJS.ErrnoException;
  const server = `PostgreSQL at ${host}:${port}`;
  const otherwise = `or set DATABASE_URL, as in ${EXAMPLE}`;

  if (code === NOT_ALLOWED) {
    return `${server} does not let "${user}" create databases: run \`ALTER ROLE "${user}" CREATEDB\` as its owner, ${otherwise}`;
  }
  if (code === UNKNOWN_ROLE) {
    return `${server} does not let "${user}" in: run \`sudo -u postgres createuser --createdb ${user}\`, ${otherwise}`;
  }
  if (/password/i.test(message)) {
    return `${server} wants the right password for "${user}": set DATABASE_URL, as in ${EXAMPLE}`;
  }
  if (error instanceof pg.DatabaseError && !syscall) {
    return `${server} said "${message}": put that right, ${otherwise}`;
  }
  return `Cannot reach ${server}: start it, ${otherwise}`;
}

function clientOf(url: string): pg.Client {
  try {
    if (ADDRESS.test(url)) {
      // pg falls back on USER, which containers leave unset.
      pg.defaults.user ??= userInfo().username;
      return new pg.Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
    }
  } catch {
    // The parser's own error would print the password.
  }
  throw new Error(`DATABASE_URL is not a PostgreSQL address: write it as ${EXAMPLE}`);
}

/** Runs statements in turn. Its error is one line of advice, with PostgreSQL's own as the cause. */
export async function runStatements(url: string, ...statements: string[]): Promise<void> {
  const client = clientOf(url);
  try {
    await client.connect();
    for (const statement of statements) await client.query(statement);
  } catch (error) {
    throw new Error(adviceOn(error, client), { cause: error });
  } finally {
    await client.end();
  }
}

function wasCausedBy(error: unknown, code: string): boolean {
  return (
    error instanceof Error && error.cause instanceof pg.DatabaseError && error.cause.code === code
  );
}

/** Creates the database if it is missing. */
export async function ensureDatabase(url: string): Promise<void> {
  try {
    await runStatements(url);
    return;
  } catch (error) {
    if (!wasCausedBy(error, UNKNOWN_DATABASE)) throw error;
  }

  try {
    const name = pg.escapeIdentifier(clientOf(url).database ?? DEFAULT_NAME);
    await runStatements(withDatabase(url, 'postgres'), `CREATE DATABASE ${name}`);
  } catch (error) {
    if (!wasCausedBy(error, DUPLICATE_DATABASE)) throw error;
  }
}
