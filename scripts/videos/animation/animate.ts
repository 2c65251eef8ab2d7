// Targets are interpolated first and solved on every frame, which is what stops hands and feet
// sliding.
import type { HalfPose, Pose } from '../rig/pose.ts';
import { bySide } from '../rig/skeleton.ts';
import { type KeyHalf, keyPose } from './keyPose.ts';
import type { Clip, Move } from './move.ts';
import { fadingTrack, groupTrack, mapSamples, type Sample, type Track } from './track.ts';

export const FRAMES_PER_SECOND = 30;

function halfTrack(keys: Sample<KeyHalf>[]): Track<HalfPose> {
  const girdleAndGrip = groupTrack(mapSamples(keys, (half) => half.girdleAndGrip));
  const foot = fadingTrack(mapSamples(keys, ({ lower }) => lower.foot));
  const leg = fadingTrack(mapSamples(keys, ({ lower }) => lower.leg));
  const arm = fadingTrack(mapSamples(keys, ({ upper }) => upper.arm));
  const carry = fadingTrack(mapSamples(keys, ({ upper }) => upper.carry));
  const rest = fadingTrack(mapSamples(keys, ({ upper }) => upper.rest));
  const lap = fadingTrack(mapSamples(keys, ({ upper }) => upper.lap));
  const reach = fadingTrack(mapSamples(keys, ({ upper }) => upper.reach));
  const plant = fadingTrack(mapSamples(keys, ({ upper }) => upper.plant));
  return (phase) => ({
    ...girdleAndGrip(phase),
    foot: foot(phase),
    leg: leg(phase),
    arm: arm(phase),
    carry: carry(phase),
    rest: rest(phase),
    lap: lap(phase),
    reach: reach(phase),
    plant: plant(phase),
  });
}

export function animate(move: Move): Track<Pose> {
  const keys = move.keys.map((key) => ({ phase: key.phase, value: keyPose(move, key) }));
  const trunk = groupTrack(mapSamples(keys, (pose) => pose.trunk));
  const { left, right } = bySide((side) => halfTrack(mapSamples(keys, (pose) => pose[side])));
  return (phase) => ({
    pivot: move.stance.pivot,
    trunk: trunk(phase),
    left: left(phase),
    right: right(phase),
  });
}

/** The frame at phase 1 would repeat the first, so it is left out. */
export function framePhases({ seconds }: Clip): number[] {
  const count = Math.round(seconds * FRAMES_PER_SECOND);
  return Array.from({ length: count }, (_, frame) => frame / count);
}
