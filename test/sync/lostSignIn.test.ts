// The server has signed the guest in, and the phone has not heard.
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { providerSignInContract } from '#core/api/signIn.ts';
import { NETWORKS, testPhone, trustedProofFor } from '#test/support/testPhone.ts';
import { household, syncInTurn } from './household.ts';

const { server, guestPhone, memberPhone } = await household();

const countRecords = async () =>
  (await server.db.selectFrom('records').select('id').execute()).length;

async function unansweredPhone(name: string = randomUUID(), profile = {}) {
  const phone = await guestPhone(profile);
  await phone.addWeight(90);
  await phone.sync();

  phone.network = NETWORKS.losingReplies;
  await expect(phone.signIn(name)).rejects.toMatchObject({ reason: 'offline' });
  phone.network = NETWORKS.working;
  return Object.assign(phone, { name });
}

test('the next sync finds the account, so that deleting data leaves no copy behind', async () => {
  const before = await countRecords();
  const phone = await unansweredPhone();
  await phone.sync();

  expect([await phone.deleteData(), await countRecords()]).toEqual(['done', before]);
});

test('trying again needs no new proof, and the profile of the account still wins', async () => {
  const { name } = await memberPhone(undefined, { stepGoal: 9000 });
  const phone = await unansweredPhone(name, { stepGoal: 6000 });

  expect(await phone.signIn(name)).toBe('signedIn');
  expect(phone.requests.filter((path) => path === providerSignInContract.path)).toHaveLength(1);
  await phone.sync();
  expect([(await phone.profile()).stepGoal, await phone.weights()]).toEqual([9000, [90]]);
});

test('a deletion from another phone wipes this one, which uploads nothing', async () => {
  const before = await countRecords();
  const other = await memberPhone();
  const phone = await unansweredPhone(other.name);
  await other.deleteData();

  await syncInTurn(phone, phone);
  expect([await phone.everyRecord(), await countRecords()]).toEqual([[], before]);
});

test('a reinstall does not open the account from the Keychain, and can sign in to it', async () => {
  const { secrets, name } = await unansweredPhone();
  const reinstalled = await (await testPhone(server.url, { secrets })).onboard();
  expect([await reinstalled.sync(), await reinstalled.weights()]).toEqual(['idle', []]);

  await reinstalled.signIn(name);
  expect([await reinstalled.sync(), await reinstalled.weights()]).toEqual(['idle', [90]]);
});

test("a token that is someone else's cannot be chosen", async () => {
  const member = await memberPhone();
  const { session } = await member.device.keyring.read();
  const body = { ...trustedProofFor(randomUUID()), newToken: session.token };

  const { status } = await server.call(providerSignInContract, { ...(await server.guest()), body });
  expect([status, await member.sync()]).toEqual([403, 'idle']);
});
