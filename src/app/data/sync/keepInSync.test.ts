import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { LONGEST_WAIT_MS } from '#app/data/backoff.ts';
import { weightOf } from '#test/support/testPhone.ts';
import { testStore } from '#test/support/testStore.ts';
import { keepInSync, QUIET_MS } from './keepInSync.ts';

afterEach(() => void vi.useRealTimers());
const wait = (ms: number) => vi.advanceTimersByTimeAsync(ms);

/** Gives the app just after its first sync. */
async function runningApp() {
  const store = await testStore();
  const app = { ...store, outcome: 'idle', runTimes: [] };
  async function run() {
    app.runTimes.push(Number(vi.getMockedSystemTime()));
    // A real run writes too, as when it starts afresh.
    if (app.outcome === 'retrying') await store.records.add('weight', weightOf(90));
    return app.outcome;
  }
  function subscribe(onChange) {
    app.reconnect = onChange;
    return () => undefined;
  }

  vi.useFakeTimers({ now: -QUIET_MS });
  app.stop = keepInSync({ run }, store.database, {
    clock: store.clock,
    isOnline: { get: () => true, subscribe },
  });
  onTestFinished(app.stop);
  await wait(QUIET_MS);
  expect(app.runTimes.splice(0)).toEqual([0]);
  return app;
}

test('a run of taps leads to one sync, once it is over', async () => {
  const { records, runTimes } = await runningApp();
  for (let tap = 0; tap < 8; tap++) {
    await wait(500);
    await records.add('weight', weightOf(90));
  }
  await wait(LONGEST_WAIT_MS);
  expect(runTimes).toEqual([4000 + QUIET_MS]);
});

test('failures double the wait up to five minutes, and a reconnect or the foreground cuts it short', async () => {
  const app = await runningApp();
  app.outcome = 'retrying';
  app.reconnect();
  await wait(1_200_000);
  const waits = app.runTimes.slice(1).map((time, index) => (time - app.runTimes[index]) / 1000);
  expect(waits).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);

  app.runTimes.length = 0;
  app.reconnect();
  app.clock.advance(0);
  expect(app.runTimes).toEqual([1_200_000, 1_200_000]);
});

test.each(['idle', 'signInNeeded', 'upgradeNeeded'])(
  'when %s it looks again in five minutes, until stopped',
  async (outcome) => {
    const app = await runningApp();
    app.outcome = outcome;
    await wait(2 * LONGEST_WAIT_MS);
    app.stop();
    await wait(LONGEST_WAIT_MS);
    expect(app.runTimes).toEqual([LONGEST_WAIT_MS, 2 * LONGEST_WAIT_MS]);
  },
);
