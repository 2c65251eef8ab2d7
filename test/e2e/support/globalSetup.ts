import { rm } from 'node:fs/promises';
import { buildPreview } from '#dev/web/buildPreview.ts';

export default async function globalSetup() {
  const folder = await buildPreview();
  process.env.BUILT_PREVIEW = folder;
  return () => rm(folder, { recursive: true });
}
