import { animate, framePhases } from '../animation/animate.ts';
import type { Clip } from '../animation/move.ts';
import type { Figure } from '../figure/buildFigure.ts';
import { createCanvas, frameBytes } from '../render/canvas.ts';
import {
  CLIP_FORMAT,
  CLIP_PIXELS,
  encode,
  FLIPPED_CLIP_FORMAT,
  POSTER_FORMAT,
} from '../render/ffmpeg.ts';
import { stage } from '../render/stage.ts';
import { solve } from '../rig/solve.ts';
import { clipFile, posterFile, recordClip, rightClipFile } from './assets.ts';
import { fingerprint, skeletonDigest } from './fingerprint.ts';
import { posterPhase } from './posterPhase.ts';

const FRAME_BYTES = frameBytes(CLIP_PIXELS);

const canvas = createCanvas(CLIP_PIXELS);

export function renderClip(figure: Figure, clip: Clip): void {
  const draw = stage(canvas, figure, clip);
  const poseAt = animate(clip);
  const phases = framePhases(clip);
  const film = Buffer.alloc(phases.length * FRAME_BYTES);

  // Holds and the way back repeat earlier poses, so each is drawn only once.
  const drawn = new Map<string, Buffer>();
  for (const [i, phase] of phases.entries()) {
    const skeleton = solve(poseAt(phase));
    const key = skeletonDigest(skeleton);
    const frame = film.subarray(i * FRAME_BYTES, (i + 1) * FRAME_BYTES);
    frame.set(drawn.get(key) ?? draw(skeleton));
    drawn.set(key, frame);
  }

  encode(film, CLIP_PIXELS, CLIP_FORMAT, clipFile(clip.id));
  if (clip.isOneSided) encode(film, CLIP_PIXELS, FLIPPED_CLIP_FORMAT, rightClipFile(clip.id));
  encode(draw(solve(poseAt(posterPhase(clip)))), CLIP_PIXELS, POSTER_FORMAT, posterFile(clip.id));
  recordClip(clip.id, fingerprint(clip));
}
