import { createServer, preview } from 'vite';
import { type DevServer, startDevServer } from './server.ts';
import { proxyTo, viteConfig } from './web/viteConfig.ts';

export interface Stack {
  appUrl: string;
  server: DevServer;
  close(): Promise<void>;
}

interface StackOptions {
  databaseUrl: string;
  port: number;
  serverPort?: number;
  /** A folder from `buildPreview`. Without it the preview is served from source, and reloads. */
  builtPreview?: string;
}

/** The real server with its stand-ins, and the browser preview in front of it, on loopback. */
export async function startStack({
  databaseUrl,
  port,
  serverPort,
  builtPreview,
}: StackOptions): Promise<Stack> {
  const appUrl = `http://localhost:${port}`;
  const server = await startDevServer({ databaseUrl, publicUrl: appUrl, port: serverPort });
  const listening = { host: '127.0.0.1', port, strictPort: true, proxy: proxyTo(server.url) };

  const vite = builtPreview
    ? await preview({
        ...viteConfig('production'),
        build: { outDir: builtPreview },
        preview: listening,
      })
    : await (await createServer({ ...viteConfig('development'), server: listening })).listen();

  return {
    appUrl,
    server,
    async close() {
      await vite.close();
      await server.close();
    },
  };
}
