import { afterAll, beforeAll, expect, test } from 'vitest';
import { TRIAL_MS } from '#core/access/entitlement.ts';
import { coachReplyContract } from '#core/api/coachReply.ts';
import { syncContract } from '#core/api/sync.ts';
import { NO_FACTS } from '#core/coach/facts.ts';
import { DEFAULT_PREFERENCES } from '#core/plan/preferences.ts';
import { SAFETY_REPLY } from '#core/safety/wording.ts';
import { instantAt, MINUTE_MS } from '#core/time/day.ts';
import { NO_HISTORY } from '#core/training/history.ts';
import { ruleBasedCoach } from '#server/coach/ruleBasedCoach.ts';
import { type TestServer, testServer } from '#test/support/testServer.ts';

const BREAKS_THE_COACH = 'I weigh 104.6 kg';
const rules = ruleBasedCoach();
const coach = {
  reply: (request) =>
    request.text === BREAKS_THE_COACH
      ? Promise.reject(
          Object.assign(new RangeError(`Cannot read\n    at ${request.text}`), {
            request,
            statusCode: 401,
          }),
        )
      : rules.reply(request),
};

let server: TestServer;
beforeAll(async () => {
  server = await testServer({ ports: { coach } });
});
afterAll(() => server.close());

function ask({ token }, text: string | null) {
  const context = {
    preferences: DEFAULT_PREFERENCES,
    history: NO_HISTORY,
    facts: NO_FACTS,
    thread: [],
    current: null,
  };
  return server.call(coachReplyContract, {
    token,
    body: { ...context, text, today: '2026-06-01', safetyHold: false },
  });
}

test("a guest gets plans until the trial ends by the server's clock", async () => {
  const guest = await server.guest();
  server.clock.advance(TRIAL_MS - MINUTE_MS);
  expect(coachReplyContract.response.parse((await ask(guest, null)).body).kind).toBe('plan');

  server.clock.advance(MINUTE_MS);
  expect(await ask(guest, null)).toMatchObject({ status: 402, body: { code: 'pro_required' } });
});

test('the safety reply comes ahead of the paywall', async () => {
  const { body } = await ask(await server.guest({ onboardedMsAgo: TRIAL_MS }), 'chest pain');
  expect(body).toMatchObject({ kind: 'safety', reply: SAFETY_REPLY, plan: null });
});

test('neither a trial nor Pro can be synced in', async () => {
  const guest = await server.guest({ onboardedMsAgo: TRIAL_MS });
  const now = instantAt(server.clock.now());
  const fields = { pro: [true, 1], trialStartedAt: [now, 1], createdAt: [now, 1] };
  const records = [{ kind: 'profile', id: 'only', fields, deleted: false }];
  await server.call(syncContract, {
    ...guest,
    body: { uid: guest.uid, cursor: 0, mark: null, records },
  });

  expect((await ask(guest, null)).status).toBe(402);
});

test('a fault is logged with its kind and place, and its words go nowhere', async () => {
  const { status, body } = await ask(await server.guest(), BREAKS_THE_COACH);
  const log = server.logLines.join('');

  expect([status, body.code]).toEqual([500, 'server_error']);
  expect(log).toMatch(/RangeError.*coachRoute\.test\.ts/);
  expect(log + body.message).not.toContain('104.6');
});
