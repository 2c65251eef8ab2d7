// The files that the app and the server use.
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Clip } from '../animation/move.ts';

/** Each rendered clip's fingerprint, by its id. */
export type Manifest = Record<string, string>;

const ROOT = join(import.meta.dirname, '../../..');
const VIDEOS_FOLDER = join(ROOT, 'assets/videos');
const MANIFEST_FILE = join(VIDEOS_FOLDER, 'manifest.json');

export const POSTER_INDEX_FILE = join(ROOT, 'assets/posters/index.ts');
export const CONTACT_SHEET_FILE = join(ROOT, 'docs/images/moves.jpg');

export function clipFile(id: string): string {
  return join(VIDEOS_FOLDER, `${id}.mp4`);
}

export function rightClipFile(id: string): string {
  return clipFile(`${id}-right`);
}

export function videoFilesOf({ id, isOneSided }: Clip): string[] {
  return isOneSided ? [clipFile(id), rightClipFile(id)] : [clipFile(id)];
}

/** The videos in the folder that belong to none of these clips. */
export function strayVideoFiles(clips: Clip[]): string[] {
  const wanted = clips.flatMap(videoFilesOf);
  return readdirSync(VIDEOS_FOLDER)
    .map((name) => join(VIDEOS_FOLDER, name))
    .filter((file) => file.endsWith('.mp4') && !wanted.includes(file));
}

export function posterFile(id: string): string {
  return join(ROOT, 'assets/posters', `${id}.jpg`);
}

export function readManifest(): Manifest {
  return JSON.parse(readFileSync(MANIFEST_FILE, 'utf8')) as Manifest;
}

export function isRendered(clip: Clip, fingerprint: string): boolean {
  const files = [...videoFilesOf(clip), posterFile(clip.id)];
  return readManifest()[clip.id] === fingerprint && files.every((file) => existsSync(file));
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

/** Deletes every video and poster that the catalog no longer needs. */
export function removeClipsExcept(clips: Clip[]): void {
  for (const file of strayVideoFiles(clips)) rmSync(file);

  const ids = clips.map(({ id }) => id);
  const entries = Object.entries(readManifest());
  writeIndexes(Object.fromEntries(entries.filter(([id]) => ids.includes(id))));
  for (const [id] of entries.filter(([rendered]) => !ids.includes(rendered))) {
    rmSync(posterFile(id), { force: true });
  }
}
