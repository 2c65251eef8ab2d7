// The form checks use the same solver and skinning as the renderer, and draw nothing.
import { animate, framePhases } from '../animation/animate.ts';
import type { Clip } from '../animation/move.ts';
import type { Figure } from '../figure/buildFigure.ts';
import { cyclic } from '../geometry/cyclic.ts';
import { solve } from '../rig/solve.ts';
import { collisions } from './collisions.ts';
import { contacts, grounding } from './contacts.ts';
import { faultsAmong, type Frame, type Reading } from './fault.ts';
import { cue, jointRanges, kneeCave } from './joints.ts';
import { motion } from './motion.ts';
import { clearanceIn } from './room.ts';

/** Pops are looked for in every frame. Anything else lasts longer than this many. */
const FRAMES_PER_SAMPLE = 5;

function* readings(figure: Figure, clip: Clip): Generator<Reading> {
  const poseAt = animate(clip);
  const frameAt = (phase: number): Frame => {
    const pose = poseAt(phase);
    return { seconds: phase * clip.seconds, pose, skeleton: solve(pose) };
  };
  const frames = framePhases(clip).map(frameAt);
  const samples = frames.filter((_, i) => i % FRAMES_PER_SAMPLE === 0);
  const clearance = clearanceIn(clip.stance.furniture);

  yield* motion(frames);
  for (const [i, frame] of samples.entries()) {
    yield* jointRanges(frame);
    yield* kneeCave(frame);
    yield* contacts(figure, clearance, frame);
    yield* grounding(frame, cyclic(samples, i + 1));
    yield* collisions(clip.equipment, clearance, frame);
  }
  for (const { phase, change, isMirrored } of clip.keys) {
    yield* cue(frameAt(phase), isMirrored ? 'right' : 'left', change);
  }
}

export function checkClip(figure: Figure, clip: Clip): Reading[] {
  return faultsAmong(readings(figure, clip));
}
