import { existsSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { allowedMoves, constraintsFor } from '#core/plan/constraints.ts';
import { member } from '#test/simulation/requests.ts';
import { CATALOG, findExercise } from './catalog.ts';
import { type Exercise, JOINTS, PATTERNS } from './exercise.ts';
import { GROUP_OF_PATTERN, groupOf, STRENGTH_GROUPS } from './groups.ts';
import { LADDERS } from './ladders.ts';
import { harderRungs } from './rungs.ts';
import { searchMoves } from './searchMoves.ts';
import { stepsFor, videoUrlFor } from './sides.ts';

type Rule = (move: Exercise) => boolean;

const idsWhere = (rule: Rule) => CATALOG.filter(rule).map(({ id }) => id);
const tagged =
  (...tags: string[]): Rule =>
  (move) =>
    tags.some((tag) => move.tags.includes(tag));
const needsGear: Rule = ({ equipment }) =>
  equipment.includes('band') || equipment.includes('dumbbells');

test.each<[string, number, Rule]>([
  ['moves', 100, () => true],
  ['seated moves', 28, ({ position }) => position === 'seated'],
  ['moves off the floor', 72, ({ position }) => position !== 'floor'],
  ['dumbbell moves', 14, ({ equipment }) => equipment.includes('dumbbells')],
  ['band moves', 10, ({ equipment }) => equipment.includes('band')],
  ['Gentle moves', 15, ({ level }) => level === 1],
  ['Steady moves', 15, ({ level }) => level === 2],
  ['Strong moves', 15, ({ level }) => level === 3],
  [
    'pulls with no equipment',
    1,
    ({ pattern, equipment }) => pattern === 'pull' && equipment.length === 0,
  ],
])('the catalog has enough %s', (_, least, rule) => {
  expect(idsWhere(rule).length).toBeGreaterThanOrEqual(least);
});

test('every pattern is covered, and no id, name or set of steps is used twice', () => {
  expect(new Set(CATALOG.map(({ pattern }) => pattern))).toEqual(new Set(PATTERNS));
  for (const key of ['id', 'name', 'steps'] as const) {
    expect(new Set(CATALOG.map((move) => String(move[key]))).size).toBe(CATALOG.length);
  }
});

test('every move has a clip, at the version in its address', () => {
  const hasClip: Rule = ({ id, videoUrl }) =>
    new RegExp(`^/videos/[0-9a-f]+/${id}\\.mp4$`).test(videoUrl) &&
    existsSync(`assets/videos/${id}.mp4`);
  expect(idsWhere((move) => !hasClip(move))).toEqual([]);
});

test('the right side of a one-sided move has a clip and steps of its own', () => {
  const hasRightClip: Rule = (move) =>
    videoUrlFor(move, 'right') === move.videoUrl.replace('.mp4', '-right.mp4') &&
    existsSync(`assets/videos/${move.id}-right.mp4`);
  expect(idsWhere(hasRightClip)).toEqual(idsWhere(({ sides }) => sides === 'each'));
  expect(stepsFor(findExercise('standing-side-stretch'), 'right')).toContain(
    'Reach your right arm up and lean gently to the left.',
  );
});

test.each<[string, Rule, Rule]>([
  [
    'lasts a whole number of seconds',
    () => true,
    ({ durationSec }) => Number.isInteger(durationSec),
  ],
  [
    'for cardio keeps up a rhythm',
    ({ pattern }) => pattern === 'cardio',
    ({ durationSec }) => durationSec <= 3,
  ],
  [
    'whose steps use a chair, wall, band or dumbbell lists it',
    () => true,
    ({ steps, equipment }) =>
      ['chair', 'wall', 'band', 'dumbbell'].every(
        (item) =>
          !new RegExp(`\\b${item}\\b(?! height)`).test(steps.join()) ||
          equipment.join().includes(item),
      ),
  ],
  [
    'that twists while standing is left out for knees and hips',
    (move) => move.position === 'standing' && tagged('twist')(move),
    ({ stresses }) => stresses.includes('knee') && stresses.includes('hip'),
  ],
  [
    'on one leg with no support is left out for knees, ankles and balance',
    (move) =>
      move.position === 'standing' &&
      tagged('single-leg')(move) &&
      !move.equipment.includes('chair'),
    ({ stresses, cautions }) =>
      stresses.includes('knee') && stresses.includes('ankle') && cautions.includes('balance'),
  ],
  [
    'that takes a load overhead is left out for necks',
    (move) => tagged('overhead')(move) && needsGear(move),
    ({ stresses }) => stresses.includes('neck'),
  ],
  [
    'has three steps or more, and two or three cues',
    () => true,
    ({ steps, cues }) => steps.length >= 3 && [2, 3].includes(cues.length),
  ],
  [
    'that is seated lists the chair',
    ({ position }) => position === 'seated',
    ({ equipment }) => equipment.includes('chair'),
  ],
  [
    'with dumbbells has a first weight',
    ({ equipment }) => equipment.includes('dumbbells'),
    ({ startKg }) => startKg !== null,
  ],
  [
    'on the floor is left out for balance and reflux',
    ({ position }) => position === 'floor',
    ({ cautions }) => cautions.includes('balance') && cautions.includes('reflux'),
  ],
  [
    'that lunges, kneels or jumps is left out for knees',
    tagged('lunge', 'kneeling', 'jump'),
    ({ stresses }) => stresses.includes('knee'),
  ],
  ['that squats is left out for hips', tagged('squat'), ({ stresses }) => stresses.includes('hip')],
  [
    'that lunges or jumps is left out for ankles',
    tagged('lunge', 'jump'),
    ({ stresses }) => stresses.includes('ankle'),
  ],
  [
    'overhead or in a plank is left out for shoulders',
    tagged('overhead', 'plank'),
    ({ stresses }) => stresses.includes('shoulder'),
  ],
  [
    'with weight on the hands is left out for wrists',
    tagged('push-up', 'all-fours'),
    ({ stresses }) => stresses.includes('wrist'),
  ],
  [
    'that bends or twists the spine is left out for backs and osteoporosis',
    tagged('crunch', 'twist', 'hinge', 'side-bend'),
    ({ stresses, cautions }) => stresses.includes('back') && cautions.includes('osteoporosis'),
  ],
  [
    'that is a braced hold is left out for blood pressure',
    tagged('plank', 'wall-sit'),
    ({ cautions }) => cautions.includes('bloodPressure'),
  ],
  ['that jumps is not low impact', tagged('jump'), ({ lowImpact }) => !lowImpact],
])('a move %s', (_, applies, holds) => {
  expect(idsWhere(applies)).not.toEqual([]);
  expect(idsWhere((move) => applies(move) && !holds(move))).toEqual([]);
});

test.each([
  'squat',
  'lunge',
  'push-up',
  'plank',
  'jump',
  'jack',
  'crunch',
  'twist',
  'bridge',
  'deadlift',
  'row',
  'curl',
  'press',
  'march',
  'punch',
  'stretch',
])('a move with "%s" in its name carries that tag', (word) => {
  const inName = new RegExp(`\\b${word}`, 'i');
  expect(idsWhere(({ name, tags }) => inName.test(name) && !tags.includes(word))).toEqual([]);
});

describe('ladders', () => {
  test('each keeps to one pattern and never gets easier, and no move is on two', () => {
    for (const ladder of LADDERS) {
      const levels = ladder.map((id) => findExercise(id)?.level);
      expect(levels).not.toContain(undefined);
      expect(levels).toEqual([...levels].sort());
      expect(new Set(ladder.map((id) => findExercise(id)?.pattern)).size).toBe(1);
    }
    expect(new Set(LADDERS.flat()).size).toBe(LADDERS.flat().length);
  });

  test.each(PATTERNS.filter((pattern) => GROUP_OF_PATTERN[pattern]))(
    '%s leads from a supported move to a loaded one',
    (pattern) => {
      const isSupported: Rule = (move) =>
        move.level === 1 && move.equipment.includes('chair') && !needsGear(move);
      const starts = CATALOG.filter((move) => move.pattern === pattern && isSupported(move));
      expect(starts.flatMap((move) => harderRungs(move).at(-1)?.equipment ?? [])).toContain(
        'dumbbells',
      );
    },
  );
});

test('someone seated, with no gear and any two joints protected, has enough for varied plans', () => {
  for (const protect of JOINTS.flatMap((one) => JOINTS.map((other) => [one, other]))) {
    const moves = allowedMoves(constraintsFor(member({}, { position: 'seated', protect }), {}));
    expect(moves.length, protect.join()).toBeGreaterThanOrEqual(16);
    expect(moves.map(groupOf)).toEqual(expect.arrayContaining([...STRENGTH_GROUPS]));
    expect(moves.map(({ pattern }) => pattern)).toEqual(
      expect.arrayContaining(['cardio', 'balance', 'mobility']),
    );
  }
});

describe('searchMoves', () => {
  const found = (query: string) => searchMoves(query).map(({ id }) => id);

  test.each([
    ['Wall push-ups', 'wall-push-up'],
    ['pushup', 'wall-push-up'],
    ['press ups', 'wall-push-up'],
    ['gob', 'goblet-squat'],
    ['seated dumbell', 'seated-dumbbell-curl'],
    ['sitting stretches', 'seated-chest-stretch'],
    ['tummy', 'dead-bug'],
    ['calves', 'supported-calf-raise'],
  ])('"%s" finds %s', (query, id) => {
    expect(found(query)).toContain(id);
    expect(found(query).length).toBeLessThan(CATALOG.length / 3);
  });

  test('puts a match in the name first', () => {
    expect(found('squat').indexOf('goblet-squat')).toBeLessThan(
      found('squat').indexOf('assisted-sit-to-stand'),
    );
  });

  test('gives everything for no words, and nothing for unknown ones', () => {
    expect(searchMoves('  ')).toEqual(CATALOG);
    expect(found('trampoline (*')).toEqual([]);
  });
});
