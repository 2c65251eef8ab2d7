import { randomUUID } from 'node:crypto';
import { afterAll } from 'vitest';
import { testPhone, TRUSTING_SIGN_IN } from '#test/support/testPhone.ts';
import { testServer } from '#test/support/testServer.ts';

/** One server for a test file, and the phones that its stories need. */
export async function household() {
  const server = await testServer({ ports: TRUSTING_SIGN_IN });
  afterAll(() => server.close());

  const guestPhone = async (profile = {}) => (await testPhone(server.url)).onboard(profile);

  async function memberPhone(name: string = randomUUID(), profile = {}) {
    const phone = await guestPhone(profile);
    await phone.signIn(name);
    await phone.sync();
    return Object.assign(phone, { name });
  }

  async function twoPhones() {
    const first = await memberPhone();
    return [first, await memberPhone(first.name)];
  }

  const rowsOf = (uid: string) =>
    server.db.selectFrom('records').selectAll().where('uid', '=', uid).execute();
  const endSessions = (uid: string) =>
    server.db.deleteFrom('sessions').where('uid', '=', uid).execute();

  return { server, guestPhone, memberPhone, twoPhones, rowsOf, endSessions };
}

export async function syncInTurn(...phones): Promise<void> {
  for (const phone of phones) await phone.sync();
}
