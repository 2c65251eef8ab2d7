import { execFileSync } from 'node:child_process';
import { FRAMES_PER_SECOND } from '../animation/animate.ts';

export const CLIP_PIXELS = 720;

export const CLIP_FORMAT = {
  vf: 'scale=out_color_matrix=bt709:out_range=tv:flags=accurate_rnd,format=yuv420p',
  'c:v': 'libx264',
  'profile:v': 'high',
  level: '3.1',
  preset: 'medium',
  crf: '21',
  'x264-params': 'aq-mode=3',
  threads: '1',
  colorspace: 'bt709',
  color_primaries: 'bt709',
  color_trc: 'iec61966-2-1',
  movflags: '+faststart',
};

export const FLIPPED_CLIP_FORMAT = { ...CLIP_FORMAT, vf: `hflip,${CLIP_FORMAT.vf}` };

export const POSTER_FORMAT = { vf: 'scale=480:480:flags=lanczos+accurate_rnd', 'q:v': '4' };

/**
 * Encodes square RGB frames, laid end to end, into a file. `format` holds ffmpeg's output options.
 */
export function encode(
  frames: Buffer,
  pixels: number,
  format: Record<string, string>,
  file: string,
): void {
  const input = {
    v: 'error',
    f: 'rawvideo',
    pix_fmt: 'rgb24',
    s: `${pixels}x${pixels}`,
    framerate: `${FRAMES_PER_SECOND}`,
    i: '-',
  };
  const flags = [input, format].flatMap((options) =>
    Object.entries(options).flatMap(([name, value]) => [`-${name}`, value]),
  );
  execFileSync('ffmpeg', ['-y', ...flags, file], { input: frames });
}
