import { describe, expect, test } from 'vitest';
import { CATALOG, findExercise } from '#core/catalog/catalog.ts';
import { groupOf, STRENGTH_GROUPS } from '#core/catalog/groups.ts';
import { mainExercises } from '#test/simulation/audit.ts';
import { member } from '#test/simulation/requests.ts';
import { allowedMoves, constraintsFor } from './constraints.ts';
import { lighten } from './lighten.ts';
import { refit } from './refit.ts';
import { starterWorkout } from './starter.ts';
import { swapChoices, swapMove } from './swap.ts';
import { timed, timelineOf } from './timeline.ts';
import { validateWorkout } from './validate.ts';
import type { Workout } from './workout.ts';

const LIFTER = constraintsFor(member({ gear: ['dumbbells'], dumbbellsKg: [8, 2, 4, 6] }), {});

const STEADY = timed({
  rounds: 2,
  difficulty: 2,
  restSeconds: 20,
  items: [
    { exerciseId: 'standing-march', phase: 'warmup', seconds: 40 },
    { exerciseId: 'bodyweight-squat', phase: 'main', reps: 10 },
    { exerciseId: 'supported-dumbbell-row', phase: 'main', reps: 8, loadKg: 8 },
    { exerciseId: 'seated-breathing', phase: 'cooldown', seconds: 30 },
  ],
});

const idsOf = (workout: Workout | null) => workout?.items.map(({ exerciseId }) => exerciseId);

describe('timelineOf', () => {
  test('plays the warm-up, each round with its rests and sides, then the cool-down', () => {
    const played = timelineOf(STEADY).map(({ kind, seconds, round, itemIndex, side }) => [
      kind,
      seconds,
      round,
      itemIndex,
      side,
    ]);
    const rows = (round: number) => [
      ['work', 40, round, 1, null],
      ['rest', 20, round, 2, 'left'],
      ['work', 32, round, 2, 'left'],
      ['switchSides', 5, round, 2, 'right'],
      ['work', 32, round, 2, 'right'],
    ];
    expect(played).toEqual([
      ['getReady', 20, null, 0, null],
      ['work', 40, null, 0, null],
      ['rest', 10, 1, 1, null],
      ...rows(1),
      ['rest', 35, 2, 1, null],
      ...rows(2),
      ['rest', 10, null, 3, null],
      ['work', 30, null, 3, null],
    ]);
    expect(STEADY.totalMinutes).toBe(7);
  });

  test('allows time to get down to the floor', () => {
    const items = [
      ...STEADY.items,
      { exerciseId: 'lying-knee-hug', phase: 'cooldown', seconds: 20 } as const,
    ];
    expect(timelineOf({ ...STEADY, items }).find(({ itemIndex }) => itemIndex === 4)?.seconds).toBe(
      30,
    );
  });
});

describe('constraintsFor', () => {
  test('a saved limit outranks a wish', () => {
    expect(
      constraintsFor(member({}, { position: 'seated' }), { position: 'standing' }).positions,
    ).toEqual(['seated']);
    expect(constraintsFor(member({}, { lowImpact: true }), { lowImpact: false }).lowImpact).toBe(
      true,
    );
  });

  test('a move is left out when the only dumbbell is far too heavy for it', () => {
    const moves = allowedMoves(
      constraintsFor(member({ gear: ['dumbbells'], dumbbellsKg: [12] }), {}),
    );
    expect(moves).toContain(findExercise('goblet-squat'));
    expect(moves).not.toContain(findExercise('seated-dumbbell-side-raise'));
  });
});

describe('lighten', () => {
  test('first lowers the difficulty, with easier moves and a lighter dumbbell', () => {
    const lighter = lighten(STEADY, LIFTER);
    expect(lighter).toMatchObject({ difficulty: 1, rounds: 2, eased: true });
    expect(lighter?.items.slice(1, 3)).toEqual([
      { exerciseId: 'supported-mini-squat', phase: 'main', reps: 10 },
      { exerciseId: 'seated-dumbbell-row', phase: 'main', reps: 10, loadKg: 2 },
    ]);
  });

  test('then cuts a round, then shortens the work, down to three minutes', () => {
    const steps: number[][] = [];
    for (
      let workout: Workout | null = starterWorkout(member());
      workout;
      workout = lighten(workout, LIFTER)
    ) {
      steps.push([workout.rounds, workout.totalMinutes]);
    }
    expect(steps).toEqual([
      [2, 10],
      [1, 6],
      [1, 4],
      [1, 3],
    ]);
  });
});

describe('swap', () => {
  test('offers unused moves with a matching tag, the same pattern first', () => {
    const choices = swapChoices(STEADY, 1, LIFTER);
    expect(choices[0]?.tags).toContain('squat');
    expect(choices.every(({ tags, level }) => tags.includes('legs') && level <= 2)).toBe(true);
    expect(choices).not.toContain(findExercise('bodyweight-squat'));
  });

  test('gives the new move its own measure and an owned dumbbell', () => {
    expect(swapMove(STEADY, 1, findExercise('wall-sit'), LIFTER).items[1]).toEqual({
      exerciseId: 'wall-sit',
      phase: 'main',
      seconds: 30,
    });
    expect(swapMove(STEADY, 1, findExercise('goblet-squat'), LIFTER).items[1]).toMatchObject({
      reps: 10,
      loadKg: 4,
    });
  });

  test('refuses a move that is ruled out, and an item that is not there', () => {
    expect(swapMove(STEADY, 1, findExercise('band-squat'), LIFTER)).toBe(STEADY);
    expect(swapChoices(STEADY, 9, LIFTER)).toEqual([]);
  });
});

describe('refit', () => {
  test('leaves a plan that still fits as it is', () => {
    expect(refit(STEADY, LIFTER)).toEqual(STEADY);
  });

  test('replaces only the moves that new limits rule out', () => {
    expect(idsOf(refit(STEADY, { ...LIFTER, protect: ['knee'] }))).toEqual([
      'standing-march',
      'chair-sit-to-stand',
      'supported-dumbbell-row',
      'seated-breathing',
    ]);
  });

  test('gives null when nothing is left', () => {
    expect(refit(STEADY, { ...LIFTER, positions: [] })).toBeNull();
  });
});

describe('validateWorkout', () => {
  const unknown = { exerciseId: 'backflip', phase: 'main', seconds: 600 } as const;

  test('drops unknown moves and works the minutes out again', () => {
    expect(
      validateWorkout({ ...STEADY, totalMinutes: 40, items: [...STEADY.items, unknown] }),
    ).toEqual(STEADY);
  });

  test('gives null under three moves', () => {
    expect(validateWorkout({ ...STEADY, items: [...STEADY.items.slice(2), unknown] })).toBeNull();
  });

  test('gives a move with no amount its starting one', () => {
    const items = [...STEADY.items, { exerciseId: 'wall-push-up', phase: 'main' } as const];
    expect(validateWorkout({ ...STEADY, items })?.items.at(-1)?.reps).toBe(8);
  });
});

test.each([
  [['seated-march', 'band-curl', 'bodyweight-squat', 'reverse-lunge'], 3],
  [['wall-push-up', 'wall-row', 'wall-plank'], 3],
  [['seated-march', 'seated-twist', 'seated-breathing'], 3],
  [['seated-march', 'wall-row', 'reverse-lunge'], undefined],
])('with all but %j hidden, the starter plan has three moves or is not made', (shown, count) => {
  const hiddenMoves = CATALOG.map(({ id }) => id).filter((id) => !shown.includes(id));
  expect(starterWorkout(member({ hiddenMoves, gear: ['band'] }))?.items.length).toBe(count);
});

test('the starter plan is ten gentle minutes for the whole body', () => {
  const starter = starterWorkout(
    member({ activityLevel: 'regular' }, { position: 'seated', protect: ['hip', 'shoulder'] }),
  );
  expect(starter.difficulty).toBe(1);
  expect(Math.abs(starter.totalMinutes - 10)).toBeLessThanOrEqual(1);
  expect(mainExercises(starter).map(groupOf)).toEqual(STRENGTH_GROUPS);
});
