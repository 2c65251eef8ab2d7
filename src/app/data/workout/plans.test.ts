import { expect, test } from 'vitest';
import { saveProfile } from '#app/data/profile.ts';
import { NO_LIMITS } from '#core/limits/limits.ts';
import { plannedMoves } from '#core/plan/plannedMoves.ts';
import { advance, newPlayback, resume } from '#core/session/playback.ts';
import { sceneOf } from '#core/session/scene.ts';
import { SAMPLE_WORKOUT } from '#test/support/sampleWorkout.ts';
import { testStore } from '#test/support/testStore.ts';
import {
  abandonPlan,
  approvePlan,
  completePlan,
  proposePlan,
  revisePlan,
  startPlan,
} from './plans.ts';
import { readPlayback, savePlayback } from './playback.ts';
import { readWorkoutDay } from './workoutDay.ts';

const [MONDAY, TUESDAY, WEDNESDAY] = ['2026-06-01', '2026-06-02', '2026-06-03'];

const on = (date) => ({ date, createdAt: `${date}T09:00:00.000Z` });
const playedFor = (seconds) => advance(resume(newPlayback(SAMPLE_WORKOUT), 0), seconds * 1000);

function propose(records, date) {
  return proposePlan(records, {
    source: 'chat',
    workout: SAMPLE_WORKOUT,
    wishes: {},
    reason: '',
    ...on(date),
  });
}

async function start(records, date) {
  const id = await propose(records, date);
  await approvePlan(records, id, SAMPLE_WORKOUT);
  await startPlan(records, id);
  return id;
}

test('a plan that was not approved cannot be started', async () => {
  const { records } = await testStore();
  const id = await propose(records, MONDAY);
  await startPlan(records, id);
  expect(await records.get('plan', id)).toMatchObject({ status: 'proposed' });
});

test("yesterday's paused workout is offered until there is a new plan, whose start ends it", async () => {
  const { records } = await testStore();
  const paused = await start(records, MONDAY);
  expect((await readWorkoutDay(records, TUESDAY)).next.id).toBe(paused);

  const proposed = await propose(records, TUESDAY);
  expect((await readWorkoutDay(records, TUESDAY)).next.id).toBe(proposed);

  await start(records, TUESDAY);
  expect(await records.get('plan', paused)).toMatchObject({ status: 'abandoned' });
});

test('a workout counts on the day it ends, and nothing rewrites it afterwards', async () => {
  const { records } = await testStore();
  const id = await start(records, MONDAY);
  await completePlan(records, id, playedFor(3600), on(TUESDAY));
  const completed = await records.get('plan', id);
  expect((await readWorkoutDay(records, TUESDAY)).doneToday).toEqual([completed]);

  await completePlan(records, id, playedFor(60), on(WEDNESDAY));
  await abandonPlan(records, id);
  await revisePlan(records, id, { workout: { ...SAMPLE_WORKOUT, rounds: 1 }, reason: '' });
  expect(await records.get('plan', id)).toEqual(completed);
});

test('a workout done before a flight west is still done today', async () => {
  const { records } = await testStore();
  const id = await start(records, TUESDAY);
  await completePlan(records, id, playedFor(3600), on(TUESDAY));

  expect(await readWorkoutDay(records, MONDAY)).toMatchObject({
    unrated: { id },
    doneToday: [{ id }],
  });
});

test('a rating is asked for until the end of the next day, or until it is given', async () => {
  const { records } = await testStore();
  const id = await start(records, MONDAY);
  await completePlan(records, id, playedFor(3600), on(MONDAY));
  expect((await readWorkoutDay(records, TUESDAY)).unrated.id).toBe(id);
  expect((await readWorkoutDay(records, WEDNESDAY)).unrated).toBeNull();

  await records.put('feedback', id, { rating: 'right', note: null, loadsKg: {}, ...on(MONDAY) });
  expect((await readWorkoutDay(records, MONDAY)).unrated).toBeNull();
});

test('a saved workout comes back paused in its place, within limits set since', async () => {
  const store = await testStore();
  const plan = await store.records.get('plan', await start(store.records, MONDAY));
  await savePlayback(store, plan.id, playedFor(30));
  await saveProfile(store.records, { limits: { ...NO_LIMITS, position: 'seated' } });

  const playback = await readPlayback(store, plan);
  expect(sceneOf(playback)).toMatchObject({
    isPaused: true,
    secondsLeft: 30,
    segment: { exercise: { id: 'seated-march' } },
  });
  expect(
    new Set(plannedMoves(playback.workout.items).map(({ exercise }) => exercise.position)),
  ).toEqual(new Set(['seated']));
  expect(await readPlayback(store, { ...plan, id: 'another' })).toMatchObject({
    index: 0,
    log: {},
  });
});
