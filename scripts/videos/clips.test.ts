import { readFileSync, statSync } from 'node:fs';
import { expect, test } from 'vitest';
import { CATALOG } from '#core/catalog/catalog.ts';
import { keyPose } from './animation/keyPose.ts';
import type { Clip } from './animation/move.ts';
import { START } from './animation/timing.ts';
import { CLIP_IDS, clipFor, MOVES } from './clips.ts';
import {
  isRendered,
  POSTER_INDEX_FILE,
  posterFile,
  readManifest,
  strayVideoFiles,
  videoFilesOf,
} from './output/assets.ts';
import { fingerprint } from './output/fingerprint.ts';

const MEGABYTE = 1_000_000;
const CLIPS = CLIP_IDS.map(clipFor);

const idsWhere = (isWrong: (clip: Clip) => boolean) => CLIPS.filter(isWrong).map(({ id }) => id);

const totalBytes = (files: string[]) => files.reduce((sum, file) => sum + statSync(file).size, 0);

/**
 * From the movie header, where the time scale and the duration follow three other 32-bit fields.
 */
function secondsOf(mp4: Buffer): number {
  const fields = mp4.indexOf('mvhd') + 'mvhd'.length;
  return mp4.readUInt32BE(fields + 16) / mp4.readUInt32BE(fields + 12);
}

test('the animations and the manifest list exactly the moves of the catalog', () => {
  expect(Object.keys(MOVES).sort()).toEqual(CLIP_IDS.toSorted());
  expect(Object.keys(readManifest())).toEqual(CLIP_IDS.toSorted());
});

test('every move states a coaching cue', () => {
  expect(idsWhere(({ keys }) => !keys.some(({ change }) => change.expect))).toEqual([]);
});

test('every move shows the equipment that the catalog asks for', () => {
  for (const exercise of CATALOG) {
    const { stance, equipment } = clipFor(exercise.id);
    const held = equipment?.kind === 'goblet' ? 'dumbbells' : equipment?.kind;
    const shown = [held, ...stance.furniture.map(({ kind }) => kind)];
    expect(shown, exercise.id).toEqual(expect.arrayContaining([...exercise.equipment]));
  }
});

test('a move that is mirrored halfway starts from a pose that is the same on both sides', () => {
  for (const id of idsWhere(({ keys }) => keys.some((key) => key.isMirrored))) {
    const { left, right } = keyPose(clipFor(id), { phase: 0, change: START });
    expect(left, id).toEqual(right);
  }
});

test('no clip or poster is missing or stale (npm run videos renders them)', () => {
  expect(idsWhere((clip) => !isRendered(clip, fingerprint(clip)))).toEqual([]);
});

test('a move that becomes one-sided is stale until it has a flipped clip', () => {
  const clip = { ...clipFor('bodyweight-squat'), isOneSided: true };
  expect(isRendered(clip, fingerprint(clip))).toBe(false);
});

test('no video is left over from a move or a side that has gone', () => {
  expect(strayVideoFiles(CLIPS)).toEqual([]);
});

test('every clip lasts exactly one repetition', () => {
  const hasWrongLength = (clip: Clip) =>
    videoFilesOf(clip).some((file) => secondsOf(readFileSync(file)) !== clip.seconds);
  expect(idsWhere(hasWrongLength)).toEqual([]);
});

test('the app bundles every poster', () => {
  const index = readFileSync(POSTER_INDEX_FILE, 'utf8');
  expect(idsWhere(({ id }) => !index.includes(`from './${id}.jpg'`))).toEqual([]);
});

test('the clips stay under 25 MB and the posters under 2.5 MB', () => {
  expect(totalBytes(CLIPS.flatMap(videoFilesOf))).toBeLessThan(25 * MEGABYTE);
  expect(totalBytes(CLIP_IDS.map(posterFile))).toBeLessThan(2.5 * MEGABYTE);
});
