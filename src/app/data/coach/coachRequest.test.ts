import { expect, test } from 'vitest';
import { saveProfile } from '#app/data/profile.ts';
import type { Records } from '#app/data/store/records.ts';
import { coachRequestSchema, MAX_THREAD_LENGTH } from '#core/api/coach.ts';
import { NO_FACTS } from '#core/coach/facts.ts';
import { DEFAULT_PREFERENCES } from '#core/plan/preferences.ts';
import { testStore } from '#test/support/testStore.ts';
import { readCoachRequest } from './coachRequest.ts';

const today = '2026-06-01';
const createdAt = '2026-06-01T08:00:00.000Z';

function addMessage(records: Records, text: string, date: string, minute: number) {
  const sentAt = `${date}T08:${String(minute).padStart(2, '0')}:00.000Z`;
  const noReply = { kind: null, planId: null, understood: null, answers: [], offer: null };
  return records.add('chatMessage', { ...noReply, role: 'user', text, date, createdAt: sentAt });
}

test('sends the preferences, and nothing else of the profile', async () => {
  const { records } = await testStore();
  await saveProfile(records, { limitations: 'in my own words', heightCm: 170 });
  const request = await readCoachRequest(records, { text: 'hello', today });

  expect(coachRequestSchema.parse(request)).toEqual(request);
  expect(request.preferences).toEqual(DEFAULT_PREFERENCES);
  expect(request).toMatchObject({ facts: NO_FACTS, thread: [], current: null, safetyHold: false });
});

test("holds the first and latest weight, and only today's safety hold", async () => {
  const { records } = await testStore();
  for (const [date, kg] of [
    ['2026-03-01', 110],
    ['2026-05-30', 104],
    ['2026-04-01', 108],
  ] as const) {
    await records.add('weight', { date, kg, time: null, createdAt });
  }
  await records.put('safetyHold', today, { date: today });

  const request = await readCoachRequest(records, { text: null, today });
  expect(request.facts.weighIns).toEqual({
    first: { date: '2026-03-01', kg: 110 },
    latest: { date: '2026-05-30', kg: 104 },
  });
  expect(request.safetyHold).toBe(true);
  expect((await readCoachRequest(records, { text: null, today: '2026-06-02' })).safetyHold).toBe(
    false,
  );
});

test("the thread is today's latest messages, oldest first", async () => {
  const { records } = await testStore();
  const readThread = async () =>
    (await readCoachRequest(records, { text: null, today })).thread.map(({ text }) => text);

  await addMessage(records, 'yesterday', '2026-05-31', 0);
  expect(await readThread()).toEqual([]);

  const texts = Array.from({ length: MAX_THREAD_LENGTH + 1 }, (_, at) => `message ${at}`);
  for (const [at, text] of texts.entries()) await addMessage(records, text, today, at);
  expect(await readThread()).toEqual(texts.slice(1));
});
