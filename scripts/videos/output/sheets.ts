// Many stills in one labelled picture.
import { animate } from '../animation/animate.ts';
import type { Clip } from '../animation/move.ts';
import type { Figure } from '../figure/buildFigure.ts';
import { createCanvas } from '../render/canvas.ts';
import { encode } from '../render/ffmpeg.ts';
import { LOOK } from '../render/look.ts';
import { stage } from '../render/stage.ts';
import { solve } from '../rig/solve.ts';
import { CONTACT_SHEET_FILE } from './assets.ts';
import { posterPhase } from './posterPhase.ts';

interface Still {
  clip: Clip;
  phase: number;
  label?: string;
}

interface Layout {
  columns: number;
  pixels: number;
}

const CONTACT_SHEET: Layout = { columns: 9, pixels: 230 };
const REVIEW_SHEET: Layout = { columns: 8, pixels: 250 };
const LABEL = { size: 13, height: 20 };

/** A second angle shows what the clip's own camera hides. */
const SECOND_VIEW_DEGREES = 65;

function writeSheet(
  figure: Figure,
  stills: Still[],
  { columns, pixels }: Layout,
  file: string,
): void {
  const canvas = createCanvas(pixels);
  const frames = stills.map(({ clip, phase }) => {
    const draw = stage(canvas, figure, clip);
    return Buffer.from(draw(solve(animate(clip)(phase))));
  });
  const underStill = `fontsize=${LABEL.size}:x=(w-text_w)/2:y=${pixels}`;
  const labels = stills.flatMap(({ label }, i) =>
    label ? [`drawtext=text=${label}:${underStill}:enable='eq(n,${i})'`] : [],
  );
  const filters = [
    `pad=height=ih+${LABEL.height}:color=${LOOK.backdrop}`,
    ...labels,
    `tile=${columns}x${Math.ceil(stills.length / columns)}:color=${LOOK.backdrop}`,
  ];
  encode(Buffer.concat(frames), pixels, { vf: filters.join(','), 'q:v': '4' }, file);
}

export function writeContactSheet(figure: Figure, clips: Clip[]): void {
  const stills = clips.map((clip) => ({ clip, phase: posterPhase(clip), label: clip.id }));
  writeSheet(figure, stills, CONTACT_SHEET, CONTACT_SHEET_FILE);
}

/**
 * Each move at its start, on the way to its poster, at its poster, and there again from another
 * angle.
 */
export function writeReviewSheet(figure: Figure, clips: Clip[], file: string): void {
  const stills = clips.flatMap((clip) => {
    const phase = posterPhase(clip);
    const isFromTheSide = clip.camera.yaw > 45 && clip.camera.yaw < 90;
    const camera = {
      ...clip.camera,
      yaw: clip.camera.yaw + SECOND_VIEW_DEGREES * (isFromTheSide ? -1 : 1),
    };
    return [
      { clip, phase: 0, label: clip.id },
      { clip, phase: phase * 0.6 },
      { clip, phase },
      { clip: { ...clip, camera }, phase },
    ];
  });
  writeSheet(figure, stills, REVIEW_SHEET, file);
}
