import closeWithGrace from 'close-with-grace';
import getPort from 'get-port';
import { databaseUrl, ensureDatabase } from './database.ts';
import { startStack } from './stack.ts';

const PREVIEW_PORT = 5173;
const SERVER_PORT = 3000;

try {
  await ensureDatabase(databaseUrl());
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

const stack = await startStack({
  databaseUrl: databaseUrl(),
  port: await getPort({ host: '127.0.0.1', port: PREVIEW_PORT }),
  serverPort: await getPort({ host: '127.0.0.1', port: SERVER_PORT }),
});
closeWithGrace(() => stack.close());

console.log(`Server: ${stack.server.url}`);
console.log(`App: ${stack.appUrl}`);
