import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'vite';
import { viteConfig } from './viteConfig.ts';

/** Makes a production build of the preview in a new temporary folder, and gives that folder. */
export async function buildPreview(): Promise<string> {
  const outDir = await mkdtemp(join(tmpdir(), 'glp1-preview-'));
  await build({ ...viteConfig('production'), build: { outDir, reportCompressedSize: false } });
  return outDir;
}
