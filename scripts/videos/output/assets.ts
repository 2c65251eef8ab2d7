// The files that the app and the server use.
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Each rendered clip's fingerprint, by its id. */
export type Manifest = Record<string, string>;

const ROOT = join(import.meta.dirname, '../../..');
const MANIFEST_FILE = join(ROOT, 'assets/videos/manifest.json');

export const POSTER_INDEX_FILE = join(ROOT, 'assets/posters/index.ts');
export const CONTACT_SHEET_FILE = join(ROOT, 'docs/images/moves.jpg');

export function clipFile(id: string): string {
  return join(ROOT, 'assets/videos', `${id}.mp4`);
}

export function posterFile(id: string): string {
  return join(ROOT, 'assets/posters', `${id}.jpg`);
}

export function readManifest(): Manifest {
  return JSON.parse(readFileSync(MANIFEST_FILE, 'utf8')) as Manifest;
}

export function isRendered(id: string, fingerprint: string): boolean {
  return (
    readManifest()[id] === fingerprint && existsSync(clipFile(id)) && existsSync(posterFile(id))
  );
}

function posterIndex(ids: string[]): string {
  const nameOf = (id: string) => id.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());
  const entryOf = (id: string) => (id === nameOf(id) ? id : `'${id}': ${nameOf(id)}`);
  return [
    '// Written by `npm run videos`. Do not edit.',
    "import type { ImageSourcePropType } from 'react-native';",
    ...ids.map((id) => `import ${nameOf(id)} from './${id}.jpg';`),
    '',
    'export const posters: Readonly<Record<string, ImageSourcePropType>> = {',
    ...ids.map((id) => `  ${entryOf(id)},`),
    '};',
    '',
  ].join('\n');
}

function writeIndexes(manifest: Manifest): void {
  const ids = Object.keys(manifest).sort();
  writeFileSync(MANIFEST_FILE, `${JSON.stringify(manifest, ids, 2)}\n`);
  writeFileSync(POSTER_INDEX_FILE, posterIndex(ids));
}

export function recordClip(id: string, fingerprint: string): void {
  writeIndexes({ ...readManifest(), [id]: fingerprint });
}

/** Deletes the clip and the poster of every move that has left the catalog. */
export function removeClipsExcept(ids: string[]): void {
  const entries = Object.entries(readManifest());
  writeIndexes(Object.fromEntries(entries.filter(([id]) => ids.includes(id))));
  for (const [id] of entries.filter(([rendered]) => !ids.includes(rendered))) {
    rmSync(clipFile(id), { force: true });
    rmSync(posterFile(id), { force: true });
  }
}
