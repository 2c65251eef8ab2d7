// Bundles the server's own code into one file. Its packages stay in node_modules.
import { join } from 'node:path';
import { build } from 'esbuild';

const ROOT = join(import.meta.dirname, '..');

await build({
  entryPoints: [join(ROOT, 'src/server/main.ts')],
  outfile: process.argv[2] ?? join(ROOT, 'dist/server.js'),
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20.20',
  format: 'esm',
  sourcemap: true,
  logLevel: 'info',
});
