import { afterEach, expect, test, vi } from 'vitest';
import { registerGuestContract } from '#core/api/account.ts';
import { send, TIMEOUT_MS } from './send.ts';

const sendThrough = (fetch) =>
  send({ baseUrl: '', fetch }, registerGuestContract, { secret: '', onboardedMsAgo: 0 });
const refusal = (code: string) => JSON.stringify({ code, message: 'About 104.6 kg' });

afterEach(() => void vi.useRealTimers());

test.each([
  ['our refusal', 402, refusal('pro_required'), 'refused', 'pro_required'],
  ["a newer server's refusal", 403, refusal('not_yet_known'), 'refused', null],
  ['a rate limit', 429, refusal('rate_limited'), 'busy', 'rate_limited'],
  ["a proxy's 502", 502, '<h1>Bad gateway</h1>', 'busy', null],
  ["a proxy's 410", 410, 'Gone', 'unreadable', null],
  ["a hotel's sign-in page", 200, '<h1>Welcome</h1>', 'unreadable', null],
  ['an answer that breaks its contract', 200, '{"uid":1}', 'unreadable', null],
])('%s', async (_, status, text, reason, code) => {
  const error = await sendThrough(async () => new Response(text, { status })).catch(
    (thrown) => thrown,
  );
  expect(error).toMatchObject({ reason, code, status });
  expect(error.message).not.toContain('104.6');
});

test('no connection is offline', async () => {
  await expect(sendThrough(() => Promise.reject(new TypeError()))).rejects.toMatchObject({
    reason: 'offline',
  });
});

test('an answer that stalls after its headers is busy at 20 seconds', async () => {
  vi.useFakeTimers();
  const stalling = async (_url, { signal }) => ({
    ok: true,
    text: () => new Promise((_, reject) => (signal.onabort = reject)),
  });
  let reason;
  sendThrough(stalling).catch((error) => (reason = error.reason));

  await vi.advanceTimersByTimeAsync(TIMEOUT_MS - 1);
  expect(reason).toBeUndefined();
  await vi.advanceTimersByTimeAsync(1);
  expect([reason, TIMEOUT_MS]).toEqual(['busy', 20_000]);
});
