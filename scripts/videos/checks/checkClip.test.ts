import { describe, expect, test } from 'vitest';
import type { Change, Clip } from '../animation/move.ts';
import { repetition, START, timed } from '../animation/timing.ts';
import { CLIP_IDS, clipFor } from '../clips.ts';
import { buildCoarseFigure } from '../figure/buildFigure.ts';
import { checkClip } from './checkClip.ts';
import { describeFault, faultsAmong } from './fault.ts';

const figure = buildCoarseFigure();

const faultsOf = (clip: Clip) => checkClip(figure, clip).map(describeFault);

test.each(CLIP_IDS)('%s passes the form checks', (id) => {
  expect(faultsOf(clipFor(id))).toEqual([]);
});

describe('a spoiled move', () => {
  test.each<[string, string, Change, RegExp]>([
    [
      'feet that slide',
      'seated-heel-raise',
      { both: { foot: { at: [0.135, 0, 0.18] } } },
      /^slide: \w+ foot/,
    ],
    [
      'hands that slide',
      'wall-push-up',
      { lean: 21, both: { plant: { at: [0.25, 1.25, 0.738] } } },
      /^slide: \w+ hand/,
    ],
    ['hands out of reach', 'wall-push-up', { lean: 7 }, /^reach/],
    [
      'hands off the wall',
      'wall-push-up',
      { both: { plant: { at: [0.25, 1.33, 0.7] } } },
      /^hover: \w+ hand/,
    ],
    ['feet off the floor', 'wall-sit', { at: [0, 0.86, -0.165] }, /^hover: \w+ foot/],
    ['hips through the seat', 'seated-heel-raise', { at: [0, 0.49, -0.2] }, /^softSink: leggings/],
    ['a face through the wall', 'wall-push-up', { lean: 28 }, /^firmSink: head/],
    [
      'a foot through the chair',
      'standing-leg-kickback',
      { left: { leg: { forward: 58 } } },
      /^firmSink: s(hoe|ole)s/,
    ],
    [
      'a dumbbell through the seat',
      'seated-dumbbell-curl',
      { both: { arm: { out: 6 } } },
      /^firmSink: weight/,
    ],
    [
      'a dumbbell through the thigh',
      'dumbbell-deadlift',
      { both: { arm: { forward: 2, out: 11 } } },
      /^throughBody: weight/,
    ],
    [
      'a band through the chest',
      'seated-band-pull-apart',
      { both: { arm: { forward: 0, out: 80 } } },
      /^throughBody: band/,
    ],
    [
      'a hand through the belly',
      'seated-arm-opener',
      { both: { arm: { turn: -80 } } },
      /^throughBody: \w+ (hand|forearm)/,
    ],
    [
      'one leg through the other',
      'standing-side-leg-lift',
      { left: { leg: { out: -18 } } },
      /^throughBody: \w+ shin/,
    ],
    ['rising without leaning', 'dumbbell-sit-to-stand', { at: [0, 0.68, -0.2] }, /^balance/],
    ['knees that cave in', 'seated-heel-raise', { both: { foot: { kneeOut: -15 } } }, /^kneeCave/],
    ['a head thrown back', 'wall-push-up', { nod: -55 }, /^jointRange: \w+ neck/],
    [
      'an over-arched bridge',
      'glute-bridge',
      { lean: -122, expect: { hip: [-8, 12] } },
      /^cue: left hip/,
    ],
  ])('is caught with %s', (_, id, change, fault) => {
    const spoiled = { ...clipFor(id), keys: repetition(change) };
    expect(faultsOf(spoiled)).toContainEqual(expect.stringMatching(fault));
  });

  test('is caught with a jump at the seam of the loop', () => {
    const spoiled = { ...clipFor('wall-push-up'), keys: timed([0, START], [0.999, { lean: 21 }]) };
    expect(faultsOf(spoiled)).toContainEqual(expect.stringMatching(/^acceleration/));
  });

  test('is caught when it is rushed', () => {
    const spoiled = { ...clipFor('seated-jack'), seconds: 2 };
    expect(faultsOf(spoiled)).toContainEqual(expect.stringMatching(/^speed/));
  });

  test('is caught when a reading is not a number, whatever follows it', () => {
    const unsolved = { check: 'speed', value: NaN, subject: 'left hand', seconds: 0 } as const;
    expect(faultsAmong([unsolved, { ...unsolved, value: 0 }])).toEqual([unsolved]);
  });
});
