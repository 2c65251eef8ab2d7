import { expect, test } from 'vitest';
import { momentOf } from '#app/data/moment.ts';
import { replyOf } from '#core/coach/replyOf.ts';
import { DEFAULT_PREFERENCES } from '#core/plan/preferences.ts';
import { CHECK_ANSWERS } from '#core/safety/wording.ts';
import { addDays, DAY_MS } from '#core/time/day.ts';
import { testStore } from '#test/support/testStore.ts';
import { starterReply } from './askCoach.ts';
import { readNeedsCheck, readReplyInPlaceOfPlan, saveExchange } from './chat.ts';

test('the thread keeps its order when the clock is set back', async () => {
  const { records, clock } = await testStore();
  await saveExchange(records, { id: 'z', text: '1' }, replyOf('safety', '2'), momentOf(clock));
  clock.advance(-2 * DAY_MS);
  await saveExchange(records, { id: 'a', text: '3' }, replyOf('safety', '4'), momentOf(clock));

  const newestFirst = await records.latest('chatMessage', 10);
  expect(newestFirst.map(({ text }) => text)).toEqual(['4', '3', '2', '1']);
});

test('each plan names its source and replaces the proposal before it', async () => {
  const { records, clock } = await testStore();
  const { reply } = starterReply(DEFAULT_PREFERENCES);
  for (const understood of [{}, {}, { extra: true }]) {
    clock.advance(1);
    await saveExchange(records, null, { ...reply, understood }, momentOf(clock));
  }

  expect(await records.latest('plan', 10)).toMatchObject([
    { source: 'extra', status: 'proposed' },
    { source: 'chat', status: 'discarded' },
    { source: 'onboarding', status: 'discarded' },
  ]);
});

test.each([
  ['the check question', { id: 'a', text: 'odd feeling' }, 'check', true],
  ["the answer to the app's own request", null, 'talk', true],
  ['small talk', { id: 'a', text: 'thanks' }, 'talk', false],
])('whether %s stands in place of a plan, for that day only', async (_, sent, kind, stands) => {
  const { records, clock } = await testStore();
  const moment = momentOf(clock);
  await saveExchange(records, sent, replyOf(kind, 'reply'), moment);

  expect((await readReplyInPlaceOfPlan(records, moment.date)) !== null).toBe(stands);
  expect(await readReplyInPlaceOfPlan(records, addDays(moment.date, 1))).toBeNull();
});

test('a check question holds workouts until it is answered, whatever is said in between', async () => {
  const { records, clock } = await testStore();
  const moment = momentOf(clock);
  for (const [text, kind, needsCheck] of [
    ['odd feeling', 'check', true],
    ['thanks', 'talk', true],
    [CHECK_ANSWERS.clear, 'talk', false],
  ]) {
    await saveExchange(records, { id: crypto.randomUUID(), text }, replyOf(kind, 'reply'), moment);
    expect(await readNeedsCheck(records, moment.date)).toBe(needsCheck);
  }
});
