// npm run videos -- [--check | --stills FILE | --sheet] [ID...]. See docs/videos.md.
import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import type { Clip } from './animation/move.ts';
import { checkClip } from './checks/checkClip.ts';
import { describeFault } from './checks/fault.ts';
import { CLIP_IDS, clipFor } from './clips.ts';
import { buildCoarseFigure, buildFigure } from './figure/buildFigure.ts';
import { clipFile, isRendered, removeClipsExcept } from './output/assets.ts';
import { fingerprint } from './output/fingerprint.ts';
import { renderClip } from './output/renderClip.ts';
import { writeContactSheet, writeReviewSheet } from './output/sheets.ts';

/** Prints every fault, and returns the clips that have none. */
function keepSound(clips: Clip[]): Clip[] {
  const figure = buildCoarseFigure();
  return clips.filter((clip) => {
    const faults = checkClip(figure, clip);
    for (const fault of faults) console.error(`${clip.id}: ${describeFault(fault)}`);
    return faults.length === 0;
  });
}

function renderStale(clips: Clip[]): void {
  const stale = clips.filter((clip) => !isRendered(clip, fingerprint(clip)));
  console.log(`Clips to render: ${stale.length}`);
  if (stale.length === 0) return;

  const figure = buildFigure();
  for (const clip of stale) {
    const started = performance.now();
    renderClip(figure, clip);
    const seconds = (performance.now() - started) / 1000;
    const kilobytes = statSync(clipFile(clip.id)).size / 1000;
    console.log(`${clip.id}: ${kilobytes.toFixed(0)} kB in ${seconds.toFixed(1)} s`);
  }
}

const { values: options, positionals: ids } = parseArgs({
  options: { check: { type: 'boolean' }, stills: { type: 'string' }, sheet: { type: 'boolean' } },
  allowPositionals: true,
});

const clips = (ids.length > 0 ? ids : CLIP_IDS).map(clipFor);
const sound = keepSound(clips);
console.log(`${sound.length} of ${clips.length} moves pass the form checks`);
if (sound.length < clips.length) process.exitCode = 1;

if (options.stills) {
  writeReviewSheet(buildFigure(), clips, options.stills);
} else if (options.sheet) {
  writeContactSheet(buildFigure(), CLIP_IDS.map(clipFor));
} else if (!options.check) {
  renderStale(sound);
  removeClipsExcept(CLIP_IDS.map(clipFor));
}
