import { expect, test } from 'vitest';
import type { Clip } from '../animation/move.ts';
import { clipFor } from '../clips.ts';
import { TWO_DUMBBELLS } from '../poses/gear.ts';
import { STANDING } from '../poses/stances.ts';
import { fingerprint } from './fingerprint.ts';

const clip = clipFor('standing-arm-sweep');

test.each<[string, Partial<Clip>]>([
  ['a default that is spelled out', { start: { twist: 0 } }],
  ['a difference in the last bits of a number', { start: { lean: 1e-12, turn: -1e-12 } }],
])('a clip stays fresh after %s', (_, change) => {
  expect(fingerprint({ ...clip, ...change })).toBe(fingerprint(clip));
});

test.each<[string, Partial<Clip>]>([
  ['pose', { start: { headTurn: 1 } }],
  ['length', { seconds: clip.seconds + 0.5 }],
  ['camera', { camera: { yaw: clip.camera.yaw + 1 } }],
  ['equipment', { equipment: TWO_DUMBBELLS }],
  ['furniture', { stance: { ...STANDING, furniture: [{ kind: 'mat' }] } }],
])('a clip goes stale when its %s changes', (_, change) => {
  expect(fingerprint({ ...clip, ...change })).not.toBe(fingerprint(clip));
});
