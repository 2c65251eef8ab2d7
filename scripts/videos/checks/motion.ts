import { FRAMES_PER_SECOND } from '../animation/animate.ts';
import { cyclic } from '../geometry/cyclic.ts';
import { BONES, SIDES } from '../rig/skeleton.ts';
import type { Frame, Reading } from './fault.ts';

/** Finds pops. The frames wrap round, so a jump at the loop's seam shows as acceleration. */
export function* motion(frames: Frame[]): Generator<Reading> {
  for (const [i, { skeleton, seconds }] of frames.entries()) {
    for (const side of SIDES) {
      for (const bone of BONES) {
        const now = skeleton[side][bone].position;
        const stepIn = now.clone().sub(cyclic(frames, i - 1).skeleton[side][bone].position);
        const stepOut = cyclic(frames, i + 1)
          .skeleton[side][bone].position.clone()
          .sub(now);
        const subject = `${side} ${bone}`;
        yield { check: 'speed', value: stepOut.length() * FRAMES_PER_SECOND, subject, seconds };
        yield {
          check: 'acceleration',
          value: stepOut.distanceTo(stepIn) * FRAMES_PER_SECOND ** 2,
          subject,
          seconds,
        };
      }
    }
  }
}
