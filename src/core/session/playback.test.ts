import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findExercise } from '#core/catalog/catalog.ts';
import { constraintsFor } from '#core/plan/constraints.ts';
import { DEFAULT_PREFERENCES } from '#core/plan/preferences.ts';
import { swapChoices, swapMove } from '#core/plan/swap.ts';
import { timed, timelineOf, totalSeconds } from '#core/plan/timeline.ts';
import { completionSchema } from '#core/records/kinds/plan.ts';
import { SAMPLE_WORKOUT as WORKOUT } from '#test/support/sampleWorkout.ts';
import {
  advance,
  back,
  changeWorkout,
  newPlayback,
  pause,
  playbackSchema,
  restLonger,
  resume,
  skip,
} from './playback.ts';
import { sceneOf } from './scene.ts';
import { minutesDone, workDone } from './workDone.ts';

const SEEDED = { seed: 7, numRuns: 150 };
const CONSTRAINTS = constraintsFor(DEFAULT_PREFERENCES, {});
const TOTAL_SECONDS = totalSeconds(WORKOUT);

const started = () => resume(newPlayback(WORKOUT), 0);
const play = (playback, seconds) => advance(playback, (playback.clockMs ?? 0) + seconds * 1000);
const setsOf = ({ log }) => workDone(log).moves.map(({ exerciseId, sets }) => [exerciseId, sets]);

function playUntil(exerciseId, round = null) {
  const timeline = timelineOf(WORKOUT);
  const index = timeline.findIndex(
    (each) => each.kind === 'work' && each.exercise.id === exerciseId && each.round === round,
  );
  return timeline
    .slice(0, index)
    .reduce((playback, { seconds }) => play(playback, seconds), started());
}

function swapCurrent(playback, choice = 0) {
  const itemIndex = sceneOf(playback)?.segment.itemIndex ?? 0;
  const choices = swapChoices(playback.workout, itemIndex, CONSTRAINTS);
  const exercise = choices[choice % choices.length];
  return exercise
    ? changeWorkout(playback, swapMove(playback.workout, itemIndex, exercise, CONSTRAINTS))
    : playback;
}

describe('time', () => {
  test('left alone, a workout ends after its planned length with all of it done', () => {
    expect(sceneOf(play(started(), TOTAL_SECONDS - 0.001))).toMatchObject({
      secondsLeft: 1,
      nextWork: null,
    });

    const finished = play(started(), TOTAL_SECONDS);
    expect(sceneOf(finished)).toBeNull();
    expect(minutesDone(workDone(finished.log))).toBe(WORKOUT.totalMinutes);
    expect(workDone(finished.log)).toEqual({
      secondsDone: TOTAL_SECONDS,
      moves: WORKOUT.items.map((item) => ({ ...item, sets: item.phase === 'main' ? 2 : 1 })),
    });
  });

  test('locked 10 s into a 40 s move, it is paused at 30 s left when the member returns', () => {
    const locked = pause(play(playUntil('seated-march'), 10));
    const returned = advance(locked, 50_000);
    expect(sceneOf(returned)).toMatchObject({ isPaused: true, secondsLeft: 30 });
    expect(sceneOf(play(resume(returned, 50_000), 5))).toMatchObject({ secondsLeft: 25 });
  });

  test('a clock that is set back loses nothing and carries on', () => {
    const setBack = play(play(playUntil('seated-march'), 10), -3600);
    expect(sceneOf(play(setBack, 5)).secondsLeft).toBe(25);
  });

  test('one loop of the clip is one rep', () => {
    const start = playUntil('wall-push-up', 1);
    const loop = findExercise('wall-push-up').durationSec;
    const reps = [0, loop - 0.01, loop, 8 * loop - 0.01].map(
      (seconds) => sceneOf(play(start, seconds)).rep,
    );
    expect(reps).toEqual([1, 1, 2, 8]);
  });

  test('how often it ticks makes no difference', () => {
    const gaps = fc.array(fc.nat(60_000), { minLength: 1, maxLength: 40, size: 'max' });
    fc.assert(
      fc.property(gaps, (gapsMs) => {
        const ticked = gapsMs.reduce(
          (playback, gap) => advance(playback, playback.clockMs + gap),
          started(),
        );
        expect(ticked).toEqual(advance(started(), ticked.clockMs));
      }),
      SEEDED,
    );
  });
});

describe('controls', () => {
  test('back restarts the move, and then goes to the one before', () => {
    const restarted = back(play(playUntil('wall-push-up', 2), 10));
    expect(sceneOf(restarted)).toMatchObject({
      rep: 1,
      segment: { round: 2, exercise: { id: 'wall-push-up' } },
    });
    expect(sceneOf(back(restarted)).segment).toMatchObject({
      kind: 'work',
      exercise: { id: 'chair-sit-to-stand' },
    });
  });

  test('more rest lengthens that one rest, and never a move', () => {
    const working = playUntil('wall-push-up', 1);
    expect(restLonger(working)).toBe(working);

    const resting = skip(working);
    const longer = restLonger(restLonger(resting));
    expect(sceneOf(longer).secondsLeft).toBe(sceneOf(resting).secondsLeft + 30);
    expect(sceneOf(skip(longer)).secondsLeft).toBe(sceneOf(skip(resting)).secondsLeft);
  });

  test('a swap shows the new move first, and keeps the sets done of the old one', () => {
    const swapped = swapCurrent(play(playUntil('single-leg-calf-raise', 2), 2));
    const { kind, round, exercise } = sceneOf(swapped).segment;
    expect([kind, round]).toEqual(['rest', 2]);
    expect(setsOf(play(swapped, 3600))).toEqual(
      expect.arrayContaining([
        ['single-leg-calf-raise', 1],
        [exercise.id, 1],
      ]),
    );
  });

  test('dropping an earlier move leaves the member where they were', () => {
    const playback = play(playUntil('wall-push-up', 2), 10);
    const shorter = timed({
      ...WORKOUT,
      items: WORKOUT.items.filter(({ exerciseId }) => exerciseId !== 'chair-sit-to-stand'),
    });
    expect(sceneOf(changeWorkout(playback, shorter))).toMatchObject({
      secondsPlayed: 10,
      segment: { round: 2, exercise: { id: 'wall-push-up' } },
    });
  });
});

describe('what was done', () => {
  test('skipping everything reaches the end with nothing done', () => {
    const finished = timelineOf(WORKOUT).reduce(skip, started());
    expect(sceneOf(finished)).toBeNull();
    expect(workDone(finished.log)).toEqual({ secondsDone: 0, moves: [] });
  });

  test('a skipped set counts only its seconds of work, without the rest before it', () => {
    const start = playUntil('wall-push-up', 1);
    const [rest, work] = timelineOf(WORKOUT).slice(start.index - 1);
    const finished = play(skip(play(start, 5)), 3600);
    expect(workDone(finished.log).secondsDone).toBe(
      TOTAL_SECONDS - rest.seconds - work.seconds + 5,
    );
    expect(setsOf(finished)).toContainEqual(['wall-push-up', 1]);
  });

  test('one side alone is not a set', () => {
    const finished = play(skip(playUntil('single-leg-calf-raise', 1)), 3600);
    expect(setsOf(finished)).toContainEqual(['single-leg-calf-raise', 1]);
  });

  test('after any taps it can be saved and finished, and claims no time that was not played', () => {
    const tap = fc.constantFrom(skip, back, restLonger, pause, swapCurrent, resume);
    const steps = fc.array(fc.tuple(fc.nat(60), tap), { maxLength: 40, size: 'max' });
    fc.assert(
      fc.property(steps, (taps) => {
        let playback = started();
        let secondsPlayed = 0;
        for (const [seconds, change] of taps) {
          if (playback.clockMs !== null) secondsPlayed += seconds;
          playback = change(play(playback, seconds), seconds);
          expect(sceneOf(playback)?.secondsLeft ?? 1).toBeGreaterThan(0);
        }
        expect(workDone(playback.log).secondsDone).toBeLessThanOrEqual(secondsPlayed);
        expect(playbackSchema.parse(JSON.parse(JSON.stringify(playback)))).toEqual(playback);

        const finished = play(resume(playback, 0), 7200);
        expect(sceneOf(finished)).toBeNull();
        expect(completionSchema.shape.moves.safeParse(workDone(finished.log).moves).success).toBe(
          true,
        );
        for (const [, sets] of setsOf(finished)) expect(sets).toBeLessThanOrEqual(WORKOUT.rounds);
      }),
      SEEDED,
    );
  });
});
