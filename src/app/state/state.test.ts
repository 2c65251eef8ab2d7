import { afterAll, expect, test, vi } from 'vitest';
import { entitlementSlot } from '#app/data/account/pro.ts';
import { assumedTrial } from '#core/access/access.ts';
import { CHECK_ANSWERS } from '#core/safety/wording.ts';
import { DAY_MS } from '#core/time/day.ts';
import { ALL_DAYS, NETWORKS, testPhone } from '#test/support/testPhone.ts';
import { testServer } from '#test/support/testServer.ts';
import { coachLockAtom, entitlementAtom, refreshEntitlementAtom } from './account/access.ts';
import { accountActionsAtom } from './account/account.ts';
import { askAtom, coachSetbackAtom } from './coach/questions.ts';
import { safetyHoldAtom } from './coach/safety.ts';
import { liveAtom } from './liveAtom.ts';
import { servicesAtom } from './services.ts';
import { startState } from './startState.ts';
import { toastAtom } from './toast.ts';

const server = await testServer();
afterAll(() => server.close());

async function runningApp() {
  const phone = await (await testPhone(server.url)).onboard();
  await phone.addWeight(104.6);
  const { sql, secrets, device } = phone;
  const state = await startState({ ...device, secrets, openSql: async () => sql });
  const stored = (kind) => state.get(servicesAtom).records.between(kind, ALL_DAYS);
  return { phone, state, stored, ...state.get(accountActionsAtom) };
}

test('a double tap on a chip asks once', async () => {
  const { state, stored } = await runningApp();
  await Promise.all(['a', 'b'].map((id) => state.set(askAtom, { id, text: 'Extra workout' })));

  expect(await stored('plan')).toHaveLength(1);
});

test('an open check question holds workouts, and a yes is answered with no connection', async () => {
  const { phone, state, stored } = await runningApp();
  await state.set(askAtom, { id: 'a', text: 'zorblax quindle' });
  await vi.waitFor(() => expect(state.get(safetyHoldAtom)).toBe(true));

  phone.network = NETWORKS.offline;
  await state.set(askAtom, { id: 'b', text: CHECK_ANSWERS.warning });
  expect((await stored('chatMessage')).map(({ kind }) => kind)).toEqual([
    null,
    'check',
    null,
    'safety',
  ]);
});

test('a plan that a warning sign overtakes is not offered', async () => {
  const { phone, state, stored } = await runningApp();
  phone.network = async (deliver, { path }) => {
    if (path.includes('/coach/')) {
      phone.network = NETWORKS.working;
      await state.set(askAtom, { id: 'b', text: 'chest pain' });
    }
    return deliver();
  };
  await state.set(askAtom, { id: 'a', text: '20 minutes' });

  expect(await stored('plan')).toEqual([]);
  expect((await stored('chatMessage')).at(-1).kind).toBe('check');
});

test('the next member gets no glimpse of what the last one had on screen', async () => {
  const { state, deleteData } = await runningApp();
  const weightsAtom = liveAtom(['weight'], (records) => records.latest('weight', 1));
  await vi.waitFor(() => expect(state.get(weightsAtom)).toMatchObject([{ kg: 104.6 }]));
  state.set(toastAtom, { text: 'Weight deleted' });

  await deleteData();
  expect(state.get(weightsAtom)).toBeUndefined();
  expect(state.get(toastAtom)).toBeNull();
});

test('questions on their way when data is deleted leave nothing behind', async () => {
  const { phone, state, stored, deleteData } = await runningApp();
  phone.network = async (deliver, { path }) => {
    const response = await deliver();
    if (path.includes('/coach/')) await deleteData();
    return response;
  };
  await Promise.all(
    [null, { id: 'a', text: 'sore knees' }].map((each) => state.set(askAtom, each)),
  );

  expect(phone.requests.filter((path) => path.includes('/coach/'))).toHaveLength(1);
  expect([...(await stored('plan')), ...(await stored('chatMessage'))]).toEqual([]);
  expect(state.get(coachSetbackAtom)).toBeNull();
});

test('a subscriber back after days away keeps the coach unless the check cannot be made', async () => {
  const { phone, state } = await runningApp();
  const { entitlement, receivedAtMs } = assumedTrial(null, phone.clock.now() - 10 * DAY_MS);
  await entitlementSlot.write(phone.database, {
    entitlement: { ...entitlement, pro: true, plan: 'yearly', willRenew: true },
    receivedAtMs,
  });
  await vi.waitFor(() => expect(state.get(entitlementAtom)?.status).toBe('unconfirmed'));
  expect(state.get(coachLockAtom)).toBeNull();

  phone.network = NETWORKS.offline;
  await state.set(refreshEntitlementAtom);
  expect(state.get(coachLockAtom)).toBe('unconfirmed');
});
